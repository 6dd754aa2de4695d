import type { Dependencies } from './dependencies.js';
import { startPricePoller } from './features/markets/startPricePoller.js';
import { startNewsPoller } from './features/news/ingestion/startNewsPoller.js';
import { startSentimentRecorder } from './features/sentiment/recordSentiment.js';
import { startMetricsServer } from './metrics/startMetricsServer.js';
import { startJobRunner } from './jobs/startJobRunner.js';

export type StopService = () => Promise<void> | void;

/** Started in this order before the server listens, and stopped in reverse. */
export const backgroundServices: ((dependencies: Dependencies) => Promise<StopService> | StopService)[] = [
  startSentimentRecorder,
  startPricePoller,
  startNewsPoller,
  startJobRunner,
  startMetricsServer,
];
