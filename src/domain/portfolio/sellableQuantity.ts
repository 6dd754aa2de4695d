import type Big from 'big.js';
import type { Transaction } from '../../api/generated';
import { USD_CONVERTER } from '../currency/currencyConverter';
import { getMinimum, toQuantity } from './fixedPoint';
import { applyCoveredFirst, replayTransactions, ZERO } from './holdings';
import { getRequiredQuantity } from './holdingTotals';
import { groupByDateInOrder, type OrderedFields } from './transactionOrder';

/** What a transaction needs to be held, and what it adds to the holding, in fixed point. */
interface QuantityEffect {
  requiredQuantity: bigint;
  quantityChange: bigint;
}

/** By transaction id; null when `transactions` make the holding negative. */
function calculateEffects(coinId: string, transactions: readonly Transaction[]) {
  const steps: { transaction: Transaction; quantityBefore: bigint }[] = [];
  const totals = replayTransactions(coinId, transactions, USD_CONVERTER, (transaction, { quantity }) =>
    steps.push({ transaction, quantityBefore: quantity }),
  );
  if (!totals) return null;
  return new Map(
    steps.map(({ transaction, quantityBefore }, index): [string, QuantityEffect] => [
      transaction.id,
      {
        requiredQuantity: getRequiredQuantity(coinId, transaction),
        quantityChange: (steps[index + 1]?.quantityBefore ?? totals.quantity) - quantityBefore,
      },
    ]),
  );
}

/** The least that the first uncovered effect of one date lacks, in its turn or after waiting; 0 if all are covered. */
function findMissingQuantity(effects: QuantityEffect[], startQuantity: bigint): bigint {
  const missingInTurn = new Map<QuantityEffect, bigint>();
  let quantity = startQuantity;
  let missingQuantity = 0n;
  const isCovered = applyCoveredFirst(effects, (effect) => {
    const difference = effect.requiredQuantity - quantity;
    if (difference > 0n) {
      missingQuantity = getMinimum(difference, missingInTurn.get(effect) ?? difference);
      missingInTurn.set(effect, difference);
    } else quantity += effect.quantityChange;
    return difference <= 0n;
  });
  return isCovered ? 0n : missingQuantity;
}

/**
 * The most that `sell` can take without leaving a sell or withdrawal uncovered. `transactions` excludes it.
 * The sell's quantity decides which transactions wait for the rest of their date, so no formula gives the result: it
 * starts from the holding at the end of its date, and shrinks by each shortfall until none is left.
 */
export function calculateSellableQuantity(
  coinId: string,
  transactions: readonly Transaction[],
  sell: OrderedFields,
): Big {
  const effectsById = calculateEffects(coinId, transactions);
  if (!effectsById) return ZERO;

  let heldQuantity = 0n;
  const dates = groupByDateInOrder([...transactions, sell]).map((items) => {
    const startQuantity = heldQuantity;
    for (const { id } of items) heldQuantity += effectsById.get(id)?.quantityChange ?? 0n;
    return { items, startQuantity, endQuantity: heldQuantity };
  });
  const sellDates = dates.slice(dates.findIndex(({ items }) => items.includes(sell)));

  let quantity = sellDates[0]?.endQuantity ?? 0n;
  for (let previousQuantity; quantity > 0n && quantity !== previousQuantity;) {
    previousQuantity = quantity;
    sellDates.forEach(({ items, startQuantity }, index) => {
      const sellEffect = { requiredQuantity: quantity, quantityChange: -quantity };
      const effects = items.map(({ id }) => effectsById.get(id) ?? sellEffect);
      quantity -= findMissingQuantity(effects, index === 0 ? startQuantity : startQuantity - quantity);
    });
  }
  return quantity > 0n ? toQuantity(quantity) : ZERO;
}
