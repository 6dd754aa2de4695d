import { randomUUID } from 'node:crypto';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { MINUTE_MS } from '../../../durations.js';
import type { FeedEntry, NewsFeed } from '../../../gateways/news/newsSource.js';
import { isAnalysis, isMarkedBreaking } from '../classification.js';
import type { NewsItemRow } from '../tables.js';
import type { CoinIndex } from '../tagging/coinIndex.js';
import { tagCoins } from '../tagging/tagCoins.js';

/** A date further ahead than a publisher's clock can plausibly be is treated as unreadable. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface ImportContext {
  feed: NewsFeed;
  coinIndex: CoinIndex;
  isFirstImport: boolean;
  now: Date;
}

/** A new item, alone in its cluster. */
export function createItem(
  entry: FeedEntry,
  { feed, coinIndex, isFirstImport, now }: ImportContext,
): NewsItemRow {
  const id = randomUUID();
  const article = { ...entry, language: feed.language };
  const feedDate = entry.publishedAt;
  const hasValidDate = feedDate !== null && feedDate.getTime() <= now.getTime() + MAX_CLOCK_SKEW_MS;
  return {
    id,
    clusterId: id,
    guid: entry.guid,
    url: entry.url,
    title: entry.title,
    summary: entry.summary,
    imageUrl: entry.imageUrl,
    source: feed.name,
    language: feed.language,
    publishedAt: hasValidDate ? min([feedDate, now]) : now,
    feedDate,
    hasValidDate,
    storedAt: now,
    coinTags: tagCoins(coinIndex, article),
    isAnalysis: isAnalysis(article),
    isMarkedBreaking: isMarkedBreaking(article),
    meetsBreakingRule: false,
    isFromFirstImport: isFirstImport,
  };
}

function hasSameContent(stored: NewsItemRow, incoming: NewsItemRow): boolean {
  // An item stored before the first price poll has no tags yet.
  const gainsTags = stored.coinTags.length === 0 && incoming.coinTags.length > 0;
  return (
    stored.guid === incoming.guid &&
    stored.url === incoming.url &&
    stored.title === incoming.title &&
    stored.summary === incoming.summary &&
    stored.imageUrl === incoming.imageUrl &&
    !gainsTags
  );
}

/**
 * Combines two versions of one article. It keeps the one with the newest date, and at equal dates `incoming`.
 * Returns null when `stored` stays as it is.
 */
export function mergeVersions(stored: NewsItemRow, incoming: NewsItemRow): NewsItemRow | null {
  const { title, summary, imageUrl, coinTags, isAnalysis, isMarkedBreaking, storedAt, feedDate } = incoming;
  // Another publisher's feed can list the same link under a guid of its own.
  const { guid, url } = stored.source === incoming.source ? incoming : stored;
  const edited = {
    ...stored,
    guid,
    url,
    title,
    summary,
    imageUrl,
    coinTags,
    isAnalysis,
    isMarkedBreaking,
    storedAt,
  };

  const isSameDate = stored.feedDate?.getTime() === feedDate?.getTime();
  if (isSameDate || (!stored.hasValidDate && !incoming.hasValidDate)) {
    return hasSameContent(stored, edited) ? null : edited;
  }
  if (!incoming.hasValidDate || (stored.hasValidDate && incoming.publishedAt < stored.publishedAt))
    return null;

  return {
    ...edited,
    feedDate,
    hasValidDate: incoming.publishedAt >= stored.publishedAt,
    // Moving an item back in time would repeat it on a later page.
    publishedAt: max([stored.publishedAt, incoming.publishedAt]),
    meetsBreakingRule: false,
  };
}
