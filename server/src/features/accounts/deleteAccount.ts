import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { signInLinks, users } from './tables.js';

/** Every other per-user table, `sessions` included, follows through ON DELETE CASCADE. */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user) await transaction.delete(signInLinks).where(eq(signInLinks.email, user.email));
  });
}
