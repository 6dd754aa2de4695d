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

/**
 * Applies the items of one date. One that the holding does not cover waits for the rest. Returns false if it stays
 * uncovered.
 */
export const applyCoveredFirst = <Item>(items: Item[], applyIfCovered: (item: Item) => boolean) =>
  items.filter((item) => !applyIfCovered(item)).every(applyIfCovered);

/** The totals after the transactions that affect one coin, or null when the quantity would be negative on any date. */
export function replayTransactions(
  coinId: string,
  transactions: readonly Transaction[],
  rates: DayRates,
  onBeforeApply?: (transaction: Transaction, totals: Totals) => void,
): Totals | null {
  const totals = createTotals();
  function applyIfCovered(transaction: Transaction): boolean {
    if (getRequiredQuantity(coinId, transaction) > totals.quantity) return false;
    onBeforeApply?.(transaction, totals);
    applyTransaction(totals, coinId, transaction, rates);
    return true;
  }
  const isValid = groupByDateInOrder(transactions).every((items) => applyCoveredFirst(items, applyIfCovered));
  return isValid ? totals : null;
}

function toHolding(coinId: string, totals: Totals): Holding {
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

/**
 * Replays the transactions that affect one coin, with a moving average cost: a sell removes quantity at the current
 * average. Returns null when the quantity would be negative on any date.
 */
export function calculateHolding(
  coinId: string,
  transactions: readonly Transaction[],
  rates: DayRates = USD_CONVERTER,
): Holding | null {
  const totals = replayTransactions(coinId, transactions, rates);
  return totals && toHolding(coinId, totals);
}

/**
 * The holding before the first transaction that applies after `localTime` (YYYY-MM-DDTHH:mm:ss), as in the server's
 * value chart. A transaction without a time counts from the start of its date.
 */
export function calculateHoldingAt(
  coinId: string,
  transactions: readonly Transaction[],
  rates: DayRates,
  localTime: string,
): Holding | null {
  let earlierTotals: Totals | undefined;
  const startedTransactions = transactions.filter(({ date }) => date <= localTime);
  const finalTotals = replayTransactions(coinId, startedTransactions, rates, ({ date, time }, totals) => {
    if (time !== null && `${date}T${time}` > localTime) earlierTotals ??= { ...totals };
  });
  return finalTotals && toHolding(coinId, earlierTotals ?? finalTotals);
}
