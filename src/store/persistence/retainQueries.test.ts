import { createCoinDetail } from '../../../test/coinFactories';
import { createUser } from '../../../test/factories';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createLeaderboard } from '../../../test/progressFactories';
import { api } from '../api/api';
import { coinApi } from '../api/coinApi';
import { progressApi } from '../api/progressApi';
import { endSession } from '../session/sessionThunks';

const { getCoin } = coinApi.endpoints;
const { getLeaderboard } = progressApi.endpoints;
const COIN_ROUTE = 'GET /v1/coins/:id';

/** Loads a result and unsubscribes, as a screen does that the user opens and closes. */
async function loadResult(store, endpoint, arg?) {
  const subscription = store.dispatch(endpoint.initiate(arg));
  await subscription;
  await flushPromises();
  subscription.unsubscribe();
}

async function setUpStore() {
  const device = createFakeDevice();
  device.api.on(COIN_ROUTE, ({ params }) => createCoinDetail({ id: params.id }));
  device.api.on('GET /v1/leaderboard', createLeaderboard([]));
  const store = await device.openStore({ user: createUser() });
  await loadResult(store, getCoin, 'bitcoin');
  return { device, store };
}

function returnFromBackground(device) {
  device.setAppState('background');
  device.setAppState('active');
}

function toggleConnection(device) {
  device.setOnline(false);
  device.setOnline(true);
}

async function restartOffline(device) {
  device.setOnline(false);
  await device.restart();
  return device.openStore();
}

const selectCoin = (store, coinId) => getCoin.select(coinId)(store.getState()).data;

describe.each([
  ['a return from the background', returnFromBackground],
  ['a reconnect', toggleConnection],
])('after %s', (_name, triggerRefetch) => {
  it('keeps the result of a closed screen in the cache', async () => {
    const { device, store } = await setUpStore();

    triggerRefetch(device);

    expect(selectCoin(store, 'bitcoin')).toBeDefined();
  });

  it('keeps the result of a closed screen in storage', async () => {
    const { device } = await setUpStore();

    triggerRefetch(device);

    expect(selectCoin(await restartOffline(device), 'bitcoin')).toBeDefined();
  });

  it('keeps a result that was restored from storage', async () => {
    const { device } = await setUpStore();
    await device.restart();
    const store = await device.openStore();

    triggerRefetch(device);

    expect(selectCoin(store, 'bitcoin')).toBeDefined();
  });

  it('does not refetch the result of a closed screen', async () => {
    const { device } = await setUpStore();

    triggerRefetch(device);
    await flushPromises();

    expect(device.api.getRequests(COIN_ROUTE)).toHaveLength(1);
  });

  it('refetches the result of an open screen', async () => {
    const { device, store } = await setUpStore();
    await store.dispatch(getCoin.initiate('bitcoin', { forceRefetch: false }));

    triggerRefetch(device);
    await flushPromises();

    expect(device.api.getRequests(COIN_ROUTE)).toHaveLength(2);
  });
});

it('keeps a result whose tag is invalidated offline', async () => {
  const { device, store } = await setUpStore();
  await loadResult(store, getLeaderboard);
  device.setOnline(false);

  store.dispatch(api.util.invalidateTags(['Progress']));

  expect(getLeaderboard.select()((await restartOffline(device)).getState()).data).toBeDefined();
});

it('keeps the time at which a restored result was received', async () => {
  const { device, store } = await setUpStore();
  const { fulfilledTimeStamp } = getCoin.select('bitcoin')(store.getState());

  const restartedStore = await restartOffline(device);

  expect(getCoin.select('bitcoin')(restartedStore.getState())).toMatchObject({ fulfilledTimeStamp });
});

it('retains no more than maxEntryCount results', async () => {
  const { device, store } = await setUpStore();
  for (let index = 0; index < 20; index += 1) await loadResult(store, getCoin, `coin-${index}`);

  returnFromBackground(device);

  expect(coinApi.util.selectCachedArgsForQuery(store.getState(), 'getCoin')).toHaveLength(20);
});

it('retains a result that is loaded again after a sign-out', async () => {
  const { device, store } = await setUpStore();
  await store.dispatch(endSession('signedOut'));
  await loadResult(store, getCoin, 'bitcoin');

  returnFromBackground(device);

  expect(selectCoin(store, 'bitcoin')).toBeDefined();
});
