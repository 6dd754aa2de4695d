import { calculateDailyMovePct } from '../../../domain/trading/tradePlan';
import { useGetCoinQuery } from '../../../store/api/coinApi';

/** Undefined while the coin's volatility is loading or unknown. */
export function useDailyMovePct(coinId: string): number | undefined {
  const volatilityPct = useGetCoinQuery(coinId).currentData?.statistics.volatility30dPct;
  return typeof volatilityPct === 'number' ? calculateDailyMovePct(volatilityPct) : undefined;
}
