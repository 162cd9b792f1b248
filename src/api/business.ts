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
      // Without this, a switch would show its old value between the response and the refetch.
      async onQueryStarted(_changes, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => undefined);
        if (response) {
          dispatch(businessApi.util.updateQueryData('getBusiness', undefined, () => response.data));
        }
      },
    }),
  }),
});

export const { useGetBusinessQuery, useUpdateBusinessMutation } = businessApi;
