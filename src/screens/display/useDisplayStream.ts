import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { StreamStatus } from '../../../common/reconnect';
import { createDisplayStream } from '../../features/displayMode';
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
      createDisplayStream<Snapshot>(token, {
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
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && controller.connect(),
    );
    controller.connect();
    return () => {
      subscription.remove();
      controller.stop();
    };
  }, [dispatch, token]);

  return stream;
}
