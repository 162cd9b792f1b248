import { createStreamController, getBackoffDelayMs } from './reconnect';

function connectStream(options = {}) {
  const connections = [];
  const snapshots = [];
  const statuses = [];
  const controller = createStreamController({
    transport: (handlers) => {
      const close = jest.fn();
      connections.push({ ...handlers, close });
      return close;
    },
    onSnapshot: (snapshot) => snapshots.push(snapshot),
    onStatusChange: (status) => statuses.push(status),
    ...options,
  });
  controller.connect();
  return { controller, connections, snapshots, statuses };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  [0, 500, 1_000],
  [3, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('backoff after %i failures is between %i and %i ms', (failureCount, minMs, maxMs) => {
  expect(getBackoffDelayMs(failureCount, () => 0)).toBe(minMs);
  expect(getBackoffDelayMs(failureCount, () => 1)).toBe(maxMs);
});

test('heartbeats keep a connection open', () => {
  const { connections } = connectStream();

  for (let index = 0; index < 5; index += 1) {
    connections[0].onEvent('heartbeat', '{}');
    jest.advanceTimersByTime(15_000);
  }

  expect(connections).toHaveLength(1);
});

test('a connection that misses two heartbeats is replaced', () => {
  const { connections, statuses } = connectStream();
  connections[0].onEvent('heartbeat', '{}');

  jest.advanceTimersByTime(33_000);

  expect(connections[0].close).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(2);
  expect(statuses).toEqual(['open', 'disconnected']);
});

test('a connection that never answers is reported within 8 seconds', () => {
  const { statuses } = connectStream();

  jest.advanceTimersByTime(8_000);

  expect(statuses).toEqual(['disconnected']);
});

test('events of a replaced connection are ignored', () => {
  const { controller, connections, snapshots } = connectStream();
  controller.connect();

  connections[0].onEvent('snapshot', '{"version":1}');
  connections[1].onEvent('snapshot', '{"version":2}');

  expect(snapshots).toEqual([{ version: 2 }]);
});

test('stopping on a refusal cancels the retry', () => {
  const stream = connectStream({ onRefusal: () => stream.controller.stop() });

  stream.connections[0].onClose(401);
  jest.advanceTimersByTime(120_000);

  expect(stream.connections).toHaveLength(1);
});
