import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';
import type { ProgressState } from './progressState.js';

/** Today's tasks, statistics and achievements: one document, so that an order reads and writes one row. */
export const progressStates = pgTable('progress_states', {
  userId: userReference().primaryKey(),
  state: jsonb().$type<ProgressState>().notNull(),
});

/** The XP ledger: `users.xp` is the sum of the user's rows. */
export const xpAwards = pgTable(
  'xp_awards',
  {
    userId: userReference(),
    source: text().notNull(),
    xp: integer().notNull(),
    awardedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.source] })],
);

export const countedActivities = pgTable(
  'counted_activities',
  { userId: userReference(), deduplicationKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.deduplicationKey] })],
);
