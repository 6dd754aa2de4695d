import { beforeEach, describe, expect, it } from 'vitest';
import { listTransactions } from '../portfolio/portfolioRequests.js';
import { publishPrices } from '../support/prices.js';
import {
  createBinanceCsv,
  createCoinbaseCsv,
  createKrakenCsv,
  createSheetCsv,
  importCsv,
  previewCsv,
  previewHoldings,
} from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { server, user } = useImportServer();

const createBinanceBuy = (date: string, symbol: string, price = '1') =>
  `${date} 10:00:00,${symbol}/USDT,BUY,${price},100,,`;

beforeEach(() =>
  publishPrices(server, {
    bitcoin: { priceUsd: '60000', statistics: { change1yPct: 5 } },
    'the-open-network': { symbol: 'GRAM' },
    tokamak: { symbol: 'TON' },
    'terra-luna': { symbol: 'LUNC' },
    'terra-luna-2': { symbol: 'LUNA' },
    'sats-ordinals': { symbol: 'SATS' },
    'polygon-ecosystem-token': { symbol: 'POL' },
    bittorrent: { symbol: 'BTT' },
    mantle: { symbol: 'MNT', statistics: { allTimeLowUsd: 0.3, allTimeHighUsd: 3, change1yPct: 5 } },
    newcomer: { symbol: 'NEW' },
  }),
);

describe('a known ticker', () => {
  it.each([
    ['TON', '2026-09-01', { 'the-open-network': '100' }],
    ['LUNA', '2022-05-12', { 'terra-luna': '100' }],
    ['LUNA', '2022-06-12', { 'terra-luna-2': '100' }],
    ['1000SATS', '2026-09-01', { 'sats-ordinals': '100000' }],
    ['MNT', '2024-09-01', { mantle: '100' }],
  ])("reads Binance's %s on %s", async (symbol, date, expected) => {
    expect(await previewHoldings(user, createBinanceCsv(createBinanceBuy(date, symbol)))).toEqual(expected);
  });

  it("reads Kraken's LUNA as the old coin at any date", async () => {
    expect(
      await previewHoldings(user, createKrakenCsv('T,LUNA/USD,2026-09-01 10:00:00,buy,0.5,50,0,100')),
    ).toEqual({ 'terra-luna': '100' });
  });

  it('keeps the cost through a migration to the successor', async () => {
    const csv = createCoinbaseCsv(
      'a,2023-06-01 10:00:00 UTC,Buy,MATIC,500,USD,$0.90,,',
      'b,2025-10-15 10:00:00 UTC,Asset Migration,MATIC,-500,USD,$0.20,,',
      'c,2025-10-15 12:00:00 UTC,Asset Migration,POL,500,USD,$0.20,,',
    );
    expect((await previewCsv(user, csv)).addedRows).toMatchObject([
      { coinId: 'polygon-ecosystem-token', quantity: '500', price: '0.9' },
    ]);
  });
});

describe('an uncertain ticker', () => {
  it.each([
    ['shared_ticker', createSheetCsv('2026-09-01,buy,TON,1,2,')],
    ['reused_ticker', createBinanceCsv(createBinanceBuy('2021-03-01', 'BTT'))],
    ['impossible_price', createBinanceCsv(createBinanceBuy('2026-09-01', 'MNT', '0.001'))],
    ['impossible_date', createBinanceCsv(createBinanceBuy('2022-09-01', 'NEW'))],
  ])('raises the question %s and adds nothing', async (reason, csv) => {
    expect(await previewCsv(user, csv)).toMatchObject({
      coinQuestions: [{ reason }],
      addedRows: [],
      skippedRows: [{ reason: 'needs_answer' }],
    });
  });

  it('blocks the commit until it is answered', async () => {
    expect((await importCsv(user, createSheetCsv('2026-09-01,buy,TON,1,2,'))).body).toMatchObject({
      code: 'import_needs_answers',
    });
  });

  it('takes the chosen coin', async () => {
    await importCsv(user, createSheetCsv('2026-09-01,buy,TON,1,2,'), {
      coinChoices: [{ symbol: 'TON', coinId: 'tokamak' }],
    });
    expect(await listTransactions(user)).toMatchObject([{ coinId: 'tokamak' }]);
  });

  it('converts old units into those of the confirmed successor, and leaves later rows as they are', async () => {
    const csv = createBinanceCsv(
      createBinanceBuy('2021-03-01', 'BTT'),
      createBinanceBuy('2026-09-01', 'BTT'),
    );
    const coinChoices = [{ symbol: 'BTT (< 2022-01-21)', coinId: 'bittorrent' }];
    expect(await previewHoldings(user, csv, { coinChoices })).toEqual({ bittorrent: '100100' });
  });
});

it.each(['NOPE', 'BTC'])('lets the user choose any coin for %s', async (symbol) => {
  const coinChoices = [{ symbol, coinId: 'mantle' }];
  expect(
    await previewHoldings(user, createSheetCsv(`2026-09-01,buy,${symbol},1,2,`), { coinChoices }),
  ).toEqual({ mantle: '1' });
});
