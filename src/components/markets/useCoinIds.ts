import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getRankedCoins, type MarketCoin, type MarketData } from '../../domain/markets/marketData';
import { getTabCoins, type MarketTab } from '../../domain/markets/marketTabs';
import { searchCoins } from '../../domain/markets/searchCoins';
import { sortCoins, type CoinSort } from '../../domain/markets/sortCoins';
import { useAppSelector } from '../../store/hooks';

/** Selects once per market update, and re-renders only when the ids or their order change. */
function useSelectedCoinIds(selectCoins: (data: MarketData) => MarketCoin[]): string[] {
  const selectIds = useMemo(
    () => lruMemoize((data: MarketData) => selectCoins(data).map((coin) => coin.id)),
    [selectCoins],
  );
  return useAppSelector((state) => selectIds(state.marketData), shallowEqual);
}

export function useTabCoinIds(tab: MarketTab, sort: CoinSort): string[] {
  return useSelectedCoinIds(useMemo(() => (data) => sortCoins(getTabCoins(data, tab), sort), [tab, sort]));
}

/** All listed coins in rank order while `query` is blank. */
export function useMatchingCoinIds(query: string): string[] {
  return useSelectedCoinIds(useMemo(() => (data) => searchCoins(getRankedCoins(data), query), [query]));
}
