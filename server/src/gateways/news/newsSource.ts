import type { Language } from '../../i18n/languages.js';

export interface NewsFeed {
  /** The publisher's name. Feeds that share a name count as one publisher. */
  name: string;
  url: string;
  language: Language;
}

/** One article as its feed describes it. All text is plain text. */
export interface FeedEntry {
  /** The RSS guid or Atom id. Some feeds repeat one, or change it on each edit. */
  guid: string | null;
  /** Canonical, and always http or https. */
  url: string;
  title: string;
  summary: string;
  imageUrl: string | null;
  /** Null when the feed's date is missing or unreadable. */
  publishedAt: Date | null;
  categories: string[];
}

/** The response headers that make the next request conditional. */
export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface FeedResponse {
  /** Empty when the feed has not changed since `validators`. */
  entries: FeedEntry[];
  validators: CacheValidators;
}

export interface NewsSource {
  feeds: NewsFeed[];
  /** Rejects when the feed is unreachable, refuses the request or is not a feed. */
  fetchFeed(feed: NewsFeed, validators: CacheValidators): Promise<FeedResponse>;
}
