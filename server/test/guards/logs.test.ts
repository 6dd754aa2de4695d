import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { beforeEach, describe, expect, it } from 'vitest';
import { REDACTION_OPTIONS } from '../../src/logger.js';
import { useTestServer } from '../support/useTestServer.js';

const credentials = { email: 'ada@example.com', password: 'correct horse battery' };
const signUpBody = { ...credentials, displayName: 'ada', language: 'en', timeZone: 'UTC' };

let logLines = [];
const server = useTestServer(() => ({
  logger: pino({ ...REDACTION_OPTIONS, level: 'debug' }, { write: (line) => logLines.push(line) }),
}));
const findLoggedValues = (values) => values.filter((value) => logLines.join().includes(value));

beforeEach(() => {
  logLines = [];
});

describe('the log', () => {
  it('holds the route of a request but no credential, token or link code', async () => {
    const { accessToken, refreshToken } = (await server.guest.post('/v1/auth/sign-up').send(signUpBody)).body;
    await server.guest.get('/sign-in?code=secret-link-code');
    await server.guest.get('/v1/me').auth(accessToken, { type: 'bearer' });
    const values = [
      '/v1/auth/sign-up',
      credentials.email,
      credentials.password,
      accessToken,
      refreshToken,
      'secret-link-code',
    ];
    expect(findLoggedValues(values)).toEqual(['/v1/auth/sign-up']);
  });

  it("holds a failed query's cause but none of its parameters", async () => {
    await server.database.execute(sql`ALTER TABLE users ADD CONSTRAINT refuse_all CHECK (false)`);
    await server.guest.post('/v1/auth/sign-up').send(signUpBody);
    await server.database.execute(sql`ALTER TABLE users DROP CONSTRAINT refuse_all`);
    expect(findLoggedValues(['refuse_all', credentials.email, '$argon2id'])).toEqual(['refuse_all']);
  });

  it("masks an email address in an error's message", () => {
    server.dependencies.logger.error(
      { error: new Error(`550 <${credentials.email}> unknown`) },
      'Job failed',
    );
    expect(findLoggedValues(['550 <[email]> unknown', credentials.email])).toEqual(['550 <[email]> unknown']);
  });
});
