import { z } from 'zod';
import { createPayloadWriter } from '../../http/cachedPayload.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getChart, getPriceOnDate } from './chartService.js';
import { toQuoteList } from './coinList.js';
import { getCoinDetail, getSelectedCoins } from './coinService.js';
import { getMarketState } from './marketCache.js';
import {
  chartRangeSchema,
  chartSchema,
  coinDetailSchema,
  coinIdsQuerySchema,
  coinListSchema,
  coinParamsSchema,
  datedPriceSchema,
  priceDateQuerySchema,
  quoteListSchema,
} from './schemas.js';

export const marketRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/coins',
    operationId: 'listCoins',
    summary: 'The 1,000 largest coins in rank order, or the coins of `ids`',
    access: 'public',
    isCacheable: true,
    query: coinIdsQuerySchema,
    response: coinListSchema,
    async handle({ query }, dependencies) {
      if (query.ids) return getSelectedCoins(dependencies, query.ids);
      return createPayloadWriter((await getMarketState(dependencies.marketCache)).coinListPayload);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/v1/quotes',
    operationId: 'listQuotes',
    summary: 'The changing numbers of the listed coins, or of the coins of `ids`',
    access: 'public',
    isCacheable: true,
    query: coinIdsQuerySchema,
    response: quoteListSchema,
    async handle({ query }, dependencies) {
      if (query.ids) return toQuoteList(await getSelectedCoins(dependencies, query.ids));
      return createPayloadWriter((await getMarketState(dependencies.marketCache)).quoteListPayload);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/v1/coins/{coinId}',
    operationId: 'getCoin',
    summary: 'One coin with its statistics',
    access: 'public',
    isCacheable: true,
    params: coinParamsSchema,
    response: coinDetailSchema,
    handle: ({ params }, dependencies) => getCoinDetail(dependencies, params.coinId),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/coins/{coinId}/chart',
    operationId: 'getCoinChart',
    summary: 'The price points and candles of one range',
    access: 'public',
    isCacheable: true,
    params: coinParamsSchema,
    query: z.object({ range: chartRangeSchema }),
    response: chartSchema,
    handle: ({ params, query }, dependencies) => getChart(dependencies, params.coinId, query.range),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/coins/{coinId}/price',
    operationId: 'getCoinPriceOnDate',
    summary: 'The closing price of a UTC date, the current price for today, or null without history',
    access: 'public',
    isCacheable: true,
    params: coinParamsSchema,
    query: priceDateQuerySchema,
    response: datedPriceSchema,
    handle: async ({ params, query: { date } }, dependencies) => ({
      date,
      priceUsd: await getPriceOnDate(dependencies, params.coinId, date),
    }),
  }),
];
