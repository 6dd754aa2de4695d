import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createClientError } from '../../api/apiError';
import type { RootState } from '../rootReducer';
import { isTransactionOperation, type WatchlistOperation, type WriteOperation } from './queuedWrite';

const OFFLINE_ERROR = createClientError('network_error');

export const selectWrites = (state: RootState) => state.writeQueue.writes;

/** The result keeps its reference while only writes of other kinds change. */
function createWaitingOperationsSelector<Operation extends WriteOperation>(
  isSelected: (operation: WriteOperation) => operation is Operation,
) {
  return createSelector(
    selectWrites,
    (writes) => writes.flatMap(({ operation, refusal }) => (refusal ? [] : operation)).filter(isSelected),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

export const selectWaitingTransactionOperations = createWaitingOperationsSelector(isTransactionOperation);

export const selectWaitingWatchlistOperations = createWaitingOperationsSelector(
  (operation): operation is WatchlistOperation => !isTransactionOperation(operation),
);

/** Why the server cannot be reached, or null. A write that is merely in flight is not marked as waiting. */
export const selectSyncError = (state: RootState) =>
  state.device.isOnline ? state.writeQueue.error : OFFLINE_ERROR;

/** The writes that the server does not have, waiting or refused. */
export const selectQueuedWriteCount = (state: RootState) => state.writeQueue.writes.length;

/** How many transactions have a waiting or refused write, and so differ from the server's version. */
export function selectUnsentTransactionCount(state: RootState): number {
  const operations = selectWrites(state).map(({ operation }) => operation);
  return new Set(operations.filter(isTransactionOperation).map(({ transaction }) => transaction.id)).size;
}
