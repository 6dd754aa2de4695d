import express from 'express';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPriceRouter } from '../../dev/prices/createPriceRouter.js';
import { getSimulatedPrice } from '../../dev/prices/simulatedPrices.js';
import { createSimulatedPriceSource } from '../../dev/prices/simulatedPriceSource.js';
import { seedMarkets } from '../../dev/seed/seedMarkets.js';
import { DAY_MS } from '../../src/durations.js';
import { coinListSchema } from '../../src/features/markets/schemas.js';
import { createFakeClock } from '../support/fakeClock.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the simulated price source', () => {
  const clock = createFakeClock();
  const source = createSimulatedPriceSource(clock, 'http://127.0.0.1');

  it('agrees with its own history on the price, the 24-hour change and the range', async () => {
    const [coin] = (await source.fetchCoins(['solana'])).coins;
    const prices = (await source.fetchHistory('solana', 1)).map(({ priceUsd }) => priceUsd);
    expect(Number(coin?.priceUsd)).toBe(prices.at(-1));
    expect(coin?.change24hPct).toBeCloseTo((Number(prices.at(-1)) / Number(prices[0]) - 1) * 100, 1);
    expect(coin?.statistics).toMatchObject({
      low24hUsd: Math.min(...prices),
      high24hUsd: Math.max(...prices),
    });
  });

  it('gives a past time the same price in every range', async () => {
    const sample = (await source.fetchHistory('solana', 365)).at(-3);
    expect(await source.fetchHistory('solana', 90)).toContainEqual(sample);
    expect(getSimulatedPrice('solana', new Date(Number(sample?.timeMs)))).toBe(String(sample?.priceUsd));
  });

  it('keeps a stablecoin at its peg', async () => {
    const deviations = (await source.fetchHistory('tether', 365)).map(({ priceUsd }) =>
      Math.abs(priceUsd - 1),
    );
    expect(Math.max(...deviations)).toBeLessThan(0.001);
  });

  it('ranks Bitcoin above Ethereum on every day of ten years', () => {
    const times = Array.from({ length: 3650 }, (_, index) => new Date(Date.UTC(2026, 0) + index * DAY_MS));
    const ratios = times.map(
      (time) => Number(getSimulatedPrice('bitcoin', time)) / Number(getSimulatedPrice('ethereum', time)),
    );
    // Ethereum's supply is about 6 times Bitcoin's.
    expect(Math.min(...ratios)).toBeGreaterThan(7);
  });
});

describe('the dev server', () => {
  const fakeClock = createFakeClock();
  // A large move is confirmed only by a later row, so each reading advances the clock.
  const clock = {
    now() {
      fakeClock.advance(1);
      return fakeClock.now();
    },
  };
  const priceSource = createSimulatedPriceSource(clock, 'http://127.0.0.1');
  const server = useTestServer(() => ({ clock, priceSource }));
  const createDevClient = () => supertest(express().use(createPriceRouter(server.dependencies, priceSource)));
  const getCoins = async () => coinListSchema.parse((await server.guest.get('/v1/coins')).body).coins;
  const getBitcoinPrice = async () => (await getCoins()).find(({ id }) => id === 'bitcoin')?.priceUsd;

  it('starts with 1,000 coins, their sparklines and a month of sentiment', async () => {
    await seedMarkets(server.dependencies);
    await server.dependencies.marketCache.reloadValue();
    const coins = await getCoins();
    expect(coins).toHaveLength(1000);
    expect(coins.filter(({ sparkline }) => sparkline).length).toBeGreaterThanOrEqual(998);
    expect((await server.guest.get('/v1/sentiment')).body.history).toHaveLength(31);
  });

  describe('with a price pinned far from the simulated one', () => {
    beforeEach(async () => {
      await createDevClient().put('/dev/prices/ethereum').send({ priceUsd: '3000' }).expect(204);
      await createDevClient().put('/dev/prices/bitcoin').send({ priceUsd: '600' }).expect(204);
    });

    it('publishes it at once', async () => {
      expect(await getBitcoinPrice()).toBe('600');
    });

    it('publishes its release at once', async () => {
      await createDevClient().delete('/dev/prices/bitcoin').expect(204);
      expect(Number(await getBitcoinPrice())).toBeGreaterThan(10_000);
    });
  });

  it('starts with all eight categories', async () => {
    await seedMarkets(server.dependencies);
    await server.dependencies.marketCache.reloadValue();
    expect((await server.guest.get('/v1/categories')).body.items).toHaveLength(8);
  });

  it('serves a logo as a PNG', async () => {
    const response = await createDevClient().get('/dev/logos/bitcoin.png');
    expect(Buffer.from(response.body).toString('latin1', 1, 4)).toBe('PNG');
  });
});
