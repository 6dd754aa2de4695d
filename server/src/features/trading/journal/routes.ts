import { defineRoute } from '../../../http/defineRoute.js';
import { idParamsSchema } from '../../../http/schemas.js';
import { exportTrades } from './exportTrades.js';
import { saveJournal } from './saveJournal.js';
import { journalChangesSchema, journalSchema, tradeChartSchema, tradeExportSchema } from './schemas.js';
import { getTradeChart } from './tradeChart.js';

export const journalRoutes = [
  defineRoute({
    method: 'patch',
    path: '/v1/mock/trades/{id}/journal',
    operationId: 'saveTradeJournal',
    summary: 'Change the setup tag or the notes of a trade',
    access: 'user',
    params: idParamsSchema,
    body: journalChangesSchema,
    response: journalSchema,
    handle: ({ user, params, body }, dependencies) => saveJournal(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/trades/{id}/chart',
    operationId: 'getTradeChart',
    summary: 'Get the prices before, during and after a closed trade',
    access: 'user',
    params: idParamsSchema,
    response: tradeChartSchema,
    handle: ({ user, params }, dependencies) => getTradeChart(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/mock/trade-export',
    operationId: 'exportTrades',
    summary: 'Get every closed trade with its plan and notes as CSV text',
    access: 'user',
    requestClass: 'expensiveRead',
    response: tradeExportSchema,
    handle: async ({ user }, { database }) => ({ csv: await exportTrades(database, user.id) }),
  }),
];
