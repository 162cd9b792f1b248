import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Business = Schemas['Business'];

/** Stream snapshots keep `getBusiness` current. */
export const businessApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBusiness: build.query<Business, void>({
      query: () => ({ url: '/business' }),
      providesTags: ['Business'],
    }),
    updateBusiness: build.mutation<Business, Schemas['PatchedBusinessUpdateRequest']>({
      query: (body) => ({ method: 'PATCH', url: '/business', body }),
      invalidatesTags: invalidateOnSuccess('Business', 'Board'),
    }),
  }),
});

export const { useGetBusinessQuery, useUpdateBusinessMutation } = businessApi;
