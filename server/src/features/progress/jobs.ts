import { and, gte, lte } from 'drizzle-orm';
import type { Job } from '../../jobs/defineJob.js';
import { addCalendarDays, getUtcDate } from '../../localDate.js';
import { ignoreDeletedUser } from '../accounts/userTransaction.js';
import { refreshProgress } from './progressService.js';
import { userProgress } from './tables.js';

const ACTIVE_USER_DAY_COUNT = 7;

/** Starts the new day of every recently active user. Anyone else gets the same tasks with their next request. */
export const generateDailyTasksJob: Job = {
  name: 'generate_daily_tasks',
  // The offset of every time zone is a multiple of 15 minutes.
  schedule: '*/15 * * * *',
  async run(dependencies) {
    const { clock, database } = dependencies;
    const now = clock.now();
    const dueUsers = await database
      .select({ id: userProgress.userId })
      .from(userProgress)
      .where(
        and(
          gte(userProgress.lastTaskDate, addCalendarDays(getUtcDate(now), -ACTIVE_USER_DAY_COUNT)),
          lte(userProgress.taskDayEndsAt, now),
        ),
      );
    for (const { id } of dueUsers)
      await refreshProgress(dependencies, id, clock.now()).catch(ignoreDeletedUser);
  },
};
