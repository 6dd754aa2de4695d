import { millisecondsInMinute } from 'date-fns/constants';
import type { Coin, CoinDetail, CoinStatistics, PriceRecord } from '../../api/generated';

// The periods of figures that are further from a quote do not end at that quote.
const MAX_TIME_DIFFERENCE_MS = 5 * millisecondsInMinute;

/** `statistics` are at the price and time of `coin`. */
export type CoinFigures = {
  coin: Coin;
  statistics: CoinStatistics;
  /** False when `coin` is not the quote that the screen shows, so the figures must be shown with their time. */
  isCurrent: boolean;
};

export function areTimesClose(firstTime: string, secondTime: string): boolean {
  return Math.abs(Date.parse(firstTime) - Date.parse(secondTime)) <= MAX_TIME_DIFFERENCE_MS;
}

/** Measures each statistic of `detail` to the price of `coin`, from the same past price or with the same supply. */
function rebaseStatistics({ statistics, priceUsd }: CoinDetail, coin: Coin): CoinStatistics {
  const price = Number(coin.priceUsd);
  const priceRatio = price / Number(priceUsd);
  const marketCapUsd = Number(coin.marketCapUsd);
  const rebaseChange = (changePct: number) => (100 + changePct) * priceRatio - 100;
  const rebaseOptionalChange = (changePct: number | null) =>
    changePct === null ? null : rebaseChange(changePct);
  const isBeyond = (boundUsd: string, direction: 1 | -1) => direction * (price - Number(boundUsd)) > 0;
  const widenBound = (boundUsd: string | null, direction: 1 | -1) =>
    boundUsd !== null && isBeyond(boundUsd, direction) ? coin.priceUsd : boundUsd;

  function rebaseRecord(record: PriceRecord | null, direction: 1 | -1): PriceRecord | null {
    if (!record) return null;
    if (isBeyond(record.priceUsd, direction))
      return { priceUsd: coin.priceUsd, time: coin.updatedAt, distancePct: 0 };
    return { ...record, distancePct: rebaseChange(record.distancePct) };
  }

  return {
    ...statistics,
    change1hPct: rebaseOptionalChange(statistics.change1hPct),
    change7dPct: rebaseOptionalChange(statistics.change7dPct),
    change30dPct: rebaseOptionalChange(statistics.change30dPct),
    change1yPct: rebaseOptionalChange(statistics.change1yPct),
    low24hUsd: widenBound(statistics.low24hUsd, -1),
    high24hUsd: widenBound(statistics.high24hUsd, 1),
    // The feed calculates the market cap and this value at different times, so it can report the smaller as the larger.
    fullyDilutedValueUsd:
      statistics.fullyDilutedValueUsd &&
      String(Math.max(Number(statistics.fullyDilutedValueUsd) * priceRatio, marketCapUsd)),
    volumeToMarketCapPct:
      coin.volume24hUsd !== null && marketCapUsd > 0
        ? (Number(coin.volume24hUsd) / marketCapUsd) * 100
        : null,
    allTimeHigh: rebaseRecord(statistics.allTimeHigh, 1),
    allTimeLow: rebaseRecord(statistics.allTimeLow, -1),
  };
}

/** The figures of `detail` at the price of `quote` when their times are close, and otherwise at its own price. */
export function getCoinFigures(detail: CoinDetail, quote: Coin): CoinFigures {
  const isCurrent = areTimesClose(detail.updatedAt, quote.updatedAt);
  const coin = isCurrent ? quote : detail;
  return { coin, statistics: rebaseStatistics(detail, coin), isCurrent };
}
