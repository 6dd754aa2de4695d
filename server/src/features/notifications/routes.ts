import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageLimitSchema } from '../../http/schemas.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { listNotifications, markNotificationsRead } from './notificationHistory.js';
import { loadPreferences, updatePreferences } from './preferences.js';
import { pushRoutes } from './pushRoutes.js';
import { notificationIdSchema, notificationPageSchema, notificationPreferencesSchema } from './schemas.js';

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
  defineRoute({
    method: 'get',
    path: '/v1/notifications/preferences',
    operationId: 'getNotificationPreferences',
    summary: 'Which categories of notifications are pushed',
    access: 'user',
    response: notificationPreferencesSchema,
    handle: async ({ user }, { database }) => (await loadPreferences(database, [user.id]))(user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/notifications/preferences',
    operationId: 'updateNotificationPreferences',
    summary: 'Switches the push of a category; its notifications are still listed',
    access: 'user',
    body: notificationPreferencesSchema.partial(),
    response: notificationPreferencesSchema,
    handle: ({ body, user }, dependencies) =>
      runInUserTransaction(dependencies, user.id, (transaction) =>
        updatePreferences(transaction, user.id, body),
      ),
  }),
];
