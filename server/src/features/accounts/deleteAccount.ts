import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { deleteUserLinks } from './linkRepository.js';
import { deletedAccountTokens, refreshTokens, sessions, users } from './tables.js';
import { getUser } from './userRepository.js';
import { runInUserTransaction } from './userTransaction.js';

/** Every other per-user table, `sessions` included, follows through ON DELETE CASCADE. */
export function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    // A snapshot locks positions and alerts before their user, the reverse of the cascade, and so could deadlock.
    await dependencies.blockSnapshots(transaction);
    await dependencies.userProgress.releaseLeagueSlot(transaction, userId);
    await deleteUserLinks(transaction, await getUser(transaction, userId));
    // Waits for a running token rotation, so that its new token is recorded too.
    await transaction.select().from(sessions).where(eq(sessions.userId, userId)).for('no key update');
    await transaction
      .insert(deletedAccountTokens)
      .select(
        transaction
          .select({ tokenHash: refreshTokens.tokenHash, createdAt: refreshTokens.createdAt })
          .from(refreshTokens)
          .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
          .where(eq(sessions.userId, userId)),
      );
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
