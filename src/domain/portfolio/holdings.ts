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

// The most that the API accepts. An amount in USD is the product of two such values, and so has twice as many.
const FRACTION_DIGIT_COUNT = 20;

/** On Hermes, replaying a long history is ten times as fast with bigint as with Big. */
function toFixedPoint(decimal: string): bigint {
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return BigInt(
    integerDigits + fractionDigits.padEnd(FRACTION_DIGIT_COUNT, '0').slice(0, FRACTION_DIGIT_COUNT),
  );
}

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
  let quantity = 0n;
  let costBasisUsd = 0n;
  let realizedPnlUsd = 0n;
  for (const transaction of [...transactions].sort(compareChronologically)) {
    const changedQuantity = toFixedPoint(transaction.quantity);
    const totalUsd = changedQuantity * toFixedPoint(transaction.priceUsd);
    if (transaction.side === 'buy') {
      quantity += changedQuantity;
      costBasisUsd += totalUsd;
      continue;
    }
    if (changedQuantity > quantity) return null;
    const soldCostUsd = quantity > 0n ? (costBasisUsd * changedQuantity) / quantity : 0n;
    quantity -= changedQuantity;
    costBasisUsd -= soldCostUsd;
    realizedPnlUsd += totalUsd - soldCostUsd;
  }
  const holding = {
    quantity: new Big(`${quantity}e-${FRACTION_DIGIT_COUNT}`),
    costBasisUsd: new Big(`${costBasisUsd}e-${2 * FRACTION_DIGIT_COUNT}`),
    realizedPnlUsd: new Big(`${realizedPnlUsd}e-${2 * FRACTION_DIGIT_COUNT}`),
  };
  return { ...holding, averageCostUsd: quantity > 0n ? holding.costBasisUsd.div(holding.quantity) : null };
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
