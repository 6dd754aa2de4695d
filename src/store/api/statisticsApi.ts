import type { DailyResults, StatisticsPeriod, TradeStatistics } from '../../api/generated';
import { zDailyResults, zTradeStatistics } from '../../api/generated/zod.gen';
import { tradingApi } from './tradingApi';

export const statisticsApi = tradingApi.injectEndpoints({
  endpoints: (build) => ({
    getTradeStatistics: build.query<TradeStatistics, StatisticsPeriod>({
      query: (period) => ({ url: '/v1/mock/statistics', params: { period } }),
      responseSchema: zTradeStatistics,
      providesTags: ['MockTrade'],
    }),
    /** The argument is a month, as `2027-01`. */
    getDailyResults: build.query<DailyResults, string>({
      query: (month) => ({ url: '/v1/mock/daily-results', params: { month } }),
      responseSchema: zDailyResults,
      providesTags: ['MockTrade'],
    }),
  }),
});

export const { useGetTradeStatisticsQuery, useGetDailyResultsQuery } = statisticsApi;
