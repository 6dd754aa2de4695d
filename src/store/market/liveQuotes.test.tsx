import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { runAndFlush } from '../../../test/interactions';
import { createCoinList, createQuoteList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { refreshMarket, useCoin, useIsQuoteStale, useLiveQuotes } from '.';

function QuoteProbe({ route }) {
  useLiveQuotes();
  const coin = useCoin(route.params.coinId);
  const isStale = useIsQuoteStale(route.params.coinId);
  return <Text>{`${coin?.priceUsd} ${isStale ? 'stale' : 'fresh'}`}</Text>;
}

async function renderProbe({ coinId = 'bitcoin', ...marketFields } = {}) {
  const device = createFakeDevice();
  const market = Object.assign(serveMarket(device.api), marketFields);
  const { store } = await renderScreen(QuoteProbe, { device, params: { coinId } });
  const countRequests = () => ({
    lists: device.api.getRequests('GET /v1/coins').filter(({ query }) => !query.ids).length,
    quotes: device.api.getRequests('GET /v1/quotes').length,
  });
  return { device, market, store, countRequests };
}

const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads the list once, then only quotes every 30 s', async () => {
  const { market, countRequests } = await renderProbe();
  market.coins = [{ priceUsd: '61000' }];
  await advanceSeconds(29);
  expect(countRequests()).toEqual({ lists: 1, quotes: 0 });
  await advanceSeconds(32);
  expect(countRequests()).toEqual({ lists: 1, quotes: 2 });
  expect(screen.getByText('61000 fresh')).toBeOnTheScreen();
});

it('pauses in the background and refreshes on return', async () => {
  const { device, countRequests } = await renderProbe();
  await runAndFlush(() => device.setAppState('background'));
  await advanceSeconds(120);
  expect(countRequests().quotes).toBe(0);
  await runAndFlush(() => device.setAppState('active'));
  expect(countRequests().quotes).toBe(1);
});

it('refreshes only while its screen is focused', async () => {
  const Tab = createBottomTabNavigator();
  const BlankScreen = () => null;
  const Tabs = () => (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Prices" component={QuoteProbe} initialParams={{ coinId: 'bitcoin' }} />
      <Tab.Screen name="Other" component={BlankScreen} />
    </Tab.Navigator>
  );
  const device = createFakeDevice();
  serveMarket(device.api);
  await renderScreen(Tabs, { device });
  fireEvent.press(screen.getByText('Other'));
  await advanceSeconds(90);
  expect(device.api.getRequests('GET /v1/quotes')).toHaveLength(0);
  await runAndFlush(() => fireEvent.press(screen.getByText('Prices')));
  await advanceSeconds(1);
  expect(device.api.getRequests('GET /v1/quotes')).toHaveLength(1);
});

it('reloads the list when it is 15 minutes old', async () => {
  const { countRequests } = await renderProbe();
  await advanceSeconds(14 * 60 + 45);
  expect(countRequests().lists).toBe(1);
  await advanceSeconds(30);
  expect(countRequests().lists).toBe(2);
});

it('reloads the list when the quotes name an unknown coin', async () => {
  const { market, store } = await renderProbe();
  market.coins = [{}, { id: 'newcomer' }];
  await advanceSeconds(30);
  expect(store.getState().marketData.rankedIds).toEqual(['bitcoin', 'newcomer']);
});

it('keeps the last price when refreshes fail, and marks it stale after 60 s', async () => {
  const { device } = await renderProbe();
  device.api.isReachable = false;
  await advanceSeconds(60);
  expect(screen.getByText('60000 fresh')).toBeOnTheScreen();
  await advanceSeconds(2);
  expect(screen.getByText('60000 stale')).toBeOnTheScreen();
});

it('keeps the last price when a response is malformed', async () => {
  const { device } = await renderProbe();
  device.api.on('GET /v1/quotes', { quotes: 'none' });
  await advanceSeconds(30);
  expect(screen.getByText('60000 fresh')).toBeOnTheScreen();
});

it.each([
  ['fresh', -3_600_000, 0],
  ['stale', 3_600_000, 90_000],
])(
  'judges a quote %s by server time when the phone is an hour off',
  async (expected, serverClockOffsetMs, quoteAgeMs) => {
    await renderProbe({ serverClockOffsetMs, quoteAgeMs });
    expect(screen.getByText(`60000 ${expected}`)).toBeOnTheScreen();
  },
);

it('keeps quoting a shown coin after it leaves the list', async () => {
  const { market } = await renderProbe({ coinId: 'held', coins: [{}, { id: 'held', priceUsd: '2' }] });
  Object.assign(market, { coins: [{}], unlistedCoins: [{ id: 'held', priceUsd: '3' }] });
  await advanceSeconds(30);
  expect(screen.getByText('3 fresh')).toBeOnTheScreen();
  market.unlistedCoins = [{ id: 'held', priceUsd: '4' }];
  await advanceSeconds(30);
  expect(screen.getByText('4 fresh')).toBeOnTheScreen();
});

it('drops a response that a later refresh has overtaken', async () => {
  const { device, store } = await renderProbe();
  let respondLate;
  device.api.on('GET /v1/quotes', () => new Promise((resolve) => (respondLate = resolve)));
  await runAndFlush(() => store.dispatch(refreshMarket()));
  serveMarket(device.api, [{ priceUsd: '62000' }]);
  await runAndFlush(() => store.dispatch(refreshMarket()));
  await runAndFlush(() => respondLate(createQuoteList(createCoinList([{ priceUsd: '61000' }]))));
  expect(screen.getByText('62000 fresh')).toBeOnTheScreen();
});
