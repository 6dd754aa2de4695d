export function calculateShare(amount: number, sharePct: number): number {
  return (amount * sharePct) / 100;
}

/** Applies `changePct` to `amount` `periodCount` times, each time to the previous result. */
export function applyChange(amount: number, changePct: number, periodCount = 1): number {
  return amount * (1 + changePct / 100) ** periodCount;
}
