import { newsApi } from '../api/newsApi';
import { persistSlice, type PersistedItem } from '../persistence/persistedItem';
import { persistQuery } from '../persistence/persistQuery';
import { newsStateSchema } from './newsSlice';

const MAX_FEED_COUNT = 4;
const MAX_PAGE_COUNT = 5;
const MAX_LATEST_PAGE_COUNT = 10;

export const persistedNewsItems: PersistedItem[] = [
  persistSlice('news', { version: 1, schema: newsStateSchema, isCache: false }),
  // These limits keep the stored value under 1 MB.
  persistQuery(newsApi.endpoints.getNewsFeed, MAX_FEED_COUNT, {
    maxPageCount: MAX_PAGE_COUNT,
    isIncluded: ({ search }) => !search,
  }),
  persistQuery(newsApi.endpoints.getLatestNews, MAX_LATEST_PAGE_COUNT),
  persistQuery(newsApi.endpoints.getSavedNews),
  persistQuery(newsApi.endpoints.getNewsPreferences),
];
