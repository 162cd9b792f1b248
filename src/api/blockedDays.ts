import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type BlockedDay = Schemas['BlockedDay'];

const invalidatesTags = invalidateOnSuccess('BlockedDay', 'Board');

const blockedDaysApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlockedDays: build.query<BlockedDay[], void>({
      query: () => ({ url: '/blocked-days' }),
      providesTags: ['BlockedDay', 'Appointment'],
    }),
    blockDay: build.mutation<BlockedDay, Schemas['BlockedDateRequest']>({
      query: (body) => ({ method: 'POST', url: '/blocked-days', body }),
      invalidatesTags,
    }),
    unblockDay: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/blocked-days/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const { useGetBlockedDaysQuery, useBlockDayMutation, useUnblockDayMutation } =
  blockedDaysApi;
