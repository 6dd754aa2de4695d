import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { coinDetailSchema } from '../../src/features/markets/schemas.js';
import { createHistory, publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const getStatistics = async (coinId: string) =>
  coinDetailSchema.parse((await server.guest.get(`/v1/coins/${coinId}`)).body).statistics;

beforeEach(async () => {
  await pollPrices(server.dependencies);
  await server.dependencies.marketCache.reloadValue();
});

describe('GET /v1/coins/{coinId}', () => {
  it("derives ratios and distances from the feed's row", async () => {
    expect(await getStatistics('bitcoin')).toMatchObject({
      change1hPct: 0.21,
      change1yPct: 41.6,
      fullyDilutedValueUsd: '1260000000000',
      volumeToMarketCapPct: 2.5,
      // 1,200 of 1,792.1 billion.
      dominancePct: 66.96,
      circulatingSharePct: 95.24,
      allTimeHigh: { priceUsd: '120000', time: '2025-10-06T18:00:00.000Z', distancePct: -50 },
      allTimeLow: { priceUsd: '60', distancePct: 99_900 },
    });
  });

  it('widens the 24-hour range to hold the current price', async () => {
    expect(await getStatistics('bitcoin')).toMatchObject({ low24hUsd: '58000', high24hUsd: '60000' });
  });

  it("reports a price above the feed's all-time high as the new record", async () => {
    await publishPrices(server, { bitcoin: { priceUsd: '70000', statistics: { allTimeHighUsd: 69_000 } } });
    expect((await getStatistics('bitcoin')).allTimeHigh).toEqual({
      priceUsd: '70000',
      time: server.clock.now().toISOString(),
      distancePct: 0,
    });
  });

  it('gives null for every statistic that lacks its data', async () => {
    const knownStatistics = Object.entries(await getStatistics('tiny-coin')).filter(
      ([, value]) => value !== null,
    );
    expect(Object.fromEntries(knownStatistics)).toEqual({
      circulatingSupply: '420000000000000000',
      dominancePct: 0.002232,
    });
  });

  it("computes risk statistics from the coin's and Bitcoin's backfilled history", async () => {
    const now = server.clock.now();
    server.priceSource.state.histories = {
      bitcoin: createHistory(now, 366, DAY_MS, (index) => (index % 2 ? 100 : 125)),
      ethereum: createHistory(now, 366, DAY_MS, (index) => (index % 2 ? 125 : 100)),
    };
    // Fifteen returns each of +25% and -20%: 22.5 × √(30/29) × √365.
    expect(await getStatistics('ethereum')).toMatchObject({
      volatility30dPct: 437.21,
      volatilityLevel: 'high',
      maxDrawdown1yPct: -20,
      bitcoinCorrelation30d: -1,
    });
  });

  it('measures a change that the feed omits from history, if a sample is near enough', async () => {
    const createSample = (ageMs: number, priceUsd: number) => ({
      timeMs: server.clock.now().getTime() - ageMs,
      priceUsd,
    });
    server.priceSource.state.histories.ethereum = [
      createSample(300 * DAY_MS, 1),
      createSample(30 * DAY_MS, 1),
      createSample(7 * DAY_MS + HOUR_MS, 1),
      createSample(7 * DAY_MS, 4000),
      createSample(HOUR_MS, 2500),
    ];
    expect(await getStatistics('ethereum')).toMatchObject({
      change1hPct: 20,
      change7dPct: -25,
      change30dPct: 4,
      change1yPct: null,
    });
  });

  it('answers 404 for an unknown coin without asking the feed', async () => {
    const response = await server.guest.get('/v1/coins/unknown');
    expect(response).toMatchObject({ status: 404, body: { code: 'coin_not_found' } });
    expect(server.priceSource.state.historyRequests).toEqual([]);
  });
});
