import { z } from 'zod';
import { createPayloadWriter } from '../../http/cachedPayload.js';
import { defineRoute } from '../../http/defineRoute.js';
import { chartRangeSchema, marketMoveSchema } from './chartSchemas.js';
import { toQuoteList } from './coinList.js';
import { getSelectedCoins } from './coinService.js';
import { getMarketState } from './marketCache.js';
import { getMarketMove } from './marketMove.js';
import {
  categoryListSchema,
  coinIdsQuerySchema,
  coinListSchema,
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
