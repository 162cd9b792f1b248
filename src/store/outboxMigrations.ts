import type { MigrationManifest, PersistedState } from 'redux-persist';

/** The stored fields that the migrations read. The app's current types may differ. */
interface StoredEntry {
  kind: string;
  args: { action?: string };
  request: { body?: unknown };
}

type StoredOutbox = PersistedState & {
  pendingEntries?: StoredEntry[];
  failedEntries?: StoredEntry[];
};

/** `request` stays as it is: the server may already hold its body under the entry's id. */
function addRegisterEditChanges(entry: StoredEntry): StoredEntry {
  const isRegisterEdit =
    entry.kind === 'register.change' &&
    (entry.args.action === 'editCashMove' || entry.args.action === 'editServiceRecord');
  const args = { ...entry.args, changes: entry.request.body };
  return isRegisterEdit ? { ...entry, args } : entry;
}

/** In version 2, the `args` of a cash move edit or a service record edit hold `changes`. */
function migrateToVersion2(state: StoredOutbox | undefined): StoredOutbox | undefined {
  return (
    state && {
      ...state,
      pendingEntries: (state.pendingEntries ?? []).map(addRegisterEditChanges),
      failedEntries: (state.failedEntries ?? []).map(addRegisterEditChanges),
    }
  );
}

export const outboxMigrations: MigrationManifest = { 2: migrateToVersion2 };
