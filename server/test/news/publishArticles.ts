import { MINUTE_MS } from '../../src/durations.js';
import { importFeed } from '../../src/features/news/ingestion/importFeed.js';
import type { NewsItem } from '../../src/features/news/schemas.js';
import type { FeedEntry } from '../../src/gateways/news/newsSource.js';
import type { Language } from '../../src/i18n/languages.js';
import type { TestInstance } from '../support/testInstance.js';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

type ArticleFields = Partial<FeedEntry> & { title: string; ageMinutes?: number };

export const createFeed = (name: string, language: Language = 'en') => ({
  name,
  language,
  url: `https://${name}.example/feed`,
});

/** Advances the clock by one poll interval, makes `articles` the feed's content, and polls. */
export async function publishArticles(
  server: TestInstance,
  articles: ArticleFields[],
  feed = createFeed('wire'),
): Promise<void> {
  server.clock.advance(POLL_INTERVAL_MS);
  const entries = articles.map(({ ageMinutes = 1, ...fields }) => ({
    url: new URL(encodeURIComponent(fields.title), feed.url).href,
    guid: null,
    summary: '',
    imageUrl: null,
    categories: [],
    publishedAt: new Date(server.clock.now().getTime() - ageMinutes * MINUTE_MS),
    ...fields,
  }));
  server.newsSource.setFeed(feed, entries);
  await importFeed(server.dependencies, feed);
}

export async function listClusters(
  server: TestInstance,
  query: Record<string, string | number> = {},
): Promise<NewsItem[]> {
  return (await server.guest.get('/v1/news').query(query).expect(200)).body.items;
}

export const listTitles = async (...listArguments: Parameters<typeof listClusters>) =>
  (await listClusters(...listArguments)).map((cluster) => cluster.title);
