import { scaleLinear } from 'd3-scale';
import { greatest, least, ticks } from 'd3-array';
import { line } from 'd3-shape';
import { splitAtGaps } from './lineGeometry';
import { getValueDomain, type Interval, type Scale } from './scales';

export type ChartCandle = { timeMs: number; open: number; high: number; low: number; close: number };

/** One value per candle; null where the indicator has too little history. */
export type IndicatorSeries = readonly (number | null)[];

type CandleGeometryOptions = {
  width: number;
  yRange: Interval;
  intervalMs: number;
  overlays: readonly IndicatorSeries[];
};

const BODY_WIDTH_RATIO = 0.68;
const MAX_BODY_WIDTH = 12;
const MIN_BODY_HEIGHT = 1;
const WICK_WIDTH = 1;
const PRICE_TICK_COUNT = 5;

const createRectanglePath = (centerX: number, width: number, top: number, height: number) =>
  `M${centerX - width / 2},${top}h${width}v${height}h${-width}Z`;

function createCandlePath(candle: ChartCandle, centerX: number, bodyWidth: number, scaleY: Scale): string {
  const bodyTop = scaleY(Math.max(candle.open, candle.close));
  const bodyHeight = Math.max(MIN_BODY_HEIGHT, scaleY(Math.min(candle.open, candle.close)) - bodyTop);
  const wickTop = scaleY(candle.high);
  return (
    createRectanglePath(centerX, WICK_WIDTH, wickTop, scaleY(candle.low) - wickTop) +
    createRectanglePath(centerX, bodyWidth, bodyTop, bodyHeight)
  );
}

export function getPriceDomain(
  candles: readonly ChartCandle[],
  overlays: readonly IndicatorSeries[],
): Interval {
  const overlayValues = overlays.flat().filter((value) => value !== null);
  return getValueDomain([...candles.flatMap((candle) => [candle.low, candle.high]), ...overlayValues]);
}

/** Candles are positioned by time, so a missing interval leaves a hole. `candles` must be non-empty and ascending. */
export function calculateCandleGeometry(candles: readonly ChartCandle[], options: CandleGeometryOptions) {
  const { width, yRange, intervalMs, overlays } = options;
  const times = candles.map((candle) => candle.timeMs);
  const timeDomain: Interval = [Math.min(...times) - intervalMs / 2, Math.max(...times) + intervalMs / 2];
  const scaleX = scaleLinear(timeDomain, [0, width]);
  const priceDomain = getPriceDomain(candles, overlays);
  const scaleY = scaleLinear(priceDomain, yRange);
  const bodyWidth = Math.min(MAX_BODY_WIDTH, (scaleX(intervalMs) - scaleX(0)) * BODY_WIDTH_RATIO);
  const createPath = (selectedCandles: readonly ChartCandle[]) =>
    selectedCandles
      .map((candle) => createCandlePath(candle, scaleX(candle.timeMs), bodyWidth, scaleY))
      .join('');

  return {
    scaleX,
    scaleY,
    timeDomain,
    xPositions: times.map(scaleX),
    yPositions: candles.map((candle) => scaleY(candle.close)),
    marks: candles.map(({ timeMs, high, low }) => ({
      x: scaleX(timeMs),
      top: scaleY(high),
      bottom: scaleY(low),
    })),
    highPoint: greatest(
      candles.map(({ timeMs, high }) => ({ timeMs, value: high })),
      (point) => point.value,
    ),
    lowPoint: least(
      candles.map(({ timeMs, low }) => ({ timeMs, value: low })),
      (point) => point.value,
    ),
    risingPath: createPath(candles.filter((candle) => candle.close >= candle.open)),
    fallingPath: createPath(candles.filter((candle) => candle.close < candle.open)),
    priceTicks: ticks(...priceDomain, PRICE_TICK_COUNT).filter((price) => price > 0),
    /** SVG path data of an indicator, interrupted at missing values and missing candles. */
    createSeriesPath(series: IndicatorSeries, scaleValue: Scale = scaleY): string {
      const points = times.flatMap((timeMs, index) => {
        const value = series[index] ?? null;
        return value === null ? [] : [{ timeMs, value }];
      });
      const createLine = line<(typeof points)[number]>(
        (point) => scaleX(point.timeMs),
        (point) => scaleValue(point.value),
      );
      return splitAtGaps(points, intervalMs)
        .map((segment) => createLine(segment))
        .join('');
    },
  };
}

export type CandleGeometry = ReturnType<typeof calculateCandleGeometry>;
