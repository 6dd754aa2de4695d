import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { findTrackedCoinIds } from '../../src/features/markets/trackedCoins.js';
import { coins } from '../../src/features/markets/tables.js';
import { MAX_TRANSACTION_COUNT } from '../../src/features/portfolio/limits.js';
import { insertTransactionRows } from '../../src/features/portfolio/repository.js';
import { transactionPageSchema } from '../../src/features/portfolio/schemas.js';
import { createPlainTrade } from '../../src/features/portfolio/transactionFields.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { addTransaction, listTransactions, putTransaction } from './portfolioRequests.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '3000' });
  user = await server.createUser();
});

describe('the holding rule', () => {
  it('refuses a sell of 3 after a buy of 2, and keeps the buy', async () => {
    await addTransaction(user, { quantity: '2' });
    expect(await putTransaction(user, { side: 'sell', quantity: '3' })).toMatchObject({
      status: 409,
      body: { code: 'sell_exceeds_holding' },
    });
    expect(await listTransactions(user)).toMatchObject([{ side: 'buy', quantity: '2' }]);
  });

  it('accepts sells of 0.1 and 0.2 after a buy of 0.3', async () => {
    await addTransaction(user, { quantity: '0.3' });
    await addTransaction(user, { side: 'sell', quantity: '0.1' });
    expect((await putTransaction(user, { side: 'sell', quantity: '0.2' })).status).toBe(200);
  });

  it('refuses a sell dated before its buy', async () => {
    await addTransaction(user, { date: '2024-03-10' });
    expect((await putTransaction(user, { side: 'sell', date: '2024-03-05' })).status).toBe(409);
  });

  it('refuses to delete a buy that a later sell needs, and says why', async () => {
    const buyId = await addTransaction(user);
    await addTransaction(user, { side: 'sell', date: '2024-04-01' });
    expect((await user.delete(`/v1/transactions/${buyId}`)).body).toEqual({
      code: 'buy_needed_by_sell',
      message: 'Your ETH sell on 1 April 2024 needs this buy. Edit or delete that sell first.',
    });
    expect(await listTransactions(user)).toHaveLength(2);
  });

  it.each([{ quantity: '0.5' }, { date: '2024-04-02' }, { coinId: 'bitcoin' }, { side: 'sell' as const }])(
    'refuses the edit %o of a buy that a later sell needs',
    async (change) => {
      const buyId = await addTransaction(user);
      await addTransaction(user, { side: 'sell', date: '2024-04-01' });
      const transactions = await listTransactions(user);
      expect((await putTransaction(user, change, buyId)).status).toBe(409);
      expect(await listTransactions(user)).toEqual(transactions);
    },
  );

  it('accepts only one of several concurrent sells of the whole holding', async () => {
    await addTransaction(user);
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => putTransaction(user, { side: 'sell' })),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('repeated writes', () => {
  it('stores one transaction for a write sent twice', async () => {
    const [id, writeId] = [randomUUID(), randomUUID()];
    await putTransaction(user, {}, id, writeId);
    expect((await putTransaction(user, {}, id, writeId)).body).toMatchObject({
      revision: 1,
      isApplied: false,
    });
    expect(await listTransactions(user)).toHaveLength(1);
  });

  it('does not restore a deleted transaction when its first write arrives again', async () => {
    const [id, writeId] = [randomUUID(), randomUUID()];
    await putTransaction(user, {}, id, writeId);
    await user.delete(`/v1/transactions/${id}`);
    await putTransaction(user, {}, id, writeId);
    expect(await listTransactions(user)).toEqual([]);
  });

  it('applies a refused writeId once its cause is gone', async () => {
    const [id, writeId] = [randomUUID(), randomUUID()];
    await putTransaction(user, { side: 'sell' }, id, writeId);
    await addTransaction(user);
    expect((await putTransaction(user, { side: 'sell' }, id, writeId)).body).toMatchObject({
      revision: 2,
      isApplied: true,
    });
  });
});

describe('validation', () => {
  it("accepts a date that has begun in the user's time zone only", async () => {
    server.clock.set('2027-03-10T20:00:00Z');
    const aucklandUser = await server.createUser({ timeZone: 'Pacific/Auckland' });
    await addTransaction(aucklandUser, { date: '2027-03-11' });
    expect(await listTransactions(aucklandUser)).toMatchObject([{ date: '2027-03-11' }]);
  });

  it("refuses a date after the user's today", async () => {
    server.clock.set('2027-03-10T20:00:00Z');
    expect((await putTransaction(user, { date: '2027-03-11' })).body.code).toBe('transaction_date_in_future');
  });

  it.each([
    [{ quantity: '0' }, 400],
    [{ priceUsd: '-1' }, 400],
    [{ date: '2024-02-30' }, 400],
    [{ date: '0000-01-01' }, 422],
    [{ note: 'x'.repeat(201) }, 400],
    [{ coinId: 'unknown' }, 404],
  ])('refuses %o with status %i', async (fields, status) => {
    expect((await putTransaction(user, fields)).status).toBe(status);
  });

  /** Resolves to the id of one of the transactions. */
  async function fillPortfolio() {
    const id = await addTransaction(user);
    const row = createPlainTrade({
      coinId: 'bitcoin',
      side: 'buy',
      quantity: '1',
      priceUsd: '1',
      date: '2024-01-01',
    });
    await insertTransactionRows(
      server.database,
      user.id,
      Array.from({ length: MAX_TRANSACTION_COUNT - 1 }, () => row),
    );
    return id;
  }

  it('refuses a new transaction at the limit', async () => {
    await fillPortfolio();
    expect((await putTransaction(user)).body).toEqual({
      code: 'portfolio_full',
      message: 'A portfolio can hold up to 20,000 transactions.',
    });
  });

  it('accepts an edit at the limit', async () => {
    const id = await fillPortfolio();
    expect((await putTransaction(user, { quantity: '2' }, id)).status).toBe(200);
  });
});

it("leaves a user's transaction untouched by another user's writes to the same id", async () => {
  const id = await addTransaction(user, { note: 'mine' });
  const otherUser = await server.createUser();
  await putTransaction(otherUser, { note: 'theirs' }, id);
  await otherUser.delete(`/v1/transactions/${id}`);
  expect(await listTransactions(user)).toMatchObject([{ note: 'mine' }]);
  expect(await listTransactions(otherUser)).toEqual([]);
});

it('lists every transaction once across pages', async () => {
  const ids = [await addTransaction(user), await addTransaction(user), await addTransaction(user)];
  const firstPage = transactionPageSchema.parse((await user.get('/v1/transactions?limit=2')).body);
  const lastPage = transactionPageSchema.parse(
    (await user.get(`/v1/transactions?limit=2&cursor=${firstPage.nextCursor}`)).body,
  );
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(ids.sort());
  expect(lastPage).toMatchObject({ nextCursor: null, revision: 3 });
});

it('keeps polling held and watched coins after they leave the list', async () => {
  await publishPrices(server, { solana: '100' });
  await addTransaction(user);
  await user.put('/v1/watchlist/items/solana');
  await server.database.update(coins).set({ rank: null });
  expect((await findTrackedCoinIds(server.dependencies)).sort()).toEqual(['ethereum', 'solana']);
});
