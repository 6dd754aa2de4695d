import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { AuthenticatedUser } from './authenticateRequest.js';
import { sendLinkEmailJob } from './jobs.js';
import { LINK_LIFETIME_MS } from './linkEmail.js';
import {
  consumeLink,
  deleteEmailChangeLinks,
  deleteUserLinks,
  getLink,
  type LinkRow,
} from './linkRepository.js';
import type { LinkRedemption, RedeemLinkRequest } from './schemas.js';
import { serializeUser } from './serializeUser.js';
import { endUserSessions, startSession } from './sessionService.js';
import { sessions, signInLinks } from './tables.js';
import { findUserByEmail, getUser, insertUser, lockUserByEmail, updateUser } from './userRepository.js';
import { runInUserTransaction } from './userTransaction.js';

type LinkFields = Pick<typeof signInLinks.$inferInsert, 'email' | 'language' | 'purpose' | 'userId'>;

export async function queueLink(transaction: Database, fields: LinkFields, now: Date): Promise<void> {
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_MS);
  const link = getSingleRow(
    await transaction
      .insert(signInLinks)
      .values({ ...fields, expiresAt })
      .returning(),
  );
  await sendLinkEmailJob.enqueue(transaction, { linkId: link.id });
}

export async function consumeLinkLimits(
  { rateLimiter }: Dependencies,
  email: string,
  network: string,
): Promise<void> {
  await rateLimiter.consume('linkPerAddress', network);
  await rateLimiter.consume('linkPerEmailAndAddress', `${email} ${network}`);
  await rateLimiter.consume('linkPerEmail', email);
}

/** Never reads `users`, so neither the response nor its duration reveals whether the email has an account. */
export async function requestLink(
  dependencies: Dependencies,
  fields: LinkFields,
  network: string,
): Promise<void> {
  const { clock, pool } = dependencies;
  await consumeLinkLimits(dependencies, fields.email, network);
  await runInTransaction(pool, (transaction) => queueLink(transaction, fields, clock.now()));
}

/** Starts no session: a mistyped address must not give its owner the account. */
function redeemEmailChangeLink(
  dependencies: Dependencies,
  caller: AuthenticatedUser | null,
  link: LinkRow,
  code: string,
): Promise<LinkRedemption> {
  if (!caller) throw new ApiError(403, 'link_needs_session');
  if (caller.id !== link.userId) throw new ApiError(409, 'link_for_other_account');
  const now = dependencies.clock.now();
  return runInUserTransaction(dependencies, caller.id, async (transaction) => {
    await consumeLink(transaction, code, now);
    if (await findUserByEmail(transaction, link.email)) throw new ApiError(409, 'email_unavailable');
    await deleteUserLinks(transaction, await getUser(transaction, caller.id));
    const user = await updateUser(transaction, caller.id, { email: link.email, emailConfirmedAt: now });
    return { user: await serializeUser(dependencies, transaction, user), tokens: null, passwordPrompt: null };
  });
}

/** A refusal rolls the SQL transaction back and so leaves the code redeemable. */
export async function redeemLink(
  dependencies: Dependencies,
  caller: AuthenticatedUser | null,
  { code, displayName, language, timeZone }: RedeemLinkRequest,
): Promise<LinkRedemption> {
  const now = dependencies.clock.now();
  const link = await getLink(dependencies.database, code, now);
  const { email, purpose } = link;
  if (purpose === 'change_email') return redeemEmailChangeLink(dependencies, caller, link, code);
  return runInTransaction(dependencies.pool, async (transaction) => {
    const existingUser = await lockUserByEmail(transaction, email);
    await consumeLink(transaction, code, now);
    if (caller && caller.id !== existingUser?.id) throw new ApiError(409, 'link_for_other_account');
    const startLinkSession = (id: string) =>
      startSession(dependencies, transaction, { id, language, timeZone }, now);

    if (!existingUser) {
      if (purpose !== 'sign_in') throw new ApiError(410, 'link_expired');
      if (displayName === undefined) throw new ApiError(422, 'display_name_required');
      const fields = { email, displayName, language, timeZone, emailConfirmedAt: now, createdAt: now };
      const user = await insertUser(transaction, fields);
      return {
        user: await serializeUser(dependencies, transaction, user),
        tokens: await startLinkSession(user.id),
        passwordPrompt: null,
      };
    }

    // The sign-up did not prove ownership of the email, so its password and sessions are revoked.
    const mustRevokeAccess = !existingUser.emailConfirmedAt && !caller;
    if (mustRevokeAccess) {
      await endUserSessions(transaction, existingUser.id);
      await deleteEmailChangeLinks(transaction, existingUser.id);
    }
    const user = await updateUser(transaction, existingUser.id, {
      emailConfirmedAt: existingUser.emailConfirmedAt ?? now,
      passwordHash: mustRevokeAccess ? null : existingUser.passwordHash,
    });
    if (caller)
      await transaction
        .update(sessions)
        .set({ linkRedeemedAt: now })
        .where(eq(sessions.id, caller.sessionId));

    const requestedPrompt = purpose === 'reset_password' ? 'forgotten' : null;
    return {
      user: await serializeUser(dependencies, transaction, user),
      tokens: caller ? null : await startLinkSession(user.id),
      passwordPrompt: mustRevokeAccess ? 'revoked' : requestedPrompt,
    };
  });
}
