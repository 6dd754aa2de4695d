import { describe, expect, it } from 'vitest';
import { LINK_LIFETIME_MS } from '../../src/features/accounts/linkEmail.js';
import { hashPassword } from '../../src/features/accounts/passwords.js';
import { sessionSchema } from '../../src/features/accounts/schemas.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient, SIGN_UP_FIELDS } from './accountHelpers.js';

const server = useTestServer();
const client = createAccountClient(server);
const passwordHash = await hashPassword(SIGN_UP_FIELDS.password);
const newPassword = 'battery staple';

const createPasswordUser = () => server.createUser({ email: SIGN_UP_FIELDS.email, passwordHash });

describe('PATCH /v1/me', () => {
  it('stores the language and time zone, and ignores fields that the server owns', async () => {
    const user = await server.createUser();
    await user.patch('/v1/me', { language: 'tr', timeZone: 'Europe/Istanbul', xp: 9000 });
    expect((await user.get('/v1/me')).body).toMatchObject({
      language: 'tr',
      timeZone: 'Europe/Istanbul',
      xp: 0,
    });
  });

  it('rejects an empty update', async () => {
    expect((await (await server.createUser()).patch('/v1/me', {})).status).toBe(400);
  });

  it.each([
    ['Satoshi', 'SATOSHI'],
    ['ışık', 'IŞIK'],
    ['İpek', 'ipek'],
    ['Jos\u00e9', ' Jose\u0301 '],
  ])('treats the display names %j and %j as one', async (existingName, displayName) => {
    await server.createUser({ displayName: existingName });
    const response = await (await server.createUser()).patch('/v1/me', { displayName });
    expect(response.body).toMatchObject({ code: 'display_name_taken' });
  });

  it('accepts letters of any script with common punctuation', async () => {
    const user = await server.createUser();
    for (const displayName of ['Çağrı_42', "O'Neil-Smith", 'Ана М.', '中本聡']) {
      expect((await user.patch('/v1/me', { displayName })).body).toMatchObject({ displayName });
    }
  });

  it('rejects invisible, directional and markup characters in a display name', async () => {
    const user = await server.createUser();
    for (const displayName of [
      'Ada\u200b',
      '\u202eAda',
      '\u3164\u3164\u3164',
      'A\nda',
      'A  da',
      '<b>Ada',
      '...',
    ]) {
      expect((await user.patch('/v1/me', { displayName })).body).toMatchObject({
        code: 'display_name_invalid',
      });
    }
  });
});

describe('PUT /v1/me/password', () => {
  it('replaces the password and ends every other session', async () => {
    const otherSession = await client.createSession();
    const { accessToken } = sessionSchema.parse((await client.signIn()).body);
    await client.setPassword(accessToken, { currentPassword: SIGN_UP_FIELDS.password, newPassword });
    expect((await client.getProfile(accessToken)).status).toBe(200);
    expect((await client.getProfile(otherSession.accessToken)).status).toBe(401);
    expect((await client.signIn()).status).toBe(401);
    expect((await client.signIn({ password: newPassword })).status).toBe(200);
  });

  it.each([
    [undefined, 'current_password_required'],
    ['wrong', 'current_password_incorrect'],
  ])('answers currentPassword %j with 403 %s', async (currentPassword, code) => {
    const response = await (
      await createPasswordUser()
    ).put('/v1/me/password', { currentPassword, newPassword });
    expect(response).toMatchObject({ status: 403, body: { code } });
  });

  it('refuses a wrong currentPassword although a recent link would make it unnecessary', async () => {
    const { accessToken } = await client.createSession();
    await client.redeemLink({ code: await client.receiveLinkCode() }, accessToken).expect(200);
    const response = await client.setPassword(accessToken, { currentPassword: 'wrong', newPassword });
    expect(response).toMatchObject({ status: 403, body: { code: 'current_password_incorrect' } });
  });

  it('sets a first password without a current one', async () => {
    const user = await server.createUser();
    expect((await user.put('/v1/me/password', { newPassword })).body).toMatchObject({ hasPassword: true });
  });

  it.each([
    [LINK_LIFETIME_MS - 1, 200],
    [LINK_LIFETIME_MS, 403],
  ])(
    'without the current password, %i ms after redeeming a link, answers %i',
    async (elapsedMs, expectedStatus) => {
      const user = await createPasswordUser();
      await client.redeemLink({ code: await client.obtainLinkCode() }, await user.getAccessToken());
      server.clock.advance(elapsedMs);
      expect((await user.put('/v1/me/password', { newPassword })).status).toBe(expectedStatus);
    },
  );
});
