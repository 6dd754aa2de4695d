import { decodeBuffer } from 'encoding-sniffer';
import { parseFeedDate } from './feedDate.js';
import type { FeedEntry } from './newsSource.js';
import { convertToPlainText } from './plainText.js';
import { truncateText } from '../../text.js';
import { readRawEntries, type RawEntry } from './rawEntries.js';
import { splitFeed } from './splitFeed.js';
import { canonicalizeArticleUrl, parseWebUrl } from './webUrl.js';

export const MAX_TITLE_LENGTH = 300;
export const MAX_SUMMARY_LENGTH = 300;
const MAX_CATEGORY_COUNT = 30;

function cleanEntry(entry: RawEntry, feedUrl: string): FeedEntry | null {
  const url = canonicalizeArticleUrl(entry.link ?? '', feedUrl);
  const title = convertToPlainText(entry.titleHtml ?? '');
  if (!url || !title) return null;

  const imageUrls = entry.imageUrls.map((imageUrl) => parseWebUrl(imageUrl ?? '', url));
  return {
    url,
    title: truncateText(title, MAX_TITLE_LENGTH),
    summary: truncateText(convertToPlainText(entry.summaryHtml ?? ''), MAX_SUMMARY_LENGTH),
    imageUrl: imageUrls.find((imageUrl) => imageUrl !== null)?.href ?? null,
    publishedAt: parseFeedDate(entry.date ?? ''),
    categories: entry.categories
      .slice(0, MAX_CATEGORY_COUNT)
      .map((category) => convertToPlainText(category ?? ''))
      .filter((category) => category !== ''),
  };
}

/**
 * Parses an RSS or Atom document, dropping entries that are malformed or lack a title or an http(s) link.
 * `charset` is the one from the Content-Type header. Throws when `body` is not a feed.
 */
export function parseNewsFeed(body: Buffer, feedUrl: string, charset?: string): FeedEntry[] {
  const xml = decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
  return splitFeed(xml)
    .flatMap(readRawEntries)
    .flatMap((entry) => cleanEntry(entry, feedUrl) ?? []);
}
