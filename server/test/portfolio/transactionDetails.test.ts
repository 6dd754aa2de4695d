import { beforeEach, describe, expect, it } from 'vitest';
import { upsertRates } from '../../src/features/markets/exchangeRates/repository.js';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { addTransaction, listTransactions, putTransaction } from './portfolioRequests.js';

const server = useTestServer();
let user: TestUser;

const EURO_BUY = {
  coinId: 'bitcoin',
  priceUsd: undefined,
  price: '50000',
  currency: 'EUR',
  date: '2021-03-13',
} as const;

const storeClosingPrice = (coinId: string, priceUsd: string) =>
  insertPricePoints(server.database, [{ coinId, timeMs: Date.parse('2024-03-10T23:00:00Z'), priceUsd }]);

beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  await publishPrices(server, { bitcoin: '60000', ethereum: '3000' });
  user = await server.createUser();
});

describe('a price in another currency', () => {
  it("converts a Saturday's price at Friday's rate and keeps what was paid", async () => {
    expect((await putTransaction(user, EURO_BUY)).body.transaction).toMatchObject({
      price: '50000',
      currency: 'EUR',
      priceUsd: '59665',
    });
  });

  it('converts the fee at the same rate', async () => {
    expect((await putTransaction(user, { ...EURO_BUY, fee: '100' })).body.transaction.feeUsd).toBe('119.33');
  });

  it("converts at the feed's rate after the reference rates end", async () => {
    await upsertRates(server.database, [{ currency: 'TRY', date: '2027-03-01', unitsPerUsd: '50' }]);
    const { body } = await putTransaction(user, { ...EURO_BUY, currency: 'TRY', date: '2027-03-05' });
    expect(body.transaction.priceUsd).toBe('1000');
  });

  it("keeps priceUsd when the note is edited after the day's rate has moved", async () => {
    await upsertRates(server.database, [{ currency: 'EUR', date: '2027-03-10', unitsPerUsd: '0.8' }]);
    const id = await addTransaction(user, { ...EURO_BUY, date: '2027-03-10' });
    await upsertRates(server.database, [{ currency: 'EUR', date: '2027-03-10', unitsPerUsd: '0.9' }]);
    await user.patch(`/v1/transactions/${id}`, { changes: { note: 'Gift' } });
    expect(await listTransactions(user)).toMatchObject([{ priceUsd: '62500', note: 'Gift' }]);
  });

  it("keeps the currency, fee and time when the first release's app saves a note", async () => {
    const id = await addTransaction(user, { ...EURO_BUY, fee: '100', time: '09:30' });
    await putTransaction(
      user,
      { coinId: 'bitcoin', priceUsd: '59665', date: '2021-03-13', note: 'Gift' },
      id,
    );
    expect(await listTransactions(user)).toMatchObject([
      { price: '50000', currency: 'EUR', fee: '100', time: '09:30:00', note: 'Gift' },
    ]);
  });
});

describe('a fee in a coin', () => {
  it("is valued at that coin's price of the day", async () => {
    await storeClosingPrice('bitcoin', '70000');
    await addTransaction(user, { coinId: 'bitcoin' });
    const { body } = await putTransaction(user, { fee: '0.001', feeCoinId: 'bitcoin' });
    expect(body.transaction.feeUsd).toBe('70');
  });

  it('is dropped when it is 0', async () => {
    expect(
      (await putTransaction(user, { fee: '0.0', feeCoinId: 'bitcoin' })).body.transaction.feeCoinId,
    ).toBeNull();
  });

  it('is refused when that coin is not held', async () => {
    expect((await putTransaction(user, { fee: '0.001', feeCoinId: 'bitcoin' })).body).toEqual({
      code: 'holding_too_small',
      message: 'You don’t hold enough BTC for this. Your holding would be negative on 10 March 2024.',
    });
  });

  it('prevents the deletion of the buy that it needs', async () => {
    const buyId = await addTransaction(user, { coinId: 'bitcoin' });
    await addTransaction(user, { fee: '0.001', feeCoinId: 'bitcoin' });
    expect((await user.delete(`/v1/transactions/${buyId}`)).status).toBe(409);
  });

  it('is refused when it takes the whole bought quantity', async () => {
    expect((await putTransaction(user, { fee: '1', feeCoinId: 'ethereum' })).body.code).toBe(
      'fee_exceeds_quantity',
    );
  });
});

describe('a request without a price', () => {
  it("gives a reward its day's price, marked as estimated", async () => {
    await storeClosingPrice('ethereum', '3900');
    expect(
      (await putTransaction(user, { kind: 'reward', priceUsd: undefined })).body.transaction,
    ).toMatchObject({
      priceUsd: '3900',
      isPriceEstimated: true,
    });
  });

  it('is refused for a reward whose day has no price', async () => {
    const { body } = await putTransaction(user, { kind: 'reward', priceUsd: undefined });
    expect(body.code).toBe('transaction_price_unknown');
  });

  it('is refused for a trade', async () => {
    expect((await putTransaction(user, { priceUsd: undefined })).body.fields).toEqual(['price']);
  });
});

it.each([
  { kind: 'reward', side: 'sell' },
  { isExternal: true },
  { time: '24:00' },
  { currency: 'JPY' },
  { currency: 'EUR', priceUsd: '100' },
])('refuses %o', async (fields) => {
  expect((await putTransaction(user, fields)).status).toBe(400);
});

it('numbers transactions in the order of entry, and keeps the number through an edit', async () => {
  const firstId = await addTransaction(user, { note: 'first' });
  await addTransaction(user, { note: 'second' });
  await putTransaction(user, { note: 'first', quantity: '2' }, firstId);
  const transactions = (await listTransactions(user)).sort(
    (first, second) => first.entryNumber - second.entryNumber,
  );
  expect(transactions.map(({ note }) => note)).toEqual(['first', 'second']);
});

describe('an edit from a device with an old copy', () => {
  let path: string;

  beforeEach(async () => {
    path = `/v1/transactions/${await addTransaction(user, { quantity: '1' })}`;
    await user.patch(path, { changes: { quantity: '2' }, previous: { quantity: '1' } });
  });

  it("keeps the other device's change to another field", async () => {
    await user.patch(path, { changes: { note: 'Ledger' }, previous: { note: '' } });
    expect(await listTransactions(user)).toMatchObject([{ quantity: '2', note: 'Ledger' }]);
  });

  it('is refused when it changes the same field to another value', async () => {
    const { body } = await user.patch(path, { changes: { quantity: '3' }, previous: { quantity: '1' } });
    expect(body.code).toBe('transaction_conflict');
    expect(await listTransactions(user)).toMatchObject([{ quantity: '2' }]);
  });

  it('is accepted when it makes the same change', async () => {
    const { status } = await user.patch(path, { changes: { quantity: '2.0' }, previous: { quantity: '1' } });
    expect(status).toBe(200);
  });

  it('does not restore a deleted transaction', async () => {
    await user.delete(path);
    expect((await user.patch(path, { changes: { note: 'Ledger' } })).body.code).toBe('transaction_deleted');
    expect(await listTransactions(user)).toEqual([]);
  });
});
