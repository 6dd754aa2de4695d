import { api } from './api';
import type { ListNewsData, NewsItem, NewsPage, NewsPreferences, SavedNews } from '../../api/generated';
import { zNewsItem, zNewsPage, zNewsPreferences, zSavedNews } from '../../api/generated/zod.gen';

export type NewsFilter = Omit<NonNullable<ListNewsData['query']>, 'cursor'>;

export const newsApi = api.enhanceEndpoints({ addTagTypes: ['SavedNews'] }).injectEndpoints({
  endpoints: (build) => ({
    getNewsFeed: build.infiniteQuery<NewsPage, NewsFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        // A refresh starts again from the first page.
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({ url: '/v1/news', params: { ...queryArg, cursor: pageParam } }),
      responseSchema: zNewsPage,
    }),
    getLatestNews: build.query<NewsPage, NewsFilter>({
      query: (params) => ({ url: '/v1/news', params }),
      responseSchema: zNewsPage,
    }),
    getNewsItem: build.query<NewsItem, string>({
      query: (id) => ({ url: `/v1/news/${encodeURIComponent(id)}` }),
      responseSchema: zNewsItem,
    }),
    recordArticleOpened: build.mutation<unknown, string>({
      query: (id) => ({ url: `/v1/news/${id}/reads`, method: 'POST' }),
      invalidatesTags: ['Progress'],
    }),
    getSavedNews: build.query<SavedNews, void>({
      query: () => ({ url: '/v1/saved-news' }),
      responseSchema: zSavedNews,
      providesTags: ['SavedNews'],
    }),
    setArticleSaved: build.mutation<unknown, { item: NewsItem; isSaved: boolean }>({
      query: ({ item, isSaved }) => ({
        url: `/v1/saved-news/${item.id}`,
        method: isSaved ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['SavedNews'],
      async onQueryStarted({ item, isSaved }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          newsApi.util.updateQueryData('getSavedNews', undefined, (saved) => {
            const otherItems = saved.items.filter(({ id }) => id !== item.id);
            saved.items = isSaved ? [item, ...otherItems] : otherItems;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    getNewsPreferences: build.query<NewsPreferences, void>({
      query: () => ({ url: '/v1/news/preferences' }),
      responseSchema: zNewsPreferences,
    }),
    updateNewsPreferences: build.mutation<NewsPreferences, Partial<NewsPreferences>>({
      query: (data) => ({ url: '/v1/news/preferences', method: 'PATCH', data }),
      responseSchema: zNewsPreferences,
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          newsApi.util.updateQueryData('getNewsPreferences', undefined, (preferences) => ({
            ...preferences,
            ...changes,
          })),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const {
  useGetNewsFeedInfiniteQuery,
  useGetLatestNewsQuery,
  useGetNewsItemQuery,
  useRecordArticleOpenedMutation,
  useGetSavedNewsQuery,
  useSetArticleSavedMutation,
  useGetNewsPreferencesQuery,
  useLazyGetNewsPreferencesQuery,
  useUpdateNewsPreferencesMutation,
} = newsApi;
