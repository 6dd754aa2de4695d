import { AppState } from 'react-native';
import type { User } from '../src/api/generated';
import { getSharedStore } from '../src/store/createStore';
import { onboardingCompleted } from '../src/store/preferencesSlice';
import { startSession } from '../src/store/session/sessionThunks';
import { createFakeAccounts } from './fakeAccounts';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

/** Resolves once the promise chains in flight have run; the fake storage and API use no timers. */
export const flushPromises = () => new Promise(jest.requireActual('timers').setImmediate);

const openStores = new Set();

afterAll(() => openStores.forEach((store) => store.dispose()));

/** A phone with an empty storage and keychain, and the fake API that it talks to. */
export function createFakeDevice({ languageTags = ['en-GB'] } = {}) {
  const api = createFakeApi();
  const device = {
    api,
    accounts: createFakeAccounts(api),
    languageTags,
    storedItems: new Map<string, string>(),
    secret: null,
    isOnline: true,
    notificationPermission: 'undetermined',
    services: undefined,

    /** Inside a rendered test, wrap this and setAppState in `act`. */
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      api.isReachable = isOnline;
      device.services.connectivity.emit(isOnline);
    },

    setAppState(status: 'active' | 'background') {
      const listeners = jest
        .mocked(AppState.addEventListener)
        .mock.calls.filter(([type]) => type === 'change');
      listeners.forEach(([, listener]) => listener(status));
    },

    /** Ends the process: the next store starts from the storage and the keychain alone. */
    async restart() {
      await flushPromises();
      jest.mocked(AppState.addEventListener).mockClear();
      device.services = createFakeServices(device);
    },

    /** Returns the store of the current process, signed in as `user` if one is given. */
    async openStore({
      user,
      isOnboardingComplete = true,
    }: { user?: User; isOnboardingComplete?: boolean } = {}) {
      const store = await getSharedStore(device.services);
      openStores.add(store);
      if (isOnboardingComplete) store.dispatch(onboardingCompleted());
      if (user) await store.dispatch(startSession(device.accounts.createSession(user)));
      return store;
    },
  };
  jest.mocked(AppState.addEventListener).mockClear();
  device.services = createFakeServices(device);
  return device;
}
