import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RedenominationNotice } from './RedenominationNotice';
import { alertsApi } from '../../store/api/alertsApi';
import { refreshMarket, useLiveQuotes } from '../../store/market';
import { useRedenominationRefresh } from '../../store/market/useRedenominationRefresh';

const REDENOMINATION = {
  coinId: 'bitcoin',
  time: '2027-01-06T12:00:00.000Z',
  oldUnitCount: '1000',
  newUnitCount: '1',
};

function Probe() {
  useLiveQuotes();
  useRedenominationRefresh();
  alertsApi.useListAlertsQuery();
  return <RedenominationNotice coinId="bitcoin" />;
}

async function renderAndRefreshTwice(redenominations: object[] | undefined) {
  const device = createFakeDevice();
  const market = serveMarket(device.api);
  device.api.on('GET /v1/alerts', { items: [], maxActiveCount: 20 });
  const { store } = await renderScreen(Probe, { device });
  market.redenominations = redenominations;
  await runAndFlush(() => store.dispatch(refreshMarket()));
  await runAndFlush(() => store.dispatch(refreshMarket()));
  return { device };
}

it('tells the user the ratio', async () => {
  await renderAndRefreshTwice([REDENOMINATION]);
  expect(screen.getByText(/^1,000\sBTC became 1\sBTC/)).toBeOnTheScreen();
});

it("shows nothing for another coin's redenomination", async () => {
  await renderAndRefreshTwice([{ ...REDENOMINATION, coinId: 'other' }]);
  expect(screen.queryByTestId('redenomination-notice')).toBeNull();
});

it.each([
  ['once after a redenomination', [REDENOMINATION], 2],
  ['not at all without one', undefined, 1],
])("reloads the user's records %s", async (_name, redenominations, expectedRequestCount) => {
  const { device } = await renderAndRefreshTwice(redenominations);
  expect(device.api.getRequests('GET /v1/alerts')).toHaveLength(expectedRequestCount);
});
