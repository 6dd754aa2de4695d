import { act, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, FakeResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { pressButton, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { useProfileSync } from '../../store/accounts/useProfileSync';
import { languageChanged } from '../../store/preferencesSlice';
import { submitWrite } from '../../store/writeQueue/submitWrite';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';

describe('Settings', () => {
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

  it("removes the user's queued writes from the phone on deletion", async () => {
    const user = createUser();
    const { device } = await renderScreen(SettingsScreen, { user });
    device.storedItems.set(`writeQueue/${user.id}/1`, '{}');
    device.api.on('DELETE /v1/me', new FakeResponse(204));
    await pressButton('Delete account');
    await pressButton('Delete permanently');
    expect([...device.storedItems].join()).not.toContain(user.id);
  });

  it('stays signed in and says why when deletion fails', async () => {
    const { device, store } = await renderScreen(SettingsScreen, { user: createUser() });
    device.api.on('DELETE /v1/me', createErrorResponse(503, 'service_unavailable', 'Briefly unavailable.'));
    await pressButton('Delete account');
    await pressButton('Delete permanently');
    expect(screen.getByText('Briefly unavailable.')).toBeOnTheScreen();
    expect(store.getState().session.user).not.toBeNull();
  });
});

describe('Password', () => {
  it("asks for the current password once a link's authorization has lapsed", async () => {
    const { device } = await renderScreen(PasswordScreen, {
      user: createUser(),
      params: { prompt: 'forgotten' },
    });
    device.api.on('PUT /v1/me/password', createErrorResponse(403, 'current_password_required'));
    typeText('New password', 'battery staple');
    await pressButton('Save');
    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });
});

describe('useProfileSync', () => {
  function ProfileSync() {
    useProfileSync();
    return null;
  }

  async function renderProfileSync(timeZone: string) {
    const device = createFakeDevice();
    const user = createUser({ language: 'en', timeZone: 'Europe/London' });
    device.services.locale.getTimeZone = () => timeZone;
    device.api.on('GET /v1/me', () => user);
    device.api.on('PATCH /v1/me', ({ body }) => Object.assign(user, body));
    const { store } = await renderScreen(ProfileSync, { device, user: { ...user } });
    return {
      device,
      store,
      getUpdates: () => device.api.getRequests('PATCH /v1/me').map(({ body }) => body),
    };
  }

  it("sends the phone's time zone when the account has another", async () => {
    const { getUpdates } = await renderProfileSync('Asia/Tokyo');
    expect(getUpdates()).toEqual([{ timeZone: 'Asia/Tokyo' }]);
  });

  it('sends a language chosen offline after reconnecting', async () => {
    const { device, store, getUpdates } = await renderProfileSync('Europe/London');
    act(() => device.setOnline(false));
    act(() => void store.dispatch(languageChanged('de')));
    act(() => device.setOnline(true));
    await act(flushPromises);
    expect(getUpdates()).toEqual([{ language: 'de' }]);
  });
});
