import { mean, median, sampleStandardDeviation, sum } from 'simple-statistics';
import { clamp } from '../../clamp.js';
import type { SentimentBand } from './schemas.js';

const MOMENTUM_COIN_COUNT = 100;
export const VOLATILITY_RETURN_COUNT = 7;

interface SentimentInputs {
  medianChange24hPct: number;
  risingSharePct: number;
  dailyVolatilityPct: number;
}

const clampScore = (score: number) => clamp(score, 0, 100);

/** `changes24hPct` is in rank order and `topCoinReturnsPct` oldest first. Null when a component cannot be measured. */
export function measureSentimentInputs(
  changes24hPct: (number | null)[],
  topCoinReturnsPct: number[],
): SentimentInputs | null {
  const topChanges = changes24hPct.slice(0, MOMENTUM_COIN_COUNT).filter((change) => change !== null);
  const knownChanges = changes24hPct.filter((change) => change !== null);
  if (topChanges.length === 0 || topCoinReturnsPct.length < VOLATILITY_RETURN_COUNT) return null;
  return {
    medianChange24hPct: median(topChanges),
    risingSharePct: (knownChanges.filter((change) => change > 0).length / knownChanges.length) * 100,
    dailyVolatilityPct: sampleStandardDeviation(topCoinReturnsPct.slice(-VOLATILITY_RETURN_COUNT)),
  };
}

export function calculateComponentScores(inputs: SentimentInputs) {
  return {
    momentum: clampScore(50 + 5 * inputs.medianChange24hPct),
    breadth: clampScore(inputs.risingSharePct),
    volatility: clampScore(100 - 20 * inputs.dailyVolatilityPct),
  };
}

/**
 * Integer scores whose rounded mean is the index, which rounding each alone does not guarantee. Breadth is rounded
 * normally, since it is also shown as a percentage; the other two share the rounding error.
 */
export function calculateRoundedScores(inputs: SentimentInputs) {
  const scores = calculateComponentScores(inputs);
  const breadth = Math.round(scores.breadth);
  const remainingTotal = Math.round(sum(Object.values(scores))) - breadth;
  const roundingError = remainingTotal - scores.momentum - scores.volatility;
  const momentum = Math.round(scores.momentum + roundingError / 2);
  return { momentum, breadth, volatility: remainingTotal - momentum };
}

export function calculateFearAndGreed(inputs: SentimentInputs): number {
  return Math.round(mean(Object.values(calculateComponentScores(inputs))));
}

export function getSentimentBand(value: number): SentimentBand {
  if (value <= 24) return 'extreme_fear';
  if (value <= 44) return 'fear';
  if (value <= 55) return 'neutral';
  return value <= 75 ? 'greed' : 'extreme_greed';
}
