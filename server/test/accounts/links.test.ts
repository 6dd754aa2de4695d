import { describe, expect, it } from 'vitest';
import { LINK_LIFETIME_MS } from '../../src/features/accounts/linkEmail.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient, SIGN_UP_FIELDS } from './accountHelpers.js';

const server = useTestServer();
const client = createAccountClient(server);

const createConfirmedUser = () =>
  server.createUser({
    email: SIGN_UP_FIELDS.email,
    emailConfirmedAt: server.clock.now(),
    passwordHash: 'hash',
  });

describe('a sign-in link', () => {
  it('is requested with the same answer for known and unknown emails', async () => {
    await createConfirmedUser();
    for (const email of [SIGN_UP_FIELDS.email, 'nobody@example.com']) {
      expect(await client.requestLink({ email })).toMatchObject({ status: 204, text: '' });
    }
  });

  it('signs in to a confirmed account and keeps its password and sessions', async () => {
    const user = await createConfirmedUser();
    expect((await client.redeemLink({ code: await client.obtainLinkCode() })).body).toMatchObject({
      user: { id: user.id, hasPassword: true },
      tokens: {},
      passwordPrompt: null,
    });
    expect((await user.get('/v1/me')).status).toBe(200);
  });

  it('is redeemed once among concurrent requests', async () => {
    await createConfirmedUser();
    const code = await client.obtainLinkCode();
    const responses = await Promise.all([client.redeemLink({ code }), client.redeemLink({ code })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it.each([
    [LINK_LIFETIME_MS - 1, 200],
    [LINK_LIFETIME_MS, 410],
  ])('redeemed after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    await createConfirmedUser();
    const code = await client.obtainLinkCode();
    server.clock.advance(elapsedMs);
    expect((await client.redeemLink({ code })).status).toBe(expectedStatus);
  });

  it('asks a new user for a display name', async () => {
    const code = await client.obtainLinkCode();
    expect((await client.redeemLink({ code })).body).toMatchObject({ code: 'display_name_required' });
  });

  it('refuses a display name that is taken', async () => {
    await server.createUser({ displayName: 'Taken' });
    const code = await client.obtainLinkCode();
    expect((await client.redeemLink({ code, displayName: 'taken' })).body).toMatchObject({
      code: 'display_name_taken',
    });
  });

  it('stays valid until a display name is accepted', async () => {
    await server.createUser({ displayName: 'Taken' });
    const code = await client.obtainLinkCode();
    await client.redeemLink({ code });
    await client.redeemLink({ code, displayName: 'taken' });
    expect((await client.redeemLink({ code, displayName: 'Ada' })).body).toMatchObject({
      user: { displayName: 'Ada', isEmailConfirmed: true, hasPassword: false },
    });
  });

  it('is refused while another account is signed in', async () => {
    await createConfirmedUser();
    const otherUser = await server.createUser();
    const code = await client.obtainLinkCode();
    expect((await client.redeemLink({ code }, await otherUser.getAccessToken())).status).toBe(409);
  });

  it('stays valid after a refusal for another account', async () => {
    await createConfirmedUser();
    const otherUser = await server.createUser();
    const code = await client.obtainLinkCode();
    await client.redeemLink({ code }, await otherUser.getAccessToken());
    expect((await client.redeemLink({ code })).status).toBe(200);
  });

  it('prompts for a new password when it was requested for a forgotten one', async () => {
    await createConfirmedUser();
    const code = await client.obtainLinkCode({ purpose: 'reset_password' });
    expect((await client.redeemLink({ code })).body).toMatchObject({ passwordPrompt: 'forgotten' });
  });
});

describe('a reset link', () => {
  it.each(['reset_password', 'sign_in'])('and a new password void an unused %s link', async (purpose) => {
    await createConfirmedUser();
    const unusedCode = await client.obtainLinkCode({ purpose });
    const redemption = await client.redeemLink({
      code: await client.obtainLinkCode({ purpose: 'reset_password' }),
    });
    await client
      .setPassword(redemption.body.tokens.accessToken, { newPassword: 'battery staple' })
      .expect(200);
    expect((await client.redeemLink({ code: unusedCode })).status).toBe(410);
  });

  it('names its purpose, so that the app can renew it', async () => {
    await createConfirmedUser();
    const code = await client.obtainLinkCode({ purpose: 'reset_password' });
    expect(server.mailer.emails[0]?.text).toContain(`/sign-in?code=${code}&purpose=reset_password`);
  });

  it('passes its purpose from the page to the app', async () => {
    const response = await server.guest
      .get('/sign-in?code=abc&purpose=reset_password')
      .set('User-Agent', 'Android');
    expect(response.get('Refresh')).toBe('0; url=paperwick://sign-in?code=abc&purpose=reset_password');
  });

  it('is replaced by an email that says so when the address has no account', async () => {
    await client.requestLink({ purpose: 'reset_password' }).expect(204);
    await server.runJobs();
    expect(server.mailer.emails).toMatchObject([{ subject: 'No Paperwick account uses this email' }]);
    expect(JSON.stringify(server.mailer.emails)).not.toContain('code=');
  });
});

describe("sign-up's confirmation link", () => {
  it('confirms the email and keeps the password when its own session redeems it', async () => {
    const { accessToken } = await client.createSession();
    expect(
      (await client.redeemLink({ code: await client.receiveLinkCode() }, accessToken)).body,
    ).toMatchObject({
      user: { isEmailConfirmed: true, hasPassword: true },
      tokens: null,
      passwordPrompt: null,
    });
  });

  it('revokes the password and earlier sessions when anyone else redeems it', async () => {
    const earlierSession = await client.createSession();
    expect((await client.redeemLink({ code: await client.receiveLinkCode() })).body).toMatchObject({
      user: { isEmailConfirmed: true, hasPassword: false },
      passwordPrompt: 'revoked',
    });
    expect((await client.getProfile(earlierSession.accessToken)).status).toBe(401);
    expect((await client.refreshSession(earlierSession.refreshToken)).status).toBe(401);
    expect((await client.signIn()).status).toBe(401);
  });

  it('is resent only while the email is unconfirmed', async () => {
    const unconfirmedUser = await server.createUser();
    await unconfirmedUser.post('/v1/me/confirmation-link');
    await (await createConfirmedUser()).post('/v1/me/confirmation-link');
    await server.runJobs();
    expect(server.mailer.emails.map(({ to }) => to)).toEqual([unconfirmedUser.email]);
  });
});

describe("the link's page", () => {
  it('does not consume the code', async () => {
    await createConfirmedUser();
    const code = await client.obtainLinkCode();
    expect((await server.guest.get('/sign-in').query({ code })).status).toBe(200);
    expect((await client.redeemLink({ code })).status).toBe(200);
  });

  it('forwards a phone to the app', async () => {
    const response = await server.guest.get('/sign-in?code=abc').set('User-Agent', 'Mozilla/5.0 (iPhone)');
    expect(response.get('Refresh')).toBe('0; url=paperwick://sign-in?code=abc');
  });

  it("tells a computer, in the browser's language, to use the phone", async () => {
    const response = await server.guest.get('/sign-in?code=abc').set('Accept-Language', 'de-DE');
    expect(response.text).toContain('Öffne diesen Link auf deinem Handy');
    expect(response.get('Refresh')).toBeUndefined();
  });

  it('keeps markup in the code from becoming part of the page', async () => {
    expect((await server.guest.get('/sign-in').query({ code: '"><b>' })).text).not.toContain('<b>');
  });
});
