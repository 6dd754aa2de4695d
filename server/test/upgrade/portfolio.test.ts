import { expect, it } from 'vitest';
import { groupByDateInOrder } from '../../src/features/portfolio/transactionOrder.js';
import { addTransaction, listTransactions } from '../portfolio/portfolioRequests.js';
import { useUpgradedServer } from './useUpgradedServer.js';

const { getUser } = useUpgradedServer();

/** Release 1 stored a sell and then a buy of Bitcoin on this date. */
const SHARED_DATE = '2026-06-01';

async function listSharedDateSides() {
  const transactions = await listTransactions(getUser('ada'));
  return new Map(groupByDateInOrder(transactions)).get(SHARED_DATE)?.map(({ side }) => side);
}

it("reads release 1's transactions as USD trades without a fee", async () => {
  expect(await listTransactions(getUser('ada'))).toContainEqual(
    expect.objectContaining({
      kind: 'trade',
      price: '2500.5',
      currency: 'USD',
      priceUsd: '2500.5',
      fee: '0',
    }),
  );
});

it('keeps their buys before their sells within a date', async () => {
  expect(await listSharedDateSides()).toEqual(['buy', 'sell']);
});

it('applies a new buy of that date after them', async () => {
  await addTransaction(getUser('ada'), { coinId: 'bitcoin', date: SHARED_DATE });
  expect(await listSharedDateSides()).toEqual(['buy', 'sell', 'buy']);
});
