import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getAccountState, resetAccount } from './accountService.js';
import { getEquityCurve } from './equityCurve.js';
import { cancelLimitOrder, saveLimitOrder } from './limitOrders/limitOrderService.js';
import { placeOrder } from './placeOrder.js';
import { saveExitPlan } from './saveExitPlan.js';
import {
  exitPlanRequestSchema,
  limitOrderRequestSchema,
  mockTradeSchema,
  requestIdParamsSchema,
  requestSettlementSchema,
  resetRequestSchema,
  equityCurveSchema,
  mockAccountSchema,
  orderReceiptSchema,
  orderRequestSchema,
  tradeDetailSchema,
  tradePageQuerySchema,
  tradePageSchema,
} from './schemas.js';
import { settleRequest } from './settleRequest.js';
import { getTradeDetail, listClosedTrades, type FeedbackIdFinder } from './tradeService.js';

export const createTradingRoutes = (findFeedbackId: FeedbackIdFinder) => [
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
    body: resetRequestSchema,
    response: mockAccountSchema,
    handle: ({ user, body }, dependencies) => resetAccount(dependencies, user.id, body.id),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/mock/requests/{id}/settlement',
    operationId: 'settleMockRequest',
    summary: 'Get the outcome of an order, limit order or reset, and cancel it if it has not arrived yet',
    access: 'user',
    params: requestIdParamsSchema,
    response: requestSettlementSchema,
    handle: ({ user, params }, dependencies) => settleRequest(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/mock/trades/{id}/exit-plan',
    operationId: 'saveExitPlan',
    summary: 'Set or remove the stop and the target of a position; an omitted level stays',
    access: 'user',
    params: idParamsSchema,
    body: exitPlanRequestSchema,
    response: mockTradeSchema,
    handle: ({ user, params, body }, dependencies) => saveExitPlan(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/mock/limit-orders/{id}',
    operationId: 'saveLimitOrder',
    summary: 'Create or edit a buy that waits for its price and reserves its amount',
    access: 'user',
    params: requestIdParamsSchema,
    body: limitOrderRequestSchema,
    response: mockAccountSchema,
    handle: ({ user, params, body }, dependencies) => saveLimitOrder(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/mock/limit-orders/{id}',
    operationId: 'cancelLimitOrder',
    summary: 'Cancel a limit order',
    access: 'user',
    params: requestIdParamsSchema,
    response: mockAccountSchema,
    handle: ({ user, params }, dependencies) => cancelLimitOrder(dependencies, user.id, params.id),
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
    handle: ({ user, params }, dependencies) =>
      getTradeDetail(dependencies, user.id, params.id, findFeedbackId),
  }),
];
