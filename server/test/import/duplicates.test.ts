import { beforeEach, describe, expect, it } from 'vitest';
import { addTransaction, listTransactions } from '../portfolio/portfolioRequests.js';
import { publishPrices } from '../support/prices.js';
import {
  createBinanceCsv,
  createCoinbaseCsv,
  createKrakenCsv,
  createKrakenLedgerCsv,
  createSheetCsv,
  importCsv,
  previewCsv,
  previewHoldings,
} from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { server, user, storePrice } = useImportServer();

const coinbaseCsv = createCoinbaseCsv('a,2024-01-16 08:00:00 UTC,Buy,ETH,1,EUR,€1700,,');
const krakenCsv = createKrakenCsv('T1,ETH/EUR,2024-01-16 08:00:00,buy,1700,1700,0,1');

async function importSingleTransaction(csv: string): Promise<string> {
  await importCsv(user, csv);
  return String((await listTransactions(user))[0]?.id);
}

describe('by identity', () => {
  it('keeps identical rows, and finds both again', async () => {
    const csv = createSheetCsv('2024-01-16,buy,BTC,1,100,', '2024-01-16,buy,BTC,1.0,100.00,');
    await importCsv(user, csv);
    expect(await previewCsv(user, csv)).toMatchObject({
      addedRows: [],
      existingRows: [{ line: 2 }, { line: 3 }],
    });
  });

  it('recognizes a row whose transaction was edited', async () => {
    const id = await importSingleTransaction(coinbaseCsv);
    await user.patch(`/v1/transactions/${id}`, {
      changes: { coinId: 'bitcoin', quantity: '3', date: '2024-02-01' },
    });
    expect(await previewHoldings(user, coinbaseCsv)).toEqual({ bitcoin: '3' });
  });

  it('offers a row again whose transaction was deleted', async () => {
    await user.delete(`/v1/transactions/${await importSingleTransaction(coinbaseCsv)}`);
    expect((await previewCsv(user, coinbaseCsv)).addedRows).toHaveLength(1);
  });

  it('adds an equal trade from another exchange', async () => {
    await importCsv(user, coinbaseCsv);
    expect(await previewHoldings(user, krakenCsv)).toEqual({ ethereum: '2' });
  });

  it('adds an equal trade with another id', async () => {
    await importCsv(user, krakenCsv);
    expect(await previewHoldings(user, krakenCsv.replace('T1', 'T2'))).toEqual({ ethereum: '2' });
  });

  it("recognizes a trade in the same exchange's ledger", async () => {
    await importCsv(user, krakenCsv);
    const ledgerCsv = createKrakenLedgerCsv(
      'L1,T1,2024-01-16 08:00:00,trade,ZEUR,-1700,0',
      'L2,T1,2024-01-16 08:00:00,trade,XETH,1,0',
    );
    expect((await previewCsv(user, ledgerCsv)).addedRows).toEqual([]);
  });

  it('recognizes an order whose fills were imported', async () => {
    await importCsv(
      user,
      createBinanceCsv(
        '2024-01-16 08:00:01,ETHUSDT,BUY,2000,0.4ETH,800USDT,',
        '2024-01-16 08:00:02,ETHUSDT,BUY,2000,0.6ETH,1200USDT,',
      ),
    );
    const orderCsv =
      'Time,Pair,Side,Executed,Average Price,Trading total,Status\n2024-01-16 08:00:02,ETHUSDT,BUY,1ETH,2000,2000USDT,FILLED';
    expect((await previewCsv(user, orderCsv)).addedRows).toEqual([]);
  });

  it('recognizes a file that a spreadsheet has saved without seconds', async () => {
    await importCsv(user, createBinanceCsv('2024-01-16 08:00:41,ETHUSDT,BUY,2000,1ETH,2000USDT,'));
    const savedCsv = createBinanceCsv('16/01/2024 08:00,ETHUSDT,BUY,2000,1ETH,2000USDT,').replaceAll(
      ',',
      ';',
    );
    expect((await previewCsv(user, savedCsv)).addedRows).toEqual([]);
  });

  it('recognizes a row after its estimated price has changed', async () => {
    const csv = coinbaseCsv.replace('EUR,€', 'SEK,kr');
    await storePrice('ethereum', '2024-01-16T00:00:00Z', '2500');
    await importCsv(user, csv);
    await storePrice('ethereum', '2024-01-16T12:00:00Z', '2550');
    expect((await previewCsv(user, csv)).existingRows).toHaveLength(1);
  });
});

describe('by value', () => {
  it('adds only the surplus when the file has more copies of a row than were entered', async () => {
    await addTransaction(user, { quantity: '1.50' });
    const row = '2024-03-10,buy,ETH,1.5,100,';
    expect(await previewCsv(user, createSheetCsv(row, row))).toMatchObject({
      existingRows: [{ line: 2 }],
      addedRows: [{ line: 3 }],
    });
  });

  it('adds a row that differs from an entered transaction in its price', async () => {
    await addTransaction(user, { date: '2024-01-16', priceUsd: '1800' });
    expect(await previewHoldings(user, coinbaseCsv)).toEqual({ ethereum: '2' });
  });

  it('lets one exchange claim an entered transaction, and adds the trade of the next', async () => {
    await addTransaction(user, { date: '2024-01-16', price: '1700', currency: 'EUR' });
    await importCsv(user, coinbaseCsv);
    expect(await previewHoldings(user, krakenCsv)).toEqual({ ethereum: '2' });
  });
});

