import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createUser } from '../../test/factories';
import { createFakeDevice } from '../../test/fakeDevice';
import { pressButton } from '../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../test/renderApp';
import { showToast } from '../components/common';
import { navigationRef } from '../routes/routes';
import { onboardingCompleted } from '../store/preferencesSlice';
import { endSession, startSession } from '../store/session/sessionThunks';

const BITCOIN_URL = 'paperwick://coins/bitcoin';

const waitForRoute = (route: object) => waitFor(() => expect(getCurrentRoute()).toMatchObject(route));

// The tab navigator updates its state on a timer, which would fire outside act().
jest.useFakeTimers();

it('opens the tab that is pressed', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Mock trading' }));

  await waitForRoute({ name: 'Trade' });
});

it("keeps a tab's params when the user returns to it", async () => {
  await renderApp();
  await navigate('Tabs', { screen: 'Trade', params: { coinId: 'solana' } });

  await userEvent.press(screen.getByRole('tab', { name: 'Markets' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Mock trading' }));

  await waitForRoute({ name: 'Trade', params: { coinId: 'solana' } });
});

it("starts in the device's first supported language", async () => {
  await renderApp({ device: createFakeDevice({ languageTags: ['ja-JP', 'tr-TR'] }) });

  expect(screen.getByRole('tab', { name: 'Piyasalar' })).toBeSelected();
});

describe.each(['links', 'notifications'])('a URL from %s', (sourceName) => {
  it('opens its screen from a cold start', async () => {
    const device = createFakeDevice();
    device.services[sourceName].getInitialUrl.mockResolvedValue(BITCOIN_URL);

    await renderApp({ device });

    await waitForRoute({ name: 'CoinDetail', params: { coinId: 'bitcoin' } });
  });

  it('does not block the start when it cannot be read', async () => {
    const device = createFakeDevice();
    device.services[sourceName].getInitialUrl.mockRejectedValue(new Error('Could not get the initial URL'));

    await renderApp({ device });

    expect(device.services.splashScreen.hide).toHaveBeenCalled();
  });

  it('opens its screen while the app runs', async () => {
    const { device } = await renderApp();

    await act(async () => device.services[sourceName].emit(BITCOIN_URL));

    await waitForRoute({ name: 'CoinDetail', params: { coinId: 'bitcoin' } });
  });
});

it('goes back to a coin that is already open instead of reordering the stack', async () => {
  const { device } = await renderApp();
  await navigate('CoinDetail', { coinId: 'bitcoin' });
  await navigate('Sentiment');

  await act(async () => device.services.links.emit(BITCOIN_URL));

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'CoinDetail']);
});

it('opens the link that started an iOS scene', async () => {
  await renderApp({ launchUrl: BITCOIN_URL });

  await waitForRoute({ name: 'CoinDetail', params: { coinId: 'bitcoin' } });
});

it('stays on onboarding when a link arrives', async () => {
  const { device } = await renderApp({ isOnboardingComplete: false });

  await act(async () => device.services.links.emit(BITCOIN_URL));

  expect(getCurrentRoute().name).toBe('Onboarding');
});

it('opens an earlier link once onboarding is complete', async () => {
  const { device, store } = await renderApp({ isOnboardingComplete: false });
  await act(async () => device.services.links.emit(BITCOIN_URL));

  await act(async () => store.dispatch(onboardingCompleted()));

  await waitForRoute({ name: 'CoinDetail' });
});

it('keeps the current screen when a guest signs in', async () => {
  const { device, store } = await renderApp();
  await navigate('Sentiment');

  await act(() => store.dispatch(startSession(device.accounts.createSession(createUser()))));

  expect(getCurrentRoute().name).toBe('Sentiment');
});

it("closes the user's screens on sign-out", async () => {
  const { store } = await renderApp({ user: createUser() });
  await navigate('Sentiment');

  await act(() => store.dispatch(endSession('signedOut')));

  await waitForRoute({ name: 'Markets' });
});

it('returns to Sign in, with the reason, when the session expires', async () => {
  const { store } = await renderApp({ user: createUser() });

  await act(() => store.dispatch(endSession('expired')));

  expect(await screen.findByText('Your session has ended. Sign in again to continue.')).toBeOnTheScreen();
});

it('fills in the email of an expired session', async () => {
  const { store } = await renderApp({ user: createUser({ email: 'ada@example.com' }) });

  await act(() => store.dispatch(endSession('expired')));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

it('offers screen readers only the sheet and the toast while a sheet is open', async () => {
  await renderApp();
  await navigate('Settings');
  await pressButton('Risk disclaimer');

  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Close', 'Undo']);
});
