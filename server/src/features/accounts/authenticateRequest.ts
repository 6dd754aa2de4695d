import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { Language } from '../../i18n/languages.js';
import { sessions, users } from './tables.js';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  language: Language;
  /** The account's, which defines the user's day. */
  timeZone: string;
  deviceTimeZone: string;
}

const selectSessionUser = (database: Database, sessionId: string) =>
  database
    .select({
      id: users.id,
      sessionId: sessions.id,
      language: users.language,
      timeZone: users.timeZone,
      deviceTimeZone: sessions.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));

export async function authenticateRequest(
  request: Request,
  { accessTokens, database }: Pick<Dependencies, 'accessTokens' | 'database'>,
): Promise<AuthenticatedUser> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && (await accessTokens.verify(token));
  const [user] = sessionId ? await selectSessionUser(database, sessionId) : [];
  if (!user) throw new ApiError(401, 'unauthorized');
  return user;
}
