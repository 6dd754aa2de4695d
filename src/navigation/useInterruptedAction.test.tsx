import { screen } from '@testing-library/react-native';
import { createUser } from '../../test/factories';
import { createFakeDevice } from '../../test/fakeDevice';
import { pressButton, runAndFlush } from '../../test/interactions';
import { createCluster } from '../../test/newsFactories';
import { getCurrentRoute, navigate, renderApp } from '../../test/renderApp';
import { INTERRUPTED_ACTION_LIFETIME_MS } from '../components/auth/useRequireAccount';
import { navigationRef } from '../routes/routes';

const CLUSTER = createCluster(1);
const SIGN_IN_LABEL = /Sign in/;
const SAVE_ROUTE = `PUT /v1/saved-news/${CLUSTER.id}`;

async function startAsGuest(passwordPrompt = null) {
  const device = createFakeDevice();
  const { user, ...tokens } = device.accounts.createSession(createUser());
  device.api.on('POST /v1/auth/links/redeem', { user, tokens, passwordPrompt });
  device.api.on('GET /v1/news/:id', CLUSTER);
  device.api.on('GET /v1/saved-news', { items: [] });
  device.api.on(SAVE_ROUTE, {});
  await renderApp({ device });
  return device;
}

async function saveArticleAsGuest(passwordPrompt?) {
  const device = await startAsGuest(passwordPrompt);
  await navigate('Article', { newsItemId: CLUSTER.id });
  await screen.findByLabelText('Save article');
  await pressButton('Save article');
  return device;
}

async function restartApp(device) {
  screen.unmount();
  await device.restart();
  await renderApp({ device });
}

async function redeemLink() {
  await navigate('RedeemLink', { code: 'abc' });
  await runAndFlush(() => undefined);
}

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

afterEach(() => jest.restoreAllMocks());

it('opens Sign in with the reason, and does not run the action yet', async () => {
  const device = await saveArticleAsGuest();
  expect(getCurrentRoute()).toMatchObject({ name: 'SignIn', params: { reason: expect.any(String) } });
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(0);
});

it('runs the action on its screen after sign-in', async () => {
  const device = await saveArticleAsGuest();
  await redeemLink();
  expect(listRouteNames()).toEqual(['Tabs', 'Article']);
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it('reopens the screen and runs the action after a restart', async () => {
  const device = await saveArticleAsGuest();
  await restartApp(device);
  await redeemLink();
  expect(getCurrentRoute()).toMatchObject({ name: 'Article', params: { newsItemId: CLUSTER.id } });
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it('opens a route with its params after a restart', async () => {
  const device = await startAsGuest();
  await navigate('Tabs', { screen: 'Watchlist' });
  await pressButton('Add coins');
  await restartApp(device);
  await redeemLink();
  expect(getCurrentRoute()).toMatchObject({ name: 'Watchlist', params: { isPickerOpen: true } });
});

it('returns to Settings after a restart', async () => {
  const device = await startAsGuest();
  await navigate('Settings');
  await pressButton(SIGN_IN_LABEL);
  await restartApp(device);
  await redeemLink();
  expect(listRouteNames()).toEqual(['Tabs', 'Settings']);
});

it("returns to a lesson's end after a restart", async () => {
  const device = await startAsGuest();
  await navigate('Lesson', { lessonId: 'loss_asymmetry' });
  for (const label of [...Array(4).fill('Continue'), '300%', 'Continue', '750 USDT', 'Finish lesson'])
    await pressButton(label);
  await pressButton(SIGN_IN_LABEL);
  await restartApp(device);
  await redeemLink();
  expect(screen.getByRole('button', { name: 'Next lesson' })).toBeOnTheScreen();
});

it('does not repeat the action after a second restart and link', async () => {
  const device = await saveArticleAsGuest();
  await redeemLink();
  await restartApp(device);
  await redeemLink();
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it('runs the action after the offer of a new password', async () => {
  const device = await saveArticleAsGuest('forgotten');
  await redeemLink();
  await pressButton('Not now');
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

it('discards the action when the guest closes Sign in', async () => {
  const device = await saveArticleAsGuest();
  await runAndFlush(() => navigationRef.goBack());
  await redeemLink();
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(0);
});

it('discards an expired action', async () => {
  const device = await saveArticleAsGuest();
  await restartApp(device);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + INTERRUPTED_ACTION_LIFETIME_MS);
  await redeemLink();
  expect(listRouteNames()).toEqual(['Tabs']);
  expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(0);
});
