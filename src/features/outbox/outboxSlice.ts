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
  /**
   * The pending entries that `submitWrite` still handles, which are neither shown nor replayed.
   * It is not persisted, so a restart releases them.
   */
  submittingIds: string[];
}

const initialState: OutboxState = { pendingEntries: [], failedEntries: [], submittingIds: [] };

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
      state.submittingIds.push(action.payload.id);
    },
    submitEnded(state, action: PayloadAction<string>) {
      state.submittingIds = state.submittingIds.filter((id) => id !== action.payload);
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
  submitEnded,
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

const selectUnsentEntries = createSelector(
  [(state: State) => state.outbox.pendingEntries, (state: State) => selectSignedInUserId(state)],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

export const selectPendingEntries = createSelector(
  [selectUnsentEntries, (state: State) => state.outbox.submittingIds],
  (entries, submittingIds) => entries.filter(({ id }) => !submittingIds.includes(id)),
);

/** Undefined while the oldest entry is being submitted, so that no later one is sent before it. */
export function selectReplayableEntry(state: State): OutboxEntry | undefined {
  const [entry] = selectUnsentEntries(state);
  return entry && !state.outbox.submittingIds.includes(entry.id) ? entry : undefined;
}

export const selectFailedEntries = createSelector(
  [(state: State) => state.outbox.failedEntries, (state: State) => selectSignedInUserId(state)],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);
