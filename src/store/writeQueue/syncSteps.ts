import { isRefusalError } from '../../api/apiError';
import type { Transaction } from '../../api/generated';
import { portfolioApi } from '../api/portfolioApi';
import { createSyncClient, SyncError, type SyncClient } from '../api/syncClient';
import type { AppThunk } from '../createStore';
import { getStoredRevision, transactionsDownloaded } from '../portfolio/transactionsSlice';
import { watchlistDownloaded } from '../watchlist/watchlistSlice';
import { mergeIntoSuccessor } from './mergeIntoSuccessor';
import { isTransactionOperation, type QueuedWrite } from './queuedWrite';
import { selectWrites } from './selectors';
import {
  refreshRequested,
  refreshStarted,
  transactionWriteAccepted,
  watchlistWriteAccepted,
  writeRefused,
  writesLoaded,
  writeSuperseded,
} from './writeQueueSlice';
import { readStoredWrites, removeStoredWrite, storeWrite } from './writeStorage';

export function loadWrites(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const writes = await readStoredWrites(services, userId);
    if (getState().session.user?.id === userId) dispatch(writesLoaded(writes));
  };
}

/** A refused write stays for the user to decide, unless a later write has already corrected it. */
function recordRefusal(userId: string, write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const successor = mergeIntoSuccessor(write, selectWrites(getState()));
    if (!successor) {
      dispatch(writeRefused(write));
      return storeWrite(storage, userId, write);
    }
    dispatch(writeSuperseded({ writeId: write.id, successor }));
    await storeWrite(storage, userId, successor);
    return removeStoredWrite(storage, userId, write.id);
  };
}

/** Rejects when the outcome is unknown. The write then stays first in the queue, and its id makes a retry safe. */
export function sendWrite(userId: string, write: QueuedWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, sendRequest }) => {
    const client = createSyncClient(sendRequest);
    const { id: writeId, operation, quotedAt } = write;
    try {
      if (isTransactionOperation(operation)) {
        const result = await client.sendTransactionWrite(writeId, operation, quotedAt);
        dispatch(transactionWriteAccepted({ writeId, operation, result }));
        dispatch(portfolioApi.util.invalidateTags(['PortfolioHistory', 'Progress']));
        if (getStoredRevision(getState().transactions) === null) dispatch(refreshRequested());
      } else {
        dispatch(
          watchlistWriteAccepted({ writeId, watchlist: await client.sendWatchlistWrite(writeId, operation) }),
        );
      }
    } catch (error) {
      if (!(error instanceof SyncError && isRefusalError(error.apiError))) throw error;
      return dispatch(recordRefusal(userId, { ...write, refusal: error.apiError }));
    }
    return removeStoredWrite(services.storage, userId, writeId);
  };
}

/** Resolves to null when the portfolio changed between two pages. */
async function downloadTransactions(client: SyncClient) {
  let page = await client.getTransactionPage(undefined);
  const { revision } = page;
  const transactions: Transaction[] = [...page.items];
  while (page.nextCursor) {
    page = await client.getTransactionPage(page.nextCursor);
    if (page.revision !== revision) return null;
    transactions.push(...page.items);
  }
  return { revision, transactions };
}

/** Fetches the watchlist, and the transactions unless the stored ones have the server's revision. */
export function refreshUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sendRequest }) => {
    const client = createSyncClient(sendRequest);
    dispatch(refreshStarted());
    dispatch(watchlistDownloaded(await client.getWatchlist()));
    const storedRevision = getStoredRevision(getState().transactions);
    if (storedRevision !== null && storedRevision === (await client.getPortfolioRevision()).revision) return;

    const download = await downloadTransactions(client);
    dispatch(download ? transactionsDownloaded(download) : refreshRequested());
    dispatch(portfolioApi.util.invalidateTags(['PortfolioHistory']));
  };
}
