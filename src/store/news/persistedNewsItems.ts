import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { newsApi } from '../api/newsApi';
import { persistSlice, type PersistedItem } from '../persistence/persistedItem';
import { persistQuery } from '../persistence/persistQuery';
import { newsStateSchema } from './newsSlice';

const MAX_FEED_COUNT = 4;
const MAX_PAGE_COUNT = 5;
const MAX_LATEST_PAGE_COUNT = 10;

const keepFirstPages = z.array(z.unknown()).transform((values) => values.slice(0, MAX_PAGE_COUNT));
const feedEntriesSchema = z.array(
  z.looseObject({
    originalArgs: z.looseObject({ search: z.string().optional() }),
    data: z.object({ pages: keepFirstPages, pageParams: keepFirstPages }),
  }),
);

/** The first pages of the last used feeds, without searches, which keeps the stored value under 1 MB. */
function persistFeeds(): PersistedItem {
  const allFeeds = persistQuery(newsApi.endpoints.getNewsFeed, Infinity);
  return {
    ...allFeeds,
    // `select` throws on an entry without pages, so such a record must not reach the state.
    restore: (state, value) => allFeeds.restore(state, feedEntriesSchema.parse(value)),
    select: createSelector(allFeeds.select, (entries) =>
      feedEntriesSchema
        .parse(entries)
        .filter((entry) => !entry.originalArgs.search)
        .slice(0, MAX_FEED_COUNT),
    ),
  };
}

export const persistedNewsItems: PersistedItem[] = [
  persistSlice('news', { version: 1, schema: newsStateSchema, isCache: false }),
  persistFeeds(),
  persistQuery(newsApi.endpoints.getLatestNews, MAX_LATEST_PAGE_COUNT),
  persistQuery(newsApi.endpoints.getSavedNews),
  persistQuery(newsApi.endpoints.getNewsPreferences),
];
