import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import { aggregateCandles, getCandleTimeMs, selectWarmupCandles, sumDailyVolumes } from './candles.js';

const createPoints = (pricesByMinute: Record<number, string>) =>
  Object.entries(pricesByMinute).map(([minute, priceUsd]) => ({
    timeMs: Number(minute) * MINUTE_MS,
    priceUsd,
  }));

describe('aggregateCandles', () => {
  it('takes the first, highest, lowest and last sample, compared as numbers', () => {
    const candles = aggregateCandles(createPoints({ 0: '20', 10: '100', 20: '9', 50: '30' }), HOUR_MS);
    expect(candles).toEqual([{ timeMs: 0, open: '20', high: '100', low: '9', close: '30' }]);
  });

  it('closes one candle and opens the next with a sample on the boundary', () => {
    const candles = aggregateCandles(createPoints({ 0: '1', 60: '2', 70: '3' }), HOUR_MS);
    expect(candles.map(({ open, close }) => [open, close])).toEqual([
      ['1', '2'],
      ['2', '3'],
    ]);
  });

  it('creates no candle for an interval without samples, and joins none across it', () => {
    const candles = aggregateCandles(createPoints({ 0: '1', 180: '5' }), HOUR_MS);
    expect(candles.map(({ timeMs, close }) => [timeMs / HOUR_MS, close])).toEqual([
      [0, '1'],
      [3, '5'],
    ]);
  });

  it("gives a downsampled sample's extremes to its own candle only", () => {
    const samples = [
      { timeMs: 0, priceUsd: '10' },
      { timeMs: DAY_MS, priceUsd: '12', highUsd: '20', lowUsd: '5' },
    ];
    expect(aggregateCandles(samples, DAY_MS)).toMatchObject([
      { high: '12', low: '10' },
      { high: '20', low: '5' },
    ]);
  });

  it('closes a daily candle with a sample minutes after midnight', () => {
    expect(aggregateCandles(createPoints({ 5: '1', 1445: '2' }), DAY_MS)[0]?.close).toBe('2');
  });

  it('does not close a daily candle with a sample an hour after midnight', () => {
    expect(aggregateCandles(createPoints({ 5: '1', 1500: '2' }), DAY_MS)[0]?.close).toBe('1');
  });

  it('starts weekly candles on Monday', () => {
    expect(getCandleTimeMs(Date.parse('2027-01-10T23:00Z'), 7 * DAY_MS)).toBe(Date.parse('2027-01-04'));
  });
});

describe('selectWarmupCandles', () => {
  it('leaves out the candles before a gap', () => {
    const candles = aggregateCandles(createPoints({ 0: '1', 120: '2', 180: '3', 240: '4' }), HOUR_MS);
    expect(selectWarmupCandles(candles, 4 * HOUR_MS, HOUR_MS).map(({ open }) => open)).toEqual(['2', '3']);
  });
});

describe('sumDailyVolumes', () => {
  const volumesByDayMs = new Map([
    [0, 10],
    [DAY_MS, 5],
    [3 * DAY_MS, 1],
  ]);

  it.each([
    ['adds the whole days', 2.5, 15],
    ['is null for an unfinished day', 0.5, null],
    ['is null when a day is missing', 4, null],
  ])('%s', (_name, dayCount, expectedVolumeUsd) => {
    expect(sumDailyVolumes(volumesByDayMs, 0, dayCount * DAY_MS)).toBe(expectedVolumeUsd);
  });
});
