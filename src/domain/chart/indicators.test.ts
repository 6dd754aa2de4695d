import { millisecondsInDay } from 'date-fns/constants';
import { BITCOIN_DAILY_CANDLES } from '../../../test/bitcoinHistory';
import { calculateIndicator } from './indicators';

const createCandles = (closes) =>
  closes.map((close, index) => ({
    timeMs: index * millisecondsInDay,
    open: close,
    high: close,
    low: close,
    close,
  }));
const createSequence = (length) => Array.from({ length }, (_, index) => index + 1);
const calculateForCloses = (name, closes) =>
  calculateIndicator(name, createCandles(closes), millisecondsInDay);

// The textbook formulas, written without the indicator library.
const calculateMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const mapWindows = (values, period, calculate) =>
  values.map((_, index) =>
    index < period - 1 ? null : calculate(values.slice(index + 1 - period, index + 1)),
  );

/** Starts at the mean of the first `period` values that are not null. */
function smoothSeries(values, period, weight = 2 / (period + 1)) {
  const startIndex = values.findIndex((value) => value !== null) + period - 1;
  let average = calculateMean(values.slice(startIndex + 1 - period, startIndex + 1));
  return values.map((value, index) => {
    if (index > startIndex) average += weight * (value - average);
    return index < startIndex ? null : average;
  });
}

const combineSeries = (first, second, combine) =>
  first.map((value, index) =>
    value === null || second[index] === null ? null : combine(value, second[index]),
  );

const subtractSeries = (first, second) => combineSeries(first, second, (left, right) => left - right);

function calculateBand(closes, deviationCount) {
  return mapWindows(closes, 20, (window) => {
    const mean = calculateMean(window);
    return mean + deviationCount * Math.sqrt(calculateMean(window.map((close) => (close - mean) ** 2)));
  });
}

function calculateRsi(closes) {
  const changes = subtractSeries(closes, [null, ...closes]);
  const smoothMoves = (sign) =>
    smoothSeries(
      changes.map((change) => (change === null ? null : Math.max(0, sign * change))),
      14,
      1 / 14,
    );
  return combineSeries(smoothMoves(1), smoothMoves(-1), (gain, loss) => 100 - 100 / (1 + gain / loss));
}

describe("on 4,324 of Bitcoin's daily candles", () => {
  const closes = BITCOIN_DAILY_CANDLES.map((candle) => candle.close);
  const macdLine = subtractSeries(smoothSeries(closes, 12), smoothSeries(closes, 26));
  const signalLine = smoothSeries(macdLine, 9);

  // The library rounds RSI to two decimals.
  it.each([
    ['MA 7', 'movingAverages', 0, mapWindows(closes, 7, calculateMean), 1e-6],
    ['MA 25', 'movingAverages', 1, mapWindows(closes, 25, calculateMean), 1e-6],
    ['EMA 20', 'ema20', 0, smoothSeries(closes, 20), 1e-6],
    ['EMA 50', 'ema50', 0, smoothSeries(closes, 50), 1e-6],
    ['EMA 200', 'ema200', 0, smoothSeries(closes, 200), 1e-6],
    ['the upper Bollinger band', 'bollingerBands', 0, calculateBand(closes, 2), 1e-6],
    ['the lower Bollinger band', 'bollingerBands', 1, calculateBand(closes, -2), 1e-6],
    ['RSI 14', 'rsi', 0, calculateRsi(closes), 0.0051],
    ['the MACD histogram', 'macd', 0, subtractSeries(macdLine, signalLine), 1e-6],
    ['the MACD line', 'macd', 1, macdLine, 1e-6],
    ['the MACD signal', 'macd', 2, signalLine, 1e-6],
  ])('%s matches the formula on every day', (_label, name, plotIndex, expectedValues, tolerance) => {
    const values = calculateIndicator(name, BITCOIN_DAILY_CANDLES, millisecondsInDay)[plotIndex];
    const errors = subtractSeries(values, expectedValues).map(Math.abs);

    expect(values).toHaveLength(4324);
    expect(values.map((value) => value === null)).toEqual(expectedValues.map((value) => value === null));
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });
});

describe('calculateIndicator', () => {
  // The expected values were calculated in Python from the textbook formulas.
  const CLOSES = [
    44.34, 44.09, 44.15, 43.61, 44.33, 44.83, 45.1, 45.42, 45.84, 46.08, 45.89, 46.03, 45.61, 46.28, 46.28,
    46, 46.03, 46.41, 46.22, 45.64,
  ];

  it('starts MA 7 at the seventh close', () => {
    const [shortAverage] = calculateForCloses('movingAverages', createSequence(8));
    expect(shortAverage).toEqual([null, null, null, null, null, null, 4, 5]);
  });

  it('sets the Bollinger bands two population standard deviations from the 20-close mean', () => {
    const [upperBand, lowerBand] = calculateForCloses('bollingerBands', CLOSES);
    expect(upperBand[19]).toBeCloseTo(47.1153, 3);
    expect(lowerBand[19]).toBeCloseTo(43.7027, 3);
  });

  it.each([
    [13, null],
    [14, 70.46],
    [19, 57.92],
  ])("smooths RSI by Wilder's method: index %p is %p", (index, expectedRsi) => {
    expect(calculateForCloses('rsi', CLOSES)[0][index]).toBe(expectedRsi);
  });

  it('has no RSI before the first price change', () => {
    expect(calculateForCloses('rsi', [...Array(30).fill(1), 2])[0].slice(-2)).toEqual([null, 100]);
  });

  it('has a MACD signal of 0 for a constant price', () => {
    expect(calculateForCloses('macd', Array(40).fill(1))[2].at(-1)).toBe(0);
  });

  it('keeps the precision of a price of 1.72e-10', () => {
    const [shortAverage] = calculateForCloses('movingAverages', Array(7).fill(1.72e-10));
    expect(shortAverage[6] / 1.72e-10).toBeCloseTo(1, 9);
  });

  it('restarts after a missing candle', () => {
    const candles = createCandles(createSequence(15)).filter(({ close }) => close !== 8);
    const [shortAverage] = calculateIndicator('movingAverages', candles, millisecondsInDay);
    expect(shortAverage.slice(6)).toEqual([4, null, null, null, null, null, null, 12]);
  });
});
