import { accountJobs } from '../features/accounts/jobs.js';
import type { Job } from './defineJob.js';

export const jobs: Job[] = [...accountJobs];
