import { and, gt, inArray, isNotNull } from 'drizzle-orm';
import type pg from 'pg';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/defineJob.js';
import { users } from '../accounts/tables.js';
import { applyResults, pendingLeague, settleGroups } from './settlement.js';

const USER_BATCH_SIZE = 2000;

/** Returns the batch's last user id, or undefined when no user after `previousUserId` has a result to apply. */
async function applyResultBatch(pool: pg.Pool, previousUserId?: string): Promise<string | undefined> {
  return runInTransaction(pool, async (transaction) => {
    const batch = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          isNotNull(users.leagueGroupId),
          isNotNull(pendingLeague),
          previousUserId ? gt(users.id, previousUserId) : undefined,
        ),
      )
      // Locking in id order keeps two concurrent runs from deadlocking.
      .orderBy(users.id)
      .limit(USER_BATCH_SIZE)
      .for('no key update');
    const userIds = batch.map(({ id }) => id);
    await applyResults(transaction, inArray(users.id, userIds));
    return userIds.at(-1);
  });
}

/** Each batch commits by itself and is skipped by a later run, so the job can be interrupted and repeated. */
export const rollOverLeaguesJob: Job = {
  name: 'roll_over_leagues',
  // Hourly rather than weekly, so that a run that was killed is completed without a restart.
  schedule: '0 * * * *',
  async run({ clock, pool }) {
    let settledCount: number;
    do settledCount = await runInTransaction(pool, (transaction) => settleGroups(transaction, clock.now()));
    while (settledCount > 0);

    let lastUserId: string | undefined;
    do lastUserId = await applyResultBatch(pool, lastUserId);
    while (lastUserId);
  },
};
