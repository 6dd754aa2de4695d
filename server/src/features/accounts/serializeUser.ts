import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { User } from './schemas.js';
import type { UserRow } from './tables.js';

/** Inside a SQL transaction, pass that as `database`. */
export async function serializeUser(
  { clock, userProgress }: Pick<Dependencies, 'clock' | 'userProgress'>,
  database: Database,
  user: UserRow,
): Promise<User> {
  return {
    id: user.id,
    email: user.email,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    displayName: user.displayName,
    language: user.language,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
    ...(await userProgress.getSummary(database, user.id, clock.now())),
  };
}
