import { buildCallSentence, createAnnouncementQueue, createEventFilter } from './announcements';

function buildSnapshot(...events: [sequence: number, time: string][]) {
  return {
    serverTime: '2026-03-07T10:01:00-03:00',
    recentEvents: events.map(([sequence, time]) => ({
      sequence,
      occurredAt: `2026-03-07T${time}-03:00`,
    })),
  };
}

describe('event filter', () => {
  test('yields nothing from the first snapshot', () => {
    expect(createEventFilter()(buildSnapshot([1, '10:00:59']))).toEqual([]);
  });

  test('yields later events oldest first', () => {
    const filterEvents = createEventFilter();
    filterEvents(buildSnapshot([1, '10:00:50']));

    const events = filterEvents(buildSnapshot([3, '10:00:59'], [2, '10:00:58'], [1, '10:00:50']));

    expect(events.map((event) => event.sequence)).toEqual([2, 3]);
  });

  test('omits an event that is 30 seconds old', () => {
    const filterEvents = createEventFilter();
    filterEvents(buildSnapshot());

    const events = filterEvents(buildSnapshot([1, '10:00:30'], [2, '10:00:31']));

    expect(events.map((event) => event.sequence)).toEqual([2]);
  });
});

describe('announcement queue', () => {
  beforeEach(() => jest.useFakeTimers());

  test('continues after a failed entry', async () => {
    const queue = createAnnouncementQueue(jest.fn());
    const playSecond = jest.fn().mockResolvedValue(undefined);

    queue.enqueue(() => Promise.reject(new Error('No speech engine')));
    queue.enqueue(playSecond);
    await jest.advanceTimersByTimeAsync(0);

    expect(playSecond).toHaveBeenCalledTimes(1);
  });

  test('stops a stuck entry before it starts the next one', async () => {
    const calls = [];
    const queue = createAnnouncementQueue(() => calls.push('stop'));

    queue.enqueue(() => new Promise(() => {}));
    queue.enqueue(async () => calls.push('second'));
    await jest.advanceTimersByTimeAsync(15_000);

    expect(calls).toEqual(['stop', 'second']);
  });
});

test.each([
  ['pt-BR', 'Senha A, zero, um, quatro. Rafael. Cadeira 2.'],
  ['en', 'Ticket A, zero, one, four. Rafael. Cadeira 2.'],
] as const)('a call in %s spells out the code', (language, expectedSentence) => {
  const call = { code: 'A014', name: 'Rafael', servicePointName: 'Cadeira 2' };

  expect(buildCallSentence(call, language)).toBe(expectedSentence);
});
