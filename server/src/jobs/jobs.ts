import type { Job } from './defineJob.js';

export const jobs: Job[] = [];
