import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { coins } from '../markets/tables.js';
import { FIRST_ENTRY_NUMBER } from './limits.js';
import type { QuantityFields } from './quantities.js';
import type { Transaction, TransactionFields } from './schemas.js';
import { portfolioRevisions, transactions } from './tables.js';

const { userId: _userId, ...transactionColumns } = getTableColumns(transactions);
const { id, coinId, side, kind, isExternal, quantity, fee, feeCoinId, date, time, entryNumber } =
  transactions;
const quantityColumns = {
  id,
  coinId,
  side,
  kind,
  isExternal,
  quantity,
  fee,
  feeCoinId,
  date,
  time,
  entryNumber,
};

const matchUser = (userId: string) => eq(transactions.userId, userId);
const matchTransaction = (userId: string, transactionId: string) =>
  and(matchUser(userId), eq(id, transactionId));

export async function getPortfolioRevision(database: Database, userId: string): Promise<number> {
  const [row] = await database.select().from(portfolioRevisions).where(eq(portfolioRevisions.userId, userId));
  return row?.revision ?? 0;
}

export async function incrementRevision(database: Database, userId: string): Promise<void> {
  await database
    .insert(portfolioRevisions)
    .values({ userId, revision: 1 })
    .onConflictDoUpdate({
      target: portfolioRevisions.userId,
      set: { revision: sql`${portfolioRevisions.revision} + 1` },
    });
}

export const countTransactions = (database: Database, userId: string) =>
  database.$count(transactions, matchUser(userId));

export async function findTransaction(
  database: Database,
  userId: string,
  transactionId: string,
): Promise<Transaction | undefined> {
  const [row] = await database
    .select(transactionColumns)
    .from(transactions)
    .where(matchTransaction(userId, transactionId));
  return row;
}

export function findTransactionsAfter(
  database: Database,
  userId: string,
  afterId: string | undefined,
  limit: number,
): Promise<Transaction[]> {
  return database
    .select(transactionColumns)
    .from(transactions)
    .where(and(matchUser(userId), afterId ? gt(id, afterId) : undefined))
    .orderBy(id)
    .limit(limit);
}

/** Oldest date first, and in the order of entry within a date. */
export function findAllTransactions(database: Database, userId: string) {
  return database
    .select({ ...transactionColumns, symbol: coins.symbol })
    .from(transactions)
    .innerJoin(coins, eq(coins.id, coinId))
    .where(matchUser(userId))
    .orderBy(date, entryNumber, id);
}

/** The transactions that affect the holding of `affectedCoinId`, or all of them without it. */
export function findQuantityRows(
  database: Database,
  userId: string,
  affectedCoinId?: string,
): Promise<QuantityFields[]> {
  return database
    .select(quantityColumns)
    .from(transactions)
    .where(
      and(
        matchUser(userId),
        affectedCoinId === undefined
          ? undefined
          : or(eq(coinId, affectedCoinId), eq(feeCoinId, affectedCoinId)),
      ),
    );
}

export async function updateTransactionRow(
  database: Database,
  userId: string,
  transactionId: string,
  fields: TransactionFields,
): Promise<void> {
  await database.update(transactions).set(fields).where(matchTransaction(userId, transactionId));
}

export async function deleteTransactionRow(
  database: Database,
  userId: string,
  transactionId: string,
): Promise<Transaction | undefined> {
  const [row] = await database
    .delete(transactions)
    .where(matchTransaction(userId, transactionId))
    .returning(transactionColumns);
  return row;
}

/**
 * A row without an id gets a random one, and rows without an entryNumber follow the user's stored ones in array order.
 * One JSON parameter is several times faster than a VALUES list of 20,000 rows.
 */
export async function insertTransactionRows(
  database: Database,
  userId: string,
  rows: (TransactionFields & Partial<Pick<Transaction, 'id' | 'entryNumber'>>)[],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO ${transactions} (
      id, user_id, coin_id, side, kind, is_external, quantity, price, currency, price_usd, is_price_estimated,
      fee, fee_coin_id, fee_usd, date, time, note, entry_number)
    SELECT
      coalesce(id, gen_random_uuid()), ${userId}, "coinId", side, kind, "isExternal", trim_scale(quantity),
      trim_scale(price), currency, trim_scale("priceUsd"), "isPriceEstimated",
      trim_scale(fee), "feeCoinId", trim_scale("feeUsd"), date, time, note,
      coalesce("entryNumber", ordinality + (
        SELECT greatest(max(entry_number), ${FIRST_ENTRY_NUMBER - 1}) FROM ${transactions} WHERE user_id = ${userId}))
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(rows)}::json) AS (
      id uuid, "coinId" text, side text, kind text, "isExternal" boolean, quantity numeric, price numeric,
      currency text, "priceUsd" numeric, "isPriceEstimated" boolean, fee numeric, "feeCoinId" text, "feeUsd" numeric,
      date date, time time, note text, "entryNumber" integer)) WITH ORDINALITY AS new_row`);
}
