import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { getSingleRow } from '../../db/rows.js';
import { users } from '../accounts/tables.js';
import { INITIAL_CASH_USDT } from './limits.js';
import { mockAccounts, type MockAccountRow } from './tables.js';

const getLockQuery = prepareOnce((database) =>
  database
    .select(getTableColumns(mockAccounts))
    // The user's row is locked first, as account deletion does, so that the two cannot deadlock.
    .from(users)
    .innerJoin(mockAccounts, eq(mockAccounts.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_mock_account'),
);

/** Creates the account if it is missing, and holds its row lock until `transaction` ends. */
export async function lockAccount(transaction: Database, userId: string): Promise<MockAccountRow> {
  const [account] = await getLockQuery(transaction).execute({ userId });
  if (account) return account;
  await transaction
    .insert(mockAccounts)
    .values({ userId, cashUsdt: INITIAL_CASH_USDT })
    .onConflictDoNothing();
  return getSingleRow(await getLockQuery(transaction).execute({ userId }));
}

export async function getAccount(database: Database, userId: string): Promise<MockAccountRow> {
  const [account] = await database.select().from(mockAccounts).where(eq(mockAccounts.userId, userId));
  return account ?? { userId, cashUsdt: INITIAL_CASH_USDT, resetCount: 0, resetAt: null, orderCount: 0 };
}

export async function restoreInitialCash(transaction: Database, account: MockAccountRow, resetAt: Date) {
  await transaction
    .update(mockAccounts)
    .set({ cashUsdt: INITIAL_CASH_USDT, resetCount: account.resetCount + 1, resetAt, orderCount: 0 })
    .where(eq(mockAccounts.userId, account.userId));
}
