import {
  bigint,
  boolean,
  date,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { LEAGUES } from '../../progressSummary.js';
import { userReference } from '../accounts/userReference.js';
import type { AchievementCode } from './achievements.js';
import { TASK_TYPES } from './dailyTasks.js';
import type { CelebrationContent } from './progress.js';

const countColumn = () => integer().notNull().default(0);
const totalColumn = () => numeric().notNull().default('0');

/** Absent until the user's first activity or request for their tasks. */
export const userProgress = pgTable('user_progress', {
  userId: userReference().primaryKey(),
  xp: countColumn(),
  /** After the week of `leagueGroupId` has ended, `league_weeks.next_league` supersedes it. */
  league: text({ enum: LEAGUES }).notNull().default('iron'),
  leagueGroupId: uuid(),
  streakDays: countColumn(),
  lastTaskDate: date(),
  streakExpiresAt: timestampColumn(),
  /** The date of the current rows of `daily_tasks`. */
  taskDate: date(),
  taskDayEndsAt: timestampColumn(),
  lastCelebrationId: countColumn(),
});

export const dailyTasks = pgTable(
  'daily_tasks',
  {
    userId: userReference(),
    date: date().notNull(),
    type: text({ enum: TASK_TYPES }).notNull(),
    target: integer().notNull(),
    progress: integer().notNull(),
    xpReward: integer().notNull(),
    done: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.type] })],
);

export const achievements = pgTable(
  'achievements',
  {
    userId: userReference(),
    code: text().$type<AchievementCode>().notNull(),
    unlockedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

/** Running totals, so that no request reads the user's history. */
export const userStatistics = pgTable('user_statistics', {
  userId: userReference().primaryKey(),
  buyCount: countColumn(),
  smallPositionBuyCount: countColumn(),
  smallLossCount: countColumn(),
  longHoldWinCount: countColumn(),
  plannedTradeCount: countColumn(),
  profitableMonthCount: countColumn(),
  articleCount: countColumn(),
  lessonCount: countColumn(),
  replayCount: countColumn(),
  reviewCount: countColumn(),
  improvedHabitCount: countColumn(),
  alertCount: countColumn(),
  transactionCount: countColumn(),
  completedTaskCount: countColumn(),
  completedDayCount: countColumn(),
  closedTradeCount: countColumn(),
  winCount: countColumn(),
  currentWinStreak: countColumn(),
  bestWinStreak: countColumn(),
  totalHoldMs: bigint({ mode: 'number' }).notNull().default(0),
  grossProfitUsdt: totalColumn(),
  grossLossUsdt: totalColumn(),
  /** Realized in the calendar month of `user_progress.task_date`. */
  monthPnlUsdt: totalColumn(),
  bestTradeId: uuid(),
  bestTradeCoinId: text(),
  bestTradePnlUsdt: numeric(),
  lastCloseUtcDate: date(),
  /** The number of trades closed on `lastCloseUtcDate`. */
  dailyCloseCount: countColumn(),
});

/** A row is deleted when the app acknowledges it. `id` is sequential per user. */
export const celebrations = pgTable(
  'celebrations',
  {
    userId: userReference(),
    id: bigint({ mode: 'number' }).notNull(),
    content: jsonb().$type<CelebrationContent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** The XP ledger: `user_progress.xp` is the sum of the user's rows. */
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
