import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/durations.js';
import type { MockAccount, MockTrade } from '../../src/features/trading/schemas.js';
import { publishPrices } from '../support/prices.js';
import type { TestInstance } from '../support/testInstance.js';
import type { TestUserFields } from '../support/testUser.js';

/** A signed-in user with shorthands for the mock trading routes. */
export async function createTrader(server: TestInstance, userFields?: TestUserFields) {
  const user = await server.createUser(userFields);
  const sendOrder = (fields: object) =>
    user.post('/v1/mock/orders', { id: randomUUID(), quotedAt: server.clock.now().toISOString(), ...fields });
  const buyCoin = (coinId: string, fields: object) => sendOrder({ coinId, side: 'buy', ...fields });
  const sellCoin = (coinId: string, fields: object = {}) => sendOrder({ coinId, side: 'sell', ...fields });

  return {
    ...user,
    buyCoin,
    sellCoin,
    saveExitPlan: (tradeId: string, stopPriceUsd: string | null, targetPriceUsd: string | null = null) =>
      user.put(`/v1/mock/trades/${tradeId}/exit-plan`, { stopPriceUsd, targetPriceUsd }),
    saveLimitOrder: (fields: object, id: string = randomUUID()) =>
      user.put(`/v1/mock/limit-orders/${id}`, fields),
    getTrade: async (tradeId: string): Promise<MockTrade> =>
      (await user.get(`/v1/mock/trades/${tradeId}`)).body.trade,
    getXp: async (): Promise<number> => (await user.get('/v1/me')).body.xp,
    getAccount: async (): Promise<MockAccount> => (await user.get('/v1/mock/account')).body,
    /** Buys Ethereum at 100 and sells it one minute later at `exitPrice`. */
    async closeTrade(exitPrice = '101', amountUsdt = '1000'): Promise<MockTrade> {
      await publishPrices(server, { ethereum: '100' });
      await buyCoin('ethereum', { amountUsdt });
      server.clock.advance(MINUTE_MS);
      await publishPrices(server, { ethereum: exitPrice });
      return (await sellCoin('ethereum')).body.trade;
    },
  };
}

export type Trader = Awaited<ReturnType<typeof createTrader>>;

/** Publishes each price in a snapshot of its own, 15 s apart, and runs no job. */
export async function publishPricePath(
  server: TestInstance,
  coinId: string,
  prices: string[],
): Promise<void> {
  for (const priceUsd of prices) {
    server.clock.advance(15_000);
    await publishPrices(server, { [coinId]: priceUsd });
  }
}
