import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateComponentScores,
  calculateFearAndGreed,
  calculateRoundedScores,
  getSentimentBand,
  measureSentimentInputs,
} from './fearAndGreed.js';

// Their mean is 0 and their squares sum to 24, so the sample standard deviation is 2.
const RETURNS_PCT = [2, -2, 2, -2, 2, -2, 0];

describe('calculateFearAndGreed', () => {
  it.each([
    [0, 50, 2.5, 50],
    [-8, 5, 5, 5],
    [6, 95, 2, 78],
    [40, 60, 0, 87],
    [-40, 60, 30, 20],
  ])(
    'maps median %d, breadth %d and σ %d to %i',
    (medianChange24hPct, risingSharePct, dailyVolatilityPct, expected) => {
      expect(calculateFearAndGreed({ medianChange24hPct, risingSharePct, dailyVolatilityPct })).toBe(
        expected,
      );
    },
  );
});

describe('getSentimentBand', () => {
  it.each([
    [0, 24, 'extreme_fear'],
    [25, 44, 'fear'],
    [45, 55, 'neutral'],
    [56, 75, 'greed'],
    [76, 100, 'extreme_greed'],
  ])('maps %i to %i to %s', (min, max, band) => {
    expect(getSentimentBand(min)).toBe(band);
    expect(getSentimentBand(max)).toBe(band);
  });
});

describe('measureSentimentInputs', () => {
  it('takes the median from the top 100 and the breadth from all coins', () => {
    const changes = [...Array<number>(100).fill(3), ...Array<number>(300).fill(-9)];
    expect(measureSentimentInputs(changes, RETURNS_PCT)).toMatchObject({
      medianChange24hPct: 3,
      risingSharePct: 25,
    });
  });

  it('ignores unknown changes and counts an unchanged coin as not rising', () => {
    expect(measureSentimentInputs([4, null, 0, null], RETURNS_PCT)).toMatchObject({
      medianChange24hPct: 2,
      risingSharePct: 50,
    });
  });

  it('uses the sample standard deviation of the last 7 returns', () => {
    expect(measureSentimentInputs([1], [90, ...RETURNS_PCT])?.dailyVolatilityPct).toBeCloseTo(2, 9);
  });

  it('measures nothing without 7 returns', () => {
    expect(measureSentimentInputs([1], RETURNS_PCT.slice(1))).toBeNull();
  });

  it('measures nothing without a known change', () => {
    expect(measureSentimentInputs([null], RETURNS_PCT)).toBeNull();
  });
});

describe('calculateRoundedScores', () => {
  const inputsArbitrary = fc.record({
    medianChange24hPct: fc.integer({ min: -1200, max: 1200 }).map((value) => value / 100),
    risingSharePct: fc.integer({ min: 0, max: 1000 }).map((value) => value / 10),
    dailyVolatilityPct: fc.integer({ min: 0, max: 600 }).map((value) => value / 100),
  });
  const checkInputs = (check) => fc.assert(fc.property(inputsArbitrary, check), { seed: 1, numRuns: 2000 });

  it('averages to the index', () => {
    checkInputs((inputs) => {
      const { momentum, breadth, volatility } = calculateRoundedScores(inputs);
      expect(Math.round((momentum + breadth + volatility) / 3)).toBe(calculateFearAndGreed(inputs));
    });
  });

  it('keeps each score within 1 of its exact value, and from 0 to 100', () => {
    checkInputs((inputs) => {
      const exactScores = calculateComponentScores(inputs);
      for (const [name, score] of Object.entries(calculateRoundedScores(inputs))) {
        expect(Math.abs(score - exactScores[name])).toBeLessThanOrEqual(1);
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(100);
      }
    });
  });
});
