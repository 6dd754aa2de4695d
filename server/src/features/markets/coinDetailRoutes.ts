import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { listCandles } from './candleService.js';
import {
  candleIntervalSchema,
  candleListSchema,
  chartRangeSchema,
  marketMoveSchema,
} from './chartSchemas.js';
import { getFeedClient } from './feedBudget.js';
import { getMarketMove } from './marketMove.js';
import { getCoinProfile } from './profiles/profileService.js';
import { coinProfileSchema, profileQuerySchema } from './profiles/schemas.js';
import { coinParamsSchema } from './schemas.js';

export const coinDetailRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/coins/{coinId}/candles',
    operationId: 'listCoinCandles',
    summary: 'The candles of one interval over all stored history',
    access: 'public',
    isCacheable: true,
    params: coinParamsSchema,
    query: z.object({ interval: candleIntervalSchema }),
    response: candleListSchema,
    handle: ({ params, query, request }, dependencies) =>
      listCandles(dependencies, params.coinId, query.interval, getFeedClient(request)),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/coins/{coinId}/profile',
    operationId: 'getCoinProfile',
    summary: "A coin's description, links and categories",
    access: 'public',
    isCacheable: true,
    params: coinParamsSchema,
    query: profileQuerySchema,
    response: coinProfileSchema,
    handle: ({ params, query: { language = 'en' }, request }, dependencies) =>
      getCoinProfile(dependencies, params.coinId, language, getFeedClient(request)),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/market-move',
    operationId: 'getMarketMove',
    summary: 'The change and breadth of the listed coins over one range',
    access: 'public',
    isCacheable: true,
    query: z.object({ range: chartRangeSchema }),
    response: marketMoveSchema,
    handle: ({ query }, dependencies) => getMarketMove(dependencies, query.range),
  }),
];
