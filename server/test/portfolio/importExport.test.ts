import { beforeEach, describe, expect, it } from 'vitest';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { importPreviewSchema, type ImportAnswers } from '../../src/features/portfolio/import/schemas.js';
import { MAX_IMPORT_BYTES } from '../../src/features/portfolio/limits.js';
import { portfolioExportSchema } from '../../src/features/portfolio/schemas.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { addTransaction, listTransactions } from './portfolioRequests.js';

const server = useTestServer();
let user: TestUser;

const createCsv = (...rows: string[]) => ['Date,Side,Symbol,Quantity,Price USD,Note', ...rows].join('\n');
const createBinanceCsv = (...rows: string[]) =>
  ['Date(UTC),Pair,Side,Price,Executed,Amount', ...rows].join('\n');
const createBody = (csv: string, answers?: ImportAnswers) => ({
  fileBase64: Buffer.from(csv).toString('base64'),
  answers,
});
const exportCsv = async () => portfolioExportSchema.parse((await user.get('/v1/portfolio/export')).body).csv;

async function previewCsv(csv: string, answers?: ImportAnswers) {
  return importPreviewSchema.parse(
    (await user.post('/v1/portfolio/import-previews', createBody(csv, answers))).body,
  );
}

async function importCsv(csv: string, answers?: ImportAnswers) {
  const expectedAddedCount = (await previewCsv(csv, answers)).addedRows.length;
  return user.post('/v1/portfolio/imports', { ...createBody(csv, answers), expectedAddedCount });
}

beforeEach(async () => {
  await publishPrices(server, {
    bitcoin: '60000',
    ethereum: '3000',
    toncoin: { symbol: 'TON', name: 'Toncoin' },
    tokamak: { symbol: 'TON', name: 'Tokamak Network' },
  });
  user = await server.createUser();
});

describe('export', () => {
  it('imports back to an identical portfolio', async () => {
    await addTransaction(user, { quantity: '1.234', note: '=1+1' });
    await addTransaction(user, {
      coinId: 'tokamak',
      priceUsd: '0',
      note: 'a, "b"\r\nç; 😀',
      isPriceEstimated: true,
    });
    await addTransaction(user, { side: 'sell', quantity: '0.00000001', note: "'@quoted" });
    const listFields = async () =>
      (await listTransactions(user)).map(({ id: _id, ...fields }) => JSON.stringify(fields)).sort();
    const [csv, expectedFields] = [await exportCsv(), await listFields()];

    user = await server.createUser();
    await importCsv(csv);
    expect(await listFields()).toEqual(expectedFields);
  });

  it('writes a formula note as text', async () => {
    await addTransaction(user, { note: '=1+1' });
    expect(await exportCsv()).toContain(",'=1+1\r\n");
  });
});

