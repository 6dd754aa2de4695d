import { groupBy } from '../../arrays.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import type { PriceSample } from '../../gateways/priceSource.js';

export const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

/** Samples older than `minAgeMs` are downsampled to the first of each `intervalMs`. Coarsest first. */
export const RETENTION_TIERS = [
  { minAgeMs: 35 * DAY_MS, intervalMs: DAY_MS },
  { minAgeMs: 2 * DAY_MS, intervalMs: HOUR_MS },
];

/** The first sample of a period; with the period's extremes when it had several. */
export interface DownsampledSample {
  timeMs: number;
  priceUsd: number;
  highUsd?: number;
  lowUsd?: number;
}

export const floorTimeMs = (timeMs: number, intervalMs: number) =>
  Math.floor(timeMs / intervalMs) * intervalMs;

/** The first quote of each five minutes is stored as the sample of their start. */
export const getSampleTimeMs = (timeMs: number) => floorTimeMs(timeMs, SAMPLE_INTERVAL_MS);

/** Keeps the first sample of each interval. `samples` is sorted by time. */
export function downsampleSeries<Sample extends { timeMs: number }>(
  samples: Sample[],
  getIntervalMs: (timeMs: number) => number,
): Sample[] {
  return samples.filter(({ timeMs }, index) => {
    const previous = samples[index - 1];
    return !previous || previous.timeMs < floorTimeMs(timeMs, getIntervalMs(timeMs));
  });
}

/**
 * Moves a feed's samples onto the 5-minute grid and downsamples them as stored ones are. The current five minutes are left
 * to the poll, since a feed's last sample is an unconfirmed live price.
 */
export function normalizeFeedSamples(samples: PriceSample[], now: Date): DownsampledSample[] {
  const nowMs = now.getTime();
  const gridSamples = samples
    .map(({ timeMs, priceUsd }) => ({ timeMs: getSampleTimeMs(timeMs + SAMPLE_INTERVAL_MS / 2), priceUsd }))
    .filter(({ timeMs }) => timeMs < getSampleTimeMs(nowMs));
  const periods = groupBy(
    downsampleSeries(gridSamples, () => SAMPLE_INTERVAL_MS),
    ({ timeMs }) => {
      const tier = RETENTION_TIERS.find(({ minAgeMs }) => nowMs - timeMs > minAgeMs);
      return String(floorTimeMs(timeMs, tier?.intervalMs ?? SAMPLE_INTERVAL_MS));
    },
  );
  return [...periods.values()].flatMap((periodSamples) => {
    if (periodSamples.length === 1) return periodSamples;
    const prices = periodSamples.map(({ priceUsd }) => priceUsd);
    const extremes = { highUsd: Math.max(...prices), lowUsd: Math.min(...prices) };
    return periodSamples.slice(0, 1).map((firstSample) => ({ ...firstSample, ...extremes }));
  });
}
