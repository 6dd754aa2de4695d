/** The largest fall from a peak to a later value, as a percentage of 0 or less. The app has the same calculation. */
export function calculateMaxDrawdownPct(values: readonly number[]): number {
  let peak = 0;
  let maxDrawdownPct = 0;
  for (const value of values) {
    peak = Math.max(peak, value);
    if (value < peak) maxDrawdownPct = Math.min(maxDrawdownPct, (100 * (value - peak)) / peak);
  }
  return maxDrawdownPct;
}
