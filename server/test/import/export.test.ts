import { expect, it } from 'vitest';
import { addTransaction, listTransactions } from '../portfolio/portfolioRequests.js';
import type { TestUser } from '../support/testUser.js';
import { createBinanceCsv, exportCsv, importCsv, previewCsv } from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { server, user, storePrice } = useImportServer();

async function listFieldsInOrder(owner: TestUser) {
  const transactions = (await listTransactions(owner)).sort(
    (first, second) => first.entryNumber - second.entryNumber,
  );
  return transactions.map(({ id: _id, entryNumber: _entryNumber, ...fields }) => fields);
}

it('imports back to an identical portfolio', async () => {
  await storePrice('binancecoin', '2024-03-10T12:00:00Z', '500');
  await addTransaction(user, { quantity: '1.234', note: '=1+1' });
  await addTransaction(user, {
    coinId: 'binancecoin',
    priceUsd: '0',
    note: 'a, "b"\r\nç; 😀',
    isPriceEstimated: true,
  });
  await addTransaction(user, { side: 'sell', quantity: '0.00000001', note: "'@quoted" });
  await addTransaction(user, { price: '2750.5', currency: 'EUR', fee: '2.5', time: '17:45:10' });
  await addTransaction(user, { fee: '0.01', feeCoinId: 'binancecoin', time: '09:00:00' });
  await addTransaction(user, { kind: 'reward', quantity: '0.05' });
  await addTransaction(user, { kind: 'transfer', side: 'sell', fee: '0.001', feeCoinId: 'ethereum' });
  await addTransaction(user, { kind: 'transfer', side: 'sell', quantity: '0.5', isExternal: true });
  await addTransaction(user, { coinId: 'tether', kind: 'transfer', priceUsd: '1' });
  const otherUser = await server.createUser({ timeZone: 'Asia/Tokyo' });

  await importCsv(otherUser, await exportCsv(user));

  expect(await listFieldsInOrder(otherUser)).toEqual(await listFieldsInOrder(user));
});

it('adds nothing to the portfolio that it came from', async () => {
  await addTransaction(user);
  await importCsv(user, createBinanceCsv('2024-01-16 10:00:00,BTCUSDT,SELL,40000,1BTC,40000USDT,4USDT'));
  expect((await previewCsv(user, await exportCsv(user))).addedRows).toEqual([]);
});

it('converts a price again that was edited in the file', async () => {
  await addTransaction(user, { price: '50000', currency: 'EUR', date: '2021-03-13' });
  const editedCsv = (await exportCsv(user)).replace(',50000,', ',10000,');
  expect((await previewCsv(user, editedCsv)).addedRows).toMatchObject([
    { price: '10000', priceUsd: '11933' },
  ]);
});

it('writes a formula note as text', async () => {
  await addTransaction(user, { note: '=1+1' });
  expect(await exportCsv(user)).toContain(",'=1+1,");
});

it('imports an export of version 1, with the buys of a date before its sells', async () => {
  await importCsv(
    user,
    '\uFEFFDate,Side,Symbol,Coin ID,Quantity,Price USD,Price estimated,Note\r\n' +
      "2024-03-10,sell,ETH,ethereum,1,3000,no,'=1+1\r\n" +
      '2024-03-10,buy,ETH,ethereum,2,2900,yes,\r\n' +
      '2024-01-02,buy,ETH,ethereum,1.2340,1000,no,\r\n',
  );
  expect(await listFieldsInOrder(user)).toMatchObject([
    { date: '2024-01-02', side: 'buy', quantity: '1.234', priceUsd: '1000' },
    { date: '2024-03-10', side: 'buy', isPriceEstimated: true },
    { date: '2024-03-10', side: 'sell', note: '=1+1' },
  ]);
});
