import type { Database } from '../../db/database.js';
import { addWeekXp } from '../leagues/leagueMembership.js';
import { getDeduplicationKey, type Activity } from './activity.js';
import { insertDeduplicationKey, loadProgress, saveProgress } from './progressRepository.js';
import { calculateProgress } from './progressRules.js';
import type { XpLine } from './schemas.js';

/**
 * Counts `activity` toward tasks, XP, streak, achievements and league, and returns the XP that it earned.
 * Call it inside the `runInUserTransaction` that stores the activity's cause.
 */
export async function recordActivity(
  transaction: Database,
  userId: string,
  activity: Activity,
  now: Date,
): Promise<XpLine[]> {
  const previous = await loadProgress(transaction, userId, now);
  const deduplicationKey = getDeduplicationKey(activity);
  if (deduplicationKey && !(await insertDeduplicationKey(transaction, userId, deduplicationKey))) return [];

  const { progress, awards } = calculateProgress(previous, now, activity);
  await saveProgress(transaction, progress, awards, now);
  const weekXp = awards.reduce((sum, award) => sum + award.weekXp, 0);
  if (weekXp > 0) await addWeekXp(transaction, progress.user, weekXp, now);
  return awards.map(({ taskType, xp }) => ({ taskType, xp }));
}
