import { act, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { FakeResponse } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { submitWrite } from '../../store/writeQueue/submitWrite';
import { SettingsScreen } from './SettingsScreen';

it('shows a guest no account actions', async () => {
  await renderScreen(SettingsScreen);
  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(screen.queryByText(/Sign out|Delete account|Display name/)).toBeNull();
});

it('resends the link of an unconfirmed email', async () => {
  const { device } = await renderScreen(SettingsScreen, { user: createUser({ isEmailConfirmed: false }) });
  device.api.on('POST /v1/me/confirmation-link', new FakeResponse(204));
  await pressButton('Resend');
  expect(screen.getByTestId('toast')).toHaveTextContent('We sent a new link.');
});

it("ends the server's session and clears the keychain on sign-out", async () => {
  const { device, store } = await renderScreen(SettingsScreen, { user: createUser() });
  const { refreshToken } = store.getState().session.tokens;
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(device.api.getRequests('POST /v1/auth/sign-out')).toMatchObject([{ body: { refreshToken } }]);
  expect(device.secret).toBeNull();
});

it('signs out while offline', async () => {
  const { device, store } = await renderScreen(SettingsScreen, { user: createUser() });
  act(() => device.setOnline(false));
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(store.getState().session.user).toBeNull();
});

it('warns of queued writes before signing out', async () => {
  const { device, store } = await renderScreen(SettingsScreen, { user: createUser() });
  act(() => device.setOnline(false));
  await act(() => store.dispatch(submitWrite({ type: 'addWatchItem', coinId: 'bitcoin' })));
  await pressButton('Sign out');
  expect(screen.getByText(/^1 change hasn.t been sent yet/)).toBeOnTheScreen();
  expect(store.getState().session.user).not.toBeNull();
});
