import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { MAX_ORDER_COUNT, MAX_POSITION_COUNT } from '../../src/features/trading/limits.js';
import { mockAccounts, mockTrades } from '../../src/features/trading/tables.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
});

const getStatuses = (responses: { status: number }[]) => responses.map(({ status }) => status).sort();

describe('buying', () => {
  it('starts an account with 50000 USDT and no position', async () => {
    expect(await trader.getAccount()).toMatchObject({ cashUsdt: '50000', positions: [], nextResetAt: null });
  });

  it('moves the exact cost from cash into a position', async () => {
    const { body } = await trader.buyCoin('bitcoin', { quantity: '0.5' });
    expect(body).toMatchObject({ cashUsdt: '20000', order: { priceUsd: '60000', amountUsdt: '30000' } });
    expect(await trader.getAccount()).toMatchObject({
      cashUsdt: '20000',
      positions: [{ coinId: 'bitcoin', side: 'long', status: 'open', quantity: '0.5', entryPrice: '60000' }],
    });
  });

  it('buys 1.66666666 with all cash at 30000 and leaves cash positive', async () => {
    await publishPrices(server, { bitcoin: '30000' });
    const { body } = await trader.buyCoin('bitcoin', { amountUsdt: '50000' });
    expect(body).toMatchObject({ cashUsdt: '0.0002', trade: { quantity: '1.66666666' } });
  });

  it('refuses a buy above cashUsdt and changes nothing', async () => {
    await trader.buyCoin('ethereum', { amountUsdt: '49900' });
    const before = await trader.getAccount();
    const { status, body } = await trader.buyCoin('bitcoin', { amountUsdt: '150' });
    expect(status).toBe(422);
    expect(body.message).toBe('Insufficient virtual balance');
    expect(await trader.getAccount()).toEqual(before);
  });

  it('joins a second buy to the position at the weighted price and the first entry time', async () => {
    const { body: first } = await trader.buyCoin('ethereum', { quantity: '1' });
    server.clock.advance(MINUTE_MS);
    await publishPrices(server, { ethereum: '140' });
    await trader.buyCoin('ethereum', { quantity: '3' });
    expect((await trader.getAccount()).positions).toMatchObject([
      { id: first.trade.id, quantity: '4', costUsdt: '520', entryPrice: '130', entryAt: first.trade.entryAt },
    ]);
  });

  it('keeps separate positions for two coins with one symbol', async () => {
    await publishPrices(server, {
      toncoin: { priceUsd: '5', symbol: 'TON' },
      tokamak: { priceUsd: '2', symbol: 'TON' },
    });
    await trader.buyCoin('toncoin', { quantity: '1' });
    await trader.buyCoin('tokamak', { quantity: '1' });
    await trader.sellCoin('tokamak');
    expect((await trader.getAccount()).positions).toMatchObject([{ coinId: 'toncoin' }]);
  });

  it.each([
    [{}, 400],
    [{ quantity: '1', amountUsdt: '100' }, 400],
    [{ quantity: '-1' }, 400],
    [{ quantity: '1e2' }, 400],
    [{ amountUsdt: 100 }, 400],
    [{ amountUsdt: '0.99' }, 422],
    [{ amountUsdt: '100', coinId: 'unknown' }, 404],
  ])('answers a buy of %o with %d', async (fields, expectedStatus) => {
    expect((await trader.buyCoin('ethereum', fields)).status).toBe(expectedStatus);
  });
});

describe('selling', () => {
  it('closes the whole position with its P/L and gives exactly 5 XP', async () => {
    await trader.buyCoin('bitcoin', { quantity: '0.5' });
    await publishPrices(server, { bitcoin: '66000' });
    expect((await trader.sellCoin('bitcoin')).body).toMatchObject({
      cashUsdt: '53000',
      trade: { status: 'closed', exitPrice: '66000', pnlUsdt: '3000' },
      xpLines: [{ taskType: null, xp: 5 }],
    });
    expect(await trader.getXp()).toBe(5);
  });

  it('lists task XP on a line of its own', async () => {
    await trader.buyCoin('bitcoin', { quantity: '0.1' });
    await trader.buyCoin('bitcoin', { quantity: '0.1' });
    const { body } = await trader.sellCoin('bitcoin');
    expect(body.xpLines).toMatchObject([{ taskType: null, xp: 5 }, { taskType: 'make_trade' }]);
  });

  it('sells a position worth less than the 1 USDT minimum', async () => {
    expect((await trader.closeTrade('60', '1')).pnlUsdt).toBe('-0.4');
  });

  it('refuses a sell without a position', async () => {
    expect((await trader.sellCoin('bitcoin')).body.code).toBe('no_open_position');
  });

  it('refuses a sell that names a quantity, rather than selling more than it asks', async () => {
    await trader.buyCoin('bitcoin', { quantity: '0.5' });
    expect((await trader.sellCoin('bitcoin', { quantity: '0.1' })).status).toBe(400);
  });
});

