import { protectUnreadData, selectStoredCache } from './persistence';

function listStoredKeys(entries) {
  const queries = Object.fromEntries(entries.map((entry) => [entry.endpointName, entry]));
  return Object.keys(selectStoredCache({ queries }).queries);
}

test('the stored cache keeps the board and the newest results, 40 in all', () => {
  const days = Array.from({ length: 100 }, (_, index) => ({
    endpointName: `day${index}`,
    data: [],
    fulfilledTimeStamp: index + 1,
  }));

  const storedKeys = listStoredKeys([
    { endpointName: 'getBoard', data: {}, fulfilledTimeStamp: 0 },
    ...days,
  ]);

  expect(storedKeys).toHaveLength(40);
  expect([storedKeys[0], storedKeys[1], storedKeys[39]]).toEqual(['getBoard', 'day99', 'day61']);
});

test('the stored cache omits a result that exceeds its size limit', () => {
  const storedKeys = listStoredKeys([
    { endpointName: 'large', data: 'x'.repeat(800_000) },
    { endpointName: 'small', data: 'x' },
  ]);

  expect(storedKeys).toEqual(['small']);
});

test('a value that could not be read is not overwritten', async () => {
  const setItem = jest.fn();
  const getItem = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  const storage = protectUnreadData({ getItem, setItem, removeItem: jest.fn() });
  await expect(storage.getItem('outbox')).rejects.toThrow('disk I/O error');

  await expect(storage.setItem('outbox', '{}')).rejects.toThrow('Refusing to overwrite "outbox"');

  expect(setItem).not.toHaveBeenCalled();
});
