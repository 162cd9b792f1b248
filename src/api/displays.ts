import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Display = Schemas['Display'];

export const displaysApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDisplays: build.query<Display[], void>({
      query: () => ({ url: '/displays' }),
      providesTags: ['Display'],
    }),
    pairDisplay: build.mutation<Display, Schemas['PairingApprovalRequest']>({
      query: (body) => ({ method: 'POST', url: '/displays', body }),
      invalidatesTags: invalidateOnSuccess('Display'),
    }),
    revokeDisplay: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/displays/${id}` }),
      invalidatesTags: invalidateOnSuccess('Display'),
    }),
    startAppDisplay: build.mutation<Schemas['DisplayToken'], Schemas['DisplayKindRequest']>({
      query: (body) => ({ method: 'PUT', url: '/displays/this-device', body }),
    }),
    stopAppDisplay: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/displays/this-device' }),
      invalidatesTags: invalidateOnSuccess('Display'),
    }),
  }),
});

export const { useGetDisplaysQuery, usePairDisplayMutation, useRevokeDisplayMutation } =
  displaysApi;
