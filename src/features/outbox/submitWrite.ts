import { v4 as createUuid } from 'uuid';

import type { CacheTag } from '../../api/baseApi';
import type { ApiRequest } from '../../api/client';
import { createLocalError } from '../../api/errors';
import type { AppThunk } from '../../store';
import { selectSignedInUserId } from '../auth/authSlice';
import { selectClockOffsetMs, selectIsOffline } from '../connection/connectionSlice';
import {
  entryAdded,
  entryRemoved,
  selectPendingEntries,
  submitEnded,
  type OutboxEntry,
} from './outboxSlice';
import { isRetryable, sendEntry } from './replay';

/** A write that may wait in the outbox. Declare it beside its resource's endpoints. */
export interface OutboxWrite<Args, Data = unknown> {
  /** Stored with each entry, so it must be unique and never change. */
  kind: string;
  /** `args` must be JSON, and hold a client-generated `id` when the write creates a record. */
  buildRequest(args: Args): ApiRequest;
  invalidatedTags: CacheTag[];
  /** Never set. It carries the type of the response. */
  responseType?: Data;
}

export type WriteOutcome<Data> = { status: 'sent'; data: Data } | { status: 'queued' };

/**
 * Sends a write now, or leaves it in the outbox when it can't be sent or earlier writes still wait.
 * Rejects with an `ApiError` when the server refuses it at once; it leaves the outbox then.
 */
export const submitWrite =
  <Args, Data>(
    write: OutboxWrite<Args, Data>,
    args: Args,
    title: string,
  ): AppThunk<Promise<WriteOutcome<Data>>> =>
  async (dispatch, getState, { flushStorage }) => {
    const state = getState();
    const userId = selectSignedInUserId(state);
    if (userId === null) {
      throw createLocalError('not_authenticated');
    }
    const entry: OutboxEntry<Args> = {
      id: createUuid(),
      userId,
      kind: write.kind,
      args,
      request: write.buildRequest(args),
      invalidatedTags: write.invalidatedTags,
      title,
      createdAt: Date.now() + selectClockOffsetMs(state),
      serverFailureCount: 0,
    };

    // The entry is stored while its request is in flight, so it survives the end of the process.
    dispatch(entryAdded(entry));
    const storageResult = flushStorage();
    try {
      if (!selectIsOffline(state) && selectPendingEntries(state).length === 0) {
        const result = await dispatch(sendEntry(entry));
        if (!result.error) {
          dispatch(entryRemoved(entry.id));
          return { status: 'sent', data: result.data as Data };
        }
        if (!isRetryable(result.error)) {
          throw result.error;
        }
      }
      if (!(await storageResult)) {
        throw createLocalError('storage_failed');
      }
      return { status: 'queued' };
    } catch (error) {
      dispatch(entryRemoved(entry.id));
      throw error;
    } finally {
      dispatch(submitEnded(entry.id));
    }
  };
