export type Interval = readonly [start: number, end: number];

export type Scale = (value: number) => number;

/** Maps `domain` linearly onto `range`. A domain of zero length maps to the middle, which centers a flat line. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): Scale {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

// Without a floor, a stablecoin's noise of 0.01% would fill the plot like a crash.
const MIN_RELATIVE_SPAN = 0.004;

/** The extent of `values`, widened around its middle to at least 0.4% of that middle. */
export function getValueDomain(values: readonly number[]): Interval {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const middle = (min + max) / 2;
  const minHalfSpan = (Math.abs(middle) * MIN_RELATIVE_SPAN) / 2;
  return [Math.min(min, middle - minHalfSpan), Math.max(max, middle + minHalfSpan)];
}

/** The index of the element of the ascending `positions` that is nearest to `position`. Runs on the UI thread. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  'worklet';
  const nextIndex = positions.findIndex((candidate) => candidate >= position);
  if (nextIndex === -1) return positions.length - 1;
  const previousDistance = position - (positions[nextIndex - 1] ?? -Infinity);
  const nextDistance = (positions[nextIndex] ?? Infinity) - position;
  return previousDistance < nextDistance ? nextIndex - 1 : nextIndex;
}
