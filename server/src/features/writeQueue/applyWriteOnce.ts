import { and, desc, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { appliedWrites } from './tables.js';

const RETAINED_WRITE_ID_COUNT = 2_000;

export const writeQuerySchema = z.object({
  writeId: z
    .uuid()
    .optional()
    .meta({ description: 'Idempotency key: a write with an applied writeId has no effect.' }),
});

export interface WriteIdentity {
  userId: string;
  writeId?: string | undefined;
}

/** Returns false when writeId was already recorded. */
async function recordWriteId(database: Database, userId: string, writeId: string): Promise<boolean> {
  const insertedRows = await database
    .insert(appliedWrites)
    .values({ userId, writeId })
    .onConflictDoNothing()
    .returning();
  const userCondition = eq(appliedWrites.userId, userId);
  const newestExpiredSequenceNumber = database
    .select({ sequenceNumber: appliedWrites.sequenceNumber })
    .from(appliedWrites)
    .where(userCondition)
    .orderBy(desc(appliedWrites.sequenceNumber))
    .offset(RETAINED_WRITE_ID_COUNT)
    .limit(1);
  await database
    .delete(appliedWrites)
    .where(and(userCondition, lte(appliedWrites.sequenceNumber, newestExpiredSequenceNumber)));
  return insertedRows.length > 0;
}

/**
 * Runs `applyWrite` and then `readResult` in one user transaction.
 * `applyWrite` is skipped for a known writeId: repeating even an idempotent PUT could undo a later write.
 */
export function applyWriteOnce<Result>(
  dependencies: UserTransactionDependencies,
  { userId, writeId }: WriteIdentity,
  steps: {
    applyWrite: (database: Database) => Promise<void>;
    readResult: (database: Database) => Promise<Result>;
  },
): Promise<Result> {
  return runInUserTransaction(dependencies, userId, async (sqlTransaction) => {
    if (!writeId || (await recordWriteId(sqlTransaction, userId, writeId)))
      await steps.applyWrite(sqlTransaction);
    return steps.readResult(sqlTransaction);
  });
}
