import { api } from './api';
import type { ChartRange, CoinChart, CoinDetail } from '../../api/generated';
import { zCoinChart, zCoinDetail } from '../../api/generated/zod.gen';

const getCoinUrl = (coinId: string) => `/v1/coins/${encodeURIComponent(coinId)}`;

export const coinApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCoin: build.query<CoinDetail, string>({
      query: (coinId) => ({ url: getCoinUrl(coinId) }),
      responseSchema: zCoinDetail,
    }),
    getCoinChart: build.query<CoinChart, { coinId: string; range: ChartRange }>({
      query: ({ coinId, range }) => ({ url: `${getCoinUrl(coinId)}/chart`, params: { range } }),
      responseSchema: zCoinChart,
    }),
  }),
});

export const { useGetCoinQuery, useGetCoinChartQuery } = coinApi;
