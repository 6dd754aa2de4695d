import { date, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../../db/columns.js';
import { userReference } from '../../accounts/userReference.js';
import type { ReplayScenarioId } from './schemas.js';

export const replayResults = pgTable(
  'replay_results',
  {
    userId: userReference(),
    id: uuid().notNull(),
    scenarioId: text().$type<ReplayScenarioId>(),
    startDate: date().notNull(),
    returnPct: doublePrecision().notNull(),
    holdingReturnPct: doublePrecision().notNull(),
    tradeCount: integer().notNull(),
    randomBaselinePercentile: doublePrecision(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('replay_results_user_time_index').on(table.userId, table.createdAt, table.id),
  ],
);
