import { describe, expect, it } from 'vitest';
import { users } from '../../src/features/accounts/tables.js';
import { useTestServer } from '../support/useTestServer.js';
import { createAccountClient } from './accountHelpers.js';

const server = useTestServer();
const client = createAccountClient(server);

describe('sign-up', () => {
  it('starts a session for an unconfirmed account', async () => {
    const { accessToken } = await client.createSession();
    expect((await client.getProfile(accessToken)).body).toMatchObject({
      email: 'ada@example.com',
      displayName: 'Ada',
      isEmailConfirmed: false,
      hasPassword: true,
    });
  });

  it('stores the password as an argon2id hash and never returns it', async () => {
    const response = await client.signUp();
    const [user] = await server.database.select().from(users);
    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
    expect(response.text).not.toContain('argon2');
  });

  it('rejects an email that differs from an existing one only in case', async () => {
    await server.createUser({ email: 'ada@example.com' });
    const response = await client.signUp({ email: 'ADA@Example.com' });
    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it('creates one account from two concurrent requests', async () => {
    const responses = await Promise.all([client.signUp(), client.signUp({ displayName: 'Other' })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['email', 'ada'],
    ['password', 'short'],
    ['displayName', '  a  '],
    ['displayName', 'a'.repeat(21)],
    ['language', 'ja'],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+03:00'],
  ])('rejects %s = %j and names the field', async (field, value) => {
    const response = await client.signUp({ [field]: value });
    expect(response.status).toBe(400);
    expect(response.text).toContain(field);
  });
});

describe('sign-in', () => {
  it('ignores the case of the email', async () => {
    await client.signUp();
    expect((await client.signIn({ email: 'Ada@Example.com' })).status).toBe(200);
  });

  it('accepts either Unicode encoding of an accented password', async () => {
    await client.signUp({ password: 'mot de passe \u00e9' });
    expect((await client.signIn({ password: 'mot de passe e\u0301' })).status).toBe(200);
  });

  it('gives one answer for a wrong password, an unknown email and an account without a password', async () => {
    await client.signUp();
    const passwordlessUser = await server.createUser();
    for (const fields of [
      { password: 'wrong' },
      { email: 'nobody@example.com' },
      { email: passwordlessUser.email },
    ]) {
      const response = await client.signIn(fields);
      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    }
  });
});
