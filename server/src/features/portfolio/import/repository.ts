import { and, eq, getTableColumns, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { selectStatistic } from '../../markets/coinRepository.js';
import { coins } from '../../markets/tables.js';
import { transactions } from '../tables.js';
import type { KnownCoin } from './resolveCoins.js';
import { importRecords, type ImportRecord } from './tables.js';

const { userId: _userId, ...recordColumns } = getTableColumns(importRecords);

/** In rank order, with unlisted coins last. */
export function findKnownCoins(database: Database): Promise<KnownCoin[]> {
  const { id, symbol, name, rank, priceUsd } = coins;
  return database
    .select({
      ...{ id, symbol, name, rank, priceUsd },
      allTimeLowUsd: selectStatistic('allTimeLowUsd'),
      allTimeHighUsd: selectStatistic('allTimeHighUsd'),
      change1yPct: selectStatistic('change1yPct'),
    })
    .from(coins)
    .orderBy(rank, id);
}

export function findImportRecords(database: Database, userId: string): Promise<ImportRecord[]> {
  return database.select(recordColumns).from(importRecords).where(eq(importRecords.userId, userId));
}

export async function upsertImportRecords(
  database: Database,
  userId: string,
  records: ImportRecord[],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO ${importRecords} (user_id, transaction_id, source, identity, row_id)
    SELECT ${userId}, "transactionId", source, identity, "rowId"
    FROM json_to_recordset(${JSON.stringify(records)}::json)
      AS record ("transactionId" uuid, source text, identity text, "rowId" text)
    ON CONFLICT (user_id, transaction_id, source) DO UPDATE SET identity = excluded.identity, row_id = excluded.row_id`);
}

export async function deleteTransactionRows(
  database: Database,
  userId: string,
  ids: string[],
): Promise<void> {
  await database
    .delete(transactions)
    .where(and(eq(transactions.userId, userId), sql`${transactions.id} = ANY(${sql.param(ids)}::uuid[])`));
}

export async function deleteOrphanedRecords(database: Database, userId: string): Promise<void> {
  const ownTransaction = database
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), eq(transactions.id, importRecords.transactionId)));
  await database
    .delete(importRecords)
    .where(and(eq(importRecords.userId, userId), notExists(ownTransaction)));
}
