import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { users } from './tables.js';

export type UserTransactionDependencies = Pick<Dependencies, 'pool' | 'userMutex'>;

class DeletedUserError extends ApiError {
  constructor() {
    super(401, 'unauthorized');
  }
}

/**
 * Runs `run` in a SQL transaction that is serialized with the other writes of `userId`, on every instance.
 * Rejects with a 401 if the user has been deleted. It is not reentrant: never call it inside a SQL transaction.
 */
export function runInUserTransaction<Result>(
  { pool, userMutex }: UserTransactionDependencies,
  userId: string,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // Writes wait in memory, so a user occupies at most one connection of each instance.
  return userMutex.acquire(userId, () =>
    runInTransaction(pool, async (transaction) => {
      const [user] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, userId))
        // FOR UPDATE would also block the foreign key checks of a snapshot's inserts.
        .for('no key update');
      if (!user) throw new DeletedUserError();
      return run(transaction);
    }),
  );
}

/** For jobs: `runInUserTransaction(…).catch(ignoreDeletedUser)`. */
export function ignoreDeletedUser(error: unknown): undefined {
  if (!(error instanceof DeletedUserError)) throw error;
}
