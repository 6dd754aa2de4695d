import Big from 'big.js';
import type { Transaction } from '../../api/generated';
import { USD_CONVERTER } from '../currency/currencyConverter';
import { getMinimum, toAmount, toQuantity } from './fixedPoint';
import {
  applyTransaction,
  createTotals,
  getRequiredQuantity,
  type DayRates,
  type Totals,
} from './holdingTotals';
import { groupByDateInOrder, type OrderedFields } from './transactionOrder';
import { getAffectedCoinIds, getTransactionType } from './transactions';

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
function applyDate(
  totals: Totals,
  coinId: string,
  transactions: Transaction[],
  rates: DayRates,
  onBeforeApply?: (transaction: Transaction) => void,
): boolean {
  function applyIfCovered(transaction: Transaction): boolean {
    if (getRequiredQuantity(coinId, transaction) > totals.quantity) return false;
    onBeforeApply?.(transaction);
    applyTransaction(totals, coinId, transaction, rates);
    return true;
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

const EMPTY_SELL = {
  side: 'sell',
  kind: 'trade',
  isExternal: false,
  quantity: '0',
  price: '0',
  currency: 'USD',
  priceUsd: '0',
  isPriceEstimated: false,
  fee: '0',
  feeCoinId: null,
  feeUsd: '0',
  note: '',
} as const;

/** The most that `sell` can take without leaving a later sell or withdrawal uncovered. `transactions` excludes it. */
export function calculateSellableQuantity(
  coinId: string,
  transactions: readonly Transaction[],
  sell: OrderedFields,
): Big {
  const emptySell: Transaction = { ...EMPTY_SELL, ...sell, coinId };
  const totals = createTotals();
  const spareQuantities: bigint[] = [];
  let isAfterSell = false;

  // A withdrawal to the user's own wallet needs its quantity to be held, but does not reduce the holding by it.
  function recordSpareQuantity(transaction: Transaction): void {
    isAfterSell ||= transaction === emptySell;
    if (isAfterSell && getTransactionType(transaction) === 'withdrawal' && !transaction.isExternal)
      spareQuantities.push(totals.quantity - getRequiredQuantity(coinId, transaction));
  }

  for (const items of groupByDateInOrder([...transactions, emptySell])) {
    if (!applyDate(totals, coinId, items, USD_CONVERTER, recordSpareQuantity)) return ZERO;
    if (isAfterSell) spareQuantities.push(totals.quantity);
  }
  return toQuantity(spareQuantities.reduce(getMinimum));
}
