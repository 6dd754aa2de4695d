import { api } from './api';
import type {
  CommitImportData,
  GetCoinPriceOnDateResponse,
  ImportPreview,
  PortfolioExport,
  PortfolioHistory,
  PortfolioRange,
  PreviewImportData,
  TransactionWriteResult,
} from '../../api/generated';
import {
  zGetCoinPriceOnDateResponse,
  zImportPreview,
  zPortfolioExport,
  zPortfolioHistory,
  zTransactionWriteResult,
} from '../../api/generated/zod.gen';

// A file of 25 MB takes far longer than the usual 15 s on a mobile connection.
const FILE_TIMEOUT_MS = 120_000;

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
    previewImport: build.mutation<ImportPreview, PreviewImportData['body']>({
      query: (data) => ({
        url: '/v1/portfolio/import-previews',
        method: 'POST',
        data,
        timeout: FILE_TIMEOUT_MS,
      }),
      responseSchema: zImportPreview,
    }),
    commitImport: build.mutation<TransactionWriteResult, CommitImportData['body']>({
      query: (data) => ({ url: '/v1/portfolio/imports', method: 'POST', data, timeout: FILE_TIMEOUT_MS }),
      responseSchema: zTransactionWriteResult,
      invalidatesTags: ['Progress'],
    }),
  }),
});

export const {
  useGetPortfolioHistoryQuery,
  useGetCoinPriceOnDateQuery,
  useExportPortfolioMutation,
  usePreviewImportMutation,
  useCommitImportMutation,
} = portfolioApi;
