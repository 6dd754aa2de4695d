import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import type { Language } from '../../i18n/languages.js';
import type { AccessTokens } from './accessTokens.js';
import { sessions, users } from './tables.js';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  language: Language;
  /** The account's, which defines the user's day. */
  timeZone: string;
  deviceTimeZone: string;
}

async function findSessionUser(
  database: Database,
  sessionId: string,
): Promise<AuthenticatedUser | undefined> {
  const [user] = await database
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
  return user;
}

export function createRequestAuthenticator(database: Database, accessTokens: AccessTokens) {
  return async function authenticateRequest(request: Request): Promise<AuthenticatedUser> {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const sessionId = token && (await accessTokens.verify(token));
    const user = sessionId && (await findSessionUser(database, sessionId));
    if (!user) throw new ApiError(401, 'unauthorized');
    return user;
  };
}
