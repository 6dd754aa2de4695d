import type { MockTrade } from '../../api/generated';
import { tradingApi } from '../api/tradingApi';

/** The trade as a cached list of closed trades holds it. It sends no request. */
export function useListedClosedTrade(tradeId: string): MockTrade | undefined {
  const { getClosedTrades } = tradingApi.endpoints;
  const lists = [
    getClosedTrades.useInfiniteQueryState({ archived: false }),
    getClosedTrades.useInfiniteQueryState({ archived: true }),
  ];
  return lists
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === tradeId);
}
