import { desc } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { mockOrders } from '../../src/features/trading/tables.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, publishPricePath, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '10000', ethereum: '100' });
  trader = await createTrader(server);
  await trader.buyCoin('bitcoin', { quantity: '1', stopPriceUsd: '9500' });
  await trader.buyCoin('ethereum', { quantity: '10' });
});

async function findLastOrder() {
  const [order] = await server.database.select().from(mockOrders).orderBy(desc(mockOrders.sequenceNumber));
  return order;
}

describe('the market context of an order', () => {
  it('values every position at its current price', async () => {
    await publishPricePath(server, 'bitcoin', ['11000']);
    await trader.buyCoin('ethereum', { quantity: '5' });
    expect(await findLastOrder()).toMatchObject({
      equityUsdt: '51000',
      bitcoinPriceUsd: '11000',
      positionsAfter: [
        { coinId: 'bitcoin', quantity: '1', priceUsd: '11000' },
        { coinId: 'ethereum', quantity: '15', priceUsd: '100' },
      ],
    });
  });

  it('values a triggered coin at the quote of its trigger', async () => {
    await publishPricePath(server, 'bitcoin', ['9000', '10500']);
    await server.runJobs();
    expect(await findLastOrder()).toMatchObject({
      equityUsdt: '49000',
      bitcoinPriceUsd: '9000',
      positionsAfter: [{ coinId: 'ethereum', quantity: '10', priceUsd: '100' }],
    });
  });
});
