import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { Schemas } from '../../common/api/types';
import type { AppThunk, RootState } from '../store';
import { baseApi } from './baseApi';
import { businessApi } from './business';

export type BoardSnapshot = Schemas['StaffSnapshot'];
export type BoardQueue = BoardSnapshot['queues'][number];
export type BoardEvent = BoardSnapshot['recentEvents'][number];

/** A response can't be this late, so a lower version then means a restored database. */
const MAX_RESPONSE_DELAY_MS = 60_000;

/** A slow `GET` may answer after the stream has delivered a newer snapshot. */
function selectNewerSnapshot(cached: BoardSnapshot, received: BoardSnapshot): BoardSnapshot {
  const isOutdated =
    received.business.id === cached.business.id &&
    received.version < cached.version &&
    Date.parse(received.serverTime) - Date.parse(cached.serverTime) < MAX_RESPONSE_DELAY_MS;
  return isOutdated ? cached : copyWithStructuralSharing(cached, received);
}

export const boardApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBoard: build.query<BoardSnapshot, void>({
      query: () => ({ url: '/business/board' }),
      merge: (cached, received) => selectNewerSnapshot(original(cached) ?? cached, received),
      providesTags: ['Board'],
    }),
  }),
});

export const { useGetBoardQuery } = boardApi;

const selectBoardQuery = boardApi.endpoints.getBoard.select();

export function selectBoard(state: RootState): BoardSnapshot | undefined {
  return selectBoardQuery(state).data;
}

export const storeSnapshot =
  (snapshot: BoardSnapshot): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      boardApi.util.upsertQueryEntries([
        { endpointName: 'getBoard', arg: undefined, value: snapshot },
      ]),
    );
    const { business } = selectBoard(getState()) ?? snapshot;
    dispatch(
      businessApi.util.upsertQueryEntries([
        { endpointName: 'getBusiness', arg: undefined, value: business },
      ]),
    );
  };
