import { and, eq, gt, lt, lte, not } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { mockLimitOrders, waitingOrderCondition, type MockLimitOrderRow } from '../tables.js';

/** Oldest first. An order past `expiresAt` stops waiting before the expiry job changes its status. */
export const findWaitingOrders = (
  database: Database,
  userId: string,
  now: Date,
): Promise<MockLimitOrderRow[]> =>
  database
    .select()
    .from(mockLimitOrders)
    .where(and(eq(mockLimitOrders.userId, userId), waitingOrderCondition, gt(mockLimitOrders.expiresAt, now)))
    .orderBy(mockLimitOrders.createdAt, mockLimitOrders.id);

export async function findLimitOrder(
  database: Database,
  userId: string,
  id: string,
): Promise<MockLimitOrderRow | undefined> {
  const [order] = await database
    .select()
    .from(mockLimitOrders)
    .where(and(eq(mockLimitOrders.userId, userId), eq(mockLimitOrders.id, id)));
  return order;
}

export async function upsertLimitOrder(transaction: Database, order: MockLimitOrderRow): Promise<void> {
  await transaction
    .insert(mockLimitOrders)
    .values(order)
    .onConflictDoUpdate({ target: [mockLimitOrders.userId, mockLimitOrders.id], set: order });
}

export async function cancelWaitingOrders(transaction: Database, userId: string): Promise<void> {
  await transaction
    .update(mockLimitOrders)
    .set({ status: 'canceled' })
    .where(and(eq(mockLimitOrders.userId, userId), waitingOrderCondition));
}

const createOverdueCondition = (now: Date) => and(waitingOrderCondition, lte(mockLimitOrders.expiresAt, now));

export async function findUserIdsWithOverdueOrders(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectDistinct({ userId: mockLimitOrders.userId })
    .from(mockLimitOrders)
    .where(createOverdueCondition(now));
  return rows.map(({ userId }) => userId);
}

export const markOverdueOrdersExpired = (
  transaction: Database,
  userId: string,
  now: Date,
): Promise<MockLimitOrderRow[]> =>
  transaction
    .update(mockLimitOrders)
    .set({ status: 'expired' })
    .where(and(eq(mockLimitOrders.userId, userId), createOverdueCondition(now)))
    .returning();

export async function deleteEndedLimitOrders(database: Database, expiresBefore: Date): Promise<void> {
  await database
    .delete(mockLimitOrders)
    .where(and(not(waitingOrderCondition), lt(mockLimitOrders.expiresAt, expiresBefore)));
}
