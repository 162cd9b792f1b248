import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Service = Schemas['Service'];

const invalidatesTags = invalidateOnSuccess('Service', 'Board');

const servicesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServices: build.query<Service[], void>({
      query: () => ({ url: '/services' }),
      providesTags: ['Service'],
    }),
    createService: build.mutation<Service, Schemas['ServiceRequest']>({
      query: (body) => ({ method: 'POST', url: '/services', body }),
      invalidatesTags,
    }),
    updateService: build.mutation<Service, { id: string } & Schemas['PatchedServiceRequest']>({
      query: ({ id, ...body }) => ({ method: 'PATCH', url: `/services/${id}`, body }),
      invalidatesTags,
    }),
    deleteService: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/services/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetServicesQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useDeleteServiceMutation,
} = servicesApi;
