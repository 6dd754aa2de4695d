import { describe, expect, it } from 'vitest';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const getMarketMove = async (range: string) =>
  (await server.guest.get('/v1/market-move').query({ range }).expect(200)).body;

describe('GET /v1/market-move', () => {
  // The market cap was 600 / 1.2 + 400 / 0.5 = 1,300 and is 1,000.
  it.each([
    ['1D', (changePct: number) => ({ change24hPct: changePct })],
    ['7D', (changePct: number) => ({ statistics: { change7dPct: changePct } })],
    ['1M', (changePct: number) => ({ statistics: { change30dPct: changePct } })],
    ['1Y', (changePct: number) => ({ statistics: { change1yPct: changePct } })],
  ])('weights the changes over %s by market cap', async (range, createChange) => {
    await publishPrices(server, {
      first: { marketCapUsd: 600, ...createChange(20) },
      second: { marketCapUsd: 400, ...createChange(-50) },
    });
    expect(await getMarketMove(range)).toMatchObject({
      changePct: -23.08,
      coinCount: 2,
      risingCount: 1,
      fallingCount: 1,
    });
  });

  it('measures 3M from the first sample of the day 90 days ago', async () => {
    await insertPricePoints(server.database, [
      { coinId: 'bitcoin', timeMs: Date.parse('2026-10-07'), priceUsd: 1 },
      { coinId: 'bitcoin', timeMs: Date.parse('2026-10-08'), priceUsd: 48_000 },
    ]);
    await publishPrices(server, { bitcoin: '60000' });
    expect((await getMarketMove('3M')).changePct).toBe(25);
  });

  it('has no change when that of under 80% of the market cap is known', async () => {
    await publishPrices(server, {
      first: { marketCapUsd: 790, change24hPct: 5 },
      second: { marketCapUsd: 210, change24hPct: null },
    });
    expect((await getMarketMove('1D')).changePct).toBeNull();
  });

  it('follows a new snapshot', async () => {
    await publishPrices(server, { bitcoin: { change24hPct: 1 } });
    await getMarketMove('1D');
    server.clock.advance(15_000);
    await publishPrices(server, { bitcoin: { change24hPct: 2 } });
    expect((await getMarketMove('1D')).changePct).toBe(2);
  });
});
