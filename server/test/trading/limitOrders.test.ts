import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { eq } from 'drizzle-orm';
import { DAY_MS } from '../../src/durations.js';
import { expireLimitOrders } from '../../src/features/trading/limitOrders/limitOrderService.js';
import { MAX_ORDER_COUNT, MAX_WAITING_ORDER_COUNT } from '../../src/features/trading/limits.js';
import { mockAccounts } from '../../src/features/trading/tables.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, publishPricePath, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '7229.58', ethereum: '100' });
  trader = await createTrader(server);
});

const ORDER_ID = randomUUID();

const saveOrder = (fields: object = {}, id: string = ORDER_ID) =>
  trader.saveLimitOrder({ coinId: 'ethereum', limitPriceUsd: '90', amountUsdt: '900', ...fields }, id);
const cancelOrder = () => trader.delete(`/v1/mock/limit-orders/${ORDER_ID}`);
const getNotifications = async () => (await trader.get('/v1/notifications')).body.items;

async function moveEthereum(priceUsd: string) {
  await publishPricePath(server, 'ethereum', [priceUsd]);
  await server.runJobs();
}

describe('an edit that names the previous order', () => {
  it('is refused instead of restoring the limit that another device has changed', async () => {
    const [previous] = (await saveOrder()).body.limitOrders;
    await saveOrder({ limitPriceUsd: '85' });
    expect((await saveOrder({ amountUsdt: '500', previous })).body.code).toBe('limit_order_changed');
  });

  it('is accepted again after a lost response', async () => {
    const [previous] = (await saveOrder({ stopPriceUsd: '80.50', entryNote: 'Dip' })).body.limitOrders;
    await saveOrder({ amountUsdt: '500.00', previous });
    expect((await saveOrder({ amountUsdt: '500.00', previous })).body.limitOrders).toMatchObject([
      { amountUsdt: '500' },
    ]);
  });
});

describe('a waiting order', () => {
  it('reserves its amount, which cashUsdt still includes', async () => {
    expect((await saveOrder()).body).toMatchObject({
      cashUsdt: '50000',
      availableUsdt: '49100',
      limitOrders: [{ id: ORDER_ID, limitPriceUsd: '90', amountUsdt: '900' }],
    });
  });

  it('makes a buy of 6000 fail while it reserves 45000', async () => {
    await saveOrder({ amountUsdt: '45000' });
    expect((await trader.buyCoin('bitcoin', { amountUsdt: '6000' })).body.message).toBe(
      'Insufficient virtual balance',
    );
  });

  it('is replaced by an edit, which can use its own reservation', async () => {
    await saveOrder({ amountUsdt: '45000' });
    expect((await saveOrder({ amountUsdt: '50000', limitPriceUsd: '80' })).body).toMatchObject({
      availableUsdt: '0',
      limitOrders: [{ limitPriceUsd: '80' }],
    });
  });

  it.each([
    [{ limitPriceUsd: '100' }, 'limit_not_below_price'],
    [{ stopPriceUsd: '95' }, 'stop_not_below_price'],
    [{ targetPriceUsd: '90' }, 'target_not_above_price'],
    [{ amountUsdt: '50000.01' }, 'insufficient_balance'],
    [{ amountUsdt: '0.99' }, 'order_below_minimum'],
    [{ coinId: 'unknown' }, 'coin_not_found'],
  ])('is refused with %o', async (fields, expectedCode) => {
    expect((await saveOrder(fields)).body.code).toBe(expectedCode);
  });

  it('is refused past MAX_WAITING_ORDER_COUNT', async () => {
    for (let index = 0; index < MAX_WAITING_ORDER_COUNT; index++) await saveOrder({}, randomUUID());
    expect((await saveOrder()).body.code).toBe('waiting_order_limit_reached');
  });

  it('releases its cash when it is canceled', async () => {
    await saveOrder();
    expect((await cancelOrder()).body).toMatchObject({ availableUsdt: '50000', limitOrders: [] });
  });

  it('is not reactivated by a late edit after its cancellation', async () => {
    await saveOrder();
    await cancelOrder();
    expect((await saveOrder()).body.code).toBe('limit_order_ended');
  });

  it('is canceled by a reset', async () => {
    await saveOrder();
    await trader.post('/v1/mock/reset');
    await moveEthereum('80');
    expect(await trader.getAccount()).toMatchObject({
      availableUsdt: '50000',
      limitOrders: [],
      positions: [],
    });
  });

  it('releases its cash and does not fill after 30 days', async () => {
    await saveOrder();
    server.clock.advance(30 * DAY_MS);
    await moveEthereum('80');
    expect(await trader.getAccount()).toMatchObject({
      availableUsdt: '50000',
      limitOrders: [],
      positions: [],
    });
  });

  it('notifies once of its expiry', async () => {
    await saveOrder();
    server.clock.advance(30 * DAY_MS);
    await expireLimitOrders(server.dependencies);
    await expireLimitOrders(server.dependencies);
    expect(await getNotifications()).toMatchObject([{ title: 'Your limit order for ETH was not filled' }]);
  });
});

describe('a fill', () => {
  it('opens a position with the plan of the order at a quote equal to the limit', async () => {
    await saveOrder({ stopPriceUsd: '85', targetPriceUsd: '95', setupTag: 'dip' });
    await moveEthereum('90');
    expect(await trader.getAccount()).toMatchObject({
      cashUsdt: '49100',
      availableUsdt: '49100',
      limitOrders: [],
      positions: [{ quantity: '10', stopPriceUsd: '85', targetPriceUsd: '95', setupTag: 'dip' }],
    });
  });

  it('spends all cash when the order reserved all of it', async () => {
    await saveOrder({ amountUsdt: '50000' });
    await moveEthereum('80');
    expect((await trader.getAccount()).cashUsdt).toBe('0');
  });

  it('is notified', async () => {
    await saveOrder();
    await moveEthereum('90');
    expect(await getNotifications()).toMatchObject([
      { title: 'Your limit order bought ETH', body: 'Bought at $90.00 for 900.00 virtual USDT.' },
    ]);
  });

  it('is sold at the next quote if it gapped below its stop', async () => {
    await saveOrder({ stopPriceUsd: '85' });
    await moveEthereum('80');
    await moveEthereum('80');
    expect((await trader.get('/v1/mock/trades')).body.items).toMatchObject([
      { exitReason: 'stop', pnlUsdt: '0', rMultiple: null },
    ]);
  });

  it('precedes a cancellation that arrives after its trigger', async () => {
    await saveOrder();
    await publishPricePath(server, 'ethereum', ['90']);
    expect((await cancelOrder()).body.code).toBe('limit_order_filled');
    expect((await trader.getAccount()).positions).toHaveLength(1);
  });

  it('is rejected, with a notification, when the account has reached its order limit', async () => {
    await trader.buyCoin('bitcoin', { quantity: '1' });
    await saveOrder();
    await server.database
      .update(mockAccounts)
      .set({ orderCount: MAX_ORDER_COUNT })
      .where(eq(mockAccounts.userId, trader.id));
    await moveEthereum('90');
    expect(await trader.getAccount()).toMatchObject({ availableUsdt: '42770.42', limitOrders: [] });
    expect(await getNotifications()).toMatchObject([{ title: 'Your limit order for ETH was not filled' }]);
  });
});
