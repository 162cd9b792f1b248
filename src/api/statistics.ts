import type { Schemas } from '../../common/api/types';
import { baseApi } from './baseApi';

export type DayStatistics = Schemas['DayStatistics'];
export type DayTotals = Schemas['DayTotals'];

const statisticsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a business day as `YYYY-MM-DD`. */
    getDayStatistics: build.query<DayStatistics, string>({
      query: (date) => ({ url: '/stats', params: { date } }),
      providesTags: ['Statistics'],
    }),
    /** Takes the latest day to list, as `YYYY-MM-DD`. */
    getHistory: build.infiniteQuery<Schemas['StatisticsHistory'], string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/stats/history',
        params: { cursor: pageParam ?? queryArg },
      }),
      providesTags: ['Statistics'],
    }),
  }),
});

export const { useGetDayStatisticsQuery, useGetHistoryInfiniteQuery } = statisticsApi;
