import { useGetClosedTradesInfiniteQuery } from '../../api/tradingApi';
import { usePagedList } from '../../api/usePagedList';

export function useClosedTrades({ archived }: { archived: boolean }) {
  // A refresh keeps only the first page, which would lose the scroll position on each return to the app.
  return usePagedList(useGetClosedTradesInfiniteQuery({ archived }, { refetchOnFocus: false }));
}
