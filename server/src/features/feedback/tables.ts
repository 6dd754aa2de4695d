import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';
import type { TradeAnalysis } from './tradeAnalyzer.js';

export const FEEDBACK_STATUSES = ['pending', 'ready', 'failed'] as const;

export const tradeFeedback = pgTable(
  'trade_feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    tradeIds: uuid().array().notNull(),
    status: text({ enum: FEEDBACK_STATUSES }).notNull(),
    /** Set when the status becomes `ready`. */
    analysis: jsonb().$type<TradeAnalysis>(),
    createdAt: timestampColumn().notNull(),
    /** The user's local date at `createdAt`: the day whose limit the request counts toward. */
    localDate: date().notNull(),
  },
  (table) => [index('trade_feedback_history_index').on(table.userId, table.createdAt, table.id)],
);

export type TradeFeedbackRow = typeof tradeFeedback.$inferSelect;
