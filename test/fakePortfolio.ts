import uuid from 'react-native-uuid';
import type { Transaction } from '../src/api/generated';
import { upgradeFirstReleaseTransaction } from '../src/domain/portfolio/transactions';
import { createErrorResponse } from './fakeApi';
import { createCoinList, createQuoteList } from './marketFactories';

let entryNumber = 1;

/** Each call gives the next entryNumber. `price` follows `priceUsd` unless it is given. */
export function createTransaction(fields: Partial<Transaction> = {}): Transaction {
  const defaults = {
    coinId: 'ethereum',
    side: 'buy',
    quantity: '2',
    priceUsd: '2000',
    date: '2024-03-10',
    note: '',
  } as const;
  const plainTrade = { id: uuid.v4(), isPriceEstimated: false, ...defaults, ...fields };
  return { ...upgradeFirstReleaseTransaction(plainTrade), entryNumber: ++entryNumber, ...fields };
}

/** The fake server values every currency at 1 USD. */
const addUsdValues = (fields) => ({
  ...fields,
  priceUsd: fields.price,
  feeUsd: fields.feeCoinId ? '0' : fields.fee,
});

/** Adds market, watchlist and transaction routes that check no holding. The result is the server's mutable state. */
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
    return { revision: ++state.revision, isApplied: true, transaction: replacements[0] ?? null };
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
  api.on('GET /v1/portfolio/history', { points: [], excludedCoinIds: [], opening: null });
  api.on('PUT /v1/transactions/:id', ({ params, body }) =>
    replaceTransaction(params.id, [addUsdValues({ ...body, id: params.id })]),
  );
  api.on('PATCH /v1/transactions/:id', ({ params, body: { changes, previous } }) => {
    const stored = state.transactions.find(({ id }) => id === params.id);
    if (!stored) return createErrorResponse(404, 'transaction_deleted', 'It was deleted.');
    if (Object.keys(previous).some((name) => ![previous[name], changes[name]].includes(stored[name])))
      return createErrorResponse(409, 'transaction_conflict', 'It was changed.');
    return replaceTransaction(params.id, [addUsdValues({ ...stored, ...changes })]);
  });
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
