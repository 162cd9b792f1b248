import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CacheTag } from '../../api/baseApi';
import type { ApiRequest } from '../../api/client';
import type { ApiError } from '../../api/errors';
import { selectSignedInUserId, type AuthState } from '../auth/authSlice';

export interface OutboxEntry<Args = unknown> {
  /** Also the request's Idempotency-Key. */
  id: string;
  userId: string;
  kind: string;
  args: Args;
  request: ApiRequest;
  invalidatedTags: CacheTag[];
  /** Names the write in the user's words, on the pending entries screen. */
  title: string;
  /** Epoch milliseconds, by the server's clock. */
  createdAt: number;
  serverFailureCount: number;
}

export interface FailedEntry extends OutboxEntry {
  error: ApiError;
}

/** Holds the entries of every user of the device. The selectors return the signed-in user's. */
export interface OutboxState {
  pendingEntries: OutboxEntry[];
  failedEntries: FailedEntry[];
}

const initialState: OutboxState = { pendingEntries: [], failedEntries: [] };

function removeEntry<Entry extends OutboxEntry>(entries: Entry[], id: string): Entry | undefined {
  const index = entries.findIndex((entry) => entry.id === id);
  return index === -1 ? undefined : entries.splice(index, 1)[0];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryAdded(state, action: PayloadAction<OutboxEntry>) {
      state.pendingEntries.push(action.payload);
    },
    entryRemoved(state, action: PayloadAction<string>) {
      removeEntry(state.pendingEntries, action.payload);
      removeEntry(state.failedEntries, action.payload);
    },
    serverFailureCounted(state, action: PayloadAction<string>) {
      const entry = state.pendingEntries.find(({ id }) => id === action.payload);
      if (entry) {
        entry.serverFailureCount += 1;
      }
    },
    entryFailed(state, action: PayloadAction<{ id: string; error: ApiError }>) {
      const entry = removeEntry(state.pendingEntries, action.payload.id);
      if (entry) {
        state.failedEntries.push({ ...entry, error: action.payload.error });
      }
    },
    entryRetried(state, action: PayloadAction<string>) {
      const entry = removeEntry(state.failedEntries, action.payload);
      if (entry) {
        state.pendingEntries.push({ ...entry, serverFailureCount: 0 });
      }
    },
    /** For account deletion. The payload is the user's id. */
    userEntriesRemoved(state, action: PayloadAction<string>) {
      state.pendingEntries = state.pendingEntries.filter(({ userId }) => userId !== action.payload);
      state.failedEntries = state.failedEntries.filter(({ userId }) => userId !== action.payload);
    },
  },
});

export const {
  entryAdded,
  entryRemoved,
  serverFailureCounted,
  entryFailed,
  entryRetried,
  userEntriesRemoved,
} = outboxSlice.actions;

interface State {
  auth: AuthState;
  outbox: OutboxState;
}

export const selectPendingEntries = createSelector(
  [(state: State) => state.outbox.pendingEntries, (state: State) => selectSignedInUserId(state)],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

export const selectFailedEntries = createSelector(
  [(state: State) => state.outbox.failedEntries, (state: State) => selectSignedInUserId(state)],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);
