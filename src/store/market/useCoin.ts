import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { isCoinStale, type MarketCoin, type MarketData } from '../../domain/markets/marketData';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks';
import { unlistedCoinsSubscribed, unlistedCoinsUnsubscribed } from './marketRefreshSlice';
import { fetchUnlistedCoins } from './marketThunks';

/** Loads those of `coinIds` that are outside the list, and includes them in each refresh while the caller is mounted. */
export function useUnlistedCoinSubscription(coinIds: readonly string[]): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const unlistedIds = useAppSelector(
    ({ marketData }) =>
      marketData.quotedAt === null ? [] : coinIds.filter((coinId) => !marketData.coinsById[coinId]?.rank),
    shallowEqual,
  );

  useEffect(() => {
    if (unlistedIds.length === 0) return;
    const { unlistedCoinIds: subscribedIds } = store.getState().marketRefresh;
    void dispatch(fetchUnlistedCoins(unlistedIds.filter((coinId) => !subscribedIds.includes(coinId))));
    dispatch(unlistedCoinsSubscribed(unlistedIds));
    return () => void dispatch(unlistedCoinsUnsubscribed(unlistedIds));
  }, [unlistedIds, dispatch, store]);
}

/** Re-renders only when this coin's numbers change. Undefined until the coin is loaded. */
export function useCoin(coinId: string | undefined): MarketCoin | undefined {
  useUnlistedCoinSubscription(coinId ? [coinId] : []);
  return useAppSelector(({ marketData }) => (coinId ? marketData.coinsById[coinId] : undefined));
}

/** The result keeps its identity until one of these coins changes, even when `coinIds` is a new array. */
export function useCoins(coinIds: readonly string[]): MarketData['coinsById'] {
  useUnlistedCoinSubscription(coinIds);
  return useAppSelector(
    ({ marketData }) => Object.fromEntries(coinIds.map((coinId) => [coinId, marketData.coinsById[coinId]])),
    shallowEqual,
  );
}

/** Those of `coinIds` whose price is not live; see `isCoinStale`. */
export function useStaleCoinIds(coinIds: readonly string[]): string[] {
  return useAppSelector(
    ({ marketData }) => coinIds.filter((coinId) => isCoinStale(marketData, coinId)),
    shallowEqual,
  );
}

export function useIsCoinStale(coinId: string): boolean {
  return useAppSelector(({ marketData }) => isCoinStale(marketData, coinId));
}

/** The listed coins' ids in rank order; empty until the list is loaded. */
export function useRankedCoinIds(): string[] {
  return useAppSelector(({ marketData }) => marketData.rankedIds, shallowEqual);
}
