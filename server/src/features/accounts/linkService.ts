import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { AuthenticatedUser } from './authenticateRequest.js';
import { sendLinkEmailJob } from './jobs.js';
import { LINK_LIFETIME_MS } from './linkEmail.js';
import type { LinkRedemption, RedeemLinkRequest } from './schemas.js';
import { hashSecretToken } from './secretTokens.js';
import { serializeUser } from './serializeUser.js';
import { endUserSessions, startSession } from './sessionService.js';
import { sessions, signInLinks } from './tables.js';
import { insertUser, lockUserByEmail, updateUser } from './userRepository.js';

type LinkFields = Pick<typeof signInLinks.$inferInsert, 'email' | 'language' | 'purpose'>;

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

/** Never reads `users`, so neither the response nor its duration reveals whether the email has an account. */
export async function requestLink(
  { clock, pool, rateLimiter }: Dependencies,
  fields: LinkFields,
): Promise<void> {
  await rateLimiter.consume('linkPerEmail', fields.email);
  await runInTransaction(pool, (transaction) => queueLink(transaction, fields, clock.now()));
}

async function consumeLink(transaction: Database, code: string, now: Date) {
  const [link] = await transaction
    .delete(signInLinks)
    .where(and(eq(signInLinks.codeHash, hashSecretToken(code)), gt(signInLinks.expiresAt, now)))
    .returning();
  if (!link) throw new ApiError(410, 'link_expired');
  return link;
}

/** A refusal rolls the SQL transaction back and so leaves the code redeemable. */
export function redeemLink(
  dependencies: Dependencies,
  caller: AuthenticatedUser | null,
  { code, displayName, language, timeZone }: RedeemLinkRequest,
): Promise<LinkRedemption> {
  const now = dependencies.clock.now();
  return runInTransaction(dependencies.pool, async (transaction) => {
    const { email, purpose } = await consumeLink(transaction, code, now);
    const existingUser = await lockUserByEmail(transaction, email);
    if (caller && caller.id !== existingUser?.id) throw new ApiError(409, 'link_for_other_account');
    const startLinkSession = (id: string) =>
      startSession(dependencies, transaction, { id, language, timeZone }, now);

    if (!existingUser) {
      if (displayName === undefined) throw new ApiError(422, 'display_name_required');
      const fields = { email, displayName, language, timeZone, emailConfirmedAt: now, createdAt: now };
      const user = await insertUser(transaction, fields);
      return { user: serializeUser(user), tokens: await startLinkSession(user.id), passwordPrompt: null };
    }

    // Whoever signed up never proved that they own the mailbox, so their password and sessions are not trusted.
    const mustRevokeAccess = !existingUser.emailConfirmedAt && !caller;
    if (mustRevokeAccess) await endUserSessions(transaction, existingUser.id);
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
      user: serializeUser(user),
      tokens: caller ? null : await startLinkSession(user.id),
      passwordPrompt: mustRevokeAccess ? 'revoked' : requestedPrompt,
    };
  });
}
