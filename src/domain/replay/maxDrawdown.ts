import { calculateChangePct } from '../changePct';

/** The largest decline from an earlier high, as a percentage of 0 or less. Its test shares the server's worked cases. */
export function calculateMaxDrawdownPct(equities: readonly number[]): number {
  let highestEquity = 0;
  let maxDrawdownPct = 0;
  for (const equity of equities) {
    highestEquity = Math.max(highestEquity, equity);
    maxDrawdownPct = Math.min(maxDrawdownPct, calculateChangePct(highestEquity, equity));
  }
  return maxDrawdownPct;
}
