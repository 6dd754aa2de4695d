import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../../db/columns.js';
import { LEAGUES } from '../../../progressSummary.js';
import { userReference } from '../../accounts/userReference.js';
import { MOVEMENTS } from './leagueRules.js';

export const leagueGroups = pgTable(
  'league_groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    league: text({ enum: LEAGUES }).notNull(),
    weekStart: date().notNull(),
    isSettled: boolean().notNull().default(false),
  },
  (table) => [
    index('league_groups_open_index')
      .on(table.weekStart)
      .where(sql`NOT ${table.isSettled}`),
  ],
);

/**
 * One row for each member that an unsettled group can still take. Concurrent joins delete different rows, whereas a
 * counter in the group's row would serialize their SQL transactions.
 */
export const leagueFreeSlots = pgTable(
  'league_free_slots',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    groupId: uuid()
      .notNull()
      .references(() => leagueGroups.id),
    league: text({ enum: LEAGUES }).notNull(),
    weekStart: date().notNull(),
  },
  (table) => [index('league_free_slots_week_index').on(table.weekStart, table.league, table.id)],
);

/** A user's membership of one week's group. `rank`, `movement` and `nextLeague` are set when the group is settled. */
export const leagueWeeks = pgTable(
  'league_weeks',
  {
    userId: userReference(),
    weekStart: date().notNull(),
    groupId: uuid()
      .notNull()
      .references(() => leagueGroups.id),
    league: text({ enum: LEAGUES }).notNull(),
    weekXp: integer().notNull(),
    /** The part of `weekXp` that comes from tasks. */
    taskXp: integer().notNull().default(0),
    reachedAt: timestampColumn().notNull(),
    rank: integer(),
    movement: text({ enum: MOVEMENTS }),
    nextLeague: text({ enum: LEAGUES }),
    isResultAcknowledged: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.weekStart] }),
    index('league_weeks_group_id_index').on(table.groupId),
    check('league_weeks_week_xp_positive', sql`${table.weekXp} > 0`),
  ],
);
