import { useEffect, useState } from 'preact/hooks';
import { createStreamController, type StreamStatus } from '../../../common/reconnect';
import { createStreamTransport } from '../api/streamTransport';

export interface EventStream<Snapshot> {
  /** The latest snapshot. It stays while the stream is disconnected. */
  snapshot?: Snapshot;
  /** Undefined until the first connection opens or fails. */
  status?: StreamStatus;
  /** The HTTP status of the latest refusal, until a snapshot arrives. Retries continue. */
  refusalStatus?: number;
}

/** Follows the event stream at `url`, or none while `url` is undefined. */
export function useEventStream<Snapshot>(
  url: string | undefined,
  bearerToken?: string,
): EventStream<Snapshot> {
  const [stream, setStream] = useState<EventStream<Snapshot>>({});

  useEffect(() => {
    if (!url) {
      return undefined;
    }
    const updateStream = (change: EventStream<Snapshot>) =>
      setStream((current) => ({ ...current, ...change }));
    const controller = createStreamController<Snapshot>({
      transport: createStreamTransport(url, bearerToken),
      onSnapshot: (snapshot) => updateStream({ snapshot, refusalStatus: undefined }),
      onStatusChange: (status) => updateStream({ status }),
      onRefusal: (refusalStatus) => updateStream({ refusalStatus }),
    });
    // A phone that slept or changed network holds a dead socket, which reports no error.
    const reconnectIfVisible = () => document.hidden || controller.connect();
    document.addEventListener('visibilitychange', reconnectIfVisible);
    addEventListener('online', controller.connect);
    addEventListener('offline', controller.connect);
    controller.connect();

    return () => {
      document.removeEventListener('visibilitychange', reconnectIfVisible);
      removeEventListener('online', controller.connect);
      removeEventListener('offline', controller.connect);
      controller.stop();
      setStream({});
    };
  }, [url, bearerToken]);

  return stream;
}
