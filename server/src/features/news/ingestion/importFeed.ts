import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Dependencies } from '../../../dependencies.js';
import type { NewsFeed } from '../../../gateways/news/newsSource.js';
import { pushBreakingNews } from '../breaking/pushBreakingNews.js';
import { loadCoinIndex } from '../coinRepository.js';
import { getFeedState, updateFeedState } from './feedStates.js';
import { storeEntries } from './storeEntries.js';

/** Stores the feed's entries, and pushes the clusters that have become breaking. */
export async function importFeed(dependencies: Dependencies, feed: NewsFeed): Promise<void> {
  const { database, pool, clock, newsSource } = dependencies;
  const { etag, lastModified, isImported } = await getFeedState(database, feed.url);
  const { entries, validators } = await newsSource.fetchFeed(feed, { etag, lastModified });
  const coinIndex = await loadCoinIndex(database);
  await runInTransaction(pool, async (transaction) => {
    await storeEntries(transaction, entries, {
      feed,
      coinIndex,
      isFirstImport: !isImported,
      now: clock.now(),
    });
    await updateFeedState(transaction, feed.url, {
      // With no coins yet, the next poll must read the entries again to tag them.
      ...(coinIndex.symbols.size > 0 && validators),
      isImported: true,
      failureCount: 0,
    });
  });
  await pushBreakingNews(dependencies);
}
