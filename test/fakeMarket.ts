import type { Coin } from '../src/api/generated';
import { FakeResponse } from './fakeApi';
import { createCoinList, createQuoteList } from './marketFactories';

/** Serves `coins` as the list, quoted at the time of each request. Assign to the result's fields to change the market. */
export function serveMarket(api, coins: Partial<Coin>[] = [{}]) {
  const market = {
    coins,
    unlistedCoins: [] as Partial<Coin>[],
    serverClockOffsetMs: 0,
    quoteAgeMs: 0,
    redenominations: undefined,
    categories: [],
  };

  function createResponse(listedCoins: Partial<Coin>[], toBody) {
    const serverTimeMs = Date.now() + market.serverClockOffsetMs;
    const list = createCoinList(listedCoins, new Date(serverTimeMs - market.quoteAgeMs).toISOString());
    return new FakeResponse(200, toBody({ ...list, redenominations: market.redenominations }), {
      date: new Date(serverTimeMs).toUTCString(),
    });
  }

  api.on('GET /v1/quotes', ({ query }) =>
    createResponse(market.coins, (list) => createQuoteList(list, query.period)),
  );
  api.on('GET /v1/categories', () => ({ items: market.categories }));
  api.on('GET /v1/coins', ({ query }) => {
    const requestedCoins = market.unlistedCoins.filter(({ id }) => query.ids?.split(',').includes(id));
    return createResponse(query.ids ? requestedCoins : market.coins, (list) => list);
  });
  return market;
}
