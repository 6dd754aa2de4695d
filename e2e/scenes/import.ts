import { randomUUID } from 'node:crypto';
import type { AppDriver } from '../support/AppDriver';
import { chooseCsvFile, openImport } from '../support/import';
import type { Scenes } from '../support/scenes';

const COINBASE_CSV = [
  'ID,Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Fees and/or Spread,Notes',
  'a,2025-03-04 10:00:00 UTC,Buy,BTC,0.05,EUR,€79000,€14.90,',
  'b,2025-03-09 18:20:00 UTC,Convert,BTC,-0.01,EUR,€78000,,Converted 0.01 BTC to 0.39 ETH',
  'c,2025-04-01 02:00:00 UTC,Staking Income,ETH,0.00125,EUR,€1700,,',
  'd,2025-04-12 09:00:00 UTC,Sell,SOL,-4,EUR,€118,€1.99,',
  'e,2025-05-02 12:00:00 UTC,Send,BTC,-0.02,EUR,€85000,,',
  'f,2025-05-03 12:00:00 UTC,Buy,OLDCOIN,1200,EUR,€0.04,,',
  'g,2021-03-10 10:00:00 UTC,Buy,ADA,12345678901234,SEK,kr9.50,,',
  'h,2025-05-04 12:00:00 UTC,Deposit,EUR,500,EUR,€1,,',
].join('\n');

const UNKNOWN_CSV = [
  'Handelstag;Art;Coin;Stück;Preis;Depot',
  '16.01.2024;Kauf;BTC;0,05;39.200,50;Sparplan',
  '02.02.2024;Kauf;ETH;1,5;2.130,00;Sparplan',
  '20.03.2024;Verkauf;ETH;0,5;3.010,00;',
].join('\n');

async function openFile(app: AppDriver, csv: string, testId: string) {
  await openImport(app);
  await chooseCsvFile(app, csv);
  await app.page.getByTestId(testId).first().waitFor();
}

async function openTab(app: AppDriver, name: RegExp, testId: string) {
  await openFile(app, COINBASE_CSV, 'import-holding');
  await app.page.getByRole('tab', { name }).click();
  await app.page.getByTestId(testId).first().waitFor();
}

export const scenes: Scenes = {
  introduction: openImport,
  holdings: (app) => openFile(app, COINBASE_CSV, 'import-holding'),
  async rows(app) {
    await openTab(app, /^To add/, 'import-row');
    await app.page.getByRole('checkbox', { name: /^Line 4/ }).click();
    await app.page.getByRole('tab', { name: 'To add (6)' }).waitFor();
  },
  async corrected(app) {
    await app.signUp();
    const misreadBuy = {
      coinId: 'ethereum',
      side: 'buy',
      quantity: '39',
      priceUsd: '20',
      date: '2025-03-09',
    };
    await app.sendRequest('PUT', `/v1/transactions/${randomUUID()}`, { ...misreadBuy, entryNumber: 0 });
    await app.acknowledgeCelebrations();
    await app.start();
    await app.navigate('PortfolioImport');
    await chooseCsvFile(app, COINBASE_CSV);
    await app.page.getByText(/^An earlier version misread/).waitFor();
  },
  skipped: (app) => openTab(app, /^Skipped/, 'skipped-row'),
  async price(app) {
    await openTab(app, /^Skipped/, 'skipped-row');
    await app.pressButton(/Enter price/);
    await app.page.getByText('Use this price').click({ trial: true });
  },
  questions: (app) =>
    openFile(app, 'Date;Side;Symbol;Quantity;Price USD\n01/02/2024;buy;SOL;1.250;100', 'import-question'),
  coinQuestion: (app) =>
    openFile(app, 'Date,Side,Symbol,Quantity,Price USD\n2019-05-12,buy,UNI,100,0.5', 'import-question'),
  columns: (app) => openFile(app, UNKNOWN_CSV, 'import-column-0'),
  async columnField(app) {
    await openFile(app, UNKNOWN_CSV, 'import-column-0');
    await app.pressButton(/^Stück/);
    await app.page.getByText('Trading pair').click({ trial: true });
  },
  error: (app) => openFile(app, 'Dear reader', 'import-error'),
};
