import { and, desc, eq, gt, sql, sum } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { coins } from '../markets/tables.js';
import type { QuantityChange } from './balances.js';
import type { Transaction, TransactionFields } from './schemas.js';
import { portfolioRevisions, transactions } from './tables.js';

const { coinId, side, quantity, priceUsd, isPriceEstimated, date, note } = transactions;
const fieldColumns = { coinId, side, quantity, priceUsd, isPriceEstimated, date, note };

const matchUser = (userId: string) => eq(transactions.userId, userId);
const matchTransaction = (userId: string, id: string) => and(matchUser(userId), eq(transactions.id, id));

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

export function findTransactionsAfter(
  database: Database,
  userId: string,
  afterId: string | undefined,
  limit: number,
): Promise<Transaction[]> {
  return database
    .select({ id: transactions.id, ...fieldColumns })
    .from(transactions)
    .where(and(matchUser(userId), afterId ? gt(transactions.id, afterId) : undefined))
    .orderBy(transactions.id)
    .limit(limit);
}

/** Newest first. */
export function findAllTransactions(database: Database, userId: string) {
  return database
    .select({ ...fieldColumns, symbol: coins.symbol })
    .from(transactions)
    .innerJoin(coins, eq(coins.id, coinId))
    .where(matchUser(userId))
    .orderBy(desc(date), desc(side), coinId, quantity, priceUsd, note);
}

/** The bought and the sold quantity of one coin on each date. */
export function findQuantityChanges(
  database: Database,
  userId: string,
  changedCoinId: string,
): Promise<QuantityChange[]> {
  return database
    .select({ side, date, quantity: sum(quantity).mapWith(String) })
    .from(transactions)
    .where(and(matchUser(userId), eq(coinId, changedCoinId)))
    .groupBy(date, side);
}

/** Returns the coin id of the deleted row, if there was one. */
export async function deleteTransactionRow(
  database: Database,
  userId: string,
  id: string,
): Promise<string | undefined> {
  const [row] = await database.delete(transactions).where(matchTransaction(userId, id)).returning({ coinId });
  return row?.coinId;
}

/** A row without an id gets a random one. One JSON parameter is several times faster than a VALUES list of 20,000 rows. */
export async function insertTransactionRows(
  database: Database,
  userId: string,
  rows: (TransactionFields & { id?: string })[],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO ${transactions} (id, user_id, coin_id, side, quantity, price_usd, is_price_estimated, date, note)
    SELECT coalesce(id, gen_random_uuid()), ${userId}, "coinId", side, trim_scale(quantity), trim_scale("priceUsd"), "isPriceEstimated", date, note
    FROM json_to_recordset(${JSON.stringify(rows)}::json)
      AS new_row (id uuid, "coinId" text, side text, quantity numeric, "priceUsd" numeric, "isPriceEstimated" boolean, date date, note text)`);
}
