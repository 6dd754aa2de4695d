import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Transaction } from '../../api/generated';
import { calculateHolding, groupByAffectedCoin, ZERO } from '../../domain/portfolio/holdings';
import { sortNewestFirst } from '../../domain/portfolio/transactionOrder';
import { applyEdit } from '../../domain/portfolio/transactions';
import { selectCurrencyConverter } from '../currency/selectors';
import type { RootState } from '../rootReducer';
import { selectWatchedCoinIds } from '../watchlist/selectors';
import type { TransactionOperation } from '../writeQueue/queuedWrite';
import { selectSyncError, selectWaitingTransactionOperations } from '../writeQueue/selectors';
import { hasAllPages } from './transactionsSlice';

const MEMOIZED_HOLDING_COUNT = 500;

export function applyOperations(
  transactions: Transaction[],
  operations: TransactionOperation[],
): Transaction[] {
  if (operations.length === 0) return transactions;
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

const isSameArgument = (first: unknown, second: unknown) =>
  Array.isArray(first) && Array.isArray(second)
    ? first.length === second.length && first.every((item, index) => item === second[index])
    : first === second;

// A change to one coin replays only that coin's transactions.
const calculateHoldingOnce = lruMemoize(calculateHolding, {
  maxSize: MEMOIZED_HOLDING_COUNT,
  equalityCheck: isSameArgument,
});

const selectConfirmedTransactions = createSelector(
  (state: RootState) => state.transactions,
  (state) => (hasAllPages(state) ? state.pages.flatMap((page) => page?.transactions ?? []) : []),
);

/** The confirmed transactions with the waiting writes applied, newest first. Refused writes have no effect. */
export const selectTransactions = createSelector(
  [selectConfirmedTransactions, selectWaitingTransactionOperations],
  (transactions, operations) => sortNewestFirst(applyOperations(transactions, operations)),
);

export const selectTransaction = (state: RootState, id: string) =>
  selectTransactions(state).find((transaction) => transaction.id === id);

/** Includes the transactions of other coins whose fee was paid in the coin. */
export const selectTransactionsByCoinId = createSelector(selectTransactions, groupByAffectedCoin);

/** In the display currency. Depends on no quote, so a price refresh replays nothing. Includes sold-out coins. */
export const selectHoldings = createSelector(
  [selectTransactionsByCoinId, selectConfirmedTransactions, selectCurrencyConverter],
  (transactionsByCoinId, confirmedTransactions, converter) =>
    [...transactionsByCoinId].flatMap(
      ([coinId, transactions]) =>
        calculateHoldingOnce(coinId, transactions, converter) ??
        // Waiting writes that oversell a coin are about to be refused, and so do not count.
        calculateHolding(coinId, groupByAffectedCoin(confirmedTransactions).get(coinId) ?? [], converter) ??
        [],
    ),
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
