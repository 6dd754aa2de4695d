import { and, eq, gt, or } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { hashSecretToken } from './secretTokens.js';
import { signInLinks, type UserRow } from './tables.js';

export type LinkRow = typeof signInLinks.$inferSelect;

const matchValidCode = (code: string, now: Date) =>
  and(eq(signInLinks.codeHash, hashSecretToken(code)), gt(signInLinks.expiresAt, now));

function requireLink([link]: LinkRow[]): LinkRow {
  if (!link) throw new ApiError(410, 'link_expired');
  return link;
}

export async function getLink(database: Database, code: string, now: Date): Promise<LinkRow> {
  return requireLink(await database.select().from(signInLinks).where(matchValidCode(code, now)));
}

/** Lock the link's user first: `deleteUserLinks` takes the locks in that order. */
export async function consumeLink(transaction: Database, code: string, now: Date): Promise<void> {
  requireLink(await transaction.delete(signInLinks).where(matchValidCode(code, now)).returning());
}

/** Voids the links to the user's email and the pending change of that email. */
export async function deleteUserLinks(
  transaction: Database,
  { id, email }: Pick<UserRow, 'id' | 'email'>,
): Promise<void> {
  await transaction.delete(signInLinks).where(or(eq(signInLinks.email, email), eq(signInLinks.userId, id)));
}

export async function deleteEmailChangeLinks(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(signInLinks).where(eq(signInLinks.userId, userId));
}
