import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { recordSentiment, startSentimentRecorder } from '../../src/features/sentiment/recordSentiment.js';
import { sentimentSchema } from '../../src/features/sentiment/schemas.js';
import { sentimentReadings } from '../../src/features/sentiment/tables.js';
import { createHistory, publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function getSentiment() {
  await Promise.all([
    server.dependencies.marketCache.reloadValue(),
    server.dependencies.sentimentCache.reloadValue(),
  ]);
  return sentimentSchema.parse((await server.guest.get('/v1/sentiment')).body);
}

function setConstantBitcoinHistory() {
  server.priceSource.state.histories.bitcoin = createHistory(server.clock.now(), 30, DAY_MS, () => 60_000);
}

async function recordWithChange(change24hPct: number) {
  await publishPrices(server, { bitcoin: { priceUsd: '60000', change24hPct } });
  await recordSentiment(server.dependencies);
}

describe('the Fear & Greed Index', () => {
  it('is computed from the first snapshot, with its three components', async () => {
    setConstantBitcoinHistory();
    const stopRecorder = await startSentimentRecorder(server.dependencies);
    await publishPrices(server, { bitcoin: { change24hPct: 6 }, ethereum: { change24hPct: -2 } });
    const components = {
      momentum: { score: 60, inputPct: 2 },
      breadth: { score: 50, inputPct: 50 },
      volatility: { score: 100, inputPct: 0 },
    };
    await vi.waitFor(
      async () => expect(await getSentiment()).toMatchObject({ value: 70, band: 'greed', components }),
      { timeout: 20_000 },
    );
    await stopRecorder();
  });

  it.each([
    [59, 100],
    [60, 33],
  ])('%i minutes after a reading of 100, with the market falling, is %i', async (minutes, expectedValue) => {
    setConstantBitcoinHistory();
    await recordWithChange(10);
    server.clock.advance(minutes * MINUTE_MS);
    await recordWithChange(-10);
    expect((await getSentiment()).value).toBe(expectedValue);
  });

  it("is absent without the top coin's history", async () => {
    await recordWithChange(10);
    expect(await getSentiment()).toMatchObject({
      value: null,
      band: null,
      history: [],
      market: { risingCount: 1 },
    });
  });

  it('is not computed from stale quotes', async () => {
    setConstantBitcoinHistory();
    await publishPrices(server, { bitcoin: '60000' });
    server.clock.advance(HOUR_MS);
    await recordSentiment(server.dependencies);
    expect((await getSentiment()).value).toBeNull();
  });

  it('compares with earlier days, and leaves out a day without a reading', async () => {
    await publishPrices(server, { bitcoin: '60000' });
    const readings = [0, 1, 9, 30, 31].map((daysAgo) => ({
      hour: new Date(server.clock.now().getTime() - daysAgo * DAY_MS),
      value: 50 + daysAgo,
      medianChange24hPct: 0,
      risingSharePct: 50,
      dailyVolatilityPct: 2.5,
    }));
    await server.database.insert(sentimentReadings).values(readings);
    const sentiment = await getSentiment();
    expect(sentiment).toMatchObject({
      yesterday: { value: 51 },
      lastWeek: null,
      lastMonth: { value: 80, band: 'extreme_greed' },
    });
    expect(sentiment.history.map(({ value }) => value)).toEqual([80, 59, 51, 50]);
  });
});

describe('the market overview', () => {
  it('sums and counts the listed coins', async () => {
    await pollPrices(server.dependencies);
    expect((await getSentiment()).market).toMatchObject({
      totalMarketCapUsd: '1792100000000',
      totalVolume24hUsd: '144201000000',
      bitcoinDominancePct: 66.96,
      risingCount: 3,
      fallingCount: 3,
      bitcoinComparison30d: { outperformerCount: 2, comparedCount: 3 },
    });
  });

  it("weights the total's change by market cap", async () => {
    await publishPrices(server, {
      first: { marketCapUsd: 200, change24hPct: 100 },
      second: { marketCapUsd: 300, change24hPct: 0 },
    });
    expect((await getSentiment()).market).toMatchObject({
      totalMarketCapChange24hPct: 25,
      bitcoinDominancePct: null,
      bitcoinComparison30d: null,
    });
  });
});
