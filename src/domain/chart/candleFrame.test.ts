import { calculateCandleFrame, findCandleIndex, getCandleX, getValueAtY, zoomViewport } from './candleFrame';
import { createBarPath, createCandlePath, createLinePath, createSeparatorPath } from './candlePaths';

const PANE = { yRange: [0, 100], series: [], fixedValues: [] };
const CANDLE = { timeMs: 0, open: 120, high: 200, low: 100, close: 180 };
/** The candle at index i spans the prices i to i + 1. */
const CANDLES = Array.from({ length: 100 }, (_, index) => ({ ...CANDLE, low: index, high: index + 1 }));

function createFrame(candles, { count = candles.length, offset = 0, ...pane } = {}) {
  const layout = { candles, width: 100, pricePane: { ...PANE, ...pane }, indicatorPanes: [] };
  return calculateCandleFrame(layout, { count, offset });
}

describe('calculateCandleFrame', () => {
  it('shows the newest candles at an offset of 0', () => {
    expect(createFrame(CANDLES, { count: 10 })).toMatchObject({ firstIndex: 90, lastIndex: 99 });
  });

  it('includes a candle that is partly visible at either edge', () => {
    expect(createFrame(CANDLES, { count: 10, offset: 20.5 })).toMatchObject({
      firstIndex: 69,
      lastIndex: 79,
    });
  });

  it('fits the price axis to the visible candles', () => {
    expect(createFrame(CANDLES, { count: 10, offset: 50 }).priceAxis.domain).toEqual([40, 50]);
  });

  it('widens the price axis to the visible values of an overlay', () => {
    const series = [[900, 300]];
    expect(createFrame([CANDLE, CANDLE], { count: 1, series }).priceAxis.domain).toEqual([100, 300]);
  });

  it('widens the price axis to its fixed values', () => {
    expect(createFrame([CANDLE], { fixedValues: [50] }).priceAxis.domain).toEqual([50, 200]);
  });

  it('gives a pane without visible values a domain of non-zero length', () => {
    const pane = { ...PANE, series: [[null]], fixedValues: [0] };
    const layout = { candles: [CANDLE], width: 100, pricePane: PANE, indicatorPanes: [pane] };
    expect(calculateCandleFrame(layout, { count: 1, offset: 0 }).indicatorAxes[0].domain).toEqual([-1, 1]);
  });

  it('aligns fewer candles than fit with the right edge', () => {
    expect(getCandleX(createFrame([CANDLE], { count: 10 }), 0)).toBe(95);
  });
});

describe('positions', () => {
  it.each([
    [-50, 90],
    [19, 91],
    [500, 99],
  ])('x = %p is at the candle with index %p', (x, expectedIndex) => {
    expect(findCandleIndex(createFrame(CANDLES, { count: 10 }), x)).toBe(expectedIndex);
  });

  it('y = 25 is a quarter of the domain below its top', () => {
    expect(getValueAtY(createFrame([CANDLE]).priceAxis, 25)).toBe(175);
  });
});

describe('zoomViewport', () => {
  const bounds = { width: 300, candleCount: 2000 };

  it('keeps the candle at the focal point in place', () => {
    expect(zoomViewport({ count: 60, offset: 100 }, 2, 150, bounds)).toEqual({ count: 30, offset: 115 });
  });

  it.each([
    [100, 10],
    [0.01, 200],
  ])('limits a scale of %p to %p candles', (scale, expectedCount) => {
    expect(zoomViewport({ count: 60, offset: 0 }, scale, 150, bounds).count).toBe(expectedCount);
  });

  it('shows nothing beyond the first and last candle', () => {
    const viewport = zoomViewport({ count: 60, offset: 10 }, 0.1, 150, { ...bounds, candleCount: 80 });
    expect(viewport).toEqual({ count: 80, offset: 0 });
  });
});

describe('paths', () => {
  it('draws the wick from high to low and the body from close to open', () => {
    expect(createCandlePath(createFrame([CANDLE]), [CANDLE], true)).toBe(
      'M49.5,0h1v100h-1ZM42,20h16v60h-16Z',
    );
  });

  it.each([
    [true, 0],
    [false, 2],
  ])('with isRising = %p draws a falling candle as %p rectangles', (isRising, expectedCount) => {
    const candles = [{ ...CANDLE, close: 110 }];
    expect(createCandlePath(createFrame(candles), candles, isRising).split('Z')).toHaveLength(
      expectedCount + 1,
    );
  });

  it('draws the visible candles only', () => {
    expect(createCandlePath(createFrame(CANDLES, { count: 10 }), CANDLES, true).match(/Z/g)).toHaveLength(20);
  });

  it('interrupts a line at a null', () => {
    const frame = createFrame(Array(4).fill(CANDLE));
    expect(createLinePath(frame, frame.priceAxis, [150, null, 100, 200])).toBe('M12.5,50M62.5,100L87.5,0');
  });

  it('draws a negative bar downward from zero', () => {
    const axis = { domain: [-10, 10], yRange: [0, 100] };
    const plot = { values: [-5], risingFlags: [false] };
    expect(createBarPath(createFrame([CANDLE]), axis, plot, false)).toBe('M42,50h16v25h-16Z');
  });

  it('draws a separator between two candles', () => {
    expect(createSeparatorPath(createFrame([CANDLE, CANDLE]), [1], 80)).toBe('M50,0V80');
  });
});
