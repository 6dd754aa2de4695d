import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server, { timeZone: 'Europe/Berlin' });
});

const getStatistics = async (period = 'ALL') =>
  (await trader.get(`/v1/mock/statistics?period=${period}`)).body;

describe('the statistics', () => {
  it('are empty before the first order', async () => {
    expect(await getStatistics()).toMatchObject({
      tradeCount: 0,
      expectancyUsdt: null,
      winRatePct: null,
      profitFactor: null,
      maxDrawdownPct: null,
      equityPoints: [],
    });
  });

  it('summarize wins of 300 and 100, a loss of 250 and an even trade', async () => {
    const best = await trader.closeTrade('130');
    const worst = await trader.closeTrade('75');
    await trader.closeTrade('100');
    await trader.closeTrade('110');
    expect(await getStatistics()).toMatchObject({
      tradeCount: 4,
      winCount: 2,
      lossCount: 1,
      netPnlUsdt: '150',
      expectancyUsdt: '37.50',
      winRatePct: 50,
      profitFactor: 1.6,
      averageWinUsdt: '200.00',
      averageLossUsdt: '-250.00',
      bestTrade: { id: best.id, pnlUsdt: '300' },
      worstTrade: { id: worst.id, pnlUsdt: '-250' },
      maxDrawdownPct: expect.closeTo((100 * 250) / 50_300, 6),
    });
  });

  it('never call a loss the best trade', async () => {
    await trader.closeTrade('99');
    expect((await getStatistics()).bestTrade).toBeNull();
  });

  it('never call a win the worst trade', async () => {
    await trader.closeTrade('101');
    expect(await getStatistics()).toMatchObject({ worstTrade: null, profitFactor: null, maxDrawdownPct: 0 });
  });

  it('count the fall of a position that later recovered as a drawdown', async () => {
    await trader.buyCoin('ethereum', { quantity: '100' });
    for (const ethereum of ['50', '100']) {
      server.clock.advance(HOUR_MS);
      await publishPrices(server, { ethereum });
    }
    await trader.sellCoin('ethereum');
    expect((await getStatistics()).maxDrawdownPct).toBe(10);
  });

  it('group the results by setup tag, coin and exit, highest first', async () => {
    await trader.buyCoin('bitcoin', { quantity: '0.1', setupTag: 'dip', stopPriceUsd: '59000' });
    await trader.closeTrade('110');
    await publishPrices(server, { bitcoin: '58000' });
    await server.runJobs();
    const [win, loss] = [
      { tradeCount: 1, winCount: 1, netPnlUsdt: '100' },
      { tradeCount: 1, winCount: 0, netPnlUsdt: '-200' },
    ];
    expect(await getStatistics()).toMatchObject({
      bySetupTag: [
        { setupTag: null, ...win },
        { setupTag: 'dip', ...loss },
      ],
      byCoin: [
        { coinId: 'ethereum', ...win },
        { coinId: 'bitcoin', ...loss },
      ],
      byExitReason: [
        { exitReason: 'manual', ...win },
        { exitReason: 'stop', ...loss },
      ],
    });
  });

  it('start a period at the equity and the Bitcoin price of that time, without earlier trades', async () => {
    await trader.closeTrade('50');
    server.clock.advance(DAY_MS);
    await publishPrices(server, { bitcoin: '66000' });
    server.clock.advance(9 * DAY_MS);
    await trader.closeTrade('110');
    const { equityPoints, ...figures } = await getStatistics('7D');
    expect(figures).toMatchObject({ tradeCount: 1, netPnlUsdt: '100', maxDrawdownPct: 0 });
    expect(equityPoints[0]).toEqual({
      time: new Date(server.clock.now().getTime() - 7 * DAY_MS).toISOString(),
      equityUsdt: '49500.00',
      bitcoinPriceUsd: '66000',
    });
  });

  it('omit the trades from before a reset', async () => {
    await trader.closeTrade('110');
    await trader.post('/v1/mock/reset');
    expect(await getStatistics()).toMatchObject({ tradeCount: 0, bestTrade: null, equityPoints: [] });
  });

  it('match a direct calculation over 25 seeded trades', async () => {
    const exitPrices = fc.sample(fc.integer({ min: 80, max: 120 }), { seed: 18, numRuns: 25 });
    for (const exitPrice of exitPrices) await trader.closeTrade(String(exitPrice));
    const pnls = exitPrices.map((exitPrice) => 10 * (exitPrice - 100));
    const getSum = (values: number[]) => values.reduce((total, value) => total + value, 0);
    const equities = [0, ...pnls].map((_, index) => 50_000 + getSum(pnls.slice(0, index)));
    const fallsPct = equities.map(
      (equity, index) => 100 * (1 - equity / Math.max(...equities.slice(0, index + 1))),
    );
    expect(await getStatistics()).toMatchObject({
      expectancyUsdt: (getSum(pnls) / 25).toFixed(2),
      profitFactor: expect.closeTo(
        getSum(pnls.filter((pnl) => pnl > 0)) / -getSum(pnls.filter((pnl) => pnl < 0)),
        3,
      ),
      bestTrade: { pnlUsdt: String(Math.max(...pnls)) },
      maxDrawdownPct: expect.closeTo(Math.max(...fallsPct), 6),
    });
  });
});

describe('the daily results', () => {
  const getMonth = async (month: string) => (await trader.get(`/v1/mock/daily-results?month=${month}`)).body;

  // Each trade is sold one minute after this time.
  async function closeTradeAt(time: string, exitPrice: string) {
    server.clock.set(time);
    await trader.closeTrade(exitPrice);
  }

  beforeEach(async () => {
    await closeTradeAt('2027-01-31T12:00:00Z', '110');
    await closeTradeAt('2027-01-31T22:58:00Z', '97');
    await closeTradeAt('2027-01-31T22:59:00Z', '105');
  });

  it("add up each day of the device's time zone", async () => {
    expect(await getMonth('2027-01')).toEqual({
      days: [{ date: '2027-01-31', tradeCount: 2, netPnlUsdt: '70' }],
      hasEarlierTrades: false,
    });
  });

  it('put a sell at local midnight in the next month', async () => {
    expect(await getMonth('2027-02')).toEqual({
      days: [{ date: '2027-02-01', tradeCount: 1, netPnlUsdt: '50' }],
      hasEarlierTrades: true,
    });
  });
});
