import { useEffect, useMemo, useState } from 'react';

interface InfiniteQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export type PagedList<Item> = {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  isLoadingPage: boolean;
  /** A failed refresh keeps the loaded items and is not reported. */
  pageError: unknown;
  loadNextPage: () => void;
  retry: () => unknown;
  refreshList: () => unknown;
};

/** An infinite query's result in the form that a list and its `PageStatus` need. */
export function usePagedList<Item>(query: InfiniteQuery<Item>): PagedList<Item> {
  const { currentData, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);

  // A list reports its end only once, so the request waits here while a refresh is in flight.
  const [endedItems, setEndedItems] = useState<Item[]>();
  const isNextPageDue = endedItems === items && query.hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (isNextPageDue) fetchNextPage();
  }, [isNextPageDue, fetchNextPage]);

  return {
    items,
    isLoadingPage: items ? query.isFetchingNextPage : isFetching,
    pageError: !isFetching && (!items || isFetchNextPageError) ? query.error : undefined,
    loadNextPage: () => setEndedItems(items),
    retry: items ? fetchNextPage : refetch,
    refreshList: refetch,
  };
}
