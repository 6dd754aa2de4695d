import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { getWeekStartDate } from '../../localDate.js';
import type { ProgressSummary } from '../../progressSummary.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { findCelebrations } from './celebrationRepository.js';
import { findUnacknowledgedResult, getLeaderboard } from './leagues/leaderboard.js';
import { getCurrentMembership, settleFinishedWeek } from './leagues/leagueMembership.js';
import { calculateLevel } from './level.js';
import type { Progress } from './progress.js';
import { findStreakDates, getProgressRow, loadProgress, saveProgress } from './progressRepository.js';
import { calculateProgress } from './progressRules.js';
import type { ProgressOverview } from './schemas.js';
import { listStreakWeek, serializeProgress } from './serializeProgress.js';
import { getCurrentStreakDays } from './streak.js';

/** Stores what time alone changes (a new day, an expired streak, a finished month or league week), whether or not a job has run. */
export function refreshProgress(
  dependencies: UserTransactionDependencies,
  userId: string,
  now: Date,
): Promise<Progress> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const stored = await loadProgress(transaction, userId);
    const membership = await settleFinishedWeek(transaction, stored, now);
    const update = calculateProgress({ ...stored, ...membership }, now);
    await saveProgress(transaction, stored, update, now);
    return update.progress;
  });
}

export async function getProgressOverview(
  dependencies: Dependencies,
  userId: string,
): Promise<ProgressOverview> {
  const { clock, database } = dependencies;
  const now = clock.now();
  const progress = await refreshProgress(dependencies, userId, now);
  const weekStartDate = getWeekStartDate(progress.day.date);
  return {
    ...serializeProgress(progress),
    streakWeek: listStreakWeek(weekStartDate, await findStreakDates(database, userId, weekStartDate)),
    standing: (await getLeaderboard(database, progress, now)).standing,
    leagueResult: await findUnacknowledgedResult(database, userId),
    celebrations: await findCelebrations(database, userId),
  };
}

/** Gives the values that `refreshProgress` would store, without a lock or a write. */
export async function getProgressSummary(
  database: Database,
  userId: string,
  now: Date,
): Promise<ProgressSummary> {
  const row = await getProgressRow(database, userId);
  return {
    xp: row.xp,
    level: calculateLevel(row.xp),
    ...(await getCurrentMembership(database, row, now)),
    streakDays: getCurrentStreakDays(row, now),
    lastTaskDate: row.lastTaskDate,
  };
}
