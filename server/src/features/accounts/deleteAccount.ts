import { eq } from 'drizzle-orm';
import { blockSnapshots } from '../markets/snapshotRepository.js';
import { signInLinks, users } from './tables.js';
import { runInUserTransaction, type UserTransactionDependencies } from './userTransaction.js';

/** Every other per-user table, `sessions` included, follows through ON DELETE CASCADE. */
export function deleteAccount(dependencies: UserTransactionDependencies, userId: string): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    // A snapshot locks positions and alerts before their user, the reverse of the cascade, and so could deadlock.
    await blockSnapshots(transaction);
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user) await transaction.delete(signInLinks).where(eq(signInLinks.email, user.email));
  });
}
