import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';

export interface PriceAlertParameters {
  coinId: string;
  symbol: string;
  name: string;
  direction: 'above' | 'below';
  target: string;
  priceUsd: string;
}

export type NotificationContent =
  | { code: 'price_alert'; parameters: PriceAlertParameters }
  | { code: 'breaking_news'; parameters: { newsItemId: string; title: string; source: string } };

/** Inserted in the SQL transaction of its cause, and rendered only when it is sent or listed. */
export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: timestampColumn().notNull(),
    /** Until then one run of the send job owns the row. */
    leaseExpiresAt: timestampColumn(),
    isSent: boolean().notNull().default(false),
    isRead: boolean().notNull().default(false),
  },
  (table) => [
    index('notifications_history_index').on(table.userId, table.id),
    index('notifications_unsent_index')
      .on(table.id)
      .where(sql`NOT ${table.isSent}`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
