import type { z } from 'zod';
import type { TransactionSaveResult } from '../../api/generated';
import { getEditedFields } from '../../domain/portfolio/transactions';
import type { TransactionOperation, WatchlistOperation } from '../writeQueue/queuedWrite';
import type { ApiError } from '../../api/apiError';
import {
  zPortfolioRevision,
  zTransactionPage,
  zTransactionSaveResult,
  zTransactionWriteResult,
  zWatchlist,
} from '../../api/generated/zod.gen';
import type { ApiRequest } from '../../api/httpClient';
import { fetchParsed } from './fetchParsed';
import type { SessionClient } from './sessionClient';

export class SyncError extends Error {
  constructor(readonly apiError: ApiError) {
    super(`Request failed with code "${apiError.code}"`);
  }
}

function createWatchlistRequest(operation: WatchlistOperation): ApiRequest {
  if (operation.type === 'reorderWatchlist')
    return { url: '/v1/watchlist/order', method: 'PUT', data: { coinIds: operation.coinIds } };
  return {
    url: `/v1/watchlist/items/${encodeURIComponent(operation.coinId)}`,
    method: operation.type === 'addWatchItem' ? 'PUT' : 'DELETE',
  };
}

function createTransactionRequest(operation: TransactionOperation): ApiRequest {
  // The server derives the USD values itself; the phone's are estimates for the time that the write waits.
  const { id, priceUsd: _priceUsd, feeUsd: _feeUsd, ...fields } = operation.transaction;
  const url = `/v1/transactions/${id}`;
  switch (operation.type) {
    case 'saveTransaction':
      return { url, method: 'PUT', data: fields };
    case 'editTransaction':
      return { url, method: 'PATCH', data: getEditedFields(operation) };
    case 'deleteTransaction':
      return { url, method: 'DELETE' };
  }
}

const zDeletionResult = zTransactionWriteResult.transform((result) => ({ ...result, transaction: null }));

/** The write queue's requests. They bypass the query cache, because their order matters. Each rejects with a SyncError. */
export function createSyncClient(sendRequest: SessionClient) {
  async function fetchOrThrow<Result>(request: ApiRequest, schema: z.ZodType<Result>): Promise<Result> {
    const { data, error } = await fetchParsed(sendRequest, request, schema);
    if (error) throw new SyncError(error);
    return data;
  }

  return {
    getWatchlist: () => fetchOrThrow({ url: '/v1/watchlist' }, zWatchlist),
    getPortfolioRevision: () => fetchOrThrow({ url: '/v1/portfolio/revision' }, zPortfolioRevision),
    getTransactionPage: (cursor: string | undefined) =>
      fetchOrThrow({ url: '/v1/transactions', params: { cursor } }, zTransactionPage),
    sendWatchlistWrite: (writeId: string, operation: WatchlistOperation) =>
      fetchOrThrow({ ...createWatchlistRequest(operation), params: { writeId } }, zWatchlist),
    sendTransactionWrite: (writeId: string, operation: TransactionOperation, quotedAt: string | undefined) =>
      fetchOrThrow<TransactionSaveResult>(
        { ...createTransactionRequest(operation), params: { writeId, quotedAt } },
        operation.type === 'deleteTransaction' ? zDeletionResult : zTransactionSaveResult,
      ),
  };
}

export type SyncClient = ReturnType<typeof createSyncClient>;
