import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageLimitSchema, idParamsSchema, timestampSchema } from '../../http/schemas.js';
import type { Language } from '../../i18n/languages.js';
import type { AuthenticatedUser } from '../accounts/authenticateRequest.js';
import { writeQuerySchema } from '../writeQueue/applyWriteOnce.js';
import { writeTransactionsCsv } from './csv/writeTransactionsCsv.js';
import { getPortfolioHistory } from './history/getPortfolioHistory.js';
import { findAllTransactions, getPortfolioRevision } from './repository.js';
import {
  portfolioExportSchema,
  portfolioHistorySchema,
  portfolioRangeSchema,
  portfolioRevisionSchema,
  transactionEditSchema,
  transactionInputSchema,
  transactionPageSchema,
  transactionSaveResultSchema,
  transactionWriteResultSchema,
} from './schemas.js';
import {
  deleteTransaction,
  editTransaction,
  listTransactions,
  saveTransaction,
  type PortfolioWriteContext,
} from './transactionService.js';

const transactionQuerySchema = writeQuerySchema.extend({
  quotedAt: timestampSchema
    // PostgreSQL refuses the year 0.
    .refine((time) => Date.parse(time) >= 0)
    .optional()
    .meta({
      description:
        'The time of the quotes that the user had when entering the write. A later redenomination converts it.',
    }),
});

function createContext(
  user: AuthenticatedUser,
  language: Language,
  query: z.output<typeof transactionQuerySchema>,
): PortfolioWriteContext {
  return { ...query, userId: user.id, timeZone: user.timeZone, language };
}

export const portfolioRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/transactions',
    operationId: 'listTransactions',
    summary: "One page of the user's transactions, in id order",
    access: 'user',
    requestClass: 'expensiveRead',
    query: z.object({ cursor: z.string().max(100).optional(), limit: createPageLimitSchema(1_000, 1_000) }),
    response: transactionPageSchema,
    handle: ({ user, query }, dependencies) => listTransactions(dependencies, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/transactions/{id}',
    operationId: 'saveTransaction',
    summary: 'Adds or replaces a transaction, unless a holding would be negative on any date',
    access: 'user',
    params: idParamsSchema,
    query: transactionQuerySchema,
    body: transactionInputSchema,
    response: transactionSaveResultSchema,
    handle: ({ user, language, params, query, body }, dependencies) =>
      saveTransaction(dependencies, createContext(user, language, query), params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/transactions/{id}',
    operationId: 'editTransaction',
    summary: 'Applies `changes`, unless one of those fields no longer has its `previous` value',
    access: 'user',
    params: idParamsSchema,
    query: transactionQuerySchema,
    body: transactionEditSchema,
    response: transactionSaveResultSchema,
    handle: ({ user, language, params, query, body }, dependencies) =>
      editTransaction(dependencies, createContext(user, language, query), params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/transactions/{id}',
    operationId: 'deleteTransaction',
    summary: 'Deletes a transaction, unless a later sell needs it',
    access: 'user',
    params: idParamsSchema,
    query: writeQuerySchema,
    response: transactionWriteResultSchema,
    handle: ({ user, language, params, query }, dependencies) =>
      deleteTransaction(dependencies, createContext(user, language, query), params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/portfolio/revision',
    operationId: 'getPortfolioRevision',
    summary: "Tells whether a stored copy of the user's transactions is current",
    access: 'user',
    response: portfolioRevisionSchema,
    handle: async ({ user }, { database }) => ({ revision: await getPortfolioRevision(database, user.id) }),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/portfolio/history',
    operationId: 'getPortfolioHistory',
    summary: 'The value of the quantities held at each time of a range',
    access: 'user',
    requestClass: 'expensiveRead',
    query: z.object({ range: portfolioRangeSchema }),
    response: portfolioHistorySchema,
    handle: ({ user, query }, dependencies) => getPortfolioHistory(dependencies, user, query.range),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/portfolio/export',
    operationId: 'exportPortfolio',
    summary: 'All transactions as CSV text',
    access: 'user',
    requestClass: 'expensiveRead',
    response: portfolioExportSchema,
    async handle({ user }, { database, rateLimiter }) {
      await rateLimiter.consume('portfolioFile', user.id);
      return { csv: writeTransactionsCsv(await findAllTransactions(database, user.id)) };
    },
  }),
];
