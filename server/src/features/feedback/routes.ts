import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getFeedback, getFeedbackQuota, listFeedback } from './readFeedback.js';
import { requestFeedback } from './requestFeedback.js';
import {
  feedbackPageQuerySchema,
  feedbackPageSchema,
  feedbackQuotaSchema,
  feedbackRequestSchema,
  tradeFeedbackSchema,
} from './schemas.js';

export const feedbackRoutes = [
  defineRoute({
    method: 'post',
    path: '/v1/feedback',
    operationId: 'requestTradeFeedback',
    summary: 'Review closed mock trades, five times per local day',
    access: 'user',
    body: feedbackRequestSchema,
    response: tradeFeedbackSchema,
    handle: ({ user, body, language }, dependencies) =>
      requestFeedback(dependencies, user, body.tradeIds, language),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback',
    operationId: 'listTradeFeedback',
    summary: 'List past reviews, newest first',
    access: 'user',
    query: feedbackPageQuerySchema,
    response: feedbackPageSchema,
    handle: ({ user, query, language }, { database }) => listFeedback(database, user.id, query, language),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback/quota',
    operationId: 'getTradeFeedbackQuota',
    summary: 'Get the number of reviews left today',
    access: 'user',
    response: feedbackQuotaSchema,
    handle: ({ user }, dependencies) => getFeedbackQuota(dependencies, user),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/feedback/{id}',
    operationId: 'getTradeFeedback',
    summary: 'Get a past review in the language of the request',
    access: 'user',
    params: idParamsSchema,
    response: tradeFeedbackSchema,
    handle: ({ user, params, language }, { database }) => getFeedback(database, user.id, params.id, language),
  }),
];
