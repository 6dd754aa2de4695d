import { isDeepStrictEqual } from 'node:util';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { settleFinishedWeek } from '../leagues/leagueMembership.js';
import { loadProgress, saveProgress } from './progressRepository.js';
import { calculateProgress } from './progressRules.js';
import type { Progress } from './progressState.js';

/** Applies what time alone changes (a new day, a lost streak, a finished month or league week), whether or not a job has run. */
export function refreshProgress(
  dependencies: UserTransactionDependencies,
  userId: string,
  now: Date,
): Promise<Progress> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const { user, state } = await loadProgress(transaction, userId, now);
    const previous = { user: await settleFinishedWeek(transaction, user, now), state };
    const { progress } = calculateProgress(previous, now);
    if (!isDeepStrictEqual(progress, previous)) await saveProgress(transaction, progress, [], now);
    return progress;
  });
}

export function acknowledgeCelebrations(
  dependencies: UserTransactionDependencies,
  userId: string,
  throughId: number,
  now: Date,
): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const { user, state } = await loadProgress(transaction, userId, now);
    const celebrations = state.celebrations.filter(({ id }) => id > throughId);
    await saveProgress(transaction, { user, state: { ...state, celebrations } }, [], now);
  });
}
