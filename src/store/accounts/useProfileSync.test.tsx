import { act } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { languageChanged } from '../preferencesSlice';
import { userUpdated } from '../session/sessionSlice';
import { useProfileSync } from './useProfileSync';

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

it("repeats a failed update although another device has since given the account this phone's language", async () => {
  const { device, store, getUpdates } = await renderProfileSync('Europe/London');
  device.api.on('PATCH /v1/me', failWithNetworkError);
  await runAndFlush(() => store.dispatch(languageChanged('de')));
  await runAndFlush(() => store.dispatch(userUpdated({ ...store.getState().session.user, language: 'de' })));
  expect(getUpdates()).toEqual([{ language: 'de' }, { language: 'de' }]);
});
