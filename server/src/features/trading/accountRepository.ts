import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { INITIAL_CASH_USDT } from './limits.js';
import { mockAccounts, type MockAccountRow } from './tables.js';

/** The account of a user without a row. */
export const createInitialAccount = (userId: string): MockAccountRow => ({
  userId,
  cashUsdt: INITIAL_CASH_USDT,
  resetCount: 0,
  resetAt: null,
  resetRequestId: null,
  lastOrderAt: null,
  orderCount: 0,
});

export async function getAccount(database: Database, userId: string): Promise<MockAccountRow> {
  const [account] = await database.select().from(mockAccounts).where(eq(mockAccounts.userId, userId));
  return account ?? createInitialAccount(userId);
}

export async function saveAccount(
  transaction: Database,
  account: MockAccountRow,
  changes: Partial<MockAccountRow>,
): Promise<void> {
  await transaction
    .insert(mockAccounts)
    .values({ ...account, ...changes })
    .onConflictDoUpdate({ target: mockAccounts.userId, set: changes });
}
