import { toDecimal } from '../../decimal.js';
import { calculateChangePct } from './changePct.js';
import { roundPercent } from './coinList.js';
import type { StoredCoin } from './coinRepository.js';
import { getQuoteTime } from './quoteRules.js';

export const mapNullable = <Result>(value: number | null, map: (value: number) => Result) =>
  value === null ? null : map(value);

function calculateSharePct(part: string | number | null, whole: string | number | null): number | null {
  return part === null || !Number(whole)
    ? null
    : Number(((Number(part) / Number(whole)) * 100).toPrecision(4));
}

/** The feed updates its records less often than its price, so the current price can be the new record. */
function createPriceRecord(
  coin: StoredCoin,
  recordUsd: number | null,
  time: string | null,
  selectExtreme: typeof Math.max,
) {
  if (recordUsd === null) return null;
  const priceUsd = Number(coin.priceUsd);
  const extremeUsd = selectExtreme(recordUsd, priceUsd);
  return {
    priceUsd: toDecimal(extremeUsd),
    time: extremeUsd === recordUsd ? time : getQuoteTime(coin).toISOString(),
    distancePct: roundPercent(calculateChangePct(extremeUsd, priceUsd)),
  };
}

/** The statistics that follow from the coin's feed row alone. */
export function deriveFeedStatistics(coin: StoredCoin, totalMarketCapUsd: string) {
  const { statistics } = coin;
  const priceUsd = Number(coin.priceUsd);
  const circulatingSharePct = calculateSharePct(
    statistics.circulatingSupply,
    statistics.maxSupply ?? statistics.totalSupply,
  );
  return {
    low24hUsd: mapNullable(statistics.low24hUsd, (lowUsd) => toDecimal(Math.min(lowUsd, priceUsd))),
    high24hUsd: mapNullable(statistics.high24hUsd, (highUsd) => toDecimal(Math.max(highUsd, priceUsd))),
    fullyDilutedValueUsd: mapNullable(statistics.fullyDilutedValueUsd, toDecimal),
    volumeToMarketCapPct: calculateSharePct(coin.volume24hUsd, coin.marketCapUsd),
    dominancePct: calculateSharePct(coin.marketCapUsd, totalMarketCapUsd),
    circulatingSupply: mapNullable(statistics.circulatingSupply, toDecimal),
    totalSupply: mapNullable(statistics.totalSupply, toDecimal),
    maxSupply: mapNullable(statistics.maxSupply, toDecimal),
    circulatingSharePct: mapNullable(circulatingSharePct, (sharePct) => Math.min(sharePct, 100)),
    allTimeHigh: createPriceRecord(coin, statistics.allTimeHighUsd, statistics.allTimeHighAt, Math.max),
    allTimeLow: createPriceRecord(coin, statistics.allTimeLowUsd, statistics.allTimeLowAt, Math.min),
  };
}
