import { calculateCandleGeometry } from './candleGeometry';

const options = { width: 100, yRange: [100, 0], intervalMs: 10, overlays: [] };
const createCandle = (timeMs, fields = {}) => ({
  timeMs,
  open: 120,
  high: 200,
  low: 100,
  close: 180,
  ...fields,
});

describe('calculateCandleGeometry', () => {
  it('draws the wick from high to low and the body from close to open', () => {
    expect(calculateCandleGeometry([createCandle(0)], options).risingPath).toMatch(
      /^M49.5,0h1v100h-1ZM44,(20|19\.9+\d*)h12v60/,
    );
  });

  it('draws a candle that closes below its open in the falling path only', () => {
    const { risingPath, fallingPath } = calculateCandleGeometry([createCandle(0, { close: 110 })], options);
    expect([risingPath === '', fallingPath === '']).toEqual([true, false]);
  });

  it('leaves a hole for a missing interval', () => {
    const candles = [0, 10, 30].map((timeMs) => createCandle(timeMs));
    expect(calculateCandleGeometry(candles, options).xPositions).toEqual([12.5, 37.5, 87.5]);
  });

  it('chooses round price ticks', () => {
    const candle = createCandle(0, { low: 96_412.5, high: 104_377, open: 97_000, close: 98_000 });
    expect(calculateCandleGeometry([candle], options).priceTicks).toEqual([
      98_000, 100_000, 102_000, 104_000,
    ]);
  });

  it('widens the price axis to include an overlay', () => {
    expect(calculateCandleGeometry([createCandle(0)], { ...options, overlays: [[300]] }).scaleY(300)).toBe(0);
  });

  it('starts an indicator line at its first value', () => {
    const candles = [0, 10, 20, 30].map((timeMs) => createCandle(timeMs));
    expect(calculateCandleGeometry(candles, options).createSeriesPath([null, null, 100, 200])).toBe(
      'M62.5,100L87.5,0',
    );
  });
});
