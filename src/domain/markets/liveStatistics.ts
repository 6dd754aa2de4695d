import { millisecondsInMinute } from 'date-fns/constants';
import type { Coin, CoinDetail, CoinStatistics, PriceRecord } from '../../api/generated';

// The periods of older statistics no longer end near the quote.
const MAX_STATISTICS_AGE_MS = 5 * millisecondsInMinute;

/** The statistics of `detail`, with each change measured from the same past price to the price of `quote`. */
export function updateStatistics(
  { statistics, priceUsd, updatedAt }: CoinDetail,
  quote: Pick<Coin, 'priceUsd' | 'updatedAt'>,
): CoinStatistics {
  if (Math.abs(Date.parse(quote.updatedAt) - Date.parse(updatedAt)) > MAX_STATISTICS_AGE_MS)
    return statistics;

  const rebaseChange = (changePct: number) =>
    ((100 + changePct) * Number(quote.priceUsd)) / Number(priceUsd) - 100;
  const updateChange = (changePct: number | null) => (changePct === null ? null : rebaseChange(changePct));
  function updateRecord(record: PriceRecord | null, direction: 1 | -1): PriceRecord | null {
    if (!record) return null;
    const isBroken = direction * (Number(quote.priceUsd) - Number(record.priceUsd)) > 0;
    if (isBroken) return { priceUsd: quote.priceUsd, time: quote.updatedAt, distancePct: 0 };
    return { ...record, distancePct: rebaseChange(record.distancePct) };
  }
  return {
    ...statistics,
    change1hPct: updateChange(statistics.change1hPct),
    change7dPct: updateChange(statistics.change7dPct),
    change30dPct: updateChange(statistics.change30dPct),
    change1yPct: updateChange(statistics.change1yPct),
    allTimeHigh: updateRecord(statistics.allTimeHigh, 1),
    allTimeLow: updateRecord(statistics.allTimeLow, -1),
  };
}
