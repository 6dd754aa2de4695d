import { addSeconds } from 'date-fns/addSeconds';
import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Dependencies } from '../../../dependencies.js';
import type { FeedResponse, NewsFeed } from '../../../gateways/news/newsSource.js';
import { pushBreakingNews } from '../breaking/pushBreakingNews.js';
import { loadCoinIndex } from '../coinRepository.js';
import type { CoinIndex } from '../tagging/coinIndex.js';
import { calculateBackoffSeconds, claimDueFeeds, updateFeedState, type FeedState } from './feedStates.js';
import { storeEntries } from './storeEntries.js';

function storeResponse(
  { pool, clock, config }: Dependencies,
  { feed, state, coinIndex }: { feed: NewsFeed; state: FeedState; coinIndex: CoinIndex },
  { entries, validators }: FeedResponse,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    await storeEntries(transaction, entries, { feed, coinIndex, isFirstImport: !state.isImported, now });
    await updateFeedState(transaction, feed.url, {
      // With no coins yet, the next poll must read the entries again to tag them.
      ...(coinIndex.symbols.size > 0 && validators),
      isImported: true,
      failureCount: 0,
      nextPollAt: addSeconds(now, config.NEWS_POLL_INTERVAL_SECONDS),
    });
  });
}

async function recordFailure(
  { database, clock, config, logger }: Dependencies,
  feed: NewsFeed,
  state: FeedState,
  error: unknown,
): Promise<void> {
  const failureCount = state.failureCount + 1;
  logger.warn({ error, feed: feed.name, failureCount }, 'News feed poll failed');
  const backoffSeconds = calculateBackoffSeconds(config.NEWS_POLL_INTERVAL_SECONDS, failureCount);
  await updateFeedState(database, feed.url, {
    failureCount,
    nextPollAt: addSeconds(clock.now(), backoffSeconds),
  });
}

/** Polls the feeds that are due, and pushes the stories that have become breaking. */
export async function pollNews(dependencies: Dependencies): Promise<void> {
  const { database, clock, newsSource } = dependencies;
  const states = await claimDueFeeds(
    database,
    newsSource.feeds.map((feed) => feed.url),
    clock.now(),
  );
  if (states.length === 0) return;
  const coinIndex = await loadCoinIndex(database);

  // Requests run in parallel. Writes take turns, so that they hold one pooled connection, not one each.
  let lastWrite: Promise<unknown> = Promise.resolve();
  async function pollFeed(state: FeedState) {
    const feed = newsSource.feeds.find(({ url }) => url === state.url);
    if (!feed) return;
    try {
      const response = await newsSource.fetchFeed(feed, {
        etag: state.etag,
        lastModified: state.lastModified,
      });
      const write = lastWrite.then(async () => {
        await storeResponse(dependencies, { feed, state, coinIndex }, response);
        await pushBreakingNews(dependencies);
      });
      lastWrite = Promise.allSettled([write]);
      await write;
    } catch (error) {
      await recordFailure(dependencies, feed, state, error);
    }
  }
  await Promise.all(states.map(pollFeed));
}
