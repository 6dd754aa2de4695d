import { isDeepStrictEqual } from 'node:util';
import type pg from 'pg';
import { runInTransaction } from '../../db/runInTransaction.js';
import { settleFinishedWeek } from '../leagues/leagueMembership.js';
import { lockProgress, saveProgress } from './progressRepository.js';
import { calculateProgress } from './progressRules.js';
import type { Progress } from './progressState.js';

/** Applies what time alone changes (a new day, a lost streak, a finished month or league week), whether or not a job has run. */
export function refreshProgress(pool: pg.Pool, userId: string, now: Date): Promise<Progress> {
  return runInTransaction(pool, async (transaction) => {
    const { user, state } = await lockProgress(transaction, userId, now);
    const previous = { user: await settleFinishedWeek(transaction, user, now), state };
    const { progress } = calculateProgress(previous, now);
    if (!isDeepStrictEqual(progress, previous)) await saveProgress(transaction, progress, [], now);
    return progress;
  });
}

export function acknowledgeCelebrations(
  pool: pg.Pool,
  userId: string,
  throughId: number,
  now: Date,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { user, state } = await lockProgress(transaction, userId, now);
    const celebrations = state.celebrations.filter(({ id }) => id > throughId);
    await saveProgress(transaction, { user, state: { ...state, celebrations } }, [], now);
  });
}
