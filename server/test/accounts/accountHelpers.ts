import { findLinkUrl } from '../../dev/mail/smtpOutbox.js';
import { sessionSchema } from '../../src/features/accounts/schemas.js';
import type { TestInstance } from '../support/testInstance.js';

export const SIGN_UP_FIELDS = {
  email: 'ada@example.com',
  password: 'correct horse',
  displayName: 'Ada',
  language: 'en',
  timeZone: 'Europe/London',
};

export function createAccountClient(server: TestInstance) {
  const postAuthRequest = (path: string, body: object, accessToken?: string) =>
    server.guest
      .post(`/v1/auth/${path}`)
      .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {})
      .send(body);

  /** Runs the mail job and reads the code from the most recent email. */
  async function receiveLinkCode(): Promise<string> {
    await server.runJobs();
    const email = server.mailer.emails.at(-1);
    if (!email) throw new Error('Expected an email, but the mailer received none');
    return findLinkUrl(email)?.searchParams.get('code') ?? '';
  }

  const signUp = (fields: object = {}) => postAuthRequest('sign-up', { ...SIGN_UP_FIELDS, ...fields });
  const requestLink = (fields: object = {}) =>
    postAuthRequest('links', { email: SIGN_UP_FIELDS.email, ...fields });

  return {
    signUp,
    requestLink,
    receiveLinkCode,
    createSession: async (fields?: object) => sessionSchema.parse((await signUp(fields)).body),
    signIn: (fields: object = {}) => postAuthRequest('sign-in', { ...SIGN_UP_FIELDS, ...fields }),
    refreshSession: (refreshToken: string) => postAuthRequest('refresh', { refreshToken }),
    signOut: (refreshToken: string) => postAuthRequest('sign-out', { refreshToken }),
    async obtainLinkCode(fields?: object) {
      await server.runJobs();
      await requestLink(fields);
      return receiveLinkCode();
    },
    redeemLink: (fields: { code: string; displayName?: string }, accessToken?: string) =>
      postAuthRequest('links/redeem', { language: 'en', timeZone: 'UTC', ...fields }, accessToken),
    getProfile: (accessToken: string) => server.guest.get('/v1/me').auth(accessToken, { type: 'bearer' }),
    setPassword: (accessToken: string, body: object) =>
      server.guest.put('/v1/me/password').auth(accessToken, { type: 'bearer' }).send(body),
  };
}
