import { sql } from 'drizzle-orm';
import type { Job } from './defineJob.js';

/**
 * graphile-worker keeps the jobs of a killed process locked for 4 hours, which would lose a sign-in email.
 * Scheduled jobs, which have a key, can run long and are left to their next run. `locked_at` is PostgreSQL's time.
 */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs WHERE key IS NULL AND locked_at < now() - interval '2 minutes'))`);
  },
};
