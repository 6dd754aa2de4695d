import { z } from 'zod';
import { createPayloadWriter } from '../../http/cachedPayload.js';
import { defineRoute } from '../../http/defineRoute.js';
import { chartRangeSchema } from './chartSchemas.js';
import { getChart, getPriceOnDate } from './chartService.js';
import { toQuoteList } from './coinList.js';
import { getCoinDetail, getSelectedCoins } from './coinService.js';
import { getFeedClient } from './feedBudget.js';
import { getMarketState } from './marketCache.js';
import {
  categoryListSchema,
  chartSchema,
  coinDetailSchema,
  coinIdsQuerySchema,
  coinListSchema,
  coinParamsSchema,
  datedPriceSchema,
  priceDateQuerySchema,
  quoteListSchema,
  quotesQuerySchema,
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
    query: quotesQuerySchema,
    response: quoteListSchema,
    async handle({ query: { ids, period = '24h' } }, dependencies) {
      if (ids) return toQuoteList(await getSelectedCoins(dependencies, ids), period);
      return createPayloadWriter(
        await (await getMarketState(dependencies.marketCache)).getQuoteListPayload(period),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/v1/categories',
    operationId: 'listCategories',
    summary: 'The categories that have a listed coin; none when the feed has no categories',
    access: 'public',
    isCacheable: true,
    response: categoryListSchema,
    handle: async (_input, { marketCache }) => ({ items: (await marketCache.getValue())?.categories ?? [] }),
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
    handle: ({ params, request }, dependencies) =>
      getCoinDetail(dependencies, params.coinId, getFeedClient(request)),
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
    handle: ({ params, query, request }, dependencies) =>
      getChart(dependencies, params.coinId, query.range, getFeedClient(request)),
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
    handle: async ({ params, query: { date }, request }, dependencies) => ({
      date,
      priceUsd: await getPriceOnDate(dependencies, params.coinId, date, getFeedClient(request)),
    }),
  }),
];
