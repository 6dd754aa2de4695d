import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../durations.js';
import { floorTimeMs } from '../../markets/historyRules.js';
import type { HistoryResolution } from '../../markets/tables.js';
import type { PortfolioRange } from '../schemas.js';

interface Sampling {
  durationMs: number;
  intervalMs: number;
  resolution: HistoryResolution;
}

/** Shortest first. */
export const SAMPLINGS: Record<Exclude<PortfolioRange, 'ALL'>, Sampling> = {
  '1D': { durationMs: DAY_MS, intervalMs: 15 * MINUTE_MS, resolution: 'fiveMinute' },
  '7D': { durationMs: 7 * DAY_MS, intervalMs: 2 * HOUR_MS, resolution: 'hourly' },
  '1M': { durationMs: 30 * DAY_MS, intervalMs: 6 * HOUR_MS, resolution: 'hourly' },
  '1Y': { durationMs: 365 * DAY_MS, intervalMs: 3 * DAY_MS, resolution: 'daily' },
};

const MAX_LONG_SAMPLE_COUNT = 365;

/** A portfolio younger than the range is sampled as the shortest range that covers `ageMs`, for a detailed line. */
export function getSampling(range: PortfolioRange, ageMs: number): Sampling {
  const durationMs = range === 'ALL' ? ageMs : Math.min(ageMs, SAMPLINGS[range].durationMs);
  const intervalDayCount = Math.ceil(durationMs / MAX_LONG_SAMPLE_COUNT / DAY_MS);
  return (
    Object.values(SAMPLINGS).find((sampling) => sampling.durationMs >= durationMs) ?? {
      durationMs,
      intervalMs: intervalDayCount * DAY_MS,
      resolution: 'daily',
    }
  );
}

/** The multiples of `intervalMs` in the `durationMs` before `now`. */
export function listPastTimes(now: Date, { durationMs, intervalMs }: Sampling): Date[] {
  const sampleCount = Math.floor(durationMs / intervalMs);
  const lastSampleMs = floorTimeMs(now.getTime() - 1, intervalMs);
  return Array.from(
    { length: sampleCount },
    (_, index) => new Date(lastSampleMs - (sampleCount - 1 - index) * intervalMs),
  );
}
