import type { Database } from '../../db/database.js';
import { getDeduplicationKey, type Activity } from './activity.js';
import { addWeekXp } from './leagues/leagueMembership.js';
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
  const deduplicationKey = getDeduplicationKey(activity);
  if (deduplicationKey && !(await insertDeduplicationKey(transaction, userId, deduplicationKey))) return [];

  const stored = await loadProgress(transaction, userId);
  const update = calculateProgress(stored, now, activity);
  const membership = await addWeekXp(transaction, stored, update.awards, now);
  await saveProgress(
    transaction,
    stored,
    { ...update, progress: { ...update.progress, ...membership } },
    now,
  );
  return update.awards.map(({ taskType, xp }) => ({ taskType, xp }));
}
