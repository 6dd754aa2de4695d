import { describe, expect, it } from 'vitest';
import { calculateFearAndGreed, getSentimentBand, measureSentimentInputs } from './fearAndGreed.js';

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
    expect([getSentimentBand(min), getSentimentBand(max)]).toEqual([band, band]);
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

  it('measures nothing without 7 returns or without a known change', () => {
    expect([
      measureSentimentInputs([1], RETURNS_PCT.slice(1)),
      measureSentimentInputs([null], RETURNS_PCT),
    ]).toEqual([null, null]);
  });
});
