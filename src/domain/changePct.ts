export function calculateChangePct(startValue: number, endValue: number): number {
  return (100 * (endValue - startValue)) / startValue;
}
