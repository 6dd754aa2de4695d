import { bigint, boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { DEVICE_PLATFORMS, type PushTarget } from '../../gateways/pushGateway.js';
import { sessions } from '../accounts/tables.js';
import { userReference } from '../accounts/userReference.js';

export interface NotificationContent {
  /** The `code` of a `NotificationKind`, whose schema `parameters` follows. */
  code: string;
  parameters: unknown;
}

/** Inserted in the SQL transaction of its cause, and rendered only when it is sent or listed. */
export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: timestampColumn().notNull(),
    isSent: boolean().notNull().default(false),
    isRead: boolean().notNull().default(false),
  },
  (table) => [index('notifications_history_index').on(table.userId, table.id)],
);

export type NotificationRow = typeof notifications.$inferSelect;

/** Which categories are pushed. A user without a row receives all of them. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: userReference().primaryKey(),
  priceAlerts: boolean().notNull().default(true),
  orderFills: boolean().notNull().default(true),
});

/** One device per session, so that ending the session in any way unregisters the device. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: userReference(),
    token: text().notNull().unique(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
  },
  (table) => [index('device_tokens_user_id_index').on(table.userId)],
);

/** One row per device and notification. An acknowledged row stays, so that a repeated send finds it. */
export const pushMessages = pgTable(
  'push_messages',
  {
    sessionId: uuid()
      .notNull()
      .references(() => deviceTokens.sessionId, { onDelete: 'cascade' }),
    notificationId: bigint({ mode: 'number' })
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<PushTarget>().notNull(),
    isAcknowledged: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.notificationId] }),
    index('push_messages_notification_id_index').on(table.notificationId),
  ],
);
