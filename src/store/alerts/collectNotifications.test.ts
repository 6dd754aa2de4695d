import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithNetworkError, FakeResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { registerBackgroundTask } from '../../app/registerBackgroundTask';
import { resolveDeepLink } from '../../navigation/deepLinks';
import { signOut } from '../accounts/signOut';
import { languageChanged } from '../preferencesSlice';
import { collectNotifications } from './collectNotifications';

const MESSAGES_ROUTE = 'GET /v1/push/messages';
const ACKNOWLEDGEMENTS_ROUTE = 'POST /v1/push/acknowledgements';
const priceMessage = { id: 1, title: 'BTC', body: 'Above', target: { type: 'coin', coinId: 'bitcoin' } };
const newsMessage = {
  id: 2,
  title: 'News',
  body: 'Story',
  target: { type: 'article', newsItemId: 'item-1' },
};

async function createSignedInDevice() {
  const device = createFakeDevice();
  device.api.on(
    MESSAGES_ROUTE,
    device.accounts.requireUser(() => ({ items: [priceMessage, newsMessage] })),
  );
  device.api.on(ACKNOWLEDGEMENTS_ROUTE, new FakeResponse(204));
  device.api.on('PUT /v1/push/device', new FakeResponse(204));
  const store = await device.openStore({ user: createUser() });
  return { device, store, collectOnce: () => store.dispatch(collectNotifications(0)) };
}

const getDisplayed = (device) =>
  device.services.notifications.display.mock.calls.map(([notification]) => notification);

/** Starts a new process without UI, as the system does, and runs the registered task. */
async function runHeadlessTask(device) {
  await device.restart();
  registerBackgroundTask(device.services);
  await device.services.backgroundFetch.register.mock.calls[0][0]();
}

it("displays each kind on its own channel, named in the app's language", async () => {
  const { device, store, collectOnce } = await createSignedInDevice();
  store.dispatch(languageChanged('de'));
  await collectOnce();
  expect(getDisplayed(device).map(({ channel }) => channel)).toEqual([
    { id: 'price_alerts', name: 'Kursalarme' },
    { id: 'breaking_news', name: 'Eilmeldungen' },
  ]);
});

it('gives each notification a URL that opens its coin or article', async () => {
  const { device, collectOnce } = await createSignedInDevice();
  await collectOnce();
  expect(getDisplayed(device).map(({ url }) => resolveDeepLink(url))).toEqual([
    { name: 'CoinDetail', params: { coinId: 'bitcoin' } },
    { name: 'Article', params: { newsItemId: 'item-1' } },
  ]);
});

it('refreshes the prices when a price alert arrives in the foreground', async () => {
  const { device, store, collectOnce } = await createSignedInDevice();
  serveMarket(device.api, [{ priceUsd: '70100' }]);
  await collectOnce();
  await flushPromises();
  expect(store.getState().marketData.coinsById.bitcoin.priceUsd).toBe('70100');
});

it('requests no prices in the background', async () => {
  const { device, collectOnce } = await createSignedInDevice();
  device.setAppState('background');
  await collectOnce();
  await flushPromises();
  expect(device.api.getRequests('GET /v1/coins')).toEqual([]);
});

it('delivers in the headless task, refreshing an expired access token', async () => {
  const { device } = await createSignedInDevice();
  device.accounts.expireAccessTokens();
  await runHeadlessTask(device);
  expect(getDisplayed(device)).toHaveLength(2);
  expect(device.api.getRequests(ACKNOWLEDGEMENTS_ROUTE)).toMatchObject([{ body: { ids: [1, 2] } }]);
});

it('displays nothing twice after a lost acknowledgement and a restart', async () => {
  const { device, collectOnce } = await createSignedInDevice();
  device.api.on(ACKNOWLEDGEMENTS_ROUTE, failWithNetworkError);
  await collectOnce();
  await runHeadlessTask(device);
  expect(getDisplayed(device)).toEqual([]);
  expect(device.api.getRequests(ACKNOWLEDGEMENTS_ROUTE)).toHaveLength(2);
});

it('leaves a message unacknowledged when displaying it fails', async () => {
  const { device, collectOnce } = await createSignedInDevice();
  device.services.notifications.display.mockRejectedValueOnce(new Error('display failed'));
  expect(await collectOnce()).toBe(false);
  expect(device.api.getRequests(ACKNOWLEDGEMENTS_ROUTE)).toEqual([]);
});

it('stops displaying when the user signs out between two messages', async () => {
  const { device, store, collectOnce } = await createSignedInDevice();
  device.services.notifications.display.mockImplementationOnce(() => store.dispatch(signOut()));
  await collectOnce();
  expect(getDisplayed(device)).toHaveLength(1);
  expect(device.api.getRequests(ACKNOWLEDGEMENTS_ROUTE)).toEqual([]);
});

it("registers the next user with the same device token, which replaces the first user's registration", async () => {
  const { device, collectOnce } = await createSignedInDevice();
  device.api.on(MESSAGES_ROUTE, createErrorResponse(409, 'device_not_registered'));
  await collectOnce();
  await device.openStore({ user: createUser() });
  await collectOnce();
  const [first, second] = device.api.getRequests('PUT /v1/push/device');
  expect(second.body).toEqual(first.body);
});

it('sends no request for a guest', async () => {
  const device = createFakeDevice();
  await runHeadlessTask(device);
  expect(device.api.getRequests(MESSAGES_ROUTE)).toEqual([]);
});
