import { bisectRight, maxIndex, minIndex } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { getValueDomain, type Interval } from './scales';

export type ChartPoint = { timeMs: number; value: number };

type LineGeometryOptions = {
  xRange: Interval;
  yRange: Interval;
  baselineY: number;
  maxGapMs: number;
  /** By default, the extent of the points' times. */
  timeDomain?: Interval;
  /** By default, the extent of the points' values. */
  valueDomain?: Interval;
};

/** Splits `points` wherever two neighbors are more than `maxGapMs` apart. */
export function splitAtGaps<Point extends { timeMs: number }>(
  points: readonly Point[],
  maxGapMs: number,
): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    const previousPoint = segment?.at(-1);
    if (segment && previousPoint && point.timeMs - previousPoint.timeMs <= maxGapMs) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

export function getTimeDomain(points: readonly ChartPoint[]): Interval {
  const times = points.map((point) => point.timeMs);
  return [Math.min(...times), Math.max(...times)];
}

/** The value of the drawn line at `timeMs`; before the first point or after the last, that point's value. */
export function interpolateValue(points: readonly ChartPoint[], timeMs: number): number {
  if (points.length < 2) return points[0]?.value ?? 0;
  const times = points.map((point) => point.timeMs);
  const values = points.map((point) => point.value);
  return scaleLinear(times, values).clamp(true)(timeMs);
}

/** For each of `targets`, the value of the last of `points` at or before its time; null before the first. */
export function sampleValues(
  points: readonly ChartPoint[],
  targets: readonly ChartPoint[],
): (number | null)[] {
  const times = points.map((point) => point.timeMs);
  return targets.map(({ timeMs }) => points[bisectRight(times, timeMs) - 1]?.value ?? null);
}

/** `points` must be non-empty and in ascending time order. Paths are SVG path data. */
export function calculateLineGeometry(points: readonly ChartPoint[], options: LineGeometryOptions) {
  const values = points.map((point) => point.value);
  const { timeDomain = getTimeDomain(points), valueDomain = getValueDomain(values) } = options;
  const scaleX = scaleLinear(timeDomain, options.xRange);
  const scaleY = scaleLinear(valueDomain, options.yRange);
  const getX = (point: ChartPoint) => scaleX(point.timeMs);
  const getY = (point: ChartPoint) => scaleY(point.value);
  const segments = splitAtGaps(points, options.maxGapMs);

  return {
    scaleX,
    scaleY,
    timeDomain,
    xPositions: points.map(getX),
    yPositions: points.map(getY),
    marks: points.map((point, index) => {
      const segmentEnds = [getY(points[index - 1] ?? point), getY(point)];
      return { x: getX(point), top: Math.min(...segmentEnds), bottom: Math.max(...segmentEnds) };
    }),
    linePath: segments.map((segment) => line(getX, getY)(segment)).join(''),
    areaPath: segments.map((segment) => area(getX, () => options.baselineY, getY)(segment)).join(''),
    highPoint: points[maxIndex(values)],
    lowPoint: points[minIndex(values)],
  };
}

export type LineGeometry = ReturnType<typeof calculateLineGeometry>;
