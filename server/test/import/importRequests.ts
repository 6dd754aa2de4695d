import { importPreviewSchema, type ImportAnswers } from '../../src/features/portfolio/import/schemas.js';
import { portfolioExportSchema } from '../../src/features/portfolio/schemas.js';
import type { TestUser } from '../support/testUser.js';

type Client = Pick<TestUser, 'get' | 'post'>;

const createCsvBuilder =
  (header: string) =>
  (...rows: string[]) =>
    [header, ...rows].join('\n');

export const createSheetCsv = createCsvBuilder('Date,Side,Symbol,Quantity,Price USD,Note');
export const createBinanceCsv = createCsvBuilder('Date(UTC),Pair,Side,Price,Executed,Amount,Fee');
export const createBinanceLedgerCsv = createCsvBuilder('UTC_Time,Operation,Coin,Change');
export const createKrakenCsv = createCsvBuilder('txid,pair,time,type,price,cost,fee,vol');
export const createKrakenLedgerCsv = createCsvBuilder('txid,refid,time,type,asset,amount,fee');
export const createCoinbaseCsv = createCsvBuilder(
  'ID,Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Fees and/or Spread,Notes',
);

export const createImportBody = (csv: string, answers?: ImportAnswers) => ({
  fileBase64: Buffer.from(csv).toString('base64'),
  answers,
});

export async function previewCsv(user: Client, csv: string, answers?: ImportAnswers) {
  return importPreviewSchema.parse(
    (await user.post('/v1/portfolio/import-previews', createImportBody(csv, answers))).body,
  );
}

export async function importCsv(user: Client, csv: string, answers?: ImportAnswers) {
  const expectedAddedCount = (await previewCsv(user, csv, answers)).addedRows.length;
  return user.post('/v1/portfolio/imports', { ...createImportBody(csv, answers), expectedAddedCount });
}

/** The quantity of each coin after an import of `csv`, by coin id. */
export async function previewHoldings(user: Client, csv: string, answers?: ImportAnswers) {
  const { holdingsAfter } = await previewCsv(user, csv, answers);
  return Object.fromEntries(holdingsAfter.map(({ coinId, quantity }) => [coinId, quantity]));
}

export const exportCsv = async (user: Client) =>
  portfolioExportSchema.parse((await user.get('/v1/portfolio/export')).body).csv;
