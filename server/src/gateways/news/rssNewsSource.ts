import axios from 'axios';
import type { NewsFeed, NewsSource } from './newsSource.js';
import { parseNewsFeed } from './parseNewsFeed.js';

export const MAX_FEED_SIZE_BYTES = 5 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 5;
const HTTP_OK = 200;
const HTTP_NOT_MODIFIED = 304;
const CHARSET_PATTERN = /charset="?([\w-]+)/i;

/** Reads publishers' RSS and Atom feeds over HTTP. */
export function createRssNewsSource(feeds: NewsFeed[]): NewsSource {
  return {
    feeds,
    async fetchFeed(feed, validators) {
      let finalUrl = feed.url;
      const response = await axios.get<Buffer>(feed.url, {
        responseType: 'arraybuffer',
        // Applies to the decompressed body.
        maxContentLength: MAX_FEED_SIZE_BYTES,
        maxRedirects: MAX_REDIRECT_COUNT,
        beforeRedirect: ({ href }) => {
          finalUrl = String(href);
        },
        // The `timeout` option would not end a body that arrives slowly.
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        validateStatus: (status) => status === HTTP_OK || status === HTTP_NOT_MODIFIED,
        headers: {
          Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
          'User-Agent': 'Paperwick/1.0 (feed reader)',
          'If-None-Match': validators.etag,
          'If-Modified-Since': validators.lastModified,
        },
      });
      if (response.status === HTTP_NOT_MODIFIED) return { entries: [], validators };

      const getHeader = (name: string) => {
        const value: unknown = response.headers[name];
        return typeof value === 'string' ? value : null;
      };
      const charset = getHeader('content-type')?.match(CHARSET_PATTERN)?.[1];
      return {
        entries: parseNewsFeed(response.data, finalUrl, charset),
        validators: { etag: getHeader('etag'), lastModified: getHeader('last-modified') },
      };
    },
  };
}
