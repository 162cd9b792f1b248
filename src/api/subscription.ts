import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

const subscriptionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    reportSubscription: build.mutation<
      Schemas['Subscription'],
      Schemas['SubscriptionReportRequest']
    >({
      query: (body) => ({ method: 'POST', url: '/subscription', body }),
      invalidatesTags: invalidateOnSuccess('Business', 'Board'),
    }),
  }),
});

export const { useReportSubscriptionMutation } = subscriptionApi;
