import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import type { Transaction } from '../../api/generated';
import { calculateHolding, compareChronologically, ZERO } from '../../domain/portfolio/holdings';
import { applyEdit } from '../../domain/portfolio/transactions';
import type { CoinHolding } from '../../domain/portfolio/valuation';
import type { RootState } from '../rootReducer';
import { selectWatchedCoinIds } from '../watchlist/selectors';
import type { TransactionOperation } from '../writeQueue/queuedWrite';
import { selectSyncError, selectWaitingTransactionOperations } from '../writeQueue/selectors';
import { hasAllPages } from './transactionsSlice';

const MEMOIZED_HOLDING_COUNT = 500;

/** Newest first. The id keeps the order stable. */
const compareForDisplay = (first: Transaction, second: Transaction) =>
  compareChronologically(second, first) || (first.id < second.id ? -1 : 1);

export function applyOperations(
  transactions: Transaction[],
  operations: TransactionOperation[],
): Transaction[] {
  if (operations.length === 0) return [...transactions];
  const transactionsById = new Map(transactions.map((transaction) => [transaction.id, transaction]));
  for (const operation of operations) {
    const { id } = operation.transaction;
    const current = transactionsById.get(id);
    if (operation.type === 'saveTransaction') transactionsById.set(id, operation.transaction);
    else if (operation.type === 'deleteTransaction') transactionsById.delete(id);
    else if (current) transactionsById.set(id, applyEdit(current, operation));
  }
  return [...transactionsById.values()];
}

// A change to one coin replays only that coin's transactions.
const calculateHoldingOnce = lruMemoize(calculateHolding, {
  maxSize: MEMOIZED_HOLDING_COUNT,
  equalityCheck: (first: Transaction[], second: Transaction[]) =>
    first.length === second.length && first.every((item, index) => item === second[index]),
});

const selectConfirmedTransactions = createSelector(
  (state: RootState) => state.transactions,
  (state) =>
    hasAllPages(state) ? state.pages.flatMap((page) => page?.transactions ?? []).sort(compareForDisplay) : [],
);

/** The confirmed transactions with the waiting writes applied, newest first. Refused writes have no effect. */
export const selectTransactions = createSelector(
  [selectConfirmedTransactions, selectWaitingTransactionOperations],
  (transactions, operations) => applyOperations(transactions, operations).sort(compareForDisplay),
);

export const selectTransaction = (state: RootState, id: string) =>
  selectTransactions(state).find((transaction) => transaction.id === id);

export const selectTransactionsByCoinId = createSelector(selectTransactions, (transactions) =>
  group(transactions, ({ coinId }) => coinId),
);

/** Depends on no quote, so a price refresh replays nothing. Includes coins that are sold out. */
export const selectHoldings = createSelector(
  [selectTransactionsByCoinId, selectConfirmedTransactions],
  (transactionsByCoinId, confirmedTransactions) =>
    [...transactionsByCoinId].flatMap(([coinId, transactions]): CoinHolding[] => {
      // Waiting writes that oversell a coin are about to be refused, and so do not count.
      const holding =
        calculateHoldingOnce(transactions) ??
        calculateHolding(confirmedTransactions.filter((transaction) => transaction.coinId === coinId));
      return holding ? [{ ...holding, coinId }] : [];
    }),
);

export const selectHolding = (state: RootState, coinId: string) =>
  selectHoldings(state).find((holding) => holding.coinId === coinId);

/** The watched coins, then the other held ones. */
export const selectMyCoinIds = createSelector(
  [selectWatchedCoinIds, selectHoldings],
  (watchedCoinIds, holdings) => [
    ...new Set([
      ...watchedCoinIds,
      ...holdings.filter(({ quantity }) => quantity.gt(ZERO)).map(({ coinId }) => coinId),
    ]),
  ],
);

export const selectIsPortfolioLoaded = (state: RootState) =>
  hasAllPages(state.transactions) && state.writeQueue.isLoaded;

export const selectHasWaitingTransaction = (state: RootState, field: 'id' | 'coinId', value: string) =>
  selectSyncError(state) !== null &&
  selectWaitingTransactionOperations(state).some(({ transaction }) => transaction[field] === value);
