import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getAccountState, resetAccount } from './accountService.js';
import { getEquityCurve } from './equityCurve.js';
import { placeOrder } from './placeOrder.js';
import {
  equityCurveSchema,
  mockAccountSchema,
  orderReceiptSchema,
  orderRequestSchema,
  tradeDetailSchema,
  tradePageQuerySchema,
  tradePageSchema,
} from './schemas.js';
import { getTradeDetail, listClosedTrades } from './tradeService.js';

export const tradingRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/mock/account',
    operationId: 'getMockAccount',
    summary: 'Get the cash and open positions of the mock account',
    access: 'user',
    response: mockAccountSchema,
    handle: ({ user }, dependencies) => getAccountState(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/mock/orders',
    operationId: 'placeMockOrder',
    summary:
      'Buy a coin or sell a whole position at the current price; a repeated id returns the first receipt',
    access: 'user',
    body: orderRequestSchema,
    response: orderReceiptSchema,
    handle: ({ user, body }, dependencies) => placeOrder(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/mock/reset',
    operationId: 'resetMockAccount',
    summary: 'Restore the initial cash and archive all trades, once every 168 hours',
    access: 'user',
    response: mockAccountSchema,
    handle: ({ user }, dependencies) => resetAccount(dependencies, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/equity',
    operationId: 'getEquityCurve',
    summary: 'Get the equity curve since the last reset',
    access: 'user',
    requestClass: 'expensiveRead',
    response: equityCurveSchema,
    handle: ({ user }, dependencies) => getEquityCurve(dependencies, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/trades',
    operationId: 'listClosedTrades',
    summary: 'List closed trades, newest first',
    access: 'user',
    query: tradePageQuerySchema,
    response: tradePageSchema,
    handle: ({ user, query }, { database }) => listClosedTrades(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/trades/{id}',
    operationId: 'getMockTrade',
    summary: 'Get an open or closed trade with its orders',
    access: 'user',
    params: idParamsSchema,
    response: tradeDetailSchema,
    handle: ({ user, params }, { database }) => getTradeDetail(database, user.id, params.id),
  }),
];
