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

it.each([
  [29, { lists: 1, quotes: 0 }],
  [61, { lists: 1, quotes: 2 }],
])('after %i s has sent the requests %j', async (seconds, expectedCounts) => {
  const { countRequests } = await renderProbe();
  await advanceSeconds(seconds);
  expect(countRequests()).toEqual(expectedCounts);
});

it('shows the price of a refresh', async () => {
  const { market } = await renderProbe();
  market.coins = [{ priceUsd: '61000' }];
  await advanceSeconds(30);
  expect(screen.getByText('61000 fresh')).toBeOnTheScreen();
});

describe('after 2 minutes in the background', () => {
  async function renderInBackground() {
    const probe = await renderProbe();
    await runAndFlush(() => probe.device.setAppState('background'));
    await advanceSeconds(120);
    return probe;
  }

  it('has not refreshed', async () => {
    const { countRequests } = await renderInBackground();
    expect(countRequests().quotes).toBe(0);
  });

  it('refreshes on return', async () => {
    const { device, countRequests } = await renderInBackground();
    await runAndFlush(() => device.setAppState('active'));
    expect(countRequests().quotes).toBe(1);
  });
});

describe('after 90 s on another screen', () => {
  async function renderUnfocused() {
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
    return device;
  }

  it('has not refreshed', async () => {
    const device = await renderUnfocused();
    expect(device.api.getRequests('GET /v1/quotes')).toHaveLength(0);
  });

  it('refreshes on return', async () => {
    const device = await renderUnfocused();
    await runAndFlush(() => fireEvent.press(screen.getByText('Prices')));
    await advanceSeconds(1);
    expect(device.api.getRequests('GET /v1/quotes')).toHaveLength(1);
  });
});

it.each([
  [14 * 60 + 45, 1],
  [15 * 60 + 15, 2],
])('after %i s has loaded the list %i times', async (seconds, expectedCount) => {
  const { countRequests } = await renderProbe();
  await advanceSeconds(seconds);
  expect(countRequests().lists).toBe(expectedCount);
});

it('reloads the list when the quotes name an unknown coin', async () => {
  const { market, store } = await renderProbe();
  market.coins = [{}, { id: 'newcomer' }];
  await advanceSeconds(30);
  expect(store.getState().marketData.rankedIds).toEqual(['bitcoin', 'newcomer']);
});

it.each([
  [60, '60000 fresh'],
  [62, '60000 stale'],
])('after %i s of failed refreshes shows "%s"', async (seconds, expectedText) => {
  const { device } = await renderProbe();
  device.api.isReachable = false;
  await advanceSeconds(seconds);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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

describe('a shown coin that leaves the list', () => {
  async function renderUnlistedCoin() {
    const { market } = await renderProbe({ coinId: 'held', coins: [{}, { id: 'held', priceUsd: '2' }] });
    Object.assign(market, { coins: [{}], unlistedCoins: [{ id: 'held', priceUsd: '3' }] });
    await advanceSeconds(30);
    return market;
  }

  it('is fetched by id', async () => {
    await renderUnlistedCoin();
    expect(screen.getByText('3 fresh')).toBeOnTheScreen();
  });

  it('is part of later refreshes', async () => {
    const market = await renderUnlistedCoin();
    market.unlistedCoins = [{ id: 'held', priceUsd: '4' }];
    await advanceSeconds(30);
    expect(screen.getByText('4 fresh')).toBeOnTheScreen();
  });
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
