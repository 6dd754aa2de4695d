import { describe, expect, it } from 'vitest';
import { MAX_IMPORT_BYTES } from '../../src/features/portfolio/limits.js';
import { addTransaction, listTransactions } from '../portfolio/portfolioRequests.js';
import {
  createBinanceCsv,
  createCoinbaseCsv,
  createImportBody,
  createSheetCsv,
  importCsv,
  previewCsv,
  previewHoldings,
} from './importRequests.js';
import { useImportServer } from './useImportServer.js';

const { server, user } = useImportServer();

describe('a preview', () => {
  it('stores nothing', async () => {
    await previewCsv(user, createSheetCsv('2024-01-16,buy,BTC,1,100,'));
    expect(await listTransactions(user)).toEqual([]);
  });

  it('lists the whole portfolio after the import, by name', async () => {
    await addTransaction(user, { coinId: 'ethereum', quantity: '2' });
    expect((await previewCsv(user, createSheetCsv('2024-01-16,buy,BTC,0.5,100,'))).holdingsAfter).toEqual([
      { coinId: 'bitcoin', name: 'Bitcoin', symbol: 'BTC', quantity: '0.5', quantityBefore: '0' },
      { coinId: 'ethereum', name: 'Ethereum', symbol: 'ETH', quantity: '2', quantityBefore: '2' },
    ]);
  });

  it('lists each skipped row with its line, reason, date, coin and quantity', async () => {
    const csv = createSheetCsv(
      '2024-01-16,lend,BTC,1,1,',
      '2024-01-17,sell,NOPE,2,1,',
      '2999-01-01,buy,BTC,3,1,',
    );
    expect((await previewCsv(user, csv)).skippedRows).toMatchObject([
      { line: 2, reason: 'not_a_trade', date: '2024-01-16', symbol: 'BTC', quantity: '1' },
      { line: 3, reason: 'unknown_coin', date: '2024-01-17', symbol: 'NOPE', quantity: '-2' },
      { line: 4, reason: 'future_date', date: '2999-01-01', symbol: 'BTC', quantity: '3' },
    ]);
  });

  it('shortens a long note and reports it', async () => {
    const csv = createSheetCsv(`2024-03-10,buy,ETH,1,100,${'😀'.repeat(150)}`);
    expect((await previewCsv(user, csv)).shortenedNoteCount).toBe(1);
  });

  it.each([
    ['25 MB', 'a'.repeat(MAX_IMPORT_BYTES + 1)],
    ['25 MB', 'a'.repeat(1.1 * MAX_IMPORT_BYTES)],
    ['20,000 rows', createSheetCsv(...Array.from({ length: 20_001 }, () => '2024-03-10,buy,ETH,1,100,'))],
  ])('names the limit of %s for a file over it (case %#)', async (limit, csv) => {
    expect(await user.post('/v1/portfolio/import-previews', createImportBody(csv))).toMatchObject({
      status: 413,
      text: expect.stringContaining(limit),
    });
  });

  it('refuses more JSON values than valid answers can have', async () => {
    const body = { fileBase64: '', answers: { prices: Array.from({ length: 60_000 }, () => ({})) } };
    expect((await user.post('/v1/portfolio/import-previews', body)).body).toMatchObject({
      code: 'invalid_request',
      fields: ['answers'],
    });
  });
});

describe('a conversion', () => {
  const buy = 'a,2024-01-10 10:00:00 UTC,Buy,ETH,1,USD,$2000,,';

  it('is left out whole when its line is excluded', async () => {
    const csv = createCoinbaseCsv(
      buy,
      'b,2024-01-16 10:00:00 UTC,Convert,ETH,-1,USD,$2100,,Converted 1 ETH to 0.05 BTC',
    );
    expect(await previewCsv(user, csv, { excludedLines: [3] })).toMatchObject({
      holdingsAfter: [{ coinId: 'ethereum', quantity: '1' }],
      excludedRows: [{ coinId: 'ethereum' }, { coinId: 'bitcoin' }],
    });
  });

  it('is left out whole when its received coin is unknown', async () => {
    const csv = createCoinbaseCsv(
      buy,
      'b,2024-01-16 10:00:00 UTC,Convert,ETH,-1,USD,$2100,,Converted 1 ETH to 5 NOPE',
    );
    expect(await previewHoldings(user, csv)).toEqual({ ethereum: '1' });
  });
});

describe('a UTC time', () => {
  it("takes the user's date, so this evening's trade in Los Angeles is not in the future", async () => {
    server.clock.set('2027-01-07T04:00:00Z');
    const localUser = await server.createUser({ timeZone: 'America/Los_Angeles' });
    await importCsv(localUser, createBinanceCsv('2027-01-07 03:30:00,BTCUSDT,BUY,60000,1BTC,60000USDT,'));
    expect(await listTransactions(localUser)).toMatchObject([{ date: '2027-01-06', time: '19:30:00' }]);
  });
});

describe('a commit', () => {
  it('stores a shortened note', async () => {
    await importCsv(user, createSheetCsv(`2024-03-10,buy,ETH,1,100,${'😀'.repeat(150)}`));
    expect(await listTransactions(user)).toMatchObject([{ note: `${'😀'.repeat(99)}…` }]);
  });

  it('stores a row whose overlong id is cut inside a surrogate pair', async () => {
    await importCsv(
      user,
      createCoinbaseCsv(`a${'😀'.repeat(150)},2024-01-10 10:00:00 UTC,Buy,ETH,1,USD,$2000,,`),
    );
    expect(await listTransactions(user)).toHaveLength(1);
  });

  it('is refused when the portfolio changed after the preview', async () => {
    await addTransaction(user);
    const body = {
      ...createImportBody(createSheetCsv('2024-03-10,buy,ETH,1,100,', '2024-03-11,buy,ETH,1,100,')),
      expectedAddedCount: 2,
    };
    expect((await user.post('/v1/portfolio/imports', body)).body).toMatchObject({
      code: 'import_preview_outdated',
    });
    expect(await listTransactions(user)).toHaveLength(1);
  });

  it('adds the rows once when it is sent twice at the same time', async () => {
    const body = { ...createImportBody(createSheetCsv('2024-03-10,buy,ETH,1,100,')), expectedAddedCount: 1 };
    const responses = await Promise.all([
      user.post('/v1/portfolio/imports', body),
      user.post('/v1/portfolio/imports', body),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listTransactions(user)).toHaveLength(1);
  });
});

describe('a file of an unknown format', () => {
  const csv = 'When;What;How many;Paid\n16.01.2024;BTC;0,5;20.000,00';

  it('lists its columns with their first values', async () => {
    const { body } = await user.post('/v1/portfolio/import-columns', createImportBody(csv));
    expect(body.columns[2]).toEqual({ name: 'How many', samples: ['0,5'], suggestedField: null });
  });

  it('is imported with the columns that the user maps', async () => {
    await importCsv(user, csv, { columnFields: ['date', 'asset', 'quantity', 'total'], currency: 'EUR' });
    expect(await listTransactions(user)).toMatchObject([
      { coinId: 'bitcoin', quantity: '0.5', price: '40000', currency: 'EUR' },
    ]);
  });
});
