import { accountJobs } from '../features/accounts/jobs.js';
import { marketJobs } from '../features/markets/jobs.js';
import { pruneNewsJob } from '../features/news/jobs.js';
import type { Job } from './defineJob.js';

export const jobs: Job[] = [...accountJobs, ...marketJobs, pruneNewsJob];
