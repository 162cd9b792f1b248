import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Queue = Schemas['Queue'];

const invalidatesTags = invalidateOnSuccess('Queue', 'Board');

export const queuesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getQueues: build.query<Queue[], void>({
      query: () => ({ url: '/queues' }),
      providesTags: ['Queue'],
    }),
    createQueue: build.mutation<Queue, Schemas['QueueRequest']>({
      query: (body) => ({ method: 'POST', url: '/queues', body }),
      invalidatesTags,
    }),
    updateQueue: build.mutation<Queue, { id: string } & Schemas['PatchedQueueRequest']>({
      query: ({ id, ...body }) => ({ method: 'PATCH', url: `/queues/${id}`, body }),
      invalidatesTags,
    }),
    pauseQueue: build.mutation<Queue, { id: string } & Schemas['QueuePauseRequest']>({
      query: ({ id, ...body }) => ({ method: 'POST', url: `/queues/${id}/pause`, body }),
      invalidatesTags,
    }),
    reorderQueues: build.mutation<void, Schemas['QueueOrderRequest']>({
      query: (body) => ({ method: 'POST', url: '/queues/reorder', body }),
      invalidatesTags,
    }),
    deleteQueue: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/queues/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetQueuesQuery,
  useCreateQueueMutation,
  useUpdateQueueMutation,
  usePauseQueueMutation,
  useReorderQueuesMutation,
  useDeleteQueueMutation,
} = queuesApi;
