import { toDecimal } from '../../src/decimal.js';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { floorTimeMs, SAMPLE_INTERVAL_MS } from '../../src/features/markets/historyRules.js';
import type { FeedCoin, FeedStatistics, PriceSample } from '../../src/gateways/priceSource.js';
import { EDGE_CASE_INDEXES, type SimulatedCoin } from './catalog.js';
import { MISSING_STATISTICS } from './missingStatistics.js';
import { hashToUnit, sampleValueNoise } from './noise.js';
import { PEGS_USD } from './referenceValues.js';
import { calculateChangePct, calculatePriceUsd, roundPriceUsd } from './simulatedPrices.js';

export function createSamples(
  coin: SimulatedCoin,
  nowMs: number,
  dayCount: number,
  intervalMs: number,
): PriceSample[] {
  const sampleCount = (dayCount * DAY_MS) / intervalMs;
  return Array.from({ length: sampleCount + 1 }, (_, index) => {
    const timeMs = floorTimeMs(nowMs, intervalMs) - (sampleCount - index) * intervalMs;
    return { timeMs, priceUsd: calculatePriceUsd(coin, timeMs) };
  });
}

/** Finds a coin's lowest and highest sample, and keeps the result for `reuseMs`, since every poll needs it. */
function createExtremesFinder(dayCount: number, intervalMs: number, reuseMs: number) {
  const results = new Map<SimulatedCoin, { periodMs: number; low: PriceSample; high: PriceSample }>();
  return (coin: SimulatedCoin, nowMs: number) => {
    const periodMs = floorTimeMs(nowMs, reuseMs);
    const storedResult = results.get(coin);
    if (storedResult?.periodMs === periodMs) return storedResult;
    const samples = createSamples(coin, periodMs, dayCount, intervalMs);
    const low = samples.reduce((lowest, sample) => (sample.priceUsd < lowest.priceUsd ? sample : lowest));
    const high = samples.reduce((highest, sample) => (sample.priceUsd > highest.priceUsd ? sample : highest));
    results.set(coin, { periodMs, low, high });
    return { low, high };
  };
}

const findDayExtremes = createExtremesFinder(1, SAMPLE_INTERVAL_MS, SAMPLE_INTERVAL_MS);
const findYearExtremes = createExtremesFinder(365, DAY_MS, DAY_MS);

/** The records lie beyond the past year's prices, so no chart contradicts them. */
function createRecords(coin: SimulatedCoin, nowMs: number) {
  const { low, high } = findYearExtremes(coin, nowMs);
  const spread = PEGS_USD.has(coin.id) ? 0 : 0.5 + hashToUnit(coin.index, 7);
  const isBitcoin = coin.index === 0;
  return {
    allTimeHighUsd: roundPriceUsd(
      high.priceUsd * (isBitcoin ? 1.03 : 1.05 + spread * Math.log(coin.index) * 0.4),
    ),
    allTimeHighAt: new Date(
      isBitcoin ? high.timeMs : Date.UTC(2021, 0, 1 + 360 * hashToUnit(coin.index, 8)),
    ).toISOString(),
    allTimeLowUsd: isBitcoin ? 67.81 : roundPriceUsd(low.priceUsd / (1.05 + 8 * spread)),
    allTimeLowAt: new Date(
      isBitcoin ? Date.UTC(2013, 6, 6) : Date.UTC(2019, 0, 1 + 700 * hashToUnit(coin.index, 9)),
    ).toISOString(),
  };
}

function createStatistics(coin: SimulatedCoin, priceUsd: number, nowMs: number): FeedStatistics {
  const { low, high } = findDayExtremes(coin, nowMs);
  const totalSupply = coin.index === 0 ? coin.circulatingSupply : (coin.maxSupply ?? coin.circulatingSupply);
  return {
    change1hPct: calculateChangePct(coin, priceUsd, nowMs - HOUR_MS),
    change7dPct: calculateChangePct(coin, priceUsd, nowMs - 7 * DAY_MS),
    change30dPct: calculateChangePct(coin, priceUsd, nowMs - 30 * DAY_MS),
    change1yPct: calculateChangePct(coin, priceUsd, nowMs - 365 * DAY_MS),
    high24hUsd: roundPriceUsd(high.priceUsd),
    low24hUsd: roundPriceUsd(low.priceUsd),
    fullyDilutedValueUsd: Math.round(priceUsd * (coin.maxSupply ?? totalSupply)),
    circulatingSupply: coin.circulatingSupply,
    totalSupply,
    maxSupply: coin.maxSupply,
    ...createRecords(coin, nowMs),
  };
}

export function calculateVolumeUsd(coin: SimulatedCoin, marketCapUsd: number, nowMs: number): number {
  const generatedTurnover =
    coin.index < 100
      ? 0.015 + 0.04 * Math.log10(coin.index + 2) * hashToUnit(coin.index, 10)
      : 10 ** (-3.2 + 2.6 * Math.sqrt(hashToUnit(coin.index, 10)));
  const turnover = coin.id === 'tether' ? 0.65 : generatedTurnover;
  // Volume rises with the size of the day's move, up to three times that of a flat day.
  const dayChangePct = calculateChangePct(coin, calculatePriceUsd(coin, nowMs), nowMs - DAY_MS);
  const activity = 0.6 + Math.min(1.2, Math.abs(dayChangePct) / 5);
  return Math.round(
    marketCapUsd * turnover * activity * (1 + 0.25 * sampleValueNoise(-coin.index, nowMs, DAY_MS)),
  );
}

/** The stale coin's row stopped updating at a fixed hour, up to a day ago. */
export const getRowTimeMs = (coin: SimulatedCoin, nowMs: number) =>
  coin.index === EDGE_CASE_INDEXES.stale ? floorTimeMs(nowMs, DAY_MS) - HOUR_MS : nowMs;

export function createFeedRow(
  coin: SimulatedCoin,
  now: Date,
  logoUrl: string,
  pinnedPriceUsd?: string,
): FeedCoin {
  const timeMs = pinnedPriceUsd ? now.getTime() : getRowTimeMs(coin, now.getTime());
  const priceUsd = Number(pinnedPriceUsd ?? roundPriceUsd(calculatePriceUsd(coin, timeMs)));
  const marketCapUsd = Math.round(priceUsd * coin.circulatingSupply);
  const row = {
    id: coin.id,
    symbol: coin.symbol,
    name: coin.name,
    logoUrl,
    priceUsd: toDecimal(priceUsd),
    marketCapUsd,
    volume24hUsd: calculateVolumeUsd(coin, marketCapUsd, timeMs),
    change24hPct: coin.hasKnownChange ? calculateChangePct(coin, priceUsd, timeMs - DAY_MS) : null,
    feedUpdatedAt: new Date(timeMs),
    statistics: createStatistics(coin, priceUsd, timeMs),
  };
  return coin.index === EDGE_CASE_INDEXES.missingValues
    ? { ...row, logoUrl: null, volume24hUsd: null, statistics: MISSING_STATISTICS }
    : row;
}
