import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { users } from '../../src/features/accounts/tables.js';
import { fillAllTriggers } from '../../src/features/trading/triggers/fillTriggers.js';
import {
  mockAccounts,
  mockOrders,
  mockOrderTriggers,
  mockTrades,
} from '../../src/features/trading/tables.js';
import { startTestInstance } from '../support/testInstance.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitForBlockedQuery } from '../support/waitForBlockedQuery.js';
import { createTrader, publishPricePath, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '7229.58', ethereum: '100' });
  trader = await createTrader(server);
});

const fillTriggers = () => fillAllTriggers(server.dependencies);

/** A position whose stop at 90 a quote of 88 has triggered; the price is back at 99 and no job has run. */
async function triggerStop(): Promise<string> {
  const { body } = await trader.buyCoin('ethereum', { quantity: '10', stopPriceUsd: '90' });
  await publishPricePath(server, 'ethereum', ['88', '99']);
  return body.trade.id;
}

describe('a triggered stop', () => {
  it('closes once, for 5 XP, in a race with a manual sell', async () => {
    const tradeId = await triggerStop();
    await Promise.all([trader.sellCoin('ethereum'), fillTriggers()]);
    expect(await trader.getTrade(tradeId)).toMatchObject({ exitReason: 'stop', exitPrice: '88' });
    expect((await trader.getAccount()).cashUsdt).toBe('49880');
    expect(await trader.getXp()).toBe(5);
  });

  it('fills once when two instances run the job', async () => {
    await triggerStop();
    const otherInstance = await startTestInstance(server.dependencies.config.DATABASE_URL, {
      clock: server.clock,
    });
    await Promise.all([fillTriggers(), fillAllTriggers(otherInstance.dependencies)]).finally(
      otherInstance.stop,
    );
    expect(await server.database.$count(mockOrders)).toBe(2);
    expect((await trader.get('/v1/notifications')).body.items).toHaveLength(1);
  });

  it("is notified by the job after the user's own write has filled it", async () => {
    await triggerStop();
    await trader.sellCoin('ethereum');
    await fillTriggers();
    expect((await trader.get('/v1/notifications')).body.items).toMatchObject([
      { title: 'Your stop-loss sold ETH' },
    ]);
  });

  it('cannot be removed before its fill', async () => {
    const tradeId = await triggerStop();
    expect((await trader.saveExitPlan(tradeId, null)).body.code).toBe('position_closed');
  });

  it('sells only the quantity held at its quote when the user buys again', async () => {
    await triggerStop();
    await trader.buyCoin('ethereum', { quantity: '1' });
    await fillTriggers();
    expect((await trader.getAccount()).positions).toMatchObject([{ quantity: '1', stopPriceUsd: null }]);
  });

  it("fills before a buy that was waiting for the user's lock at its quote", async () => {
    const { body: receipt } = await trader.buyCoin('ethereum', { quantity: '10', stopPriceUsd: '90' });
    const { buy } = await runInTransaction(server.dependencies.pool, async (transaction) => {
      await transaction.select().from(users).for('no key update');
      const buy = Promise.resolve(trader.buyCoin('ethereum', { quantity: '1' }));
      await waitForBlockedQuery(server.database);
      await publishPricePath(server, 'ethereum', ['88', '99']);
      return { buy };
    });
    await buy;
    await fillTriggers();
    expect(await trader.getTrade(receipt.trade.id)).toMatchObject({ quantity: '10', pnlUsdt: '-120' });
  });

  it('fills before a concurrent reset, and leaves the new account untouched', async () => {
    const tradeId = await triggerStop();
    await Promise.all([trader.post('/v1/mock/reset'), fillTriggers()]);
    expect((await trader.getTrade(tradeId)).exitReason).toBe('stop');
    expect(await trader.getAccount()).toMatchObject({ cashUsdt: '50000', positions: [] });
  });

  it('leaves no record after a concurrent deletion of the account', async () => {
    await triggerStop();
    await Promise.all([trader.delete('/v1/me'), fillTriggers()]);
    expect(await server.database.$count(mockTrades)).toBe(0);
    expect(await server.database.$count(mockOrderTriggers)).toBe(0);
  });

  it("fills although another user's fill fails", async () => {
    const failingTrader = await createTrader(server);
    await failingTrader.buyCoin('ethereum', { quantity: '1', stopPriceUsd: '90' });
    const tradeId = await triggerStop();
    // The next sequence number overflows its column.
    await server.database
      .update(mockAccounts)
      .set({ orderCount: 2 ** 31 - 1 })
      .where(eq(mockAccounts.userId, failingTrader.id));
    await expect(fillTriggers()).rejects.toThrow();
    expect((await trader.getTrade(tradeId)).exitReason).toBe('stop');
    expect(await server.database.$count(mockOrderTriggers)).toBe(1);
  });

  it('is discarded if the stop was lowered while its snapshot was uncommitted', async () => {
    const tradeId = await triggerStop();
    await server.database.update(mockTrades).set({ stopPriceUsd: '80' });
    await fillTriggers();
    expect((await trader.getTrade(tradeId)).status).toBe('open');
  });
});
