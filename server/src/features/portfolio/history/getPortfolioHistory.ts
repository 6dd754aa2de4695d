import type { Dependencies } from '../../../dependencies.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../durations.js';
import { floorTimeMs } from '../../markets/historyRules.js';
import { chartRangeSchema, type ChartRange } from '../../markets/schemas.js';
import type { HistoryResolution } from '../../markets/tables.js';
import { getLocalDate } from '../../../localDate.js';
import { MAX_BACKFILLED_COIN_COUNT } from '../limits.js';
import { calculateValueSeries } from './calculateValueSeries.js';
import { findPriceSeries, findQuantitySteps } from './repository.js';

const RANGE_SETTINGS: Record<
  ChartRange,
  { durationMs: number; intervalMs: number; resolution: HistoryResolution }
> = {
  '1D': { durationMs: DAY_MS, intervalMs: 15 * MINUTE_MS, resolution: 'fiveMinute' },
  '7D': { durationMs: 7 * DAY_MS, intervalMs: 2 * HOUR_MS, resolution: 'hourly' },
  '1M': { durationMs: 30 * DAY_MS, intervalMs: 6 * HOUR_MS, resolution: 'hourly' },
  '1Y': { durationMs: 365 * DAY_MS, intervalMs: 3 * DAY_MS, resolution: 'daily' },
};

/** The multiples of `intervalMs` in the `durationMs` before `now`. */
function listPastTimes(now: Date, durationMs: number, intervalMs: number): Date[] {
  const sampleCount = Math.floor(durationMs / intervalMs);
  const lastSampleMs = floorTimeMs(now.getTime() - 1, intervalMs);
  return Array.from(
    { length: sampleCount },
    (_, index) => new Date(lastSampleMs - (sampleCount - 1 - index) * intervalMs),
  );
}

/** True when a price is missing, or when the stored ones are so far apart that most samples repeat one. */
function isSparse(prices: (number | null)[] = []): boolean {
  return prices.includes(null) || new Set(prices).size < prices.length / 2;
}

export async function getPortfolioHistory(
  { database, clock, historyBackfill }: Dependencies,
  user: { id: string; timeZone: string },
  requestedRange: ChartRange,
) {
  const now = clock.now();
  const getStartDate = (range: ChartRange) =>
    getLocalDate(new Date(now.getTime() - RANGE_SETTINGS[range].durationMs), user.timeZone);
  const steps = await findQuantitySteps(database, user.id, getStartDate(requestedRange));

  // A portfolio younger than requestedRange is sampled as the shortest range that covers it, for a detailed line.
  const coversAllSteps = (range: ChartRange) =>
    steps.every(({ dates: [firstDate = ''] }) => firstDate > getStartDate(range));
  const sampledRange = chartRangeSchema.options.find(
    (range) => range === requestedRange || coversAllSteps(range),
  );
  const { durationMs, intervalMs, resolution } = RANGE_SETTINGS[sampledRange ?? requestedRange];
  const pastTimes = listPastTimes(now, durationMs, intervalMs);
  const samples = [...pastTimes, now].map((time) => ({ time, date: getLocalDate(time, user.timeZone) }));

  const coinIds = steps.map(({ coinId }) => coinId);
  const prices = await findPriceSeries(database, coinIds, pastTimes);

  const sparseCoinIds = coinIds
    .filter((coinId) => isSparse(prices.get(coinId)))
    .slice(0, MAX_BACKFILLED_COIN_COUNT);
  await Promise.all(
    sparseCoinIds.map((coinId) => historyBackfill.ensureWindows(coinId, [resolution], user.id)),
  );
  const backfilledPrices = await findPriceSeries(database, sparseCoinIds, pastTimes);
  return calculateValueSeries(steps, samples, new Map([...prices, ...backfilledPrices]));
}
