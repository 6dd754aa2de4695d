import type { MockAccount } from '../../api/generated';
import { useGetEquityCurveQuery } from '../../store/api/tradingApi';
import { appendLivePoint } from '../../domain/chart/liveSeries';
import { compareWithBitcoin } from '../../domain/trading/valuation';
import { useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { useAccountValuation } from './useAccountValuation';

/** The live valuation, the equity curve that ends at it, and the comparison with Bitcoin. */
export function useAccountPerformance(account: MockAccount) {
  const valuation = useAccountValuation(account);
  const { data: curve } = useGetEquityCurveQuery();
  const bitcoin = useCoin('bitcoin');
  const getServerTimeMs = useServerClock();

  const storedPoints =
    curve?.points.map(({ time, equityUsdt }) => ({ timeMs: Date.parse(time), value: Number(equityUsdt) })) ??
    [];
  const points =
    valuation && storedPoints.length > 0
      ? appendLivePoint(storedPoints, { timeMs: getServerTimeMs(), value: Number(valuation.equityUsdt) })
      : storedPoints;
  const comparison =
    valuation && bitcoin && curve?.bitcoinStartPriceUsd
      ? compareWithBitcoin(valuation.returnPct, curve.bitcoinStartPriceUsd, bitcoin.priceUsd)
      : null;
  return { valuation, points, comparison };
}

export type AccountPerformance = ReturnType<typeof useAccountPerformance>;
