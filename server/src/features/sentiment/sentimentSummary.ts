import { DAY_MS, HOUR_MS } from '../../durations.js';
import { roundPercent } from '../markets/coinList.js';
import { calculateRoundedScores, getSentimentBand } from './fearAndGreed.js';
import type { Sentiment } from './schemas.js';
import type { SentimentReading } from './tables.js';

export const HISTORY_DAY_COUNT = 30;
const MAX_LOOKUP_DISTANCE_MS = 12 * HOUR_MS;

export type SentimentSummary = Omit<Sentiment, 'market'>;

const formatReading = ({ hour, value }: SentimentReading) => ({
  time: hour.toISOString(),
  value,
  band: getSentimentBand(value),
});

/** The last reading in the 12 hours up to `timeMs`. */
function findReadingAt(readings: SentimentReading[], timeMs: number) {
  const reading = readings.findLast(({ hour }) => hour.getTime() <= timeMs);
  return reading && timeMs - reading.hour.getTime() <= MAX_LOOKUP_DISTANCE_MS ? formatReading(reading) : null;
}

function formatComponents(reading: SentimentReading) {
  const scores = calculateRoundedScores(reading);
  const formatComponent = (score: number, inputPct: number) => ({
    score,
    inputPct: roundPercent(inputPct),
  });
  return {
    momentum: formatComponent(scores.momentum, reading.medianChange24hPct),
    breadth: formatComponent(scores.breadth, reading.risingSharePct),
    volatility: formatComponent(scores.volatility, reading.dailyVolatilityPct),
  };
}

/** `readings` is oldest first. Earlier days are compared at the hour of the latest reading. */
export function summarizeReadings(readings: SentimentReading[]): SentimentSummary {
  const latest = readings.at(-1);
  if (!latest)
    return {
      value: null,
      band: null,
      computedAt: null,
      components: null,
      yesterday: null,
      lastWeek: null,
      lastMonth: null,
      history: [],
    };
  const findDaysAgo = (dayCount: number) =>
    findReadingAt(readings, latest.hour.getTime() - dayCount * DAY_MS);
  return {
    value: latest.value,
    band: getSentimentBand(latest.value),
    computedAt: latest.hour.toISOString(),
    components: formatComponents(latest),
    yesterday: findDaysAgo(1),
    lastWeek: findDaysAgo(7),
    lastMonth: findDaysAgo(HISTORY_DAY_COUNT),
    history: Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, index) =>
      findDaysAgo(HISTORY_DAY_COUNT - index),
    ).filter((reading) => reading !== null),
  };
}