describe('import', () => {
  it('stores nothing for a preview', async () => {
    expect((await previewCsv(createCsv('2024-01-16,buy,BTC,1,100,'))).addedRows).toHaveLength(1);
    expect(await listTransactions(user)).toEqual([]);
  });

  it('keeps identical rows, and adds nothing when the file is imported again', async () => {
    const csv = createCsv('2024-01-16,buy,BTC,1,100,', '2024-01-16,buy,BTC,1.0,100.00,');
    await importCsv(csv);
    expect(await previewCsv(csv)).toMatchObject({ addedRows: [], existingRows: [{ line: 2 }, { line: 3 }] });
    await importCsv(csv);
    expect(await listTransactions(user)).toHaveLength(2);
  });

  it('adds only the surplus when the file has more copies of a row than are stored', async () => {
    await addTransaction(user, { quantity: '1.50' });
    const row = '2024-03-10,buy,ETH,1.5,100,';
    expect(await previewCsv(createCsv(row, row))).toMatchObject({
      existingRows: [{ line: 2 }],
      addedRows: [{ line: 3 }],
    });
  });

  it('lists each row that is not taken with its line and reason', async () => {
    const csv = createCsv(
      '2024-02-01,sell,BTC,1,1,',
      '2024-01-16,buy,BTC,1,1,',
      '2024-03-01,sell,BTC,1,1,',
      '2024-01-16,deposit,BTC,1,1,',
      '2024-01-16,buy,NOPE,1,1,',
      '2999-01-01,buy,BTC,1,1,',
    );
    expect((await previewCsv(csv)).skippedRows.map(({ line, reason }) => [line, reason])).toEqual([
      [4, 'uncovered_sell'],
      [5, 'transfer'],
      [6, 'unknown_coin'],
      [7, 'future_date'],
    ]);
  });

  it('refuses to commit until a shared symbol is answered', async () => {
    const csv = createCsv('2024-01-16,buy,TON,1,5,');
    expect((await previewCsv(csv)).coinQuestions[0]?.options).toHaveLength(2);
    expect((await importCsv(csv)).body).toMatchObject({ code: 'import_needs_answers' });
    await importCsv(csv, { coinChoices: [{ symbol: 'TON', coinId: 'tokamak' }] });
    expect(await listTransactions(user)).toMatchObject([{ coinId: 'tokamak' }]);
  });

  it('commits nothing when the portfolio changed after the preview', async () => {
    await addTransaction(user);
    const body = {
      ...createBody(createCsv('2024-03-10,buy,ETH,1,100,', '2024-03-11,buy,ETH,1,100,')),
      expectedAddedCount: 2,
    };
    expect((await user.post('/v1/portfolio/imports', body)).body).toMatchObject({
      code: 'import_preview_outdated',
    });
    expect(await listTransactions(user)).toHaveLength(1);
  });

  it('adds the rows once for two concurrent commits', async () => {
    const body = { ...createBody(createCsv('2024-03-10,buy,ETH,1,100,')), expectedAddedCount: 1 };
    await Promise.all([user.post('/v1/portfolio/imports', body), user.post('/v1/portfolio/imports', body)]);
    expect(await listTransactions(user)).toHaveLength(1);
  });

  it('shortens a long note and reports it', async () => {
    const csv = createCsv(`2024-03-10,buy,ETH,1,100,${'😀'.repeat(150)}`);
    expect((await previewCsv(csv)).shortenedNoteCount).toBe(1);
    await importCsv(csv);
    expect(await listTransactions(user)).toMatchObject([{ note: `${'😀'.repeat(99)}…` }]);
  });

  it.each([
    ['25 MB', 'a'.repeat(MAX_IMPORT_BYTES + 1)],
    ['25 MB', 'a'.repeat(1.1 * MAX_IMPORT_BYTES)],
    ['20,000 rows', createCsv(...Array.from({ length: 20_001 }, () => '2024-03-10,buy,ETH,1,100,'))],
  ])('names the limit of %s for a file over it (case %#)', async (limit, csv) => {
    const { status, text } = await user.post('/v1/portfolio/import-previews', createBody(csv));
    expect([status, text]).toEqual([413, expect.stringContaining(limit)]);
  });
});

describe('a trade priced in another currency', () => {
  const euroCsv = createBinanceCsv('2024-01-16 10:00:00,ETHEUR,BUY,2300,2ETH,4600EUR');
  const storePrice = (time: string, priceUsd: string) =>
    insertPricePoints(server.database, [{ coinId: 'ethereum', timeMs: Date.parse(time), priceUsd }]);

  beforeEach(() => storePrice('2024-01-16T00:00:00Z', '2500'));

  it("is offered at the date's stored price, marked as estimated", async () => {
    expect((await previewCsv(euroCsv)).addedRows).toMatchObject([
      { priceUsd: '2500', isPriceEstimated: true },
    ]);
  });

  it('is skipped when the user declines estimates', async () => {
    expect(await previewCsv(euroCsv, { skipEstimated: true })).toMatchObject({
      addedRows: [],
      skippedRows: [{ reason: 'estimate_declined' }],
    });
  });

  it('is skipped when its date has no stored price', async () => {
    expect((await previewCsv(euroCsv.replace('01-16', '01-20'))).skippedRows).toMatchObject([
      { reason: 'no_stored_price', missingPrice: { coinId: 'ethereum', date: '2024-01-20' } },
    ]);
  });

  it('takes the price that the user enters for a date without a stored one', async () => {
    const prices = [{ coinId: 'ethereum', date: '2024-01-20', priceUsd: '2470.50' }];
    await importCsv(euroCsv.replace('01-16', '01-20'), { prices });
    expect(await listTransactions(user)).toMatchObject([{ priceUsd: '2470.5', isPriceEstimated: true }]);
  });

  it('is not added again after the stored price has changed', async () => {
    await importCsv(euroCsv);
    await storePrice('2024-01-16T12:00:00Z', '2550');
    expect((await previewCsv(euroCsv)).addedRows).toEqual([]);
  });

  it('also records the coin that was paid, at the same value', async () => {
    const csv = createBinanceCsv(
      '2024-01-16 10:00:00,ETHBTC,BUY,0.05,2ETH,0.1BTC',
      '2024-01-10 10:00:00,BTCUSDT,BUY,45000,1BTC,45000USDT',
    );
    expect((await previewCsv(csv)).addedRows).toMatchObject([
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
});
