import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';
import { GOAL_RULES, type GoalProgress } from './goals/goalRules.js';
import type { StoredAnalysis } from './storedAnalysis.js';

export const FEEDBACK_STATUSES = ['pending', 'ready', 'failed'] as const;

export const tradeFeedback = pgTable(
  'trade_feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    tradeIds: uuid().array().notNull(),
    status: text({ enum: FEEDBACK_STATUSES }).notNull(),
    /** Set when the status becomes `ready`. */
    analysis: jsonb().$type<StoredAnalysis>(),
    /** The user's goal as it stood at `createdAt`. */
    goalProgress: jsonb().$type<GoalProgress>(),
    createdAt: timestampColumn().notNull(),
    /** The user's local date at `createdAt`: the day whose limit the request counts toward. */
    localDate: date().notNull(),
  },
  (table) => [index('trade_feedback_history_index').on(table.userId, table.createdAt, table.id)],
);

export const practiceGoals = pgTable(
  'practice_goals',
  {
    userId: userReference().primaryKey(),
    feedbackId: uuid()
      .notNull()
      .references(() => tradeFeedback.id, { onDelete: 'cascade' }),
    rule: text({ enum: GOAL_RULES }).notNull(),
    startedAt: timestampColumn().notNull(),
  },
  (table) => [index('practice_goals_feedback_id_index').on(table.feedbackId)],
);

export type PracticeGoalRow = typeof practiceGoals.$inferSelect;
export type TradeFeedbackRow = typeof tradeFeedback.$inferSelect;
