import { isDeepStrictEqual } from 'node:util';
import { and, eq, gte, sql } from 'drizzle-orm';
import { createRowSubquery } from '../../db/createRowSubquery.js';
import type { Database } from '../../db/database.js';
import { pickChangedColumns } from '../../db/rows.js';
import { ApiError } from '../../http/ApiError.js';
import { users } from '../accounts/tables.js';
import type { AchievementCode } from './achievements.js';
import { insertCelebrations } from './celebrationRepository.js';
import type { DailyTask } from './dailyTasks.js';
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

const selectProgress = createRowSubquery(userProgress);
const selectStatistics = createRowSubquery(userStatistics);

const currentTasks = sql<DailyTask[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'type', type, 'target', target, 'progress', progress, 'xpReward', xp_reward, 'done', done) ORDER BY xp_reward, type), '[]')
  FROM daily_tasks JOIN user_progress USING (user_id) WHERE user_id = users.id AND date = task_date)`;

const unlockedAchievements = sql<[AchievementCode, string][]>`(
  SELECT coalesce(json_agg(json_build_array(code, unlocked_at)), '[]') FROM achievements WHERE user_id = users.id)`;

/** The user's row of `user_progress`, or its defaults, with their time zone. */
export async function getProgressRow(database: Database, userId: string) {
  const [user] = await database
    .select({ timeZone: users.timeZone, row: selectProgress(eq(userProgress.userId, userId)) })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw new ApiError(401, 'unauthorized');
  const { timeZone, row } = user;
  return { ...(row ?? toProgressRow(createEmptyProgress(userId, timeZone))), timeZone };
}

const omitUserId = ({ userId, ...statistics }: typeof userStatistics.$inferSelect): Statistics => statistics;

/** One statement, because every order and every other activity runs it. */
export async function loadProgress(database: Database, userId: string): Promise<StoredProgress> {
  const [user] = await database
    .select({
      timeZone: users.timeZone,
      row: selectProgress(eq(userProgress.userId, userId)),
      statistics: selectStatistics(eq(userStatistics.userId, userId)),
      tasks: currentTasks,
      unlocks: unlockedAchievements,
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw new ApiError(401, 'unauthorized');
  const { timeZone, row, statistics, tasks, unlocks } = user;
  const { taskDate, taskDayEndsAt, ...fields } = row ?? toProgressRow(createEmptyProgress(userId, timeZone));
  return {
    ...fields,
    timeZone,
    day: taskDate && taskDayEndsAt ? { date: taskDate, endsAt: taskDayEndsAt, tasks } : null,
    statistics: statistics && omitUserId(statistics),
    unlockTimes: Object.fromEntries(unlocks.map(([code, unlockedAt]) => [code, new Date(unlockedAt)])),
  };
}

async function saveTasks(transaction: Database, userId: string, { date, tasks }: TaskDay): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO daily_tasks (user_id, date, type, target, progress, xp_reward, done)
    SELECT ${userId}::uuid, ${date}::date, task.* FROM json_to_recordset(${JSON.stringify(tasks)}::json)
      AS task (type text, target int, progress int, "xpReward" int, done boolean)
    ON CONFLICT (user_id, date, type) DO UPDATE SET progress = excluded.progress, done = excluded.done`);
}

async function saveStatistics(
  transaction: Database,
  { userId, statistics: stored }: StoredProgress,
  statistics: Statistics,
): Promise<void> {
  const changes = pickChangedColumns(stored ?? EMPTY_STATISTICS, statistics);
  if (!changes) return;
  if (stored) await transaction.update(userStatistics).set(changes).where(eq(userStatistics.userId, userId));
  else await transaction.insert(userStatistics).values({ ...statistics, userId });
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
  const changes = pickChangedColumns(toProgressRow(stored), row);
  if (changes) {
    await transaction
      .insert(userProgress)
      .values(row)
      .onConflictDoUpdate({ target: userProgress.userId, set: changes });
  }
  if (!isDeepStrictEqual(day, stored.day)) await saveTasks(transaction, userId, day);
  await saveStatistics(transaction, stored, statistics);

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
