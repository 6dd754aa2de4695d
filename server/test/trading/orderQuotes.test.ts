import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { findTrackedCoinIds } from '../../src/features/markets/trackedCoins.js';
import { publishPrices, publishRow } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
});

const getTimeAgo = (ageMs: number) => new Date(server.clock.now().getTime() - ageMs);

describe('quote age', () => {
  it.each([
    [MINUTE_MS, undefined],
    [MINUTE_MS + 1, 'order_quote_expired'],
  ])("answers an app's quote aged %d ms with code %s", async (ageMs, expectedCode) => {
    const { body } = await trader.buyCoin('ethereum', {
      quantity: '1',
      quotedAt: getTimeAgo(ageMs).toISOString(),
    });
    expect(body.code).toBe(expectedCode);
  });

  it.each([
    [MINUTE_MS, undefined],
    [MINUTE_MS + 1, 'coin_not_tradable'],
  ])("answers with the server's quote aged %d ms with code %s", async (ageMs, expectedCode) => {
    server.clock.advance(ageMs);
    expect((await trader.buyCoin('ethereum', { quantity: '1' })).body.code).toBe(expectedCode);
  });

  it('refuses a buy and a sell when the feed row is over 15 minutes old', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    server.clock.advance(16 * MINUTE_MS);
    await publishPrices(server, { ethereum: { priceUsd: '100', feedUpdatedAt: getTimeAgo(16 * MINUTE_MS) } });
    expect((await trader.buyCoin('ethereum', { quantity: '1' })).body.code).toBe('coin_not_tradable');
    expect((await trader.sellCoin('ethereum')).body.code).toBe('coin_not_tradable');
  });

  it('refuses a buy after 24 hours without an update', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    server.clock.advance(DAY_MS + 1);
    expect((await trader.buyCoin('ethereum', { quantity: '1' })).body.code).toBe('coin_not_tradable');
  });

  it('sells at the last quote after 24 hours without an update', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    const quotedAt = server.clock.now().toISOString();
    server.clock.advance(DAY_MS + 1);
    expect((await trader.sellCoin('ethereum', { quotedAt })).body.order).toMatchObject({
      priceUsd: '100',
      isAtLastQuote: true,
    });
  });
});

describe('fill price', () => {
  it("is the server's current price, not that of the app's quote", async () => {
    const quotedAt = server.clock.now().toISOString();
    server.clock.advance(20_000);
    await publishPrices(server, { ethereum: '104' });
    expect((await trader.buyCoin('ethereum', { quantity: '1', quotedAt })).body.order.priceUsd).toBe('104');
  });

  it('ignores a spike that the next poll reverses', async () => {
    await trader.buyCoin('bitcoin', { quantity: '0.1' });
    server.clock.advance(15_000);
    await publishRow(server, 'bitcoin', { priceUsd: '6000000' });
    server.clock.advance(15_000);
    await publishPrices(server, { bitcoin: '60000' });
    expect((await trader.sellCoin('bitcoin')).body.trade).toMatchObject({
      pnlUsdt: '0',
      maxFavorableExcursion: { pnlUsdt: '0' },
    });
  });

  describe('a held coin that falls to rank 1001', () => {
    beforeEach(async () => {
      await trader.buyCoin('ethereum', { quantity: '1' });
      const largerCoins = Array.from({ length: 999 }, (_, index) => [
        `coin-${index}`,
        { priceUsd: '1', marketCapUsd: 2000 },
      ]);
      await publishPrices(server, {
        ...Object.fromEntries(largerCoins),
        bitcoin: { priceUsd: '60000', marketCapUsd: 3000 },
        ethereum: { priceUsd: '90', marketCapUsd: 1000 },
      });
    });

    it('is still polled', async () => {
      expect(await findTrackedCoinIds(server.dependencies)).toEqual(['ethereum']);
    });

    it('can be sold', async () => {
      expect((await trader.sellCoin('ethereum')).body).toMatchObject({
        trade: { pnlUsdt: '-10' },
        order: { coinRank: null },
      });
    });

    it('is not polled after its sell', async () => {
      await trader.sellCoin('ethereum');
      expect(await findTrackedCoinIds(server.dependencies)).toEqual([]);
    });
  });
});

describe('expectedPriceUsd of 100', () => {
  it.each([
    ['buy', '102', undefined],
    ['buy', '102.01', 'price_moved'],
    ['buy', '70', undefined],
    ['sell', '98', undefined],
    ['sell', '97.99', 'price_moved'],
    ['sell', '130', undefined],
  ])('answers a %s at %s with code %s', async (side, priceUsd, expectedCode) => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    await publishPrices(server, { ethereum: priceUsd });
    const fields = { expectedPriceUsd: '100' };
    const { body } = await (side === 'buy'
      ? trader.buyCoin('ethereum', { ...fields, quantity: '1' })
      : trader.sellCoin('ethereum', fields));
    expect(body.code).toBe(expectedCode);
  });
});

describe('excursions', () => {
  async function publishEthereumPrices(prices: string[]) {
    const times = [];
    for (const ethereum of prices) {
      server.clock.advance(MINUTE_MS);
      await publishPrices(server, { ethereum });
      times.push(server.clock.now().toISOString());
    }
    return times;
  }

  it('records the best and worst P/L with their prices and times, until the sell', async () => {
    await trader.buyCoin('ethereum', { quantity: '2' });
    const times = await publishEthereumPrices(['110', '120', '95', '90', '105']);
    const { body } = await trader.sellCoin('ethereum');
    await publishEthereumPrices(['140']);
    expect((await trader.get(`/v1/mock/trades/${body.trade.id}`)).body.trade).toMatchObject({
      maxFavorableExcursion: { pnlUsdt: '40', priceUsd: '120', time: times[1] },
      maxAdverseExcursion: { pnlUsdt: '-20', priceUsd: '90', time: times[3] },
    });
  });

  it('keeps the return of the best moment when a later buy raises the cost', async () => {
    await publishEthereumPrices(['3000']);
    await trader.buyCoin('ethereum', { quantity: '1' });
    await publishEthereumPrices(['4000']);
    const { body } = await trader.buyCoin('ethereum', { quantity: '2' });
    expect(body.trade.maxFavorableExcursion).toMatchObject({
      pnlUsdt: '1000',
      returnPct: expect.closeTo(33.33),
    });
  });

  it('includes in an open position only the quotes since its own entry', async () => {
    await (await createTrader(server)).buyCoin('ethereum', { quantity: '1' });
    await publishEthereumPrices(['140', '80', '100']);
    await trader.buyCoin('ethereum', { quantity: '1' });
    await publishEthereumPrices(['110', '95', '105']);
    expect((await trader.getAccount()).positions).toMatchObject([
      { maxFavorableExcursion: { priceUsd: '110' }, maxAdverseExcursion: { priceUsd: '95' } },
    ]);
  });

  it('does not value a later buy at a high from before it', async () => {
    await trader.buyCoin('ethereum', { quantity: '1' });
    await publishEthereumPrices(['120', '80']);
    await trader.buyCoin('ethereum', { quantity: '100' });
    expect((await trader.sellCoin('ethereum')).body.trade.maxFavorableExcursion.pnlUsdt).toBe('20');
  });
});
