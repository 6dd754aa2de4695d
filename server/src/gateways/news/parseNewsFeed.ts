import { decodeBuffer } from 'encoding-sniffer';
import { parseFeedDate } from './feedDate.js';
import type { FeedEntry } from './newsSource.js';
import { convertToPlainText, normalizeText } from './plainText.js';
import { truncateText } from '../../text.js';
import { readRawEntries, type RawEntry, type RawText } from './rawEntries.js';
import { listFeedBases, splitFeed } from './splitFeed.js';
import { canonicalizeArticleUrl, parseWebUrl, resolveBaseUrl } from './webUrl.js';

export const MAX_TITLE_LENGTH = 300;
export const MAX_SUMMARY_LENGTH = 300;
const MAX_CATEGORY_COUNT = 30;
/** Keeps the guid's UTF-8 form below the size limit of a PostgreSQL B-tree entry. */
const MAX_GUID_LENGTH = 500;

function readText({ value = '', type }: RawText = {}): string {
  return type === 'text' ? normalizeText(value) : convertToPlainText(value);
}

function cleanEntry(entry: RawEntry, feedUrl: string, feedBases: (string | undefined)[]): FeedEntry | null {
  const xmlBases = [...feedBases, entry.xmlBase];
  const baseUrl = resolveBaseUrl(feedUrl, xmlBases);
  const url = canonicalizeArticleUrl(entry.link ?? '', baseUrl);
  const title = readText(entry.title);
  if (!url || !title) return null;

  const guid = normalizeText(entry.guid ?? '');
  // Without xml:base, an image's address was written for the article's page.
  const imageBaseUrl = xmlBases.some(Boolean) ? baseUrl : url;
  const imageUrls = entry.imageUrls.map((imageUrl) => parseWebUrl(imageUrl ?? '', imageBaseUrl));
  return {
    guid: guid !== '' && guid.length <= MAX_GUID_LENGTH ? guid : null,
    url,
    title: truncateText(title, MAX_TITLE_LENGTH),
    summary: truncateText(readText(entry.summary), MAX_SUMMARY_LENGTH),
    imageUrl: imageUrls.find((imageUrl) => imageUrl !== null)?.href ?? null,
    publishedAt: entry.dates.map((date) => parseFeedDate(date ?? '')).find(Boolean) ?? null,
    categories: entry.categories
      .slice(0, MAX_CATEGORY_COUNT)
      .map((category) => convertToPlainText(category ?? ''))
      .filter((category) => category !== ''),
  };
}

/**
 * Parses an RSS or Atom document, dropping entries that are malformed or lack a title or an http(s) link.
 * `feedUrl` is the address after redirects, and `charset` is the one from the Content-Type header. Throws when `body` is not a feed.
 */
export function parseNewsFeed(body: Buffer, feedUrl: string, charset?: string): FeedEntry[] {
  const xml = decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
  const feedBases = listFeedBases(xml);
  return splitFeed(xml)
    .flatMap(readRawEntries)
    .flatMap((entry) => cleanEntry(entry, feedUrl, feedBases) ?? []);
}
