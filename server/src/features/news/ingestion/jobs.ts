import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.js';
import type { NewsFeed } from '../../../gateways/news/newsSource.js';
import { defineQueuedJob, type Job } from '../../../jobs/defineJob.js';
import { getFeedState, updateFeedState } from './feedStates.js';
import { importFeed } from './importFeed.js';

const MAX_BACKOFF_SECONDS = 3600;

const getJobKey = (url: string) => `poll_news_feed:${url}`;

/** Resolves to the delay of the next poll, which doubles with each consecutive failure up to MAX_BACKOFF_SECONDS. */
async function pollFeed(dependencies: Dependencies, feed: NewsFeed): Promise<number> {
  const { config, database, logger } = dependencies;
  const intervalSeconds = config.NEWS_POLL_INTERVAL_SECONDS;
  try {
    await importFeed(dependencies, feed);
    return intervalSeconds;
  } catch (error) {
    const failureCount = (await getFeedState(database, feed.url)).failureCount + 1;
    logger.warn({ error, feed: feed.name, failureCount }, 'News feed poll failed');
    await updateFeedState(database, feed.url, { failureCount });
    return Math.max(intervalSeconds, Math.min(intervalSeconds * 2 ** failureCount, MAX_BACKOFF_SECONDS));
  }
}

/**
 * Each poll queues the next. The queue's own retries, which start after 3 s, are too frequent for a publisher,
 * so they serve only a failure of the database.
 */
const pollNewsFeedJob = defineQueuedJob({
  name: 'poll_news_feed',
  payload: z.object({ url: z.string() }),
  maxAttempts: 3,
  async run(dependencies, { url }): Promise<void> {
    const feed = dependencies.newsSource.feeds.find((candidate) => candidate.url === url);
    // The feed has been removed from the configuration.
    if (!feed) return;
    const delaySeconds = await pollFeed(dependencies, feed);
    await pollNewsFeedJob.enqueue(dependencies.database, { url }, { jobKey: getJobKey(url), delaySeconds });
  },
});

/** Queues a poll of each feed that has none waiting: a new feed, or one whose poll was interrupted. */
export const scheduleNewsFeedsJob: Job = {
  name: 'schedule_news_feeds',
  schedule: '* * * * *',
  async run({ database, newsSource }) {
    for (const { url } of newsSource.feeds)
      await pollNewsFeedJob.enqueue(
        database,
        { url },
        { jobKey: getJobKey(url), jobKeyMode: 'preserve_run_at' },
      );
  },
};

export const newsFeedJobs: Job[] = [scheduleNewsFeedsJob, pollNewsFeedJob];
