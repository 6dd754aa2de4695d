import Big from 'big.js';
import type { Transaction } from '../../api/generated';

export type HoldingChange = Pick<Transaction, 'side' | 'quantity' | 'priceUsd' | 'date'>;

export interface Holding {
  quantity: Big;
  costBasisUsd: Big;
  /** Null while the quantity is 0. */
  averageCostUsd: Big | null;
  realizedPnlUsd: Big;
}

export const ZERO = new Big('0');

/** Oldest first, and buys before sells within one date. */
export function compareChronologically(
  first: Pick<Transaction, 'date' | 'side'>,
  second: Pick<Transaction, 'date' | 'side'>,
): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Number(first.side === 'sell') - Number(second.side === 'sell');
}

/**
 * Replays one coin's transactions with a moving average cost: a sell removes quantity at the current average.
 * Returns null when the quantity would be negative on any date.
 */
export function calculateHolding(transactions: readonly HoldingChange[]): Holding | null {
  let quantity = ZERO;
  let costBasisUsd = ZERO;
  let realizedPnlUsd = ZERO;
  for (const transaction of [...transactions].sort(compareChronologically)) {
    const changedQuantity = new Big(transaction.quantity);
    const totalUsd = changedQuantity.times(transaction.priceUsd);
    if (transaction.side === 'buy') {
      quantity = quantity.plus(changedQuantity);
      costBasisUsd = costBasisUsd.plus(totalUsd);
      continue;
    }
    if (changedQuantity.gt(quantity)) return null;
    // Division rounds, so the sell that empties a holding takes the exact remainder.
    const soldCostUsd = changedQuantity.eq(quantity)
      ? costBasisUsd
      : costBasisUsd.times(changedQuantity).div(quantity);
    quantity = quantity.minus(changedQuantity);
    costBasisUsd = costBasisUsd.minus(soldCostUsd);
    realizedPnlUsd = realizedPnlUsd.plus(totalUsd).minus(soldCostUsd);
  }
  return {
    quantity,
    costBasisUsd,
    realizedPnlUsd,
    averageCostUsd: quantity.gt(ZERO) ? costBasisUsd.div(quantity) : null,
  };
}

/** The most that a new sell on `date` can take without leaving a later sell uncovered. */
export function calculateSellableQuantity(transactions: readonly HoldingChange[], date: string): Big {
  let quantity = ZERO;
  let minQuantity = ZERO;
  for (const transaction of [...transactions].sort(compareChronologically)) {
    quantity =
      transaction.side === 'buy' ? quantity.plus(transaction.quantity) : quantity.minus(transaction.quantity);
    if (transaction.date <= date || quantity.lt(minQuantity)) minQuantity = quantity;
  }
  return minQuantity.gt(ZERO) ? minQuantity : ZERO;
}
