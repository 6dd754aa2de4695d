import { createUser } from '../../../test/factories';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { api } from '../api/api';
import { sentimentApi } from '../api/sentimentApi';
import { languageChanged } from '../preferencesSlice';
import { endSession } from '../session/sessionThunks';

const CACHE_KEY = 'cache/query/getSentiment';
const { getSentiment } = sentimentApi.endpoints;
const selectCachedData = (store) => getSentiment.select()(store.getState()).data;

async function setUpUsedDevice() {
  const device = createFakeDevice();
  const user = createUser();
  const store = await device.openStore({ user });
  store.dispatch(languageChanged('nl'));
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'getSentiment', arg: undefined, value: { value: 68 } }]),
  );
  await flushPromises();
  return { device, user, store };
}

async function restartStore(device, changeServices = (_services) => undefined) {
  await device.restart();
  changeServices(device.services);
  return device.openStore({ isOnboardingComplete: false });
}

it('restores the session, the preferences and a cached query on an offline start', async () => {
  const { device, user } = await setUpUsedDevice();
  device.setOnline(false);

  const store = await restartStore(device);

  expect(store.getState().session.user).toEqual(user);
  expect(store.getState().preferences).toEqual({ language: 'nl', isOnboardingComplete: true });
  expect(selectCachedData(store)).toEqual({ value: 68 });
});

it('keeps a restored result when its refresh fails', async () => {
  const { device } = await setUpUsedDevice();
  device.setOnline(false);
  const store = await restartStore(device);

  expect(await store.dispatch(getSentiment.initiate(undefined, { forceRefetch: true }))).toMatchObject({
    isError: true,
    data: { value: 68 },
  });
});

it('keeps the tokens out of key-value storage', async () => {
  const { device, store } = await setUpUsedDevice();

  expect([...device.storedItems.values()].join()).not.toContain(store.getState().session.tokens.refreshToken);
});

it('starts as a guest after a reinstall, and empties the keychain', async () => {
  const { device } = await setUpUsedDevice();
  device.storedItems.clear();

  const store = await restartStore(device);

  expect(store.getState().session).toMatchObject({ user: null, tokens: null });
  expect(device.secret).toBeNull();
});

it.each(['', '{"version":1,', 'null', '{"version":1,"appVersion":"1.0.0","userId":null,"value":7}'])(
  'loses only the cache item whose text is %j',
  async (text) => {
    const { device, user } = await setUpUsedDevice();
    device.storedItems.set(CACHE_KEY, text);

    const store = await restartStore(device);

    expect(selectCachedData(store)).toBeUndefined();
    expect(store.getState()).toMatchObject({ session: { user }, preferences: { language: 'nl' } });
  },
);

it.each(['listNotifications', 'getNewsFeed'])('drops a cached %s result that has no pages', async (name) => {
  const { device } = await setUpUsedDevice();
  const text = device.storedItems.get(CACHE_KEY).replaceAll('getSentiment', name);
  device.storedItems.set(`cache/query/${name}`, text);

  const store = await restartStore(device);

  expect(Object.keys(store.getState().api.queries)).toEqual(['getSentiment(undefined)']);
});

describe('when storage and the keychain cannot be read', () => {
  function failReads({ storage, keychain }) {
    storage.getItem.mockRejectedValue(new Error('Disk I/O error'));
    keychain.readSecret.mockRejectedValue(new Error('Keychain is locked'));
  }

  it('starts as a guest', async () => {
    const { device } = await setUpUsedDevice();

    expect((await restartStore(device, failReads)).getState().session.user).toBeNull();
  });

  it('overwrites neither', async () => {
    const { device, user } = await setUpUsedDevice();

    await restartStore(device, failReads);

    expect((await restartStore(device)).getState().session.user).toEqual(user);
  });
});

it('keeps the session when only storage cannot be read at one start', async () => {
  const { device, user } = await setUpUsedDevice();

  await restartStore(device, ({ storage }) => storage.getItem.mockRejectedValue(new Error('Disk I/O error')));

  expect((await restartStore(device)).getState().session.user).toEqual(user);
});

it('drops the cache but not the session after an app update', async () => {
  const { device, user } = await setUpUsedDevice();

  const store = await restartStore(device, (services) => (services.appVersion = '1.1.0'));

  expect(selectCachedData(store)).toBeUndefined();
  expect(store.getState().session.user).toEqual(user);
});

it('evicts only the cache to store a preference when storage is full', async () => {
  const { device, store } = await setUpUsedDevice();
  device.storedItems.set('user:1:queue', '[]');
  const durableKeys = [...device.storedItems.keys()].filter((key) => !key.startsWith('cache/'));
  device.services.storage.setItem.mockRejectedValueOnce(new Error('Database or disk is full'));

  store.dispatch(languageChanged('fr'));

  expect((await restartStore(device)).getState().preferences.language).toBe('fr');
  expect([...device.storedItems.keys()].sort()).toEqual(durableKeys.sort());
});

it("removes the user's cache, tokens and notifications on sign-out, and keeps the preferences", async () => {
  const { device, user, store } = await setUpUsedDevice();

  await store.dispatch(endSession('signedOut'));
  await flushPromises();

  expect(selectCachedData(store)).toBeUndefined();
  expect([...device.storedItems.values()].join()).not.toContain(user.id);
  expect(device.secret).toBeNull();
  expect(device.services.notifications.cancelAll).toHaveBeenCalled();
  expect(store.getState().preferences.language).toBe('nl');
});

it("ignores another user's cache that an interrupted sign-out left behind", async () => {
  const { device, store } = await setUpUsedDevice();
  const leftoverText = device.storedItems.get(CACHE_KEY);
  await store.dispatch(endSession('signedOut'));
  await device.openStore({ user: createUser() });
  await flushPromises();
  device.storedItems.set(CACHE_KEY, leftoverText);

  expect(selectCachedData(await restartStore(device))).toBeUndefined();
});
