import { defineRoute } from '../../http/defineRoute.js';
import { getMarketState } from '../markets/marketCache.js';
import { sentimentSchema } from './schemas.js';

export const sentimentRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/sentiment',
    operationId: 'getSentiment',
    summary: 'The Fear & Greed Index with its history, and totals of the listed coins',
    access: 'public',
    isCacheable: true,
    response: sentimentSchema,
    async handle(_input, { marketCache, sentimentCache }) {
      const { overview } = await getMarketState(marketCache);
      return { ...(await sentimentCache.getValue()), market: overview };
    },
  }),
];
