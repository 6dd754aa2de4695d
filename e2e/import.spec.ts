import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { chooseCsvFile, openImport } from './support/import';
import { listTransactions, putTransaction } from './support/portfolio';

test('imports a file after its question is answered', async ({ app, page }) => {
  await openImport(app);
  await chooseCsvFile(
    app,
    'Date;Side;Symbol;Quantity;Price USD;Note\r\n01/02/2024;buy;ETH;1,5;2.300,50;=1+1',
  );
  await app.pressButton(/1 Feb 2024/);
  await app.pressButton('Add 1 transaction');

  await expect(page.getByTestId('import-screen')).toHaveCount(0);
  expect(await listTransactions(app)).toMatchObject([
    { date: '2024-02-01', quantity: '1.5', priceUsd: '2300.5', note: '=1+1' },
  ]);
});

test('imports an unknown file with mapped columns, a searched coin and an unticked row', async ({
  app,
  page,
}) => {
  await openImport(app);
  await chooseCsvFile(
    app,
    'Datum;Coin;Stück;Preis\n16.01.2024;MYCOIN;2;2.300,50\n17.01.2024;BTC;0,5;39.000,00',
  );
  await app.pressButton(/^Stück/);
  await app.pressButton('Quantity');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.pressButton('EUR');
  await app.pressButton('Show preview');
  await page.getByRole('tab', { name: 'To add (1)' }).click();
  await page.getByRole('checkbox', { name: /^Line 3/ }).click();
  await page.getByRole('tab', { name: 'Skipped (1)' }).click();
  await app.pressButton(/Choose coin/);
  await page.getByTestId('coin-option-ethereum').click();
  await page.getByTestId('import-holding').getByText('Ethereum').waitFor();
  await app.pressButton('Add 1 transaction');

  await expect(page.getByTestId('import-screen')).toHaveCount(0);
  expect(await listTransactions(app)).toMatchObject([
    { coinId: 'ethereum', quantity: '2', price: '2300.5', currency: 'EUR' },
  ]);
});

test('finds its own export already there', async ({ app, page }) => {
  await app.signUp();
  await putTransaction(app);
  await app.acknowledgeCelebrations();
  await app.start();
  await app.navigate('Portfolio');
  await app.pressButton('Import and export');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Export CSV/);
  await app.navigate('PortfolioImport');
  await chooseCsvFile(app, await readFile(await (await download).path()));

  await expect(page.getByRole('tab', { name: 'Already there (1)' })).toBeVisible();
  await expect(page.getByText('Nothing to add')).toBeVisible();
});
