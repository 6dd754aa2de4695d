import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Coin } from '../../api/generated';
import { getCoinFigures } from '../../domain/coin/coinFigures';
import { useGetCoinQuery } from '../../store/api/coinApi';
import { useCoin, useQuotedAt } from '../../store/market';
import { useHistoryPolling } from './useHistoryPolling';

/** A coin's live quote, and its statistics with the price and time that they refer to. */
export function useCoinFigures(coinId: string | undefined) {
  const liveCoin = useCoin(coinId);
  const quotedAt = useQuotedAt(coinId);
  const query = useGetCoinQuery(coinId ?? skipToken);
  const detail = query.currentData;
  useHistoryPolling(query, detail?.isHistoryPending);
  const coin: Coin | undefined = liveCoin && quotedAt ? { ...liveCoin, updatedAt: quotedAt } : detail;
  return { coin, figures: coin && detail && getCoinFigures(detail, coin), query };
}

export type CoinDetailQuery = ReturnType<typeof useCoinFigures>['query'];
