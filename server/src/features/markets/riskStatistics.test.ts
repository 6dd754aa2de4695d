import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../durations.js';
import {
  calculateAnnualizedVolatilityPct,
  calculateCorrelation,
  calculateDailyReturns,
  calculatePriceDrawdownPct,
  getVolatilityLevel,
} from './riskStatistics.js';

const NOW = new Date('2027-01-06T12:00Z');

/** One price a day, the last for today. */
const createDailyPrices = (dayCount: number, getPrice: (index: number) => number) =>
  Array.from({ length: dayCount }, (_, index) => ({
    timeMs: Date.parse('2027-01-06') - (dayCount - 1 - index) * DAY_MS,
    priceUsd: String(getPrice(index)),
  }));

const createReturns = (dayCount: number, getPrice: (index: number) => number) =>
  calculateDailyReturns(createDailyPrices(dayCount, getPrice), 30, NOW);

// The expected values for these two series come from Python's statistics.stdev and statistics.correlation.
const getFirstPrice = (index: number) => 100 + ((index * index * 7) % 13);
const getSecondPrice = (index: number) => 50 + ((index * index * 7) % 13) + ((index * 5) % 7);

describe('calculateDailyReturns', () => {
  it('covers only the last 30 days', () => {
    expect(createReturns(100, getFirstPrice).size).toBe(30);
  });

  it('gives no return across a missing day', () => {
    const prices = createDailyPrices(4, (index) => 100 * 2 ** index).filter((_, index) => index !== 1);
    expect([...calculateDailyReturns(prices, 30, NOW).values()]).toEqual([100]);
  });
});

describe('volatility', () => {
  it('annualises the sample standard deviation over 365 days', () => {
    expect(calculateAnnualizedVolatilityPct(createReturns(31, getFirstPrice))).toBeCloseTo(97.91455748, 6);
  });

  it('is null with fewer than 25 returns', () => {
    expect(calculateAnnualizedVolatilityPct(createReturns(25, getFirstPrice))).toBeNull();
  });

  it('is medium from 30% and high from 80%', () => {
    expect(getVolatilityLevel(29.99)).toBe('low');
    expect(getVolatilityLevel(30)).toBe('medium');
    expect(getVolatilityLevel(79.99)).toBe('medium');
    expect(getVolatilityLevel(80)).toBe('high');
  });
});

describe('calculateCorrelation', () => {
  it("equals Pearson's coefficient of the returns", () => {
    expect(
      calculateCorrelation(createReturns(31, getFirstPrice), createReturns(31, getSecondPrice)),
    ).toBeCloseTo(0.85563888, 6);
  });

  it('pairs returns by day when one series is shorter', () => {
    const shorterReturns = createReturns(28, (index) => getFirstPrice(index + 3));
    expect(calculateCorrelation(createReturns(31, getFirstPrice), shorterReturns)).toBeCloseTo(1, 9);
  });

  it('is null for a constant price', () => {
    expect(
      calculateCorrelation(
        createReturns(31, () => 1),
        createReturns(31, getFirstPrice),
      ),
    ).toBeNull();
  });

  it('is null with fewer than 25 shared days', () => {
    expect(
      calculateCorrelation(createReturns(31, getFirstPrice), createReturns(10, getSecondPrice)),
    ).toBeNull();
  });
});

describe('calculatePriceDrawdownPct', () => {
  it('measures from a peak to a later low, not from the highest to the lowest price', () => {
    const prices = [20, 100, 60, 200, 150];
    expect(calculatePriceDrawdownPct(createDailyPrices(365, (index) => prices[index] ?? 180))).toBeCloseTo(
      -40,
      9,
    );
  });

  it('is null with much less than a year of history', () => {
    expect(calculatePriceDrawdownPct(createDailyPrices(200, getFirstPrice))).toBeNull();
  });
});
