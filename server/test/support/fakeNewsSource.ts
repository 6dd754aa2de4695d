import type { FeedEntry, NewsFeed, NewsSource } from '../../src/gateways/news/newsSource.js';

/** Has no feeds until a test gives one its entries, or the error that its requests fail with. */
export function createFakeNewsSource() {
  const feeds: NewsFeed[] = [];
  const responses = new Map<string, FeedEntry[] | Error>();
  const requestedUrls: string[] = [];

  const newsSource: NewsSource = {
    feeds,
    async fetchFeed({ url }, validators) {
      requestedUrls.push(url);
      const response = responses.get(url) ?? [];
      if (response instanceof Error) throw response;
      return { entries: response, validators };
    },
  };

  return {
    ...newsSource,
    requestedUrls,
    setFeed(feed: NewsFeed, response: FeedEntry[] | Error) {
      if (!responses.has(feed.url)) feeds.push(feed);
      responses.set(feed.url, response);
    },
  };
}
