import { clamp } from '../clamp';
import { widenValueDomain, type Interval } from './scales';

// The functions of this file run on the UI thread, where d3's scales are unavailable.

export type ChartCandle = {
  timeMs: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume?: number | null;
};

/** One value per candle; null where there is none. */
export type CandleSeries = readonly (number | null)[];

/** A horizontal band of the chart with a value axis of its own. */
export type PaneLayout = {
  /** The y of the highest and of the lowest value. */
  yRange: Interval;
  series: readonly CandleSeries[];
  /** Values that the axis always includes. */
  fixedValues: readonly number[];
};

type CandleLayout = {
  candles: readonly ChartCandle[];
  width: number;
  pricePane: PaneLayout;
  indicatorPanes: readonly PaneLayout[];
};

/** `count` candles fit the width, and the newest `offset` candles are beyond the right edge. Both can be fractional. */
export type Viewport = { count: number; offset: number };

export type ValueAxis = { domain: Interval; yRange: Interval };

/** What a viewport shows of a layout. */
export type CandleFrame = {
  firstIndex: number;
  lastIndex: number;
  /** The distance between two candles. */
  spacing: number;
  /** The x of the candle at index 0. */
  originX: number;
  priceAxis: ValueAxis;
  indicatorAxes: ValueAxis[];
};

const MIN_VISIBLE_COUNT = 10;
const MIN_SPACING = 1.5;
// Absorbs floating-point error, which would otherwise count a candle beyond the edge as visible.
const INDEX_TOLERANCE = 1e-6;

export function getCandleX({ originX, spacing }: CandleFrame, index: number): number {
  'worklet';
  return originX + index * spacing;
}

/** The index of the visible candle nearest to `x`. */
export function findCandleIndex({ originX, spacing, firstIndex, lastIndex }: CandleFrame, x: number): number {
  'worklet';
  return clamp(Math.round((x - originX) / spacing), firstIndex, lastIndex);
}

export function getValueY({ domain, yRange }: ValueAxis, value: number): number {
  'worklet';
  return yRange[1] - ((value - domain[0]) / (domain[1] - domain[0])) * (yRange[1] - yRange[0]);
}

export function getValueAtY({ domain, yRange }: ValueAxis, y: number): number {
  'worklet';
  return domain[0] + ((yRange[1] - y) / (yRange[1] - yRange[0])) * (domain[1] - domain[0]);
}

function fitAxis(pane: PaneLayout, indexRange: Interval, extraValues: readonly number[]): ValueAxis {
  'worklet';
  let min = Math.min(...pane.fixedValues, ...extraValues);
  let max = Math.max(...pane.fixedValues, ...extraValues);
  for (const values of pane.series) {
    for (let index = indexRange[0]; index <= indexRange[1]; index += 1) {
      min = Math.min(min, values[index] ?? min);
      max = Math.max(max, values[index] ?? max);
    }
  }
  const domain = widenValueDomain(min, max);
  return { domain: domain[1] > domain[0] ? domain : [-1, 1], yRange: pane.yRange };
}

/** `layout.candles` must not be empty. Each axis fits the values of the visible candles. */
export function calculateCandleFrame(layout: CandleLayout, { count, offset }: Viewport): CandleFrame {
  'worklet';
  const { candles, width } = layout;
  const spacing = width / count;
  const endIndex = Math.max(1, candles.length - offset);
  const firstIndex = Math.max(0, Math.floor(endIndex - count + INDEX_TOLERANCE));
  const lastIndex = Math.min(candles.length, Math.ceil(endIndex - INDEX_TOLERANCE)) - 1;
  const prices = candles.slice(firstIndex, lastIndex + 1).flatMap((candle) => [candle.low, candle.high]);
  return {
    firstIndex,
    lastIndex,
    spacing,
    originX: width - (endIndex - 0.5) * spacing,
    priceAxis: fitAxis(layout.pricePane, [firstIndex, lastIndex], prices),
    indicatorAxes: layout.indicatorPanes.map((pane) => fitAxis(pane, [firstIndex, lastIndex], [])),
  };
}

export function getMaxOffset(candleCount: number, visibleCount: number): number {
  'worklet';
  return Math.max(0, candleCount - visibleCount);
}

export function clampOffset(offset: number, candleCount: number, visibleCount: number): number {
  'worklet';
  return clamp(offset, 0, getMaxOffset(candleCount, visibleCount));
}

/** Magnifies `viewport` by `scale`. The candle at `focalX` stays there unless the first or last candle is reached. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  focalX: number,
  { width, candleCount }: { width: number; candleCount: number },
): Viewport {
  'worklet';
  const maxCount = clamp(candleCount, viewport.count, width / MIN_SPACING);
  const count = Math.max(MIN_VISIBLE_COUNT, Math.min(maxCount, viewport.count / scale));
  const offset = viewport.offset + (viewport.count - count) * (1 - focalX / width);
  return { count, offset: clampOffset(offset, candleCount, count) };
}
