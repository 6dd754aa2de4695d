import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { goalRoutes } from './goals/routes.js';
import { getFeedback, getFeedbackQuota, listFeedback } from './readFeedback.js';
import { requestFeedback, settleFeedbackRequest } from './requestFeedback.js';
import {
  feedbackPageQuerySchema,
  feedbackPageSchema,
  feedbackQuotaSchema,
  feedbackRequestSchema,
  feedbackResponseSchema,
  feedbackSettlementSchema,
  tradeFeedbackSchema,
} from './schemas.js';

export const feedbackRoutes = [
  defineRoute({
    method: 'post',
    path: '/v1/feedback',
    operationId: 'requestTradeFeedback',
    summary: 'Request feedback on closed mock trades, five times per local day',
    access: 'user',
    body: feedbackRequestSchema,
    response: feedbackResponseSchema,
    handle: ({ user, body, language }, dependencies) =>
      requestFeedback(dependencies, user.id, body, language),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/feedback/{id}/settlement',
    operationId: 'settleTradeFeedback',
    summary: 'Return the feedback of a request whose response was lost, or else cancel that request',
    access: 'user',
    params: idParamsSchema,
    response: feedbackSettlementSchema,
    handle: ({ user, params, language }, dependencies) =>
      settleFeedbackRequest(dependencies, user.id, params.id, language),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback',
    operationId: 'listTradeFeedback',
    summary: 'List past feedback, newest first',
    access: 'user',
    query: feedbackPageQuerySchema,
    response: feedbackPageSchema,
    handle: ({ user, query, language }, { database }) => listFeedback(database, user.id, query, language),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback/quota',
    operationId: 'getTradeFeedbackQuota',
    summary: 'Get the number of feedback requests left today',
    access: 'user',
    response: feedbackQuotaSchema,
    handle: ({ user }, dependencies) => getFeedbackQuota(dependencies, user),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback/{id}',
    operationId: 'getTradeFeedback',
    summary: 'Get a past feedback in the language of the request',
    access: 'user',
    params: idParamsSchema,
    response: tradeFeedbackSchema,
    handle: ({ user, params, language }, { database }) => getFeedback(database, user.id, params.id, language),
  }),
  ...goalRoutes,
];
