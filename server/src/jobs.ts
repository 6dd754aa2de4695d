import { accountJobs } from './features/accounts/jobs.js';
import { rollOverLeaguesJob } from './features/progress/leagues/jobs.js';
import { marketJobs } from './features/markets/jobs.js';
import { pruneNewsJob } from './features/news/jobs.js';
import { notificationJobs } from './features/notifications/jobs.js';
import { generateDailyTasksJob } from './features/progress/jobs.js';
import { tradingJobs } from './features/trading/jobs.js';
import type { Job } from './jobs/defineJob.js';
import { unlockAbandonedJobsJob } from './jobs/unlockAbandonedJobs.js';

export const jobs: Job[] = [
  unlockAbandonedJobsJob,
  ...accountJobs,
  ...marketJobs,
  ...notificationJobs,
  ...tradingJobs,
  generateDailyTasksJob,
  rollOverLeaguesJob,
  pruneNewsJob,
];
