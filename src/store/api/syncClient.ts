import type { z } from 'zod';
import type { TransactionOperation, WatchlistOperation } from '../writeQueue/queuedWrite';
import { createClientError, type ApiError } from '../../api/apiError';
import {
  zPortfolioRevision,
  zTransactionPage,
  zTransactionWriteResult,
  zWatchlist,
} from '../../api/generated/zod.gen';
import type { ApiRequest } from '../../api/httpClient';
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

function createTransactionRequest({
  type,
  transaction: { id, ...fields },
}: TransactionOperation): ApiRequest {
  const url = `/v1/transactions/${id}`;
  return type === 'saveTransaction' ? { url, method: 'PUT', data: fields } : { url, method: 'DELETE' };
}

/** The write queue's requests. They bypass the query cache, because their order matters. Each rejects with a SyncError. */
export function createSyncClient(sendRequest: SessionClient) {
  async function fetchParsed<Result>(request: ApiRequest, schema: z.ZodType<Result>): Promise<Result> {
    const { data, error } = await sendRequest(request);
    const result = schema.safeParse(data);
    if (error || !result.success) throw new SyncError(error ?? createClientError('invalid_response'));
    return result.data;
  }

  return {
    getWatchlist: () => fetchParsed({ url: '/v1/watchlist' }, zWatchlist),
    getPortfolioRevision: () => fetchParsed({ url: '/v1/portfolio/revision' }, zPortfolioRevision),
    getTransactionPage: (cursor: string | undefined) =>
      fetchParsed({ url: '/v1/transactions', params: { cursor } }, zTransactionPage),
    sendWatchlistWrite: (writeId: string, operation: WatchlistOperation) =>
      fetchParsed({ ...createWatchlistRequest(operation), params: { writeId } }, zWatchlist),
    sendTransactionWrite: (writeId: string, operation: TransactionOperation) =>
      fetchParsed({ ...createTransactionRequest(operation), params: { writeId } }, zTransactionWriteResult),
  };
}

export type SyncClient = ReturnType<typeof createSyncClient>;
