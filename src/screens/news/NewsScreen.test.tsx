import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { pullToRefresh, runAndFlush } from '../../../test/interactions';
import { createCluster } from '../../../test/newsFactories';
import { renderScreen } from '../../../test/renderScreen';
import { guestLanguagesChanged } from '../../store/news/newsSlice';
import { NewsScreen } from './NewsScreen';

const PREFERENCES_ROUTE = 'PATCH /v1/news/preferences';
const FIRST_PAGE = {
  items: [createCluster(2, { coinTags: ['bitcoin'] }), createCluster(3)],
  nextCursor: 'second',
};
const SECOND_PAGE = { items: [createCluster(4)], nextCursor: null };

async function renderNews({ languageTags = ['en'], ...options } = {}) {
  const device = createFakeDevice({ languageTags });
  serveMarket(device.api, [{ id: 'bitcoin', change24hPct: 2.5 }]);
  device.api.on('GET /v1/news', ({ query }) => (query.cursor ? SECOND_PAGE : FIRST_PAGE));
  device.api.on('GET /v1/news/preferences', { alertsEnabled: false, languages: ['fr'] });
  const rendered = await renderScreen(NewsScreen, { device, ...options });
  await screen.findByText('Story 3');
  return rendered;
}

const getList = () => screen.UNSAFE_getByType(FlashList).props;
const getTitles = () => getList().data.map((cluster) => cluster.title);
const getLastQuery = (device) => device.api.getRequests('GET /v1/news').at(-1).query;

async function loadSecondPage() {
  await runAndFlush(getList().onEndReached);
  await screen.findByText('Story 4');
}

it("asks a guest's feed for the app's language and English", async () => {
  const { device } = await renderNews({ languageTags: ['tr'] });
  expect(getLastQuery(device).language).toBe('tr,en');
});

it("asks a user's feed for the languages stored on the server", async () => {
  const { device } = await renderNews({ user: createUser() });
  await runAndFlush(() => undefined);
  expect(getLastQuery(device).language).toBe('fr');
});

describe('the languages that a guest chose', () => {
  async function signInWithLanguages(
    accountLanguages,
    updateResponse = { alertsEnabled: false, languages: ['de'] },
  ) {
    const { device, store } = await renderNews();
    await runAndFlush(() => store.dispatch(guestLanguagesChanged(['de'])));
    screen.unmount();
    await device.restart();
    device.api.on('GET /v1/news/preferences', { alertsEnabled: false, languages: accountLanguages });
    device.api.on(PREFERENCES_ROUTE, updateResponse);
    await renderScreen(NewsScreen, { device, user: createUser() });
    await runAndFlush(() => undefined);
    return device;
  }

  it('move to an account that has none', async () => {
    const device = await signInWithLanguages(null);
    expect(device.api.getRequests(PREFERENCES_ROUTE)).toMatchObject([{ body: { languages: ['de'] } }]);
  });

  it('stay in effect when the server fails to store them', async () => {
    const device = await signInWithLanguages(null, createErrorResponse(503, 'service_unavailable'));
    expect(getLastQuery(device).language).toBe('de');
  });

  it("do not replace an account's own", async () => {
    const device = await signInWithLanguages(['fr']);
    expect(device.api.getRequests(PREFERENCES_ROUTE)).toEqual([]);
    expect(getLastQuery(device).language).toBe('fr');
  });
});

it('opens a cluster from a press beside its headline', async () => {
  const { onNavigate } = await renderNews();
  await runAndFlush(() => fireEvent.press(screen.getAllByTestId('cluster-row')[0]));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Article' }));
});

it('opens the coin of a tag that shows its live change', async () => {
  const { onNavigate } = await renderNews();
  fireEvent.press(await screen.findByLabelText('Bitcoin, +2.50%'));
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'CoinDetail', params: { coinId: 'bitcoin' } }),
  );
});

it('combines the coin of the route with the Analysis section', async () => {
  const { device } = await renderNews({ params: { coinId: 'bitcoin' } });
  await runAndFlush(() => fireEvent.press(screen.getByLabelText('Analysis')));
  expect(getLastQuery(device)).toMatchObject({ coinId: 'bitcoin', analysis: 'true' });
});

describe('when new clusters arrive', () => {
  async function waitForPill() {
    const { device } = await renderNews();
    await loadSecondPage();
    device.api.on('GET /v1/news', { items: [createCluster(1), ...FIRST_PAGE.items], nextCursor: null });
    await runAndFlush(() => device.setAppState('background'));
    await runAndFlush(() => device.setAppState('active'));
    return screen.findByLabelText('New stories');
  }

  it('keeps the list as it is', async () => {
    await waitForPill();
    expect(getTitles()).toEqual(['Story 2', 'Story 3', 'Story 4']);
  });

  it('shows them once the pill is pressed', async () => {
    fireEvent.press(await waitForPill());
    await screen.findByText('Story 1');
    expect(screen.queryByLabelText('New stories')).toBeNull();
  });
});

it('keeps the clusters and explains a failed pull-to-refresh', async () => {
  const { device } = await renderNews();
  await loadSecondPage();
  device.api.on('GET /v1/news', failWithTimeout);
  await pullToRefresh();
  expect(await screen.findByText(/too long/)).toBeOnTheScreen();
  expect(getTitles()).toHaveLength(3);
});

it('shows the loaded pages after an offline restart', async () => {
  const { device } = await renderNews();
  await loadSecondPage();
  screen.unmount();
  await device.restart();
  device.setOnline(false);
  await renderScreen(NewsScreen, { device });
  expect(getTitles()).toEqual(['Story 2', 'Story 3', 'Story 4']);
  expect(screen.getByTestId('stale-news-banner')).toBeOnTheScreen();
});
