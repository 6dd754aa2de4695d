import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageLimitSchema } from '../../http/schemas.js';
import { listNotifications, markNotificationsRead } from './notificationHistory.js';
import { pushRoutes } from './pushRoutes.js';
import { notificationIdSchema, notificationPageSchema } from './schemas.js';

export const notificationRoutes = [
  ...pushRoutes,
  defineRoute({
    method: 'get',
    path: '/v1/notifications',
    operationId: 'listNotifications',
    summary: 'The notifications of the last 30 days, newest first, and the number of unread ones',
    access: 'user',
    query: z.object({ cursor: z.string().optional(), limit: createPageLimitSchema(20, 100) }),
    response: notificationPageSchema,
    handle: ({ query, user, language }, dependencies) =>
      listNotifications(dependencies, user.id, { language, timeZone: user.deviceTimeZone }, query),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/notifications/reads',
    operationId: 'markNotificationsRead',
    summary: 'Marks the notifications up to and including throughId as read',
    access: 'user',
    body: z.object({ throughId: notificationIdSchema }),
    handle: ({ body, user }, { database }) => markNotificationsRead(database, user.id, body.throughId),
  }),
];
