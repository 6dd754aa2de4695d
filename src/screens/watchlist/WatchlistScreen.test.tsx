import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { installFakePortfolio } from '../../../test/fakePortfolio';
import { renderScreen } from '../../../test/renderScreen';
import { WatchlistScreen } from './WatchlistScreen';

async function renderWatchlist(coinIds: string[]) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device, { coinIds });
  await renderScreen(WatchlistScreen, { device, user: createUser() });
  return { device, server };
}

async function runRowAction(coinId: string, actionName: string) {
  fireEvent(screen.getByTestId(`watchlist-row-${coinId}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(flushPromises);
}

it('summarizes the average, best and worst 24-hour change', async () => {
  await renderWatchlist(['ethereum', 'bitcoin']);
  expect(screen.getByTestId('watchlist-summary')).toHaveTextContent(
    'Average 24h+1.00%BestBTC +4.00%WorstETH −2.00%',
  );
});

it('moves a coin with an accessibility action', async () => {
  const { server } = await renderWatchlist(['ethereum', 'bitcoin']);
  await runRowAction('bitcoin', 'moveUp');
  expect(server.coinIds).toEqual(['bitcoin', 'ethereum']);
});

it('restores a removed coin at its index with Undo', async () => {
  const { server } = await renderWatchlist(['ethereum', 'bitcoin']);
  await runRowAction('ethereum', 'remove');
  expect(server.coinIds).toEqual(['bitcoin']);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await act(flushPromises);
  expect(server.coinIds).toEqual(['ethereum', 'bitcoin']);
});

it('marks a coin starred offline as waiting', async () => {
  const { device } = await renderWatchlist([]);
  act(() => device.setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'Add Bitcoin to watchlist' }));
  await act(flushPromises);
  expect(screen.getByTestId('watchlist-row-bitcoin')).toHaveTextContent(/Waiting/);
});

it("takes back a refused star and shows the server's reason", async () => {
  const { device } = await renderWatchlist([]);
  device.api.on('PUT /v1/watchlist/items/:coinId', createErrorResponse(409, 'watchlist_full', 'It is full.'));
  fireEvent.press(screen.getByRole('button', { name: 'Add Bitcoin to watchlist' }));
  await act(flushPromises);
  expect(screen.getByTestId('toast')).toHaveTextContent('It is full.');
  expect(screen.queryByTestId('watchlist-row-bitcoin')).toBeNull();
});

it('reports the visit for the daily task', async () => {
  const { device } = await renderWatchlist([]);
  expect(device.api.getRequests('POST /v1/watchlist/visits')).toHaveLength(1);
});
