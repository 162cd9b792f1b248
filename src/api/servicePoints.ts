import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type ServicePoint = Schemas['ServicePoint'];

const invalidatesTags = invalidateOnSuccess('ServicePoint', 'Board');

const servicePointsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServicePoints: build.query<ServicePoint[], void>({
      query: () => ({ url: '/service-points' }),
      providesTags: ['ServicePoint'],
    }),
    createServicePoint: build.mutation<ServicePoint, Schemas['ServicePointRequest']>({
      query: (body) => ({ method: 'POST', url: '/service-points', body }),
      invalidatesTags,
    }),
    updateServicePoint: build.mutation<
      ServicePoint,
      { id: string } & Schemas['PatchedServicePointRequest']
    >({
      query: ({ id, ...body }) => ({ method: 'PATCH', url: `/service-points/${id}`, body }),
      invalidatesTags,
    }),
    deleteServicePoint: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/service-points/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetServicePointsQuery,
  useCreateServicePointMutation,
  useUpdateServicePointMutation,
  useDeleteServicePointMutation,
} = servicePointsApi;
