import { api } from './api';
import type {
  GetCoinPriceOnDateResponse,
  PortfolioExport,
  PortfolioHistory,
  PortfolioRange,
} from '../../api/generated';
import {
  zGetCoinPriceOnDateResponse,
  zPortfolioExport,
  zPortfolioHistory,
} from '../../api/generated/zod.gen';

// A file of 25 MB takes far longer than the usual 15 s on a mobile connection.
export const FILE_TIMEOUT_MS = 120_000;

export const portfolioApi = api.enhanceEndpoints({ addTagTypes: ['PortfolioHistory'] }).injectEndpoints({
  endpoints: (build) => ({
    getPortfolioHistory: build.query<PortfolioHistory, PortfolioRange>({
      query: (range) => ({ url: '/v1/portfolio/history', params: { range } }),
      responseSchema: zPortfolioHistory,
      providesTags: ['PortfolioHistory'],
    }),
    getCoinPriceOnDate: build.query<GetCoinPriceOnDateResponse, { coinId: string; date: string }>({
      query: ({ coinId, date }) => ({
        url: `/v1/coins/${encodeURIComponent(coinId)}/price`,
        params: { date },
      }),
      responseSchema: zGetCoinPriceOnDateResponse,
    }),
    exportPortfolio: build.mutation<PortfolioExport, void>({
      query: () => ({ url: '/v1/portfolio/export', timeout: FILE_TIMEOUT_MS }),
      responseSchema: zPortfolioExport,
    }),
  }),
});

export const { useGetPortfolioHistoryQuery, useGetCoinPriceOnDateQuery, useExportPortfolioMutation } =
  portfolioApi;
