import type { ChartRange } from '../../api/generated';
import { useQuotedAt, type MarketCoin } from '../../store/market';
import { useCoinChart } from '../coin/useCoinChart';

/** A coin's prices in USD, ending at its live quote. `points` is undefined until there are two. */
export function usePriceHistory(coin: MarketCoin, range: ChartRange) {
  // A loaded coin always has a quote time.
  const updatedAt = useQuotedAt(coin.id) ?? '';
  const chart = useCoinChart({ ...coin, updatedAt }, range);
  const points = chart.series?.points;
  return { chart, points: points && points.length > 1 ? points : undefined };
}
