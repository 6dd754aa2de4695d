import { describe, expect, it } from 'vitest';
import { hashPassword } from '../../src/features/accounts/passwords.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient, SIGN_UP_FIELDS } from './accountHelpers.js';

const NEW_EMAIL = 'lovelace@example.com';

const server = useTestServer();
const client = createAccountClient(server);
const passwordHash = await hashPassword(SIGN_UP_FIELDS.password);

const createOwner = () => server.createUser({ email: SIGN_UP_FIELDS.email, passwordHash });
const requestChange = (user: TestUser, fields: object = {}) =>
  user.post('/v1/me/email-change', { email: NEW_EMAIL, currentPassword: SIGN_UP_FIELDS.password, ...fields });
const redeemAs = async (user: TestUser, code: string) =>
  client.redeemLink({ code }, await user.getAccessToken());

async function obtainChangeCode(user: TestUser, fields?: object) {
  await requestChange(user, fields);
  return client.receiveLinkCode();
}

describe('POST /v1/me/email-change', () => {
  it('emails the new address and keeps the old one for now', async () => {
    const user = await createOwner();
    await obtainChangeCode(user);
    expect(server.mailer.emails).toMatchObject([{ to: NEW_EMAIL }]);
    expect((await user.get('/v1/me')).body.email).toBe(SIGN_UP_FIELDS.email);
  });

  it.each([
    [{ currentPassword: undefined }, 'current_password_required'],
    [{ currentPassword: 'wrong' }, 'current_password_incorrect'],
    [{ email: 'TAKEN@example.com' }, 'email_unavailable'],
    [{ email: SIGN_UP_FIELDS.email }, 'email_unchanged'],
  ])('refuses %j with %s', async (fields, code) => {
    await server.createUser({ email: 'taken@example.com' });
    expect((await requestChange(await createOwner(), fields)).body.code).toBe(code);
  });
});

describe('its link', () => {
  it('makes the new address the confirmed email', async () => {
    const user = await createOwner();
    await redeemAs(user, await obtainChangeCode(user));
    expect((await client.signIn({ email: NEW_EMAIL })).body.user).toMatchObject({
      id: user.id,
      isEmailConfirmed: true,
    });
  });

  it('voids the links to the old address', async () => {
    const user = await createOwner();
    const oldCode = await client.obtainLinkCode();
    await redeemAs(user, await obtainChangeCode(user));
    expect((await client.redeemLink({ code: oldCode, displayName: 'Other' })).status).toBe(410);
  });

  it('does not sign a guest in', async () => {
    const code = await obtainChangeCode(await createOwner());
    expect((await client.redeemLink({ code })).body.code).toBe('link_needs_session');
  });

  it('is refused for another account', async () => {
    const code = await obtainChangeCode(await createOwner());
    expect((await redeemAs(await server.createUser(), code)).body.code).toBe('link_for_other_account');
  });

  it('is refused when the address has been taken since', async () => {
    const user = await createOwner();
    const code = await obtainChangeCode(user);
    await server.createUser({ email: NEW_EMAIL });
    expect((await redeemAs(user, code)).body.code).toBe('email_unavailable');
  });

  it('is voided by a later request', async () => {
    const user = await createOwner();
    const code = await obtainChangeCode(user);
    await requestChange(user, { email: 'third@example.com' });
    expect((await redeemAs(user, code)).status).toBe(410);
  });

  it('is voided by a new password', async () => {
    const user = await createOwner();
    const code = await obtainChangeCode(user);
    await user.put('/v1/me/password', {
      currentPassword: SIGN_UP_FIELDS.password,
      newPassword: 'battery staple',
    });
    expect((await redeemAs(user, code)).status).toBe(410);
  });
});
