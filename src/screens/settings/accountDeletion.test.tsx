import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithNetworkError, FakeResponse, neverRespond } from '../../../test/fakeApi';
import { pressButton, runAndFlush } from '../../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../../test/renderApp';

const user = createUser();

async function openSettings() {
  const app = await renderApp({ user });
  app.device.storedItems.set(`writeQueue/${user.id}/1`, '{}');
  await navigate('Settings');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

function expectAccountRemoved({ device, store }) {
  expect(store.getState().session.user).toBeNull();
  expect([...device.storedItems].join()).not.toContain(user.id);
  expect(getCurrentRoute().name).toBe('Markets');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
}

it('removes the account and its queued writes from the phone', async () => {
  const app = await openSettings();
  app.device.api.on('DELETE /v1/me', new FakeResponse(204));
  await confirmDeletion();
  expectAccountRemoved(app);
});

it('does the same when the response is lost', async () => {
  const app = await openSettings();
  app.device.api.on('DELETE /v1/me', () => {
    app.device.accounts.deleteUsers();
    return failWithNetworkError();
  });
  await confirmDeletion();
  expectAccountRemoved(app);
});

it('does the same after a deletion on another device', async () => {
  const app = await openSettings();
  await runAndFlush(() => app.device.setAppState('background'));
  app.device.accounts.deleteUsers();
  await runAndFlush(() => app.device.setAppState('active'));
  expectAccountRemoved(app);
});

it('says that it is checking while the server stays unreachable', async () => {
  const { device } = await openSettings();
  device.api.on('DELETE /v1/me', failWithNetworkError);
  device.api.on('POST /v1/me/deletion-settlement', failWithNetworkError);
  await confirmDeletion();
  expect(screen.getByText(/checking whether your account was deleted/)).toBeOnTheScreen();
});

it('stays signed in and says so when the request had no effect', async () => {
  const { device, store } = await openSettings();
  device.api.on('DELETE /v1/me', createErrorResponse(503, 'service_unavailable'));
  await confirmDeletion();
  expect(screen.getByText(/Your account wasn’t deleted/)).toBeOnTheScreen();
  expect(store.getState().session.user).not.toBeNull();
});

it('says why the server refused', async () => {
  const { device } = await openSettings();
  device.api.on('DELETE /v1/me', createErrorResponse(429, 'rate_limited', 'Too many attempts.'));
  await confirmDeletion();
  expect(screen.getByText('Too many attempts.')).toBeOnTheScreen();
});

it('offers no Cancel once the deletion has been sent', async () => {
  const { device } = await openSettings();
  device.api.on('DELETE /v1/me', neverRespond);
  await confirmDeletion();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
