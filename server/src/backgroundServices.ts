import type { Dependencies } from './dependencies.js';
import { startPricePoller } from './features/markets/startPricePoller.js';
import { newsFeedJobs } from './features/news/ingestion/jobs.js';
import { startSentimentRecorder } from './features/sentiment/recordSentiment.js';
import { startMetricsServer } from './metrics/startMetricsServer.js';
import { startJobRunner } from './jobs/startJobRunner.js';

export type StopService = () => Promise<void> | void;

/** Started in this order before the server listens, and stopped in reverse. */
export const backgroundServices: ((dependencies: Dependencies) => Promise<StopService> | StopService)[] = [
  startSentimentRecorder,
  startPricePoller,
  // A runner of their own, so that slow publishers cannot delay an email or a notification.
  (dependencies) => startJobRunner({ ...dependencies, jobs: newsFeedJobs }),
  startJobRunner,
  startMetricsServer,
];
