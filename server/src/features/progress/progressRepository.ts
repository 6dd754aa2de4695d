import { isDeepStrictEqual } from 'node:util';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { users } from '../accounts/tables.js';
import { insertCelebrations } from './celebrationRepository.js';
import { createEmptyProgress, type StoredProgress } from './progress.js';
import type { ProgressUpdate } from './progressRules.js';
import { EMPTY_STATISTICS, type Statistics } from './statistics.js';
import {
  achievements,
  countedActivities,
  dailyTasks,
  userProgress,
  userStatistics,
  xpAwards,
} from './tables.js';
import type { TaskDay } from './taskDay.js';

function toProgressRow({ timeZone, day, statistics, unlockTimes, ...fields }: StoredProgress) {
  return { ...fields, taskDate: day?.date ?? null, taskDayEndsAt: day?.endsAt ?? null };
}

/** The user's row of `user_progress`, or its defaults, with their time zone. */
export async function getProgressRow(database: Database, userId: string) {
  const [user] = await database
    .select({ timeZone: users.timeZone, row: userProgress })
    .from(users)
    .leftJoin(userProgress, eq(userProgress.userId, users.id))
    .where(eq(users.id, userId));
  if (!user) throw new ApiError(401, 'unauthorized');
  const { timeZone, row } = user;
  return { ...(row ?? toProgressRow(createEmptyProgress(userId, timeZone))), timeZone };
}

async function loadDay(database: Database, userId: string, date: string, endsAt: Date): Promise<TaskDay> {
  const { type, target, progress, xpReward, done } = dailyTasks;
  const tasks = await database
    .select({ type, target, progress, xpReward, done })
    .from(dailyTasks)
    .where(and(eq(dailyTasks.userId, userId), eq(dailyTasks.date, date)))
    .orderBy(xpReward, type);
  return { date, endsAt, tasks };
}

async function loadStatistics(database: Database, userId: string): Promise<Statistics> {
  const [row] = await database.select().from(userStatistics).where(eq(userStatistics.userId, userId));
  if (!row) return EMPTY_STATISTICS;
  const { userId: _userId, ...statistics } = row;
  return statistics;
}

async function loadUnlockTimes(database: Database, userId: string): Promise<StoredProgress['unlockTimes']> {
  const rows = await database
    .select({ code: achievements.code, unlockedAt: achievements.unlockedAt })
    .from(achievements)
    .where(eq(achievements.userId, userId));
  return Object.fromEntries(rows.map(({ code, unlockedAt }) => [code, unlockedAt]));
}

export async function loadProgress(database: Database, userId: string): Promise<StoredProgress> {
  const { taskDate, taskDayEndsAt, ...fields } = await getProgressRow(database, userId);
  return {
    ...fields,
    day: taskDate && taskDayEndsAt ? await loadDay(database, userId, taskDate, taskDayEndsAt) : null,
    statistics: await loadStatistics(database, userId),
    unlockTimes: await loadUnlockTimes(database, userId),
  };
}

async function saveTasks(transaction: Database, userId: string, { date, tasks }: TaskDay): Promise<void> {
  await transaction
    .insert(dailyTasks)
    .values(tasks.map((task) => ({ ...task, userId, date })))
    .onConflictDoUpdate({
      target: [dailyTasks.userId, dailyTasks.date, dailyTasks.type],
      set: { progress: sql`excluded.progress`, done: sql`excluded.done` },
    });
}

/** Updates only the changed columns, which are a few of about 30. */
async function saveStatistics(
  transaction: Database,
  userId: string,
  stored: Statistics,
  statistics: Statistics,
): Promise<void> {
  const storedValues: Record<string, unknown> = stored;
  const changes = Object.entries(statistics).filter(([name, value]) => value !== storedValues[name]);
  if (changes.length === 0) return;
  // `loadStatistics` returns this constant only for a user without a row.
  if (stored === EMPTY_STATISTICS) await transaction.insert(userStatistics).values({ ...statistics, userId });
  else
    await transaction
      .update(userStatistics)
      .set(Object.fromEntries(changes))
      .where(eq(userStatistics.userId, userId));
}

/** Writes only the tables in which `update` differs from `stored`. A repeated `source` of an award rejects. */
export async function saveProgress(
  transaction: Database,
  stored: StoredProgress,
  { progress, awards, celebrations }: ProgressUpdate,
  now: Date,
): Promise<void> {
  const { userId, day, statistics } = progress;
  const row = toProgressRow(progress);
  if (!isDeepStrictEqual(row, toProgressRow(stored))) {
    await transaction
      .insert(userProgress)
      .values(row)
      .onConflictDoUpdate({ target: userProgress.userId, set: row });
  }
  if (!isDeepStrictEqual(day, stored.day)) await saveTasks(transaction, userId, day);
  await saveStatistics(transaction, userId, stored.statistics, statistics);

  const unlockedRows = celebrations.flatMap((celebration) =>
    celebration.kind === 'achievement' ? { userId, code: celebration.code, unlockedAt: now } : [],
  );
  if (unlockedRows.length > 0) await transaction.insert(achievements).values(unlockedRows);
  if (awards.length > 0) {
    await transaction
      .insert(xpAwards)
      .values(awards.map(({ source, xp }) => ({ userId, source, xp, awardedAt: now })));
  }
  await insertCelebrations(transaction, userId, celebrations);
}

export async function saveMembership(
  transaction: Database,
  userId: string,
  membership: Pick<StoredProgress, 'league' | 'leagueGroupId'>,
): Promise<void> {
  await transaction.update(userProgress).set(membership).where(eq(userProgress.userId, userId));
}

/** The dates from `firstDate` on that have a completed task. */
export async function findStreakDates(
  database: Database,
  userId: string,
  firstDate: string,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ date: dailyTasks.date })
    .from(dailyTasks)
    .where(and(eq(dailyTasks.userId, userId), gte(dailyTasks.date, firstDate), dailyTasks.done));
  return rows.map(({ date }) => date);
}

/** False if the user already has the key. */
export async function insertDeduplicationKey(
  transaction: Database,
  userId: string,
  deduplicationKey: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(countedActivities)
    .values({ userId, deduplicationKey })
    .onConflictDoNothing();
  return rowCount === 1;
}
