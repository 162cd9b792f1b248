import { useEffect, useRef } from 'react';

import type { StreamController } from '../../../common/reconnect';
import { authApi } from '../../api/auth';
import { selectToken } from '../../features/auth';
import { selectUnansweredRequestCount } from '../../features/connection';
import { startLiveUpdates } from '../../features/connection/liveUpdates';
import { useAppDispatch, useAppSelector } from '../../store';

/** Keeps the event stream open while a member of a business is signed in. Mount it once. */
export function LiveUpdates(): null {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isMember = Boolean(authApi.endpoints.getSession.useQueryState().data?.member);
  const unansweredRequestCount = useAppSelector(selectUnansweredRequestCount);
  const streamRef = useRef<StreamController>(null);

  useEffect(() => {
    streamRef.current?.connect();
  }, [unansweredRequestCount]);

  useEffect(() => {
    if (token === null || !isMember) {
      return undefined;
    }
    const stream = dispatch(startLiveUpdates(token));
    streamRef.current = stream;
    return () => {
      streamRef.current = null;
      stream.stop();
    };
  }, [dispatch, token, isMember]);

  return null;
}
