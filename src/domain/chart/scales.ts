export type Interval = readonly [start: number, end: number];

export type Scale = (value: number) => number;

// Without a minimum span, a stablecoin's noise of 0.01% would fill the plot's height.
const MIN_RELATIVE_SPAN = 0.004;

/** `[min, max]`, widened around its middle to at least 0.4% of that middle. */
export function widenValueDomain(min: number, max: number): Interval {
  'worklet';
  const middle = (min + max) / 2;
  const minHalfSpan = (Math.abs(middle) * MIN_RELATIVE_SPAN) / 2;
  return [Math.min(min, middle - minHalfSpan), Math.max(max, middle + minHalfSpan)];
}

export function getValueDomain(values: readonly number[]): Interval {
  return widenValueDomain(Math.min(...values), Math.max(...values));
}

/** The index of the element of the ascending `positions` that is nearest to `position`. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  'worklet';
  const nextIndex = positions.findIndex((candidate) => candidate >= position);
  if (nextIndex === -1) return positions.length - 1;
  const previousDistance = position - (positions[nextIndex - 1] ?? -Infinity);
  const nextDistance = (positions[nextIndex] ?? Infinity) - position;
  return previousDistance < nextDistance ? nextIndex - 1 : nextIndex;
}
