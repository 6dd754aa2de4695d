import { useEffect, useMemo, useState } from 'react';
import {
  newsApi,
  useGetLatestNewsQuery,
  useGetNewsFeedInfiniteQuery,
  type NewsFilter,
} from '../../api/newsApi';
import { hasNewStories, orderStories } from '../../domain/news/stories';
import { useIsScreenLive } from '../../navigation/useIsScreenLive';
import { useIsOnline } from '../../store/hooks';

const NEW_STORY_CHECK_INTERVAL_MS = 60_000;

/** The list changes only on the user's request. A second query watches for stories that it lacks. */
export function useNewsFeed(filter: NewsFilter) {
  const isScreenLive = useIsScreenLive();
  const isOnline = useIsOnline();

  // With no story on screen there is no scroll position to keep, so an empty or failed feed reloads by itself.
  const hasStories = Boolean(
    newsApi.endpoints.getNewsFeed.useInfiniteQueryState(filter).currentData?.pages[0]?.items.length,
  );
  const feed = useGetNewsFeedInfiniteQuery(filter, {
    refetchOnFocus: !hasStories,
    refetchOnReconnect: !hasStories,
  });
  const pages = feed.currentData?.pages;
  const { currentData: latestPage } = useGetLatestNewsQuery(filter, {
    skip: !pages || filter.search !== undefined || !isScreenLive,
    pollingInterval: NEW_STORY_CHECK_INTERVAL_MS,
  });

  // The list reports its end only once, so a request waits here while offline or behind a refresh.
  const [endedPages, setEndedPages] = useState<typeof pages>();
  const { fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } = feed;
  const isNextPageDue =
    endedPages !== undefined &&
    endedPages === pages &&
    hasNextPage &&
    isOnline &&
    !isFetching &&
    !isFetchNextPageError;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, fetchNextPage]);

  const isRefreshing = feed.isFetching && !feed.isFetchingNextPage;
  return {
    feed,
    requestNextPage: () => setEndedPages(pages),
    stories: useMemo(() => pages && orderStories(pages), [pages]),
    isOutdated:
      pages !== undefined && latestPage !== undefined && !isRefreshing && hasNewStories(pages, latestPage),
  };
}
