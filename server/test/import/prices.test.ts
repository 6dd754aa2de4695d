import { describe, expect, it } from 'vitest';
import {
  createBinanceCsv,
  createBinanceLedgerCsv,
  createCoinbaseCsv,
  createKrakenCsv,
  createKrakenLedgerCsv,
  previewCsv,
  previewHoldings,
} from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { user, storePrice } = useImportServer();

it("keeps a price and a fee in euros, and converts them at Friday's rate on a Saturday", async () => {
  const { addedRows } = await previewCsv(
    user,
    createKrakenCsv('T,XXBTZEUR,2021-03-13 10:00:00,buy,50000,50000,100,1'),
  );
  expect(addedRows).toMatchObject([
    {
      price: '50000',
      currency: 'EUR',
      priceUsd: '59665',
      fee: '100',
      feeUsd: '119.33',
      isPriceEstimated: false,
    },
  ]);
});

describe('a currency without exchange rates', () => {
  const csv = createCoinbaseCsv('a,2024-01-16 10:00:00 UTC,Buy,ETH,2,SEK,kr25000,kr500,');

  it("takes the day's price as an estimate, and keeps the fee's share", async () => {
    await storePrice('ethereum', '2024-01-16T00:00:00Z', '2500');
    expect((await previewCsv(user, csv)).addedRows).toMatchObject([
      { priceUsd: '2500', fee: '50', isPriceEstimated: true },
    ]);
  });

  it('is skipped when the user declines estimates', async () => {
    await storePrice('ethereum', '2024-01-16T00:00:00Z', '2500');
    expect(await previewCsv(user, csv, { skipEstimated: true })).toMatchObject({
      addedRows: [],
      skippedRows: [{ reason: 'estimate_declined' }],
    });
  });

  it('is skipped when its date has no stored price', async () => {
    expect((await previewCsv(user, csv)).skippedRows).toMatchObject([
      { reason: 'no_stored_price', missingPrice: { coinId: 'ethereum', date: '2024-01-16' } },
    ]);
  });

  it('takes the price that the user enters', async () => {
    const prices = [{ coinId: 'ethereum', date: '2024-01-16', priceUsd: '2470.50' }];
    expect((await previewCsv(user, csv, { prices })).addedRows).toMatchObject([
      { priceUsd: '2470.5', isPriceEstimated: true },
    ]);
  });
});

describe('an exchange of two coins', () => {
  it('records both at the same value', async () => {
    await storePrice('ethereum', '2024-01-16T00:00:00Z', '2500');
    const csv = createBinanceCsv(
      '2024-01-16 10:00:00,ETHBTC,BUY,0.05,2ETH,0.1BTC,',
      '2024-01-10 10:00:00,BTCUSDT,BUY,45000,1BTC,45000USDT,',
    );
    expect((await previewCsv(user, csv)).addedRows).toMatchObject([
      { line: 2, coinId: 'ethereum', side: 'buy', priceUsd: '2500' },
      {
        line: 2,
        coinId: 'bitcoin',
        side: 'sell',
        quantity: '0.1',
        priceUsd: '50000',
        isPriceEstimated: true,
      },
      { line: 3, coinId: 'bitcoin', side: 'buy', isPriceEstimated: false },
    ]);
  });

  it('takes its value from another row of that day when no price is stored', async () => {
    const csv = createBinanceCsv(
      '2014-01-16 09:00:00,BTCUSDT,BUY,800,1BTC,800USDT,',
      '2014-01-16 10:00:00,ETHBTC,BUY,0.05,2ETH,0.1BTC,',
    );
    expect((await previewCsv(user, csv)).addedRows[1]).toMatchObject({ coinId: 'ethereum', priceUsd: '40' });
  });

  it("takes its value from Bitcoin's shipped history, which closed at 4,841.67 on 12 March 2020", async () => {
    const csv = createBinanceCsv('2020-03-12 10:00:00,ETHBTC,BUY,0.025,4ETH,0.1BTC,');
    expect((await previewCsv(user, csv)).addedRows[0]).toMatchObject({
      priceUsd: '121.04175',
      isPriceEstimated: true,
    });
  });

  it('derives a quantity that the file omits from the value, as an estimate', async () => {
    await storePrice('bitcoin', '2024-01-16T00:00:00Z', '42000');
    const csv = createCoinbaseCsv(
      'a,2024-01-16 10:00:00 UTC,Advanced Trade Sell,ETH,-1,USD,$2100,,Sold 1 ETH for 2100 USD on ETH-BTC',
    );
    expect((await previewCsv(user, csv)).addedRows[1]).toMatchObject({
      coinId: 'bitcoin',
      quantity: '0.05',
      isPriceEstimated: true,
    });
  });
});

it('adds a reward without a known price at 0, and offers to enter one', async () => {
  expect(
    (await previewCsv(user, createBinanceLedgerCsv('2021-01-16 10:00:00,Staking Rewards,ETH,0.5'))).addedRows,
  ).toMatchObject([
    {
      kind: 'reward',
      priceUsd: '0',
      isPriceEstimated: true,
      missingPrice: { coinId: 'ethereum', date: '2021-01-16' },
    },
  ]);
});

it('adds a trade whose second fee is in an unknown coin', async () => {
  const csv = createKrakenLedgerCsv(
    'L1,R1,2024-01-16 10:00:00,trade,ZEUR,-400,1',
    'L2,R1,2024-01-16 10:00:00,trade,XXBT,0.01,0',
    'L3,R1,2024-01-16 10:00:00,trade,KFEE,0,25',
  );
  expect(await previewHoldings(user, csv)).toEqual({ bitcoin: '0.01' });
});

describe('a fee in a coin', () => {
  const csv = createBinanceCsv(
    '2024-01-15 10:00:00,BNBUSDT,BUY,300,1BNB,300USDT,0.001BNB',
    '2024-01-16 10:00:00,ETHUSDT,BUY,2500,2ETH,5000USDT,0.01BNB',
  );

  it("reduces that coin's holding", async () => {
    expect(await previewHoldings(user, csv)).toEqual({ binancecoin: '0.989', ethereum: '2' });
  });

  it("is valued at the trade's price or its day's price", async () => {
    await storePrice('binancecoin', '2024-01-16T00:00:00Z', '320');
    expect((await previewCsv(user, csv)).addedRows.map(({ feeUsd }) => feeUsd)).toEqual(['0.3', '3.2']);
  });
});
