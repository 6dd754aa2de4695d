import { useState } from 'react';
import { suggestExitPlan, type ExitPlan } from '../../../domain/trading/tradePlan';
import { useDailyMovePct } from './useDailyMovePct';

/** Changes when the coin's volatility has loaded, but not with later prices. */
export function useSuggestedPlan(coinId: string, priceUsd: string): ExitPlan {
  const [initialPriceUsd] = useState(priceUsd);
  return suggestExitPlan(initialPriceUsd, useDailyMovePct(coinId));
}
