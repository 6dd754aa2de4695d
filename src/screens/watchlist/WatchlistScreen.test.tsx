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
  const { onNavigate } = await renderScreen(WatchlistScreen, { device, user: createUser() });
  return { device, server, onNavigate };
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

it('has no summary and no Reorder for a single coin', async () => {
  await renderWatchlist(['bitcoin']);
  expect([screen.queryByTestId('watchlist-summary'), screen.queryByText('Reorder')]).toEqual([null, null]);
});

it('keeps suggesting the other well-known coins after the first star', async () => {
  await renderWatchlist(['bitcoin']);
  expect(screen.getByRole('button', { name: 'Add Ethereum to watchlist' })).toBeOnTheScreen();
});

describe('after a swipe that is dragged back', () => {
  async function renderSwipedRow() {
    const { onNavigate } = await renderWatchlist(['bitcoin']);
    const row = screen.getByTestId('watchlist-row-bitcoin');
    fireEvent(row, 'swipeableOpenStartDrag');
    fireEvent(row, 'swipeableClose');
    return { row, onNavigate };
  }

  it('does not open the coin on release', async () => {
    const { row, onNavigate } = await renderSwipedRow();
    fireEvent.press(row);
    expect(onNavigate).not.toHaveBeenCalled();
  });

  it('opens the coin on the next touch', async () => {
    const { row, onNavigate } = await renderSwipedRow();
    fireEvent(row, 'startShouldSetResponderCapture');
    fireEvent.press(row);
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'CoinDetail' }));
  });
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
