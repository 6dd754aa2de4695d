import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Category } from '../../api/generated';
import { getCategoryCoins } from '../../domain/markets/categories';
import type { ChangePeriod } from '../../domain/markets/changePeriods';
import { getRankedCoins, type MarketCoin, type MarketData } from '../../domain/markets/marketData';
import { getTabCoins, type MarketTab } from '../../domain/markets/marketTabs';
import { searchCoins } from '../../domain/markets/searchCoins';
import { sortCoins, type CoinSort } from '../../domain/markets/sortCoins';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';

/** Selects once per market update, and re-renders only when the ids or their order change. */
function useSelectedCoinIds(selectCoins: (data: MarketData) => MarketCoin[]): string[] {
  const selectIds = useMemo(
    () => lruMemoize((data: MarketData) => selectCoins(data).map((coin) => coin.id)),
    [selectCoins],
  );
  return useAppSelector((state) => selectIds(state.marketData), shallowEqual);
}

export function useTabCoinIds(tab: MarketTab, sort: CoinSort, period: ChangePeriod): string[] {
  const converter = useCurrencyConverter();
  return useSelectedCoinIds(
    useCallback(
      (data) => sortCoins(getTabCoins(data, tab, period, converter), sort, period),
      [tab, sort, period, converter],
    ),
  );
}

export function useCategoryCoinIds(category: Category, sort: CoinSort, period: ChangePeriod): string[] {
  return useSelectedCoinIds(
    useCallback(
      (data) => sortCoins(getCategoryCoins(data, category), sort, period),
      [category, sort, period],
    ),
  );
}

/** Includes the coins of `matchingCategories`. All listed coins in rank order while `query` is blank. */
export function useMatchingCoinIds(query: string, matchingCategories?: Category[]): string[] {
  return useSelectedCoinIds(
    useCallback(
      (data) =>
        searchCoins(
          getRankedCoins(data),
          query,
          matchingCategories?.flatMap(({ coinIds }) => coinIds),
        ),
      [query, matchingCategories],
    ),
  );
}
