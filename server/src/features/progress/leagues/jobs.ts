import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Job } from '../../../jobs/defineJob.js';
import { settleGroups } from './settlement.js';

/** Each batch commits by itself and is skipped by a later run, so the job can be interrupted and repeated. */
export const rollOverLeaguesJob: Job = {
  name: 'roll_over_leagues',
  // Hourly rather than weekly, so that a run that was killed is completed without a restart.
  schedule: '0 * * * *',
  async run({ clock, pool }) {
    let settledCount: number;
    do settledCount = await runInTransaction(pool, (transaction) => settleGroups(transaction, clock.now()));
    while (settledCount > 0);
  },
};
