import { act, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, runAndFlush, typeText } from '../../../test/interactions';
import { navigate, renderApp } from '../../../test/renderApp';
import { createFlatCandles } from '../../../test/replayFactories';
import { REPLAY_SCENARIO_IDS } from '../../store/replay/replaySlice';
import { advanceReplay, startReplay } from '../../store/replay/replayThunks';
import { endSession, startSession } from '../../store/session/sessionThunks';

const SAVE_ROUTE = 'PUT /v1/replay-results/:id';

function createDevice(candles = createFlatCandles()) {
  const device = createFakeDevice();
  device.api.on('GET /v1/replay-scenarios/:id', { candles });
  device.api.on(SAVE_ROUTE, undefined);
  return device;
}

async function openReplay({ candles, user } = {}) {
  const app = await renderApp({ device: createDevice(candles), user });
  await navigate('Replay');
  await pressButton('Play a random period');
  return app;
}

const playDays = (store, dayCount: number) =>
  runAndFlush(() => Array.from({ length: dayCount }).forEach(() => store.dispatch(advanceReplay())));

async function buyWithSuggestedPlan() {
  await pressButton('Buy');
  await pressButton('Add a stop-loss or target');
  await pressButton('Buy at 100.00');
}

jest.useFakeTimers();

it('values the position at the next close', async () => {
  await openReplay({ candles: createFlatCandles({ 1: { high: 104, close: 104 } }) });
  await buyWithSuggestedPlan();

  await pressButton('Next day');

  expect(screen.getByTestId('replay-balance')).toHaveTextContent('10,200.00');
});

it('refuses an amount above the cash', async () => {
  const { store } = await openReplay();
  await pressButton('Buy');
  typeText('Amount', '10001');

  await pressButton('Buy at 100.00');

  expect(screen.getByText('Insufficient virtual balance')).toBeOnTheScreen();
  expect(store.getState().replay.active.decisions).toEqual([]);
});

it('pauses auto-play on the day that the stop sells', async () => {
  await openReplay({ candles: createFlatCandles({ 2: { low: 50 } }) });
  await buyWithSuggestedPlan();
  await pressButton('Play automatically');

  for (let step = 0; step < 5; step += 1) act(() => jest.advanceTimersByTime(700));

  expect(screen.getByText('Day 2 of 90')).toBeOnTheScreen();
  expect(screen.getByText('Sold by your stop')).toBeOnTheScreen();
});

it('keeps the result open when Next day is pressed once too often', async () => {
  const { store } = await openReplay();

  await playDays(store, 91);

  expect(screen.getByText('11 Jan to 9 Apr 2020')).toBeOnTheScreen();
  expect(store.getState().unsentResults).toHaveLength(1);
});

it("leads the result with the largest move and the user's position on that day", async () => {
  const { store } = await openReplay({ candles: createFlatCandles({ 2: { low: 50 }, 90: { close: 61 } }) });
  await buyWithSuggestedPlan();

  await playDays(store, 90);

  expect(
    screen.getByText('Bitcoin lost 39.0% in one day. Your stop had sold 88 days earlier.'),
  ).toBeOnTheScreen();
});

it('ignores a tap on Play another as the result appears', async () => {
  const { store } = await openReplay();
  await playDays(store, 90);

  await pressButton('Play another');

  expect(screen.getByTestId('replay-result')).toBeOnTheScreen();
});

it('returns to the start on Play another', async () => {
  const { store } = await openReplay();
  await playDays(store, 90);
  act(() => jest.advanceTimersByTime(1200));

  await pressButton('Play another');

  expect(screen.getByText('Play a famous period')).toBeOnTheScreen();
});

it('offers each named period once before it repeats one', async () => {
  const device = createDevice();
  const store = await device.openStore();

  for (let index = 0; index < 8; index += 1) await store.dispatch(startReplay('named'));

  const requestedIds = device.api.getRequests('GET /v1/replay-scenarios/:id').map(({ params }) => params.id);
  expect(requestedIds.sort()).toEqual([...REPLAY_SCENARIO_IDS].sort());
});

it("sends a guest's result after sign-in", async () => {
  const { device, store } = await openReplay();
  await playDays(store, 90);

  await runAndFlush(() => store.dispatch(startSession(device.accounts.createSession(createUser()))));

  expect(device.api.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { startDate: '2020-01-11', returnPct: 0 } },
  ]);
});

it('sends a result again under the same id after a lost response', async () => {
  const { device, store } = await openReplay({ user: createUser() });
  device.api.on(SAVE_ROUTE, failWithNetworkError);
  await playDays(store, 90);
  device.api.on(SAVE_ROUTE, undefined);

  await runAndFlush(() => device.setOnline(false));
  await runAndFlush(() => device.setOnline(true));

  const [firstRequest, secondRequest] = device.api.getRequests(SAVE_ROUTE);
  expect(secondRequest.params).toEqual(firstRequest.params);
  expect(store.getState().unsentResults).toEqual([]);
});

it("leaves no replay of a user's after sign-out", async () => {
  const { store } = await openReplay({ user: createUser() });

  await runAndFlush(() => store.dispatch(endSession('signedOut')));

  expect(store.getState().replay.active).toBeNull();
});

describe('a replay that is running when the sign-in expires', () => {
  const owner = createUser();

  async function expireSession() {
    const { device, store } = await openReplay({ user: owner });
    await runAndFlush(() => store.dispatch(endSession('expired')));
    const signIn = (user) =>
      runAndFlush(() => store.dispatch(startSession(device.accounts.createSession(user))));
    return { device, store, signIn };
  }

  it("sends its result to its own user's account only", async () => {
    const { device, store, signIn } = await expireSession();
    await playDays(store, 90);

    await signIn(createUser());
    expect(device.api.getRequests(SAVE_ROUTE)).toEqual([]);

    await signIn(owner);
    expect(device.api.getRequests(SAVE_ROUTE)).toHaveLength(1);
  });

  it('ends when another user signs in', async () => {
    const { store, signIn } = await expireSession();

    await signIn(createUser());

    expect(store.getState().replay.active).toBeNull();
  });
});
