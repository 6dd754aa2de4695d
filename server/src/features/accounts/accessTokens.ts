import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../../clock.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

/** An access token names a session, so ending the session revokes the token at once. */
export interface AccessTokens {
  sign(sessionId: string): Promise<string>;
  /** Resolves to the session id, or to undefined for an invalid or expired token. */
  verify(token: string): Promise<string | undefined>;
}

export async function createAccessTokens(secret: string, clock: Clock): Promise<AccessTokens> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    sign(sessionId) {
      const expirationSeconds = Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
      return new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(expirationSeconds)
        .sign(key);
    },
    async verify(token) {
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: clock.now() });
        return payload.sub;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
