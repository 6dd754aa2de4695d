import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deleteAlert, listAlerts, MAX_ACTIVE_ALERT_COUNT, saveAlert, updateAlert } from './alertService.js';
import { alertInputSchema, alertListSchema, alertSchema, alertUpdateSchema } from './schemas.js';

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/alerts',
    operationId: 'listAlerts',
    summary: "All of the user's price alerts, newest first",
    access: 'user',
    response: alertListSchema,
    handle: async ({ user }, { database }) => ({
      items: await listAlerts(database, user.id),
      maxActiveCount: MAX_ACTIVE_ALERT_COUNT,
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/alerts/{id}',
    operationId: 'saveAlert',
    summary: 'Creates or replaces a price alert',
    access: 'user',
    params: idParamsSchema,
    body: alertInputSchema,
    response: alertSchema,
    handle: ({ params, body, user }, dependencies) =>
      saveAlert(dependencies, { userId: user.id, id: params.id }, body, dependencies.clock.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/alerts/{id}',
    operationId: 'updateAlert',
    summary: 'Switches an existing price alert or changes its condition',
    access: 'user',
    params: idParamsSchema,
    body: alertUpdateSchema,
    response: alertSchema,
    handle: ({ params, body, user }, dependencies) =>
      updateAlert(dependencies, { userId: user.id, id: params.id }, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/alerts/{id}',
    operationId: 'deleteAlert',
    summary: 'Deletes a price alert',
    access: 'user',
    params: idParamsSchema,
    handle: ({ params, user }, dependencies) => deleteAlert(dependencies, { userId: user.id, id: params.id }),
  }),
];
