import uuid from 'react-native-uuid';
import type { Transaction } from '../src/api/generated';
import { createCoinList, createQuoteList } from './marketFactories';

export function createTransaction(fields: Partial<Transaction> = {}): Transaction {
  const defaults = {
    coinId: 'ethereum',
    side: 'buy',
    quantity: '2',
    priceUsd: '2000',
    date: '2024-03-10',
    note: '',
  } as const;
  return { id: uuid.v4(), isPriceEstimated: false, ...defaults, ...fields };
}

/** Adds market, watchlist and transaction routes that accept every write. The result is the server's mutable state. */
export function installFakePortfolio({ api }, { coinIds = [], transactions = [], pageSize = 1000 } = {}) {
  const state = { coinIds, transactions, revision: 1 };
  const getWatchlist = () => ({
    items: state.coinIds.map((coinId, position) => ({
      coinId,
      position,
      addedAt: '2024-03-10T00:00:00.000Z',
    })),
  });
  const changeCoinIds = (nextCoinIds: string[]) => {
    state.coinIds = [...new Set(nextCoinIds)];
    return getWatchlist();
  };
  const replaceTransaction = (id: string, replacements: Transaction[]) => {
    state.transactions = [
      ...state.transactions.filter((transaction) => transaction.id !== id),
      ...replacements,
    ];
    return { revision: ++state.revision, isApplied: true };
  };

  const coinList = createCoinList([
    { id: 'bitcoin', symbol: 'BTC', name: 'Bitcoin', priceUsd: '60000', change24hPct: 4 },
    { id: 'ethereum', symbol: 'ETH', name: 'Ethereum', priceUsd: '3000', change24hPct: -2 },
  ]);
  api.on('GET /v1/coins', coinList);
  api.on('GET /v1/quotes', createQuoteList(coinList));

  api.on('GET /v1/watchlist', getWatchlist);
  api.on('PUT /v1/watchlist/items/:coinId', ({ params }) => changeCoinIds([...state.coinIds, params.coinId]));
  api.on('DELETE /v1/watchlist/items/:coinId', ({ params }) =>
    changeCoinIds(state.coinIds.filter((coinId) => coinId !== params.coinId)),
  );
  api.on('PUT /v1/watchlist/order', ({ body }) => changeCoinIds(body.coinIds));

  api.on('GET /v1/portfolio/revision', () => ({ revision: state.revision }));
  api.on('GET /v1/portfolio/history', { points: [], excludedCoinIds: [] });
  api.on('PUT /v1/transactions/:id', ({ params, body }) =>
    replaceTransaction(params.id, [{ ...body, id: params.id }]),
  );
  api.on('DELETE /v1/transactions/:id', ({ params }) => replaceTransaction(params.id, []));
  api.on('GET /v1/transactions', ({ query }) => {
    const endIndex = Number(query.cursor ?? 0) + pageSize;
    const nextCursor = endIndex < state.transactions.length ? String(endIndex) : null;
    return {
      items: state.transactions.slice(endIndex - pageSize, endIndex),
      nextCursor,
      revision: state.revision,
    };
  });
  return state;
}
