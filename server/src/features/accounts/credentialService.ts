import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { Language } from '../../i18n/languages.js';
import type { AuthenticatedUser } from './authenticateRequest.js';
import { LINK_LIFETIME_MS } from './linkEmail.js';
import { deleteEmailChangeLinks, deleteUserLinks } from './linkRepository.js';
import { queueLink } from './linkService.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type {
  EmailChangeRequest,
  PasswordUpdate,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from './schemas.js';
import { serializeUser } from './serializeUser.js';
import { endUserSessions, startSession } from './sessionService.js';
import { sessions } from './tables.js';
import { findUserByEmail, getUser, insertUser, lockUserByEmail, updateUser } from './userRepository.js';
import { runInUserTransaction } from './userTransaction.js';

export async function signUp(
  dependencies: Dependencies,
  { password, ...fields }: SignUpRequest,
): Promise<Session> {
  const { clock, pool } = dependencies;
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (transaction) => {
    const user = await insertUser(transaction, { ...fields, passwordHash, createdAt: clock.now() });
    await queueLink(
      transaction,
      { email: user.email, language: user.language, purpose: 'confirm_email' },
      clock.now(),
    );
    return {
      ...(await startSession(dependencies, transaction, user)),
      user: await serializeUser(dependencies, transaction, user),
    };
  });
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: SignInRequest,
): Promise<Session> {
  const { database, pool } = dependencies;
  const passwordHash = (await findUserByEmail(database, email))?.passwordHash ?? null;
  if (!(await verifyPassword(passwordHash, password))) throw new ApiError(401, 'invalid_credentials');
  return runInTransaction(pool, async (transaction) => {
    // The password may have been changed or revoked while it was being verified.
    const user = await lockUserByEmail(transaction, email);
    if (user?.passwordHash !== passwordHash) throw new ApiError(401, 'invalid_credentials');
    return {
      ...(await startSession(dependencies, transaction, user)),
      user: await serializeUser(dependencies, transaction, user),
    };
  });
}

async function getSession(database: Database, { id, sessionId }: AuthenticatedUser) {
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, id)));
  if (!session) throw new ApiError(401, 'unauthorized');
  return session;
}

/** Requires the current password, unless there is none or the session has just redeemed an email link. */
async function verifyCurrentPassword(
  { clock, database, rateLimiter }: Dependencies,
  caller: AuthenticatedUser,
  currentPassword: string | undefined,
): Promise<void> {
  await rateLimiter.consume('passwordPerAccount', caller.id);
  const { passwordHash: currentHash } = await getUser(database, caller.id);
  const { linkRedeemedAt } = await getSession(database, caller);
  const hasRecentLink = linkRedeemedAt && clock.now().getTime() - linkRedeemedAt.getTime() < LINK_LIFETIME_MS;
  if (currentHash && (currentPassword !== undefined || !hasRecentLink)) {
    if (currentPassword === undefined) throw new ApiError(403, 'current_password_required');
    if (!(await verifyPassword(currentHash, currentPassword)))
      throw new ApiError(403, 'current_password_incorrect');
  }
}

export async function setPassword(
  dependencies: Dependencies,
  caller: AuthenticatedUser,
  { currentPassword, newPassword }: PasswordUpdate,
): Promise<User> {
  await verifyCurrentPassword(dependencies, caller, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  return runInUserTransaction(dependencies, caller.id, async (transaction) => {
    const user = await updateUser(transaction, caller.id, { passwordHash });
    // Read again under the user's row lock: a session revoked during hashing rolls the update back.
    await getSession(transaction, caller);
    await endUserSessions(transaction, caller.id, caller.sessionId);
    await deleteUserLinks(transaction, user);
    return serializeUser(dependencies, transaction, user);
  });
}

/** Emails a link to the new address. The account keeps its email until that link is redeemed. */
export async function requestEmailChange(
  dependencies: Dependencies,
  caller: AuthenticatedUser,
  { email, currentPassword }: EmailChangeRequest,
  language: Language,
): Promise<void> {
  await verifyCurrentPassword(dependencies, caller, currentPassword);
  await runInUserTransaction(dependencies, caller.id, async (transaction) => {
    await getSession(transaction, caller);
    const owner = await findUserByEmail(transaction, email);
    if (owner) throw new ApiError(409, owner.id === caller.id ? 'email_unchanged' : 'email_unavailable');
    await deleteEmailChangeLinks(transaction, caller.id);
    const fields = { email, language, purpose: 'change_email', userId: caller.id } as const;
    await queueLink(transaction, fields, dependencies.clock.now());
  });
}
