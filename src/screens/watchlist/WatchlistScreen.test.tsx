import { act, fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { installFakePortfolio } from '../../../test/fakePortfolio';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { refreshMarket } from '../../store/market';
import { WatchlistScreen } from './WatchlistScreen';

async function renderWatchlist(coinIds: string[]) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device, { coinIds });
  const { onNavigate, store } = await renderScreen(WatchlistScreen, { device, user: createUser() });
  return { device, server, store, onNavigate };
}

async function runRowAction(coinId: string, actionName: string) {
  fireEvent(screen.getByTestId(`watchlist-row-${coinId}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(flushPromises);
}

afterEach(() => jest.restoreAllMocks());

it('summarizes the average, best and worst 24-hour change', async () => {
  await renderWatchlist(['ethereum', 'bitcoin']);
  expect(screen.getByTestId('watchlist-summary')).toHaveTextContent(
    'Average 24h+1.00%BestBTC +4.00%WorstETH −2.00%',
  );
});

it('leaves a stale coin out of the summary', async () => {
  const { device, store } = await renderWatchlist(['ethereum', 'bitcoin']);
  const staleBitcoin = {
    id: 'bitcoin',
    symbol: 'BTC',
    change24hPct: 40,
    updatedAt: '2024-01-01T00:00:00.000Z',
  };
  device.api.on(
    'GET /v1/coins',
    createCoinList([staleBitcoin, { id: 'ethereum', symbol: 'ETH', change24hPct: -2 }]),
  );
  await act(() => store.dispatch(refreshMarket({ reloadList: true })));
  expect(screen.getByTestId('watchlist-summary')).toHaveTextContent(
    'Average 24h−2.00%BestETH −2.00%WorstETH −2.00%',
  );
});

it("shows a price and its change in the display currency, with the currency's own move", async () => {
  const context = await renderWatchlist(['bitcoin']);
  const today = new Date().toISOString().slice(0, 10);
  await act(() => selectDisplayCurrency(context, 'TRY', { '2020-01-01': 40, [today]: 50 }));
  expect(screen.getByTestId('watchlist-row-bitcoin')).toHaveTextContent(/₺3,000,000\.00\+30\.00%/);
});

it('has no summary and no Reorder for a single coin', async () => {
  await renderWatchlist(['bitcoin']);
  expect(screen.queryByTestId('watchlist-summary')).toBeNull();
  expect(screen.queryByText('Reorder')).toBeNull();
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

it('removes a coin with an accessibility action', async () => {
  const { server } = await renderWatchlist(['ethereum', 'bitcoin']);
  await runRowAction('ethereum', 'remove');
  expect(server.coinIds).toEqual(['bitcoin']);
});

describe('Reorder mode', () => {
  async function renderReorderMode() {
    const { server } = await renderWatchlist(['ethereum', 'bitcoin']);
    fireEvent.press(screen.getByRole('button', { name: 'Reorder' }));
    return { server, listProps: screen.UNSAFE_getByType(ReorderableList).props };
  }

  it('removes one coin for a double tap', async () => {
    const { server } = await renderReorderMode();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    fireEvent.press(screen.getByRole('button', { name: 'Remove Ethereum from watchlist' }));
    fireEvent.press(screen.getByRole('button', { name: 'Remove Bitcoin from watchlist' }));
    await act(flushPromises);
    expect(server.coinIds).toEqual(['bitcoin']);
  });

  it('sets no long-press delay on the pan, which on iOS would cancel taps', async () => {
    const { listProps } = await renderReorderMode();
    expect(listProps.panGesture.config).not.toHaveProperty('activateAfterLongPress');
  });

  it('has no refresh control', async () => {
    const { listProps } = await renderReorderMode();
    expect(listProps.refreshControl).toBeUndefined();
  });
});

it('restores a removed coin at its index with Undo', async () => {
  const { server } = await renderWatchlist(['ethereum', 'bitcoin']);
  await runRowAction('ethereum', 'remove');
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
