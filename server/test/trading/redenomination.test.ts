import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

function publishToken(priceUsd: string, circulatingSupply: number) {
  server.clock.advance(HOUR_MS);
  return publishPrices(server, { token: { priceUsd, statistics: { circulatingSupply } } });
}

/** 1,000 units at 2 USD become one at 2,000. */
async function redenominateToken() {
  await publishToken('2000', 3000);
  await server.runJobs();
}

beforeEach(async () => {
  await publishToken('2', 3_000_000);
  trader = await createTrader(server);
});

describe('a 1,000:1 redenomination', () => {
  it('leaves 50000 USDT worth 50000', async () => {
    await trader.buyCoin('token', { amountUsdt: '50000' });
    await redenominateToken();
    expect((await trader.sellCoin('token')).body).toMatchObject({
      cashUsdt: '50000',
      trade: { pnlUsdt: '0' },
    });
  });

  it('converts the exit plan and triggers no exit', async () => {
    await trader.buyCoin('token', { quantity: '5000', stopPriceUsd: '1.8', targetPriceUsd: '2.5' });
    await redenominateToken();
    expect((await trader.getAccount()).positions).toMatchObject([
      { quantity: '5', stopPriceUsd: '1800', targetPriceUsd: '2500', plannedRiskUsdt: '1000' },
    ]);
  });

  it('converts a limit order', async () => {
    await trader.saveLimitOrder({
      coinId: 'token',
      limitPriceUsd: '1.5',
      amountUsdt: '300',
      stopPriceUsd: '1',
    });
    await redenominateToken();
    expect((await trader.getAccount()).limitOrders).toMatchObject([
      { limitPriceUsd: '1500', amountUsdt: '300', stopPriceUsd: '1000', targetPriceUsd: null },
    ]);
  });

  it('converts the excursions and the orders', async () => {
    const { body: receipt } = await trader.buyCoin('token', { quantity: '5000' });
    await publishToken('1.9', 3_000_000);
    await publishToken('2', 3_000_000);
    await redenominateToken();
    expect((await trader.get(`/v1/mock/trades/${receipt.trade.id}`)).body).toMatchObject({
      trade: {
        maxFavorableExcursion: { pnlUsdt: '0' },
        maxAdverseExcursion: { pnlUsdt: '-500', priceUsd: '1900' },
      },
      orders: [{ quantity: '5', priceUsd: '2000' }],
    });
  });

  it('converts the quote of an unfilled trigger', async () => {
    const { body: receipt } = await trader.buyCoin('token', { quantity: '5000', stopPriceUsd: '1.9' });
    await publishToken('1.9', 3_000_000);
    await publishToken('1900', 3000);
    await server.runJobs();
    expect(await trader.getTrade(receipt.trade.id)).toMatchObject({ exitPrice: '1900', pnlUsdt: '-500' });
  });

  it('keeps the equity curve flat', async () => {
    await trader.buyCoin('token', { amountUsdt: '50000' });
    await publishToken('2', 3_000_000);
    await redenominateToken();
    server.clock.advance(HOUR_MS);
    const { points } = (await trader.get('/v1/mock/equity')).body;
    expect(new Set(points.map(({ equityUsdt }: { equityUsdt: string }) => Number(equityUsdt)))).toEqual(
      new Set([50_000]),
    );
  });

  it('is notified to the holder of a position', async () => {
    await trader.buyCoin('token', { quantity: '5000' });
    await redenominateToken();
    expect((await trader.get('/v1/notifications')).body.items).toMatchObject([
      { title: 'TOKEN has a new unit' },
    ]);
  });
});
