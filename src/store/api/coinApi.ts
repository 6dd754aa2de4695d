import type {
  CandleInterval,
  CandleList,
  ChartRange,
  CoinChart,
  CoinDetail,
  CoinProfile,
  MarketMove,
  TopClusters,
} from '../../api/generated';
import {
  zCandleList,
  zCoinChart,
  zCoinDetail,
  zCoinProfile,
  zMarketMove,
  zTopClusters,
} from '../../api/generated/zod.gen';
import type { Language } from '../../i18n/languages';
import { api } from './api';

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
    listCoinCandles: build.query<CandleList, { coinId: string; interval: CandleInterval }>({
      query: ({ coinId, interval }) => ({ url: `${getCoinUrl(coinId)}/candles`, params: { interval } }),
      responseSchema: zCandleList,
    }),
    getCoinProfile: build.query<CoinProfile, { coinId: string; language: Language }>({
      query: ({ coinId, language }) => ({ url: `${getCoinUrl(coinId)}/profile`, params: { language } }),
      responseSchema: zCoinProfile,
    }),
    getMarketMove: build.query<MarketMove, ChartRange>({
      query: (range) => ({ url: '/v1/market-move', params: { range } }),
      responseSchema: zMarketMove,
    }),
    listTopClusters: build.query<TopClusters, { coinId: string; dayCount: number; language: string }>({
      query: (params) => ({ url: '/v1/top-news-clusters', params }),
      responseSchema: zTopClusters,
    }),
  }),
});

export const {
  useGetCoinQuery,
  useGetCoinChartQuery,
  useListCoinCandlesQuery,
  useGetCoinProfileQuery,
  useGetMarketMoveQuery,
  useListTopClustersQuery,
} = coinApi;
