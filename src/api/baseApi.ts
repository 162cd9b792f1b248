import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { selectToken, tokenRefused, type AuthState } from '../features/auth/authSlice';
import { requestUnanswered } from '../features/connection/connectionSlice';
import { CACHE_STORAGE_KEY } from '../store/persistence';
import type { ThunkExtra } from '../store/thunkExtra';
import type { ApiRequest } from './client';
import type { ApiError } from './errors';

const CACHE_TAGS = [
  'Session',
  'Business',
  'Board',
  'Queue',
  'ServicePoint',
  'Service',
  'Member',
  'Invite',
  'Display',
  'Appointment',
  'BlockedDay',
  'Register',
  'Expense',
  'Statistics',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

const UNUSED_CACHE_LIFETIME_SECONDS = 24 * 60 * 60;

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  const token = selectToken(queryApi.getState() as { auth: AuthState });
  const result = await (queryApi.extra as ThunkExtra).apiClient.sendRequest(request, token);
  if (result.error?.status === 401 && token !== null) {
    queryApi.dispatch(tokenRefused(token));
  } else if (result.error?.status === null) {
    queryApi.dispatch(requestUnanswered());
  }
  return result;
};

/** Each resource injects its endpoints from a file of its own in this directory. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  // A screen shows its cached data at once, which is all that it has offline, and then refetches.
  keepUnusedDataFor: UNUSED_CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action: UnknownAction, { reducerPath }) {
    if (action.type === REHYDRATE && action.key === CACHE_STORAGE_KEY) {
      return (action.payload as Record<string, never> | undefined)?.[reducerPath];
    }
    return undefined;
  },
  endpoints: () => ({}),
});

/** For `invalidatesTags`: RTK Query would otherwise refetch after a failed mutation too. */
export function invalidateOnSuccess(...tags: CacheTag[]) {
  return (_result: unknown, error: ApiError | undefined): CacheTag[] => (error ? [] : tags);
}
