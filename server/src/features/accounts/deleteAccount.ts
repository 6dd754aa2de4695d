import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { blockSnapshots } from '../markets/snapshotRepository.js';
import { signInLinks, users } from './tables.js';

/** Every other per-user table, `sessions` included, follows through ON DELETE CASCADE. */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    // A snapshot locks positions and alerts before their user, the reverse of the cascade, and so could deadlock.
    await blockSnapshots(transaction);
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user) await transaction.delete(signInLinks).where(eq(signInLinks.email, user.email));
  });
}
