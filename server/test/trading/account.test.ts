import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import type { MockTrade } from '../../src/features/trading/schemas.js';
import { encodeCursor } from '../../src/http/cursor.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
});

const resetAccount = () => trader.post('/v1/mock/reset');

async function listAllTrades(query = ''): Promise<MockTrade[]> {
  const trades = [];
  let cursor = '';
  do {
    const { body } = await trader.get(`/v1/mock/trades?limit=2&cursor=${cursor}${query}`);
    trades.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return trades;
}

describe('reset', () => {
  it('restores 50000 USDT and archives all trades, open ones without P/L', async () => {
    const closedTrade = await trader.closeTrade('90');
    await trader.buyCoin('bitcoin', { quantity: '0.1' });
    server.clock.advance(MINUTE_MS);
    expect((await resetAccount()).body).toMatchObject({ cashUsdt: '50000', positions: [], resetCount: 1 });
    expect(await listAllTrades()).toEqual([]);
    expect(await listAllTrades('&archived=true')).toMatchObject([
      { coinId: 'bitcoin', status: 'closed', pnlUsdt: null, exitPrice: null },
      closedTrade,
    ]);
  });

  it('leaves XP as it was', async () => {
    await trader.closeTrade();
    await trader.buyCoin('bitcoin', { quantity: '0.1' });
    const { xp } = (await trader.get('/v1/me')).body;
    await resetAccount();
    expect((await trader.get('/v1/me')).body.xp).toBe(xp);
  });

  it('is refused just before 168 hours have passed', async () => {
    await resetAccount();
    server.clock.advance(168 * HOUR_MS - 1);
    expect((await resetAccount()).body.code).toBe('reset_not_available');
  });

  it('is available again after exactly 168 hours', async () => {
    const { nextResetAt } = (await resetAccount()).body;
    server.clock.advance(168 * HOUR_MS);
    expect(server.clock.now().toISOString()).toBe(nextResetAt);
    expect((await resetAccount()).body.resetCount).toBe(2);
  });

  it('happens once for two concurrent requests', async () => {
    await Promise.all([resetAccount(), resetAccount()]);
    expect((await trader.getAccount()).resetCount).toBe(1);
  });
});

describe('closed trades', () => {
  it('pages newest first and leaves out open positions', async () => {
    const closedTrades = [await trader.closeTrade(), await trader.closeTrade(), await trader.closeTrade()];
    await trader.buyCoin('ethereum', { quantity: '1' });
    expect(await listAllTrades()).toEqual(closedTrades.reverse());
  });

  it('pages through trades with one exit time without a gap or a repeat', async () => {
    for (let index = 0; index < 5; index++) {
      await trader.buyCoin('ethereum', { quantity: '1' });
      await trader.sellCoin('ethereum');
    }
    const tradeIds = (await listAllTrades()).map(({ id }) => id);
    expect(tradeIds).toHaveLength(5);
    expect(new Set(tradeIds).size).toBe(5);
  });

  it('refuses a cursor in the year 0, which PostgreSQL lacks', async () => {
    const cursor = encodeCursor([0, '0000-01-01T00:00:00.000Z', trader.id]);
    expect((await trader.get(`/v1/mock/trades?cursor=${cursor}`)).status).toBe(400);
  });

  it("hides one user's trade from another", async () => {
    const { id } = await trader.closeTrade();
    const otherTrader = await createTrader(server);
    expect((await otherTrader.get(`/v1/mock/trades/${id}`)).status).toBe(404);
  });
});

describe('equity curve', () => {
  const getCurve = async () => (await trader.get('/v1/mock/equity')).body;

  it('values the quantities held at each time at the prices of that time', async () => {
    await trader.buyCoin('ethereum', { quantity: '100' });
    for (const [ethereum, shouldSell] of [
      ['110', false],
      ['90', true],
      ['120', false],
    ] as const) {
      server.clock.advance(HOUR_MS);
      await publishPrices(server, { ethereum });
      if (shouldSell) await trader.sellCoin('ethereum');
    }
    server.clock.advance(HOUR_MS);
    const { points, bitcoinStartPriceUsd } = await getCurve();
    const equityByHour = [0, 23, 24, 47, 48, 95].map((index) => Number(points[index].equityUsdt));
    expect(equityByHour).toEqual([50_000, 50_000, 51_000, 51_000, 49_000, 49_000]);
    expect(bitcoinStartPriceUsd).toBe('60000');
  });

  it('is empty after a reset', async () => {
    await trader.closeTrade();
    await resetAccount();
    expect(await getCurve()).toEqual({ points: [], bitcoinStartPriceUsd: null });
  });
});

describe('postLossCaution', () => {
  it('is 1.5 times the median buy for 30 minutes after a loss', async () => {
    await trader.closeTrade('99', '1000');
    server.clock.advance(30 * MINUTE_MS);
    expect((await trader.getAccount()).postLossCaution?.minAmountUsdt).toBe(1500);
  });

  it('leaves the buys that followed a loss out of the median', async () => {
    for (const amountUsdt of ['1000', '8000', '9000']) await trader.closeTrade('99', amountUsdt);
    expect((await trader.getAccount()).postLossCaution?.minAmountUsdt).toBe(1500);
  });

  it('is null more than 30 minutes after a loss', async () => {
    await trader.closeTrade('99', '1000');
    server.clock.advance(30 * MINUTE_MS + 1);
    expect((await trader.getAccount()).postLossCaution).toBeNull();
  });

  it('is null after a win', async () => {
    await trader.closeTrade('101');
    expect((await trader.getAccount()).postLossCaution).toBeNull();
  });
});
