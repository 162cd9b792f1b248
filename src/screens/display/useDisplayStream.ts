import { useEffect, useState } from 'react';

import type { StreamStatus } from '../../../common/reconnect';
import { openBusinessStream } from '../../features/connection/businessStream';
import { useAppDispatch } from '../../store';

export interface DisplayStream<Snapshot> {
  snapshot?: Snapshot;
  status?: StreamStatus;
  /** The HTTP status of the latest refusal, until a snapshot arrives. */
  refusalStatus?: number;
}

export function useDisplayStream<Snapshot>(token: string): DisplayStream<Snapshot> {
  const dispatch = useAppDispatch();
  const [stream, setStream] = useState<DisplayStream<Snapshot>>({});

  useEffect(() => {
    const updateStream = (change: DisplayStream<Snapshot>) =>
      setStream((current) => ({ ...current, ...change }));
    const controller = dispatch(
      openBusinessStream<Snapshot>(token, {
        onSnapshot: (snapshot) => updateStream({ snapshot, refusalStatus: undefined }),
        onStatusChange: (status) => updateStream({ status }),
        onRefusal(refusalStatus) {
          updateStream({ refusalStatus });
          if (refusalStatus === 401) {
            controller.stop();
          }
        },
      }),
    );
    return controller.stop;
  }, [dispatch, token]);

  return stream;
}
