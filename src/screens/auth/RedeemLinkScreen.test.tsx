import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, typeText } from '../../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../../test/renderApp';

const REDEEM_ROUTE = 'POST /v1/auth/links/redeem';
const linkUser = createUser();

function createRedemption(device, passwordPrompt = null) {
  const { user, ...tokens } = device.accounts.createSession(linkUser);
  return { user, tokens, passwordPrompt };
}

async function openLink(createResponse, user?) {
  const device = createFakeDevice();
  device.api.on(REDEEM_ROUTE, (request) => createResponse(device, request));
  const app = await renderApp({ device, user });
  await navigate('RedeemLink', { code: 'abc' });
  return app;
}

it('offers a new password, without asking for the current one, after a forgotten password', async () => {
  await openLink((device) => createRedemption(device, 'forgotten'));
  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current password')).toBeNull();
});

it('leaves the flow when the new password is declined', async () => {
  await openLink((device) => createRedemption(device, 'forgotten'));
  await pressButton('Not now');
  expect(getCurrentRoute().name).toBe('Markets');
});

it('leads from a link that expires on the display name form to Sign in', async () => {
  await openLink((_device, { body }) =>
    createErrorResponse(400, body.displayName ? 'link_expired' : 'display_name_required'),
  );
  typeText('Display name', 'Ada');
  await pressButton('Create account');
  await pressButton('Send a new link');
  expect(getCurrentRoute()).toMatchObject({
    name: 'SignIn',
    params: { reason: 'Enter your email to get a new link.' },
  });
});

it('redeems the same code again after a network failure', async () => {
  const { device, store } = await openLink(failWithNetworkError);
  device.api.on(REDEEM_ROUTE, createRedemption(device));
  await pressButton('Retry');
  expect(store.getState().session.user).toEqual(linkUser);
});

describe("another account's link", () => {
  const currentUser = createUser();
  const openOtherLink = () =>
    openLink(
      (device, { headers }) =>
        headers.Authorization ? createErrorResponse(409, 'link_for_other_account') : createRedemption(device),
      currentUser,
    );

  it('keeps the current user signed in', async () => {
    const { store } = await openOtherLink();
    expect(store.getState().session.user.id).toBe(currentUser.id);
  });

  it('switches the account once the user agrees to sign out', async () => {
    const { store } = await openOtherLink();
    await pressButton('Sign out and continue');
    expect(store.getState().session.user.id).toBe(linkUser.id);
  });
});

describe('an expired link', () => {
  async function renewLink(purpose, user?) {
    const device = createFakeDevice();
    device.api.on(REDEEM_ROUTE, createErrorResponse(410, 'link_expired'));
    await renderApp({ device, user });
    await navigate('RedeemLink', { code: 'abc', purpose });
    await pressButton('Send a new link');
    return () => device.api.getRequests('POST /v1/auth/links').map(({ body }) => body.purpose);
  }

  it('for a password reset is renewed as one for a signed-in user', async () => {
    const listRequestedPurposes = await renewLink('reset_password', linkUser);
    expect(listRequestedPurposes()).toEqual(['reset_password']);
  });

  it('for a password reset is renewed as one for a guest', async () => {
    const listRequestedPurposes = await renewLink('reset_password');
    typeText('Email', 'ada@example.com');
    await pressButton('Email me a reset link');
    expect(listRequestedPurposes()).toEqual(['reset_password']);
  });

  it('for an email change leads to its form', async () => {
    await renewLink('change_email', linkUser);
    expect(getCurrentRoute().name).toBe('Email');
  });
});
