import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { WatchlistOperation } from '../writeQueue/queuedWrite';
import { selectSyncError, selectWaitingWatchlistOperations } from '../writeQueue/selectors';

/** Predicts the server's result for `operation`. */
function applyOperation(coinIds: string[], operation: WatchlistOperation): string[] {
  switch (operation.type) {
    case 'addWatchItem':
      return [...new Set([...coinIds, operation.coinId])];
    case 'removeWatchItem':
      return coinIds.filter((coinId) => coinId !== operation.coinId);
    case 'reorderWatchlist':
      return [...new Set([...operation.coinIds.filter((coinId) => coinIds.includes(coinId)), ...coinIds])];
  }
}

export const selectWatchedCoinIds = createSelector(
  [(state: RootState) => state.watchlist.coinIds, selectWaitingWatchlistOperations],
  (coinIds, operations) => operations.reduce(applyOperation, [...(coinIds ?? [])]),
);

export const selectIsWatchlistLoaded = (state: RootState) =>
  state.watchlist.coinIds !== null && state.writeQueue.isLoaded;

export const selectIsCoinWatched = (state: RootState, coinId: string) =>
  selectWatchedCoinIds(state).includes(coinId);

export const selectIsWatchItemWaiting = (state: RootState, coinId: string) =>
  selectSyncError(state) !== null &&
  selectWaitingWatchlistOperations(state).some(
    (operation) => operation.type === 'addWatchItem' && operation.coinId === coinId,
  );
