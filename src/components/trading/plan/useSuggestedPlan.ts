import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { suggestExitPlan, type ExitPlan } from '../../../domain/trading/tradePlan';
import { useGetCoinQuery } from '../../../store/api/coinApi';
import { useDailyMovePct } from './useDailyMovePct';

/** True once the request for the coin's volatility has succeeded or failed. A plan form mounts only then. */
export function useCanSuggestPlan(coinId: string | undefined): boolean {
  const { currentData, error } = useGetCoinQuery(coinId ?? skipToken);
  return currentData !== undefined || error !== undefined;
}

/** Calculated on mount, so that no later response changes levels that the user has already seen. */
export function useSuggestedPlan(coinId: string, priceUsd: string): ExitPlan {
  const dailyMovePct = useDailyMovePct(coinId);
  const [suggestedPlan] = useState(() => suggestExitPlan(priceUsd, dailyMovePct));
  return suggestedPlan;
}
