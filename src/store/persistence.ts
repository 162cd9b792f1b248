import { QueryStatus, type CombinedState } from '@reduxjs/toolkit/query/react';
import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  type Storage,
} from 'redux-persist';

export const CACHE_STORAGE_KEY = 'cache';

/** Well under the 2 MB that Android reads from one row, once escaped and encoded. */
const MAX_CACHE_CHARACTERS = 750_000;
const MAX_CACHE_ENTRIES = 40;
/** A cold start with no network needs these, however long ago they were fetched. */
const ESSENTIAL_ENDPOINTS = ['getSession', 'getBusiness', 'getBoard'];

/**
 * Options for one persisted key. To change its stored shape, add a migration under the next
 * version number; the first version is 1.
 */
export function buildPersistOptions(key: string, migrations: MigrationManifest = {}) {
  return {
    key,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
    migrate: createMigrate(migrations),
    // By default a read that takes over 5 s counts as empty, and the stored state is overwritten.
    timeout: 0,
  };
}

/**
 * redux-persist treats a failed read as empty state and then overwrites the stored value. This
 * wrapper refuses writes after a failed read, so the value survives until the next launch.
 */
export function protectUnreadData(storage: Storage): Storage {
  let hasReadFailed = false;
  return {
    async getItem(key: string) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        hasReadFailed = true;
        throw error;
      }
    },
    async setItem(key: string, value: string) {
      if (hasReadFailed) {
        throw new Error(`Refusing to overwrite "${key}", which could not be read.`);
      }
      await storage.setItem(key, value);
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}

type CacheState = CombinedState<Record<string, never>, string, string>;
type StoredCache = Pick<CacheState, 'queries' | 'mutations' | 'provided'>;
type CacheEntry = CacheState['queries'][string];

function getStoragePriority(entry: CacheEntry): number {
  return ESSENTIAL_ENDPOINTS.includes(entry?.endpointName ?? '')
    ? Number.MAX_SAFE_INTEGER
    : (entry?.fulfilledTimeStamp ?? 0);
}

/** Keeps the newest query results that fit the limits, even those whose last refetch failed. */
export function selectStoredCache(cache: CacheState): StoredCache {
  const entries = Object.entries(cache.queries)
    .filter(([, entry]) => entry?.data !== undefined)
    .sort(([, first], [, second]) => getStoragePriority(second) - getStoragePriority(first))
    .slice(0, MAX_CACHE_ENTRIES);

  const queries: StoredCache['queries'] = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of entries) {
    const entryLength = JSON.stringify(entry).length;
    if (characterCount + entryLength <= MAX_CACHE_CHARACTERS) {
      characterCount += entryLength;
      queries[cacheKey] = {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as CacheEntry;
    }
  }
  // Every query refetches when its screen mounts, which provides its tags again.
  return { queries, mutations: {}, provided: { tags: {}, keys: {} } };
}

export const cacheTransform = createTransform(selectStoredCache, null, { whitelist: ['api'] });