describe('concurrency and retries', () => {
  it('fills one of two concurrent buys of 80 with cash at 100', async () => {
    await trader.buyCoin('ethereum', { amountUsdt: '49900' });
    const responses = await Promise.all([1, 2].map(() => trader.buyCoin('ethereum', { amountUsdt: '80' })));
    expect(getStatuses(responses)).toEqual([200, 422]);
    expect((await trader.getAccount()).cashUsdt).toBe('20');
  });

  it('fills concurrent requests with one id once, also as the first order of an account', async () => {
    const fields = { id: randomUUID(), quantity: '1' };
    const responses = await Promise.all([1, 2, 3].map(() => trader.buyCoin('ethereum', fields)));
    expect(getStatuses(responses)).toEqual([200, 200, 200]);
    expect(await trader.getAccount()).toMatchObject({ cashUsdt: '49900', positions: [{ quantity: '1' }] });
  });

  it('returns the first receipt to a retry whose quote has since expired', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    const fields = { id: randomUUID(), quotedAt: server.clock.now().toISOString() };
    const first = await trader.sellCoin('ethereum', fields);
    server.clock.advance(5 * MINUTE_MS);
    expect((await trader.sellCoin('ethereum', fields)).body).toEqual(first.body);
    expect(await trader.getXp()).toBe(5);
  });

  it('closes a position once for two concurrent sells', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    const responses = await Promise.all([trader.sellCoin('ethereum'), trader.sellCoin('ethereum')]);
    expect(getStatuses(responses)).toEqual([200, 409]);
    expect((await trader.getAccount()).cashUsdt).toBe('50000');
    expect(await trader.getXp()).toBe(5);
  });

  it('refuses an id that was used for another coin', async () => {
    const fields = { id: randomUUID(), amountUsdt: '100' };
    await trader.buyCoin('ethereum', fields);
    expect((await trader.buyCoin('bitcoin', fields)).body.code).toBe('order_id_reused');
  });

  it('fills the orders of two users who send the same id', async () => {
    const otherTrader = await createTrader(server);
    const id = randomUUID();
    await trader.buyCoin('ethereum', { id, amountUsdt: '100' });
    expect((await otherTrader.buyCoin('ethereum', { id, amountUsdt: '200' })).body.cashUsdt).toBe('49800');
  });
});

describe('limits', () => {
  describe('at MAX_POSITION_COUNT', () => {
    beforeEach(async () => {
      const coinIds = Array.from({ length: MAX_POSITION_COUNT }, (_, index) => `coin-${index}`);
      await publishPrices(server, Object.fromEntries(coinIds.map((coinId) => [coinId, '1'])));
      const now = server.clock.now();
      const position = {
        userId: trader.id,
        resetCount: 0,
        status: 'open',
        quantity: '1',
        costUsdt: '1',
        entryAt: now,
      } as const;
      const excursions = {
        maxFavorablePrice: '1',
        maxFavorableAt: now,
        maxAdversePrice: '1',
        maxAdverseAt: now,
      };
      await server.database
        .insert(mockTrades)
        .values(coinIds.map((coinId) => ({ ...position, ...excursions, coinId })));
    });

    it('refuses a new position', async () => {
      expect((await trader.buyCoin('bitcoin', { amountUsdt: '1' })).body.code).toBe('position_limit_reached');
    });

    it('adds to an open position', async () => {
      expect((await trader.buyCoin('coin-0', { amountUsdt: '1' })).status).toBe(200);
    });
  });

  describe('at MAX_ORDER_COUNT', () => {
    beforeEach(async () => {
      await trader.buyCoin('ethereum', { quantity: '1' });
      await server.database
        .update(mockAccounts)
        .set({ orderCount: MAX_ORDER_COUNT })
        .where(eq(mockAccounts.userId, trader.id));
    });

    it('refuses a buy', async () => {
      expect((await trader.buyCoin('ethereum', { quantity: '1' })).body.code).toBe('order_limit_reached');
    });

    it('fills a sell', async () => {
      expect((await trader.sellCoin('ethereum')).status).toBe(200);
    });
  });
});
