import Big from 'big.js';
import type { Transaction } from '../../api/generated';
import { USD_CONVERTER } from '../currency/currencyConverter';
import { toAmount, toQuantity } from './fixedPoint';
import {
  applyTransaction,
  createTotals,
  getRequiredQuantity,
  type DayRates,
  type Totals,
} from './holdingTotals';
import { groupByDateInOrder } from './transactionOrder';
import { getAffectedCoinIds } from './transactions';

/** Amounts of money are in the display currency. */
export interface Holding {
  coinId: string;
  quantity: Big;
  costBasis: Big;
  /** Null while the quantity is 0. */
  averageCost: Big | null;
  realizedPnl: Big;
  rewards: Big;
  /** What buys and deposits have added in all, and what sells and withdrawals have taken out. */
  moneyIn: Big;
  moneyOut: Big;
}

export const ZERO = new Big('0');

/** A transaction with a fee in another coin is in both coins' groups. Each group keeps the given order. */
export function groupByAffectedCoin(transactions: readonly Transaction[]): Map<string, Transaction[]> {
  const groups = new Map<string, Transaction[]>();
  for (const transaction of transactions) {
    for (const coinId of getAffectedCoinIds(transaction)) {
      const group = groups.get(coinId);
      if (group) group.push(transaction);
      else groups.set(coinId, [transaction]);
    }
  }
  return groups;
}

/** A transaction that the holding does not cover waits for the rest of its date. Returns false if it stays uncovered. */
function applyDate(totals: Totals, coinId: string, transactions: Transaction[], rates: DayRates): boolean {
  function applyIfCovered(transaction: Transaction): boolean {
    const isCovered = getRequiredQuantity(coinId, transaction) <= totals.quantity;
    if (isCovered) applyTransaction(totals, coinId, transaction, rates);
    return isCovered;
  }
  const deferredTransactions = transactions.filter((transaction) => !applyIfCovered(transaction));
  return deferredTransactions.every(applyIfCovered);
}

/**
 * Replays the transactions that affect one coin, with a moving average cost: a sell removes quantity at the current
 * average. Returns null when the quantity would be negative on any date.
 */
export function calculateHolding(
  coinId: string,
  transactions: readonly Transaction[],
  rates: DayRates = USD_CONVERTER,
): Holding | null {
  const totals = createTotals();
  if (!groupByDateInOrder(transactions).every((items) => applyDate(totals, coinId, items, rates)))
    return null;
  const quantity = toQuantity(totals.quantity);
  const costBasis = toAmount(totals.costBasis);
  return {
    coinId,
    quantity,
    costBasis,
    averageCost: totals.quantity > 0n ? costBasis.div(quantity) : null,
    realizedPnl: toAmount(totals.realizedPnl),
    rewards: toAmount(totals.rewards),
    moneyIn: toAmount(totals.moneyIn),
    moneyOut: toAmount(totals.moneyOut),
  };
}

/** The most that a new sell on `date` can take without leaving a later sell uncovered. */
export function calculateSellableQuantity(
  coinId: string,
  transactions: readonly Transaction[],
  date: string,
): Big {
  const totals = createTotals();
  let minQuantity = 0n;
  for (const items of groupByDateInOrder(transactions)) {
    if (!applyDate(totals, coinId, items, USD_CONVERTER)) return ZERO;
    if (items.every((item) => item.date <= date) || totals.quantity < minQuantity)
      minQuantity = totals.quantity;
  }
  return toQuantity(minQuantity);
}
