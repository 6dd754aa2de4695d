import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import {
  newsApi,
  useGetLatestNewsQuery,
  useGetNewsFeedInfiniteQuery,
  type NewsFilter,
} from '../../store/api/newsApi';
import { usePagedList } from '../../store/api/usePagedList';
import { hasNewClusters, orderClusters } from '../../domain/news/clusters';
import { useIsScreenLive } from '../../store/useIsScreenLive';
import { useIsOnline } from '../../store/hooks';

const NEW_CLUSTER_CHECK_INTERVAL_MS = 60_000;

/** The list changes only on the user's request. A second query polls for clusters that it lacks. */
export function useNewsFeed(filter: NewsFilter | undefined) {
  const isScreenLive = useIsScreenLive();
  const isOnline = useIsOnline();
  const queryArg = filter ?? skipToken;

  // With no cluster on screen there is no scroll position to keep, so an empty or failed feed reloads by itself.
  const hasClusters = Boolean(
    newsApi.endpoints.getNewsFeed.useInfiniteQueryState(queryArg).currentData?.pages[0]?.items.length,
  );
  const query = useGetNewsFeedInfiniteQuery(queryArg, {
    refetchOnFocus: !hasClusters,
    refetchOnReconnect: !hasClusters,
  });
  const pages = query.currentData?.pages;
  const { currentData: latestPage } = useGetLatestNewsQuery(queryArg, {
    skip: !pages || filter?.search !== undefined || !isScreenLive,
    pollingInterval: NEW_CLUSTER_CHECK_INTERVAL_MS,
  });
  // Offline, the request for the next page waits for the connection.
  const { loadNextPage, pageError, retry } = usePagedList({
    ...query,
    hasNextPage: query.hasNextPage && isOnline,
  });

  const isRefreshing = query.isFetching && !query.isFetchingNextPage;
  return {
    query,
    loadNextPage,
    pageError,
    retry,
    clusters: useMemo(() => pages && orderClusters(pages), [pages]),
    isOutdated:
      pages !== undefined && latestPage !== undefined && !isRefreshing && hasNewClusters(pages, latestPage),
  };
}
