import { addMilliseconds } from 'date-fns/addMilliseconds';
import { median } from 'simple-statistics';
import { POST_LOSS_SIZE_RATIO, POST_LOSS_WINDOW_MS } from './limits.js';
import type { MockAccount } from './schemas.js';
import type { MockOrderRow } from './tables.js';

type RecentOrder = Pick<MockOrderRow, 'side' | 'amountUsdt' | 'filledAt'> & { pnlUsdt: string | null };

const isLoss = ({ side, pnlUsdt }: RecentOrder) => side === 'sell' && Number(pnlUsdt) < 0;

/** The end of the caution that the latest loss in `orders` starts, if that is not before `time`. */
function findCautionExpiry(orders: RecentOrder[], time: Date): Date | undefined {
  const loss = orders.find(isLoss);
  const expiresAt = loss && addMilliseconds(loss.filledAt, POST_LOSS_WINDOW_MS);
  return expiresAt && expiresAt >= time ? expiresAt : undefined;
}

/** `orders` are newest first. Buys that followed a loss are left out of the median, which they would raise. */
export function calculatePostLossCaution(orders: RecentOrder[], now: Date): MockAccount['postLossCaution'] {
  const expiresAt = findCautionExpiry(orders, now);
  const baselineAmounts = orders
    .filter(
      ({ side, filledAt }, index) => side === 'buy' && !findCautionExpiry(orders.slice(index), filledAt),
    )
    .map(({ amountUsdt }) => Number(amountUsdt));
  if (!expiresAt || baselineAmounts.length === 0) return null;
  return {
    minAmountUsdt: POST_LOSS_SIZE_RATIO * median(baselineAmounts),
    expiresAt: expiresAt.toISOString(),
  };
}
