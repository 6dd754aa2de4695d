import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { listCandles } from './candleService.js';
import { candleIntervalSchema, candleListSchema, chartRangeSchema } from './chartSchemas.js';
import { getChart, getPriceOnDate } from './chartService.js';
import { getCoinDetail } from './coinService.js';
import { getFeedClient } from './feedBudget.js';
import { getCoinProfile } from './profiles/profileService.js';
import { coinProfileSchema, profileQuerySchema } from './profiles/schemas.js';
import {
  chartSchema,
  coinDetailSchema,
  coinParamsSchema,
  datedPriceSchema,
  priceDateQuerySchema,
} from './schemas.js';

const PUBLIC_COIN_READ = {
  method: 'get',
  access: 'public',
  isCacheable: true,
  params: coinParamsSchema,
} as const;

/** The routes of one coin. Each can request missing data from the feed, within the budget of its client. */
export const coinDetailRoutes = [
  defineRoute({
    ...PUBLIC_COIN_READ,
    path: '/v1/coins/{coinId}',
    operationId: 'getCoin',
    summary: 'One coin with its statistics',
    response: coinDetailSchema,
    handle: ({ params, request }, dependencies) =>
      getCoinDetail(dependencies, params.coinId, getFeedClient(request)),
  }),
  defineRoute({
    ...PUBLIC_COIN_READ,
    path: '/v1/coins/{coinId}/chart',
    operationId: 'getCoinChart',
    summary: 'The price points and candles of one range',
    query: z.object({ range: chartRangeSchema }),
    response: chartSchema,
    handle: ({ params, query, request }, dependencies) =>
      getChart(dependencies, params.coinId, query.range, getFeedClient(request)),
  }),
  defineRoute({
    ...PUBLIC_COIN_READ,
    path: '/v1/coins/{coinId}/price',
    operationId: 'getCoinPriceOnDate',
    summary: 'The closing price of a UTC date, the current price for today, or null without history',
    query: priceDateQuerySchema,
    response: datedPriceSchema,
    handle: async ({ params, query: { date }, request }, dependencies) => ({
      date,
      priceUsd: await getPriceOnDate(dependencies, params.coinId, date, getFeedClient(request)),
    }),
  }),
  defineRoute({
    ...PUBLIC_COIN_READ,
    path: '/v1/coins/{coinId}/candles',
    operationId: 'listCoinCandles',
    summary: 'The candles of one interval over all stored history',
    query: z.object({ interval: candleIntervalSchema }),
    response: candleListSchema,
    handle: ({ params, query, request }, dependencies) =>
      listCandles(dependencies, params.coinId, query.interval, getFeedClient(request)),
  }),
  defineRoute({
    ...PUBLIC_COIN_READ,
    path: '/v1/coins/{coinId}/profile',
    operationId: 'getCoinProfile',
    summary: "A coin's description, links and categories",
    query: profileQuerySchema,
    response: coinProfileSchema,
    handle: ({ params, query: { language = 'en' }, request }, dependencies) =>
      getCoinProfile(dependencies, params.coinId, language, getFeedClient(request)),
  }),
];
