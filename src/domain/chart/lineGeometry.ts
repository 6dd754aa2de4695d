import { maxIndex, minIndex } from 'd3-array';
import { area, line } from 'd3-shape';
import { createLinearScale, getValueDomain, type Interval } from './scales';

export type ChartPoint = { timeMs: number; value: number };

type LineGeometryOptions = { xRange: Interval; yRange: Interval; baselineY: number; maxGapMs: number };

/** Splits `points` wherever two neighbors are more than `maxGapMs` apart, so that a gap is not drawn as a trend. */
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

/** `points` must be non-empty and in ascending time order. Paths are SVG path data. */
export function calculateLineGeometry(points: readonly ChartPoint[], options: LineGeometryOptions) {
  const times = points.map((point) => point.timeMs);
  const values = points.map((point) => point.value);
  const timeDomain: Interval = [Math.min(...times), Math.max(...times)];
  const scaleX = createLinearScale(timeDomain, options.xRange);
  const scaleY = createLinearScale(getValueDomain(values), options.yRange);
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
