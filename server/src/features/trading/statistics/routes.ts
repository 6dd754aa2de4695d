import { defineRoute } from '../../../http/defineRoute.js';
import {
  dailyResultsQuerySchema,
  dailyResultsSchema,
  statisticsQuerySchema,
  tradeStatisticsSchema,
} from './schemas.js';
import { getDailyResults, getTradeStatistics } from './statisticsService.js';

export const statisticsRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/mock/statistics',
    operationId: 'getTradeStatistics',
    summary: 'Get the results of the trades sold in a period, and the equity beside the price of Bitcoin',
    access: 'user',
    requestClass: 'expensiveRead',
    query: statisticsQuerySchema,
    response: tradeStatisticsSchema,
    handle: ({ user, query }, dependencies) => getTradeStatistics(dependencies, user.id, query.period),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/daily-results',
    operationId: 'getDailyResults',
    summary: "Get each day's realized P/L in one month, since the last reset",
    access: 'user',
    requestClass: 'expensiveRead',
    query: dailyResultsQuerySchema,
    response: dailyResultsSchema,
    handle: ({ user, query }, dependencies) => getDailyResults(dependencies, user, query.month),
  }),
];
