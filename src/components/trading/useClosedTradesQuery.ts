import { useGetClosedTradesInfiniteQuery } from '../../store/api/tradingApi';

export function useClosedTradesQuery({ archived }: { archived: boolean }) {
  // A refresh keeps only the first page, which would lose the scroll position on each return to the app.
  return useGetClosedTradesInfiniteQuery({ archived }, { refetchOnFocus: false });
}