describe('transactions that version 1 imported', () => {
  const addImported = (fields: Parameters<typeof addTransaction>[1]) =>
    addTransaction(user, { date: '2024-01-16', entryNumber: fields?.side === 'sell' ? 1 : 0, ...fields });

  it('are recognized under their UTC date and without their fee', async () => {
    await user.patch('/v1/me', { timeZone: 'America/Los_Angeles' });
    await addImported({ priceUsd: '2000' });
    const csv = createBinanceCsv('2024-01-16 02:00:00,ETHUSDT,BUY,2000,1ETH,2000USDT,0.001ETH');
    expect(await previewCsv(user, csv)).toMatchObject({
      addedRows: [],
      existingRows: [{ date: '2024-01-15' }],
    });
  });

  it('are recognized with an estimated price', async () => {
    await addImported({ priceUsd: '2500', isPriceEstimated: true });
    expect((await previewCsv(user, coinbaseCsv)).addedRows).toEqual([]);
  });

  it('gain the stablecoin of a conversion, which version 1 left out', async () => {
    await addImported({ date: '2024-01-01' });
    await addImported({ side: 'sell', priceUsd: '2100' });
    const csv = createCoinbaseCsv(
      'a,2024-01-16 10:00:00 UTC,Convert,ETH,-1,USD,$2100,,Converted 1 ETH to 2100 USDC',
    );
    expect(await previewHoldings(user, csv)).toEqual({ 'usd-coin': '2100' });
  });

  describe('with a decimal comma read as a group separator', () => {
    const csv = createCoinbaseCsv(
      'a,2024-01-16 10:00:00 UTC,Convert,BTC,0.01,USD,60000,,"Converted 0,01 BTC to 0,31250 ETH"',
    );

    beforeEach(async () => {
      await addImported({ coinId: 'bitcoin', date: '2024-01-01' });
      await addImported({ coinId: 'bitcoin', side: 'sell', quantity: '0.01', priceUsd: '60000' });
      await addImported({ quantity: '31250', priceUsd: '0.0192', note: 'Checked' });
    });

    it('are previewed as corrected', async () => {
      expect(await previewCsv(user, csv)).toMatchObject({
        correctedCount: 1,
        holdingsAfter: [{ quantity: '0.99' }, { quantityBefore: '31250', quantity: '0.3125' }],
      });
    });

    it("are replaced once, and keep the user's note", async () => {
      await importCsv(user, csv);
      await importCsv(user, csv);
      expect((await listTransactions(user)).filter(({ coinId }) => coinId === 'ethereum')).toMatchObject([
        { quantity: '0.3125', price: '1920', note: 'Checked' },
      ]);
    });

    it('stay when their row is unticked', async () => {
      expect(await previewHoldings(user, csv, { excludedLines: [2] })).toMatchObject({ ethereum: '31250' });
    });
  });

  it("are converted to a coin's new unit once the user has confirmed the coin", async () => {
    await publishPrices(server, { bittorrent: { symbol: 'BTT', priceUsd: '0.000001' } });
    await addImported({ coinId: 'bittorrent', quantity: '100000', priceUsd: '0.001', date: '2021-03-01' });
    const csv = createBinanceCsv('2021-03-01 10:00:00,BTTUSDT,BUY,0.001,100000BTT,100USDT,');
    const coinChoices = [{ symbol: 'BTT', coinId: 'bittorrent' }];
    expect(await previewHoldings(user, csv, { coinChoices })).toEqual({ bittorrent: '100000000' });
  });

  describe("under a ticker's later owner", () => {
    const csv = createKrakenCsv('T1,LUNA/USD,2024-01-16 08:00:00,buy,0.0001,100,0,1000000');

    beforeEach(async () => {
      await publishPrices(server, {
        'terra-luna': { symbol: 'LUNC', priceUsd: '0.0001' },
        'terra-luna-2': { symbol: 'LUNA', priceUsd: '0.06' },
      });
      await addImported({ coinId: 'terra-luna-2', quantity: '1000000', priceUsd: '0.0001' });
    });

    it('move to the right coin', async () => {
      expect(await previewHoldings(user, csv)).toEqual({ 'terra-luna': '1000000' });
    });

    it('leave an opening balance for a sell that relied on them', async () => {
      await addTransaction(user, { coinId: 'terra-luna-2', side: 'sell', quantity: '10' });
      expect((await previewCsv(user, csv)).addedRows).toMatchObject([
        { coinId: 'terra-luna-2', quantity: '10', addition: 'opening_balance' },
        { coinId: 'terra-luna' },
      ]);
    });
  });
});
