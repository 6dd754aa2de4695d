/** A rectangle in a chart's coordinates. */
export type Bounds = { left: number; top: number; width: number; height: number };

/** Whether `bounds` overlaps any of `others`. Rectangles that only share an edge do not. */
export function intersectsAny(bounds: Bounds, others: readonly Bounds[]): boolean {
  'worklet';
  return others.some(
    (other) =>
      bounds.left < other.left + other.width &&
      other.left < bounds.left + bounds.width &&
      bounds.top < other.top + other.height &&
      other.top < bounds.top + bounds.height,
  );
}
