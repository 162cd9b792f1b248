import { isAnyOf, type ListenerMiddlewareInstance } from '@reduxjs/toolkit';

import { getBackoffDelayMs } from '../../../common/reconnect';
import { baseApi } from '../../api/baseApi';
import type { ApiResult } from '../../api/client';
import { isOutcomeUnknown, isServerFailure, NETWORK_ERROR, type ApiError } from '../../api/errors';
import type { AppDispatch, AppThunk, RootState } from '../../store';
import { connectionStatusChanged, selectIsOnline } from '../connection/connectionSlice';
import {
  entryFailed,
  entryRemoved,
  entryRetried,
  selectReplayableEntry,
  serverFailureCounted,
  submitEnded,
  type OutboxEntry,
} from './outboxSlice';

const MAX_SERVER_FAILURE_RETRIES = 5;

const outboxApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendOutboxEntry: build.mutation<unknown, OutboxEntry>({
      query: (entry) => ({ ...entry.request, idempotencyKey: entry.id }),
      invalidatesTags: (_result, error, entry) => (error ? [] : entry.invalidatedTags),
    }),
  }),
});

export const sendEntry =
  (entry: OutboxEntry): AppThunk<Promise<ApiResult<unknown>>> =>
  async (dispatch) => {
    const { data, error } = await dispatch(
      outboxApi.endpoints.sendOutboxEntry.initiate(entry, { track: false }),
    );
    // Clearing the cache aborts a request in flight, whose outcome is then unknown.
    return error ? { error: 'status' in error ? error : NETWORK_ERROR } : { data };
  };

/** A 401 counts too: the entry waits until its user signs in again. */
export function isRetryable(error: ApiError): boolean {
  return isOutcomeUnknown(error) || error.status === 401 || error.status === 429;
}

/** Resolves to true when the entry has left the pending list. */
const replayEntry =
  (entry: OutboxEntry): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const { error } = await dispatch(sendEntry(entry));
    if (!error) {
      dispatch(entryRemoved(entry.id));
      return true;
    }
    // A 503 is an outage or a restart, which says nothing about this entry.
    const hasServerFailed = isServerFailure(error.status) && error.status !== 503;
    const isExhausted = hasServerFailed && entry.serverFailureCount >= MAX_SERVER_FAILURE_RETRIES;
    if (isExhausted || !isRetryable(error)) {
      dispatch(entryFailed({ id: entry.id, error }));
      return true;
    }
    if (hasServerFailed) {
      dispatch(serverFailureCounted(entry.id));
    }
    return false;
  };

function selectNextEntry(state: RootState): OutboxEntry | undefined {
  return selectIsOnline(state) ? selectReplayableEntry(state) : undefined;
}

/** Sends the signed-in user's pending entries one at a time, oldest first. */
export function listenForReplay(listeners: ListenerMiddlewareInstance): void {
  listeners.startListening.withTypes<RootState, AppDispatch>()({
    matcher: isAnyOf(submitEnded, entryRetried, connectionStatusChanged),
    async effect(_action, { dispatch, getState, delay, subscribe, unsubscribe }) {
      // One run at a time. It reads the state on each pass, so it sends entries added meanwhile.
      unsubscribe();
      try {
        let failureCount = 0;
        for (let entry = selectNextEntry(getState()); entry; entry = selectNextEntry(getState())) {
          if (await dispatch(replayEntry(entry))) {
            failureCount = 0;
          } else {
            await delay(getBackoffDelayMs(failureCount));
            failureCount += 1;
          }
        }
      } finally {
        subscribe();
      }
    },
  });
}
