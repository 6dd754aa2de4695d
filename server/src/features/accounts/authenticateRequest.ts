import DataLoader from 'dataloader';
import { eq, inArray } from 'drizzle-orm';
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

async function findSessionUsers(database: Database, sessionIds: readonly string[]) {
  const rows = await database
    .select({
      id: users.id,
      sessionId: sessions.id,
      language: users.language,
      timeZone: users.timeZone,
      deviceTimeZone: sessions.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(inArray(sessions.id, [...new Set(sessionIds)]));
  const usersBySessionId = new Map(rows.map((row) => [row.sessionId, row]));
  return sessionIds.map((sessionId) => usersBySessionId.get(sessionId));
}

export function createRequestAuthenticator(database: Database, accessTokens: AccessTokens) {
  // The requests of one event-loop iteration share a query, so that a burst does not occupy the connection pool.
  const sessionUserLoader = new DataLoader(
    (sessionIds: readonly string[]) => findSessionUsers(database, sessionIds),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );

  return async function authenticateRequest(request: Request): Promise<AuthenticatedUser> {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const sessionId = token && (await accessTokens.verify(token));
    const user = sessionId && (await sessionUserLoader.load(sessionId));
    if (!user) throw new ApiError(401, 'unauthorized');
    return user;
  };
}
