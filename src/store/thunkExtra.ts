import type { ApiClient } from '../api/client';

/** The dependencies that thunks, listeners and the base query receive from the store. */
export interface ThunkExtra {
  apiClient: ApiClient;
  /** Writes pending state changes to storage. Resolves to false when the outbox was not saved. */
  flushStorage(): Promise<boolean>;
}
