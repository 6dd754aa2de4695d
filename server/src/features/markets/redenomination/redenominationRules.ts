import { toDecimal } from '../../../decimal.js';
import { DAY_MS, HOUR_MS } from '../../../durations.js';
import type { FeedCoin, FeedStatistics, PriceSample } from '../../../gateways/priceSource.js';
import { calculateChangePct } from '../changePct.js';
import { isLargeMove } from '../quoteRules.js';
import type { FormerSupply, Redenomination } from '../tables.js';
import { getPriceFactor, type UnitRatio } from './convertUnits.js';

const MIN_FACTOR = 10;
// Up to this difference between the price's and the supply's factor is attributed to the market.
const MAX_MARKET_MOVE = 0.02;
// How long the price may follow a change of the supply. A later change of the price is a move.
const MAX_PRICE_DELAY_MS = HOUR_MS;

type Supply = Pick<FeedStatistics, 'circulatingSupply' | 'totalSupply'>;

export type PriceAndSupply = { priceUsd: string } & Supply;

/** How many old units made one new unit, or null when no supply is known on both sides. */
function calculateSupplyFactor(before: Supply, after: Supply): number | null {
  if (before.circulatingSupply && after.circulatingSupply)
    return before.circulatingSupply / after.circulatingSupply;
  return before.totalSupply && after.totalSupply ? before.totalSupply / after.totalSupply : null;
}

/** The supply's factor, which is free of market moves, if it explains the price; otherwise the price's own. */
function selectFactor(priceFactor: number, supplyFactor: number): number {
  const roundedSupplyFactor = Number(supplyFactor.toPrecision(2));
  const explainsPrice = Math.abs(priceFactor / roundedSupplyFactor - 1) <= MAX_MARKET_MOVE;
  return explainsPrice ? roundedSupplyFactor : Number(priceFactor.toPrecision(10));
}

/** The unit ratio, if the price changed tenfold or more while the supply changed inversely. */
export function detectRedenomination(before: PriceAndSupply, after: PriceAndSupply): UnitRatio | null {
  const priceFactor = Number(after.priceUsd) / Number(before.priceUsd);
  const supplyFactor = calculateSupplyFactor(before, after);
  if (supplyFactor === null || isLargeMove(supplyFactor, priceFactor)) return null;
  const isMerge = priceFactor > 1;
  const factor = isMerge
    ? selectFactor(priceFactor, supplyFactor)
    : selectFactor(1 / priceFactor, 1 / supplyFactor);
  if (factor < MIN_FACTOR) return null;
  return isMerge
    ? { oldUnitCount: toDecimal(factor), newUnitCount: '1' }
    : { oldUnitCount: '1', newUnitCount: toDecimal(factor) };
}

/** The supply before a jump that the price may still follow: that from `stored` to `next`, or a recent earlier one. */
export function findFormerSupply(
  stored: Supply & { formerSupply: FormerSupply | null },
  next: Supply,
  now: Date,
): FormerSupply | null {
  const { circulatingSupply, totalSupply, formerSupply } = stored;
  const supplyFactor = calculateSupplyFactor(stored, next);
  const isReplaced = supplyFactor === null ? circulatingSupply || totalSupply : isLargeMove(1, supplyFactor);
  if (isReplaced) return { circulatingSupply, totalSupply, replacedAt: now.toISOString() };
  return formerSupply && now.getTime() - Date.parse(formerSupply.replacedAt) <= MAX_PRICE_DELAY_MS
    ? formerSupply
    : null;
}

/** True when `growth` is nearer to `priceFactor` than to 1, on a logarithmic scale. */
const includesFactor = (growth: number, priceFactor: number) =>
  Math.abs(Math.log(growth / priceFactor)) < Math.abs(Math.log(growth));

/**
 * A feed may or may not restate its past prices, so each figure of `row` that reaches back before `redenomination` is
 * converted only if it contains the factor. A 24-hour extreme in the old unit is dropped, and so is an earlier
 * all-time record, whose unit is unknown.
 */
export function convertFeedRow(row: FeedCoin, redenomination: Redenomination, now: Date): FeedCoin {
  const priceFactor = getPriceFactor(redenomination);
  const ageMs = now.getTime() - redenomination.time.getTime();
  function convertChange(changePct: number | null, periodMs: number) {
    if (changePct === null || ageMs > periodMs) return changePct;
    const growth = 1 + changePct / 100;
    return includesFactor(growth, priceFactor) ? calculateChangePct(priceFactor, growth) : changePct;
  }
  const dropOldDayPrice = (priceUsd: number | null) =>
    priceUsd !== null && ageMs <= DAY_MS && includesFactor(Number(row.priceUsd) / priceUsd, priceFactor)
      ? null
      : priceUsd;
  const isInOldUnit = (time: string | null) => time === null || new Date(time) < redenomination.time;

  const { statistics } = row;
  return {
    ...row,
    change24hPct: convertChange(row.change24hPct, DAY_MS),
    statistics: {
      ...statistics,
      change1hPct: convertChange(statistics.change1hPct, HOUR_MS),
      change7dPct: convertChange(statistics.change7dPct, 7 * DAY_MS),
      change30dPct: convertChange(statistics.change30dPct, 30 * DAY_MS),
      change1yPct: convertChange(statistics.change1yPct, 365 * DAY_MS),
      low24hUsd: dropOldDayPrice(statistics.low24hUsd),
      high24hUsd: dropOldDayPrice(statistics.high24hUsd),
      allTimeHighUsd: isInOldUnit(statistics.allTimeHighAt) ? null : statistics.allTimeHighUsd,
      allTimeLowUsd: isInOldUnit(statistics.allTimeLowAt) ? null : statistics.allTimeLowUsd,
    },
  };
}

/** Converts the samples before the step that `redenomination` caused. A restated series has no such step. */
export function convertFeedSamples(
  samples: PriceSample[],
  redenomination: Redenomination,
  currentPriceUsd: number,
): PriceSample[] {
  const priceFactor = getPriceFactor(redenomination);
  const lastOldIndex = samples.findLastIndex(
    ({ timeMs, priceUsd }, index) =>
      timeMs <= redenomination.time.getTime() &&
      !isLargeMove(priceUsd * priceFactor, samples[index + 1]?.priceUsd ?? currentPriceUsd),
  );
  return samples.map((sample, index) =>
    index > lastOldIndex ? sample : { ...sample, priceUsd: sample.priceUsd * priceFactor },
  );
}
