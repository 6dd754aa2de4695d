import { defineRoute } from '../../http/defineRoute.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { recordActivity } from '../progress/recordActivity.js';
import { writeQuerySchema } from '../writeQueue/applyWriteOnce.js';
import { watchItemParamsSchema, watchlistOrderSchema, watchlistSchema } from './schemas.js';
import { addWatchItem, getWatchlist, removeWatchItem, reorderWatchlist } from './service.js';

export const watchlistRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/watchlist',
    operationId: 'getWatchlist',
    summary: "The user's watched coins, in the user's order",
    access: 'user',
    response: watchlistSchema,
    handle: ({ user }, { database }) => getWatchlist(database, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/watchlist/items/{coinId}',
    operationId: 'addWatchItem',
    summary: 'Appends a coin, unless it is already watched',
    access: 'user',
    params: watchItemParamsSchema,
    query: writeQuerySchema,
    response: watchlistSchema,
    handle: ({ user, params, query }, dependencies) =>
      addWatchItem(dependencies, { userId: user.id, ...query }, params.coinId),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/watchlist/items/{coinId}',
    operationId: 'removeWatchItem',
    summary: 'Removes a coin, if it is watched',
    access: 'user',
    params: watchItemParamsSchema,
    query: writeQuerySchema,
    response: watchlistSchema,
    handle: ({ user, params, query }, dependencies) =>
      removeWatchItem(dependencies, { userId: user.id, ...query }, params.coinId),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/watchlist/order',
    operationId: 'reorderWatchlist',
    summary: 'Puts the listed coins first, in the given order',
    access: 'user',
    query: writeQuerySchema,
    body: watchlistOrderSchema,
    response: watchlistSchema,
    handle: ({ user, query, body }, dependencies) =>
      reorderWatchlist(dependencies, { userId: user.id, ...query }, body.coinIds),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/watchlist/visits',
    operationId: 'recordWatchlistVisit',
    summary: "Counts a visit to the watchlist toward today's tasks",
    access: 'user',
    async handle({ user }, dependencies) {
      await runInUserTransaction(dependencies, user.id, (sqlTransaction) =>
        recordActivity(sqlTransaction, user.id, { type: 'watchlist_visited' }, dependencies.clock.now()),
      );
    },
  }),
];
