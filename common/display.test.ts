import {
  addEstimate,
  createCallAnnouncer,
  describeRecentCall,
  findChosenQueue,
  getDestinationScale,
  getRecentCallLayout,
  selectFeaturedQueue,
} from './display';

const NOW = '2027-01-09T13:00:00Z';

function buildQueue(id, status = 'open', nextTickets = []) {
  return { id, availability: { status }, nextTickets };
}

describe('selectFeaturedQueue', () => {
  const listFeaturedIds = (queues) =>
    [0, 12_000, 24_000].map((nowMs) => selectFeaturedQueue(queues, nowMs)?.id);

  test('rotates every 12 seconds', () => {
    expect(listFeaturedIds([buildQueue('a'), buildQueue('b')])).toEqual(['a', 'b', 'a']);
  });

  test('skips a closed queue unless somebody waits in it', () => {
    const queues = [
      buildQueue('a'),
      buildQueue('b', 'queue_paused'),
      buildQueue('c', 'queue_paused', [{}]),
    ];
    expect(listFeaturedIds(queues)).toEqual(['a', 'c', 'a']);
  });

  test('keeps the first queue when all are closed', () => {
    const queues = [buildQueue('a', 'day_blocked'), buildQueue('b', 'day_blocked')];
    expect(listFeaturedIds(queues)).toEqual(['a', 'a', 'a']);
  });
});

test('a recent call names its service point before its queue', () => {
  const snapshot = { queues: [buildQueue('a'), buildQueue('b')] };
  const call = { queueName: 'Barba', servicePointName: 'Cadeira 2' };
  expect(describeRecentCall(snapshot, call)).toBe('Cadeira 2 · Barba');
});

test.each([
  [9, true, { fontScale: 1, lineCount: 1 }],
  [20, true, { fontScale: 0.7, lineCount: 1 }],
  [40, true, { fontScale: 0.6, lineCount: 2 }],
  [40, false, { fontScale: 0.6, lineCount: 3 }],
])('a recent call with %i characters and isLandscape %s has %j', (length, isLandscape, layout) => {
  const call = { servicePointName: 'a'.repeat(length) };
  expect(getRecentCallLayout(call, isLandscape)).toEqual(layout);
});

describe('findChosenQueue', () => {
  test.each([
    ['the only open queue needs no choice', 'queue_paused', null, 'a'],
    ['two open queues need a choice', 'open', null, undefined],
    ['a chosen queue is used', 'open', 'b', 'b'],
    ['a chosen queue that closes is not replaced', 'queue_paused', 'b', undefined],
  ])('%s', (_title, secondStatus, chosenQueueId, expectedId) => {
    const queues = [buildQueue('a'), buildQueue('b', secondStatus)];
    expect(findChosenQueue(queues, chosenQueueId)?.id).toBe(expectedId);
  });
});

test("only a regular ticket takes the queue's estimate", () => {
  const queue = { estimate: { minMinutes: 10, maxMinutes: 15 } };

  expect(addEstimate({ code: 'A001' }, queue).estimate).toEqual({ minMinutes: 10, maxMinutes: 15 });
  expect(addEstimate({ code: 'P001' }, queue).estimate).toBeNull();
});

test.each([
  ['Rafael', 'Cadeira 2', 1],
  ['Maximiliano', 'Consultório 12', 0.76],
  [null, 'Consultório de Fisioterapia Número Dois', 0.55],
])('the destination "%s, %s" has scale %d', (name, servicePointName, expectedScale) => {
  expect(getDestinationScale({ name, servicePointName })).toBe(expectedScale);
});

describe('createCallAnnouncer', () => {
  async function announceCall({ voiceOn = true, queueCount = 1, name = 'Rafael' }) {
    jest.useFakeTimers();
    const playbackLog = [];
    const announcer = createCallAnnouncer(
      {
        playChime: async () => playbackLog.push('chime'),
        speakText: async (text) => playbackLog.push(text),
        stopPlayback() {},
      },
      'pt-BR',
    );
    const snapshot = { serverTime: NOW, business: { voiceOn }, queues: Array(queueCount) };
    const call = { code: 'A014', name, queueName: 'Corte', servicePointName: 'Cadeira 2' };
    const recentEvents = [{ ...call, sequence: 1, occurredAt: NOW }];

    announcer.announceCalls({ ...snapshot, recentEvents: [] });
    announcer.announceCalls({ ...snapshot, recentEvents });
    announcer.announceCalls({ ...snapshot, recentEvents });
    await jest.runAllTimersAsync();
    return playbackLog;
  }

  test.each([
    [{}, ['chime', 'Senha A, zero, um, quatro. Rafael. Cadeira 2.']],
    [{ queueCount: 2 }, ['chime', 'Senha A, zero, um, quatro. Corte. Rafael. Cadeira 2.']],
    [{ name: null }, ['chime', 'Senha A, zero, um, quatro. Cadeira 2.']],
    [{ voiceOn: false }, ['chime']],
  ])('with %j a call plays %j once', async (options, expectedLog) => {
    expect(await announceCall(options)).toEqual(expectedLog);
  });
});
