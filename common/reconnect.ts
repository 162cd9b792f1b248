const HEARTBEAT_INTERVAL_MS = 15_000;
/** Two missed heartbeats, plus a margin for latency. */
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2_000;
/** The server sends a snapshot as soon as a stream opens. */
const FIRST_EVENT_TIMEOUT_MS = 8_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential backoff. Jitter of 50 to 100% keeps clients from reconnecting all at once. */
export function getBackoffDelayMs(failureCount: number, random = Math.random): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return Math.round((ceilingMs * (1 + random())) / 2);
}

export interface StreamHandlers {
  /** Reports every server-sent event, heartbeats included. */
  onEvent(eventName: string, data: string): void;
  /** Reports that the connection ended. `httpStatus` is set when the server refused it. */
  onClose(httpStatus?: number): void;
}

/** Opens one connection, and returns the function that closes it. */
export type StreamTransport = (handlers: StreamHandlers) => () => void;

export type StreamStatus = 'open' | 'disconnected';

export interface StreamOptions<Snapshot> {
  transport: StreamTransport;
  onSnapshot(snapshot: Snapshot): void;
  onStatusChange?(status: StreamStatus): void;
  /** The controller retries after a refusal, unless this callback calls `stop`. */
  onRefusal?(httpStatus: number): void;
}

export interface StreamController {
  /** Connects now, replacing the current connection or scheduled retry. */
  connect(): void;
  stop(): void;
}

/** Keeps one event stream open, and replaces a connection that ends or falls silent. */
export function createStreamController<Snapshot>(
  options: StreamOptions<Snapshot>,
): StreamController {
  let closeConnection: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connectionId = 0;
  let failureCount = 0;
  let status: StreamStatus | undefined;

  function setStatus(nextStatus: StreamStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      options.onStatusChange?.(nextStatus);
    }
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function stop(): void {
    connectionId += 1;
    clearTimeout(timer);
    closeConnection?.();
    closeConnection = undefined;
  }

  function handleClose(httpStatus?: number): void {
    stop();
    restartTimer(connect, getBackoffDelayMs(failureCount));
    failureCount += 1;
    setStatus('disconnected');
    if (httpStatus !== undefined) {
      options.onRefusal?.(httpStatus);
    }
  }

  function handleEvent(eventName: string, data: string): void {
    failureCount = 0;
    restartTimer(() => handleClose(), SILENCE_TIMEOUT_MS);
    setStatus('open');
    if (eventName === 'snapshot') {
      options.onSnapshot(JSON.parse(data) as Snapshot);
    }
  }

  function connect(): void {
    stop();
    const ownId = connectionId;
    restartTimer(() => handleClose(), FIRST_EVENT_TIMEOUT_MS);
    closeConnection = options.transport({
      onEvent: (eventName, data) => ownId === connectionId && handleEvent(eventName, data),
      onClose: (httpStatus) => ownId === connectionId && handleClose(httpStatus),
    });
  }

  return { connect, stop };
}
