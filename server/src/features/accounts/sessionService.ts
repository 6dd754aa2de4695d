import { and, desc, eq, inArray, max, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS, MINUTE_MS } from '../../durations.js';
import { ApiError } from '../../http/ApiError.js';
import type { DeviceLocale } from './deviceLocales.js';
import type { SessionTokens } from './schemas.js';
import { deriveNextRefreshToken, generateSecretToken, hashSecretToken } from './secretTokens.js';
import { deletedAccountTokens, refreshTokens, sessions, users } from './tables.js';

export const MAX_SESSION_COUNT = 50;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
export const REFRESH_RETRY_GRACE_PERIOD_MS = 5 * MINUTE_MS;

const matchSessionOfToken = (database: Database, refreshToken: string) =>
  inArray(
    sessions.id,
    database
      .select({ sessionId: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashSecretToken(refreshToken))),
  );

async function findRefreshToken(database: Database, refreshToken: string) {
  const tokenHash = hashSecretToken(refreshToken);
  return (await database.select().from(refreshTokens).where(eq(refreshTokens.tokenHash, tokenHash)))[0];
}

async function isTokenOfDeletedAccount(database: Database, refreshToken: string): Promise<boolean> {
  const tokenHash = hashSecretToken(refreshToken);
  return (await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0;
}

/** Keeps the session and its user from being deleted until `transaction` ends. Rejects with a 401 if either is gone. */
export async function lockSession(transaction: Database, sessionId: string): Promise<void> {
  const [session] = await transaction
    .select({ id: sessions.id })
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw new ApiError(401, 'unauthorized');
}

/** Ends the least recently refreshed sessions until MAX_SESSION_COUNT - 1 remain. */
async function evictExcessSessions(transaction: Database, userId: string): Promise<void> {
  const excessSessionIds = transaction
    .select({ id: sessions.id })
    .from(sessions)
    .leftJoin(refreshTokens, eq(refreshTokens.sessionId, sessions.id))
    .where(eq(sessions.userId, userId))
    .groupBy(sessions.id)
    .orderBy(desc(sql`coalesce(${max(refreshTokens.createdAt)}, ${sessions.createdAt})`))
    .offset(MAX_SESSION_COUNT - 1);
  await transaction.delete(sessions).where(inArray(sessions.id, excessSessionIds));
}

export async function startSession(
  { accessTokens, clock }: Dependencies,
  transaction: Database,
  { id: userId, language, timeZone }: DeviceLocale & { id: string },
  linkRedeemedAt?: Date,
): Promise<SessionTokens> {
  const createdAt = clock.now();
  await evictExcessSessions(transaction, userId);
  const { id: sessionId } = getSingleRow(
    await transaction
      .insert(sessions)
      .values({ userId, language, timeZone, linkRedeemedAt, createdAt })
      .returning(),
  );
  const refreshToken = generateSecretToken();
  await transaction
    .insert(refreshTokens)
    .values({ tokenHash: hashSecretToken(refreshToken), sessionId, createdAt });
  return { accessToken: await accessTokens.sign(sessionId), refreshToken };
}

/** Resolves to the session id, or to undefined when `refreshToken` is unknown, expired or reused. */
async function rotateRefreshToken(
  { clock, rateLimiter }: Dependencies,
  transaction: Database,
  refreshToken: string,
  nextToken: string,
) {
  const now = clock.now();
  // The session's lock serializes concurrent refreshes; the token is read after it is held.
  await transaction
    .select()
    .from(sessions)
    .where(matchSessionOfToken(transaction, refreshToken))
    .for('update');
  const token = await findRefreshToken(transaction, refreshToken);
  if (!token || now.getTime() - token.createdAt.getTime() >= REFRESH_TOKEN_LIFETIME_MS) return undefined;
  const { sessionId, tokenHash, rotatedAt } = token;

  if (!rotatedAt) {
    await rateLimiter.consume('refreshPerSession', sessionId);
    await transaction
      .update(refreshTokens)
      .set({ rotatedAt: now })
      .where(eq(refreshTokens.tokenHash, tokenHash));
    await transaction
      .insert(refreshTokens)
      .values({ tokenHash: hashSecretToken(nextToken), sessionId, createdAt: now });
    return sessionId;
  }

  // A rotated successor proves that the first response arrived, so this request is not a retry.
  const successor = await findRefreshToken(transaction, nextToken);
  const isWithinGracePeriod = now.getTime() - rotatedAt.getTime() <= REFRESH_RETRY_GRACE_PERIOD_MS;
  if (isWithinGracePeriod && successor?.rotatedAt === null) return sessionId;
  await endSession(transaction, refreshToken);
  return undefined;
}

export async function rotateSessionTokens(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<SessionTokens> {
  const { accessTokens, config, pool } = dependencies;
  const nextToken = deriveNextRefreshToken(refreshToken, config.JWT_SECRET);
  const sessionId = await runInTransaction(pool, (transaction) =>
    rotateRefreshToken(dependencies, transaction, refreshToken, nextToken),
  );
  // Thrown after the commit, so that a session ended for reuse stays ended.
  if (!sessionId) {
    const isDeleted = await isTokenOfDeletedAccount(dependencies.database, refreshToken);
    throw new ApiError(401, isDeleted ? 'account_deleted' : 'session_expired');
  }
  return { accessToken: await accessTokens.sign(sessionId), refreshToken: nextToken };
}

export async function endSession(database: Database, refreshToken: string): Promise<void> {
  await database.delete(sessions).where(matchSessionOfToken(database, refreshToken));
}

export async function endUserSessions(
  database: Database,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined),
    );
}
