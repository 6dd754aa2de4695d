import {
  getCandleX,
  getValueY,
  type CandleFrame,
  type CandleSeries,
  type ChartCandle,
  type ValueAxis,
} from './candleFrame';

// Each function returns SVG path data for the visible candles of a frame, and runs on the UI thread.

const BODY_WIDTH_RATIO = 0.68;
const MAX_BODY_WIDTH = 16;
const MIN_BODY_HEIGHT = 1;
const WICK_WIDTH = 1;

/** Short numbers make the path faster to write and to parse. */
function roundCoordinate(coordinate: number): number {
  'worklet';
  return Math.round(coordinate * 10) / 10;
}

function createRectangle(centerX: number, width: number, firstY: number, secondY: number): string {
  'worklet';
  const left = roundCoordinate(centerX - width / 2);
  const top = roundCoordinate(Math.min(firstY, secondY));
  const height = roundCoordinate(Math.max(MIN_BODY_HEIGHT, Math.abs(firstY - secondY)));
  return `M${left},${top}h${width}v${height}h${-width}Z`;
}

function getBodyWidth({ spacing }: CandleFrame): number {
  'worklet';
  return roundCoordinate(Math.min(MAX_BODY_WIDTH, spacing * BODY_WIDTH_RATIO));
}

export function isRisingCandle({ open, close }: ChartCandle): boolean {
  'worklet';
  return close >= open;
}

/** The wicks and bodies of the rising candles, or of the falling ones. */
export function createCandlePath(
  frame: CandleFrame,
  candles: readonly ChartCandle[],
  isRising: boolean,
): string {
  'worklet';
  const axis = frame.priceAxis;
  const bodyWidth = getBodyWidth(frame);
  let path = '';
  for (let index = frame.firstIndex; index <= frame.lastIndex; index += 1) {
    const candle = candles[index];
    if (!candle || isRisingCandle(candle) !== isRising) continue;
    const x = getCandleX(frame, index);
    path += createRectangle(x, WICK_WIDTH, getValueY(axis, candle.high), getValueY(axis, candle.low));
    path += createRectangle(x, bodyWidth, getValueY(axis, candle.open), getValueY(axis, candle.close));
  }
  return path;
}

/** A line that is interrupted at each null. It extends one candle beyond each edge. */
export function createLinePath(frame: CandleFrame, axis: ValueAxis, values: CandleSeries): string {
  'worklet';
  let path = '';
  let command = 'M';
  for (let index = frame.firstIndex - 1; index <= frame.lastIndex + 1; index += 1) {
    const value = values[index] ?? null;
    if (value !== null)
      path += `${command}${roundCoordinate(getCandleX(frame, index))},${roundCoordinate(getValueY(axis, value))}`;
    command = value === null ? 'M' : 'L';
  }
  return path;
}

/** A bar from zero to each value whose element of `risingFlags` equals `isRising`. */
export function createBarPath(
  frame: CandleFrame,
  axis: ValueAxis,
  { values, risingFlags }: { values: CandleSeries; risingFlags?: readonly boolean[] },
  isRising: boolean,
): string {
  'worklet';
  const barWidth = getBodyWidth(frame);
  let path = '';
  for (let index = frame.firstIndex; index <= frame.lastIndex; index += 1) {
    const value = values[index] ?? null;
    if (value === null || risingFlags?.[index] !== isRising) continue;
    path += createRectangle(getCandleX(frame, index), barWidth, getValueY(axis, 0), getValueY(axis, value));
  }
  return path;
}

/** A horizontal line at each of `values` that is within the domain of `axis`. */
export function createLevelPath(axis: ValueAxis, values: readonly number[], width: number): string {
  'worklet';
  return values
    .filter((value) => value >= axis.domain[0] && value <= axis.domain[1])
    .map((value) => `M0,${roundCoordinate(getValueY(axis, value))}H${width}`)
    .join('');
}

/** A vertical line before each candle of `indexes`. */
export function createSeparatorPath(frame: CandleFrame, indexes: readonly number[], height: number): string {
  'worklet';
  return indexes
    .filter((index) => index >= frame.firstIndex && index <= frame.lastIndex)
    .map((index) => `M${roundCoordinate(getCandleX(frame, index - 0.5))},0V${height}`)
    .join('');
}
