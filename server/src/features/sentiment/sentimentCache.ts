import { desc } from 'drizzle-orm';
import { createEventCache, type EventCache } from '../../db/eventCache.js';
import type { Dependencies } from '../../dependencies.js';
import { HISTORY_DAY_COUNT, summarizeReadings, type SentimentSummary } from './sentimentSummary.js';
import { sentimentReadings } from './tables.js';

export const SENTIMENT_TOPIC = 'sentiment_reading';
const LOADED_READING_COUNT = (HISTORY_DAY_COUNT + 1) * 24;

export type SentimentCache = EventCache<SentimentSummary>;

export function createSentimentCache(
  dependencies: Pick<Dependencies, 'database' | 'eventBus' | 'logger'>,
): SentimentCache {
  return createEventCache(dependencies, SENTIMENT_TOPIC, async () => {
    const readings = await dependencies.database
      .select()
      .from(sentimentReadings)
      .orderBy(desc(sentimentReadings.hour))
      .limit(LOADED_READING_COUNT);
    return summarizeReadings(readings.reverse());
  });
}
