import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createPriceAlert } from '../../../test/alertFactories';
import { createCoinChart, createCoinDetail } from '../../../test/coinFactories';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { pressButton, pullToRefresh, runAndFlush, typeText } from '../../../test/interactions';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { CoinDetailScreen } from './CoinDetailScreen';

const CHART_ROUTE = 'GET /v1/coins/bitcoin/chart';
const DAY_PRICES = [50_000, 65_000, 45_000, 60_000];
const EIGHT_HOURS_MS = 8 * 3_600_000;

function createDevice({ statistics = {}, prices = DAY_PRICES } = {}) {
  const device = createFakeDevice();
  const coinList = createCoinList([{ change24hPct: 25 }]);
  device.api.on('GET /v1/coins', coinList);
  device.api.on('GET /v1/coins/bitcoin', createCoinDetail({ updatedAt: coinList.quotedAt }, statistics));
  device.api.on(CHART_ROUTE, createCoinChart(prices, coinList.quotedAt, EIGHT_HOURS_MS));
  return device;
}

async function openCoin({ Screen = CoinDetailScreen, device = createDevice(), ...options } = {}) {
  const result = await renderScreen(Screen, { device, params: { coinId: 'bitcoin' }, ...options });
  await screen.findByText('Rank');
  return result;
}

const selectRange = (name) => runAndFlush(() => fireEvent.press(screen.getByRole('tab', { name })));

async function layOutChart() {
  fireEvent(await screen.findByTestId('coin-chart'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  await act(flushPromises);
}

async function startScrub() {
  await layOutChart();
  const gesture = createGestureController('chart-scrub');
  await act(async () => {
    gesture.begin({ x: 0 });
    gesture.activate({ x: 0 });
    await flushPromises();
  });
  return gesture;
}

it('offers the coin list instead of Retry for an unknown coin', async () => {
  await renderScreen(CoinDetailScreen, { device: createDevice(), params: { coinId: 'unknown-coin' } });
  await screen.findByText('Coin not found');
  expect(screen.getByRole('button', { name: 'Show all coins' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('the chart', () => {
  it('shows the same 24-hour change as the coin list', async () => {
    await openCoin();
    expect(await screen.findByText('+$12,000.00 (+25.00%)')).toBeOnTheScreen();
  });

  it('has a text summary', async () => {
    await openCoin({ device: createDevice({ statistics: { low24hUsd: '45000', high24hUsd: '65000' } }) });
    expect(await screen.findByTestId('coin-chart')).toHaveAccessibleName(
      'Bitcoin price chart. Past day: from $50,000.00 to $60,000.00, high $65,000.00, low $45,000.00.',
    );
  });

  it('labels the same low as a line, as candles and in the 24-hour range', async () => {
    await openCoin({ device: createDevice({ statistics: { low24hUsd: '44000' } }) });
    await selectRange('Past month');
    await layOutChart();
    expect(screen.getAllByText('$44,000.00')).toHaveLength(2);
    await pressButton('Show candles');
    await layOutChart();
    expect(screen.getAllByText('$44,000.00')).toHaveLength(2);
  });

  it('names the start of a history that is shorter than the range', async () => {
    await openCoin({ device: createDevice({ prices: [59_000, 60_000] }) });
    expect(await screen.findByText(/^Since /)).toBeOnTheScreen();
  });

  it('requests the selected range', async () => {
    const { device } = await openCoin();
    await selectRange('Past year');
    expect(device.api.getRequests(CHART_ROUTE).at(-1).query).toEqual({ range: '1Y' });
  });

  it('reloads the selected range on pull-to-refresh', async () => {
    const { device } = await openCoin();
    await selectRange('Past year');
    await pullToRefresh();
    expect(device.api.getRequests(CHART_ROUTE).map(({ query }) => query.range)).toEqual(['1D', '1Y', '1Y']);
  });

  it('opens on the last selected range after a restart', async () => {
    const { device } = await openCoin();
    await selectRange('Past month');
    screen.unmount();
    await device.restart();
    await openCoin({ device });
    expect(screen.getByRole('tab', { name: 'Past month' })).toBeSelected();
  });

  it("fits the candles and a wrapped legend in the line chart's height", async () => {
    await openCoin();
    const { height } = StyleSheet.flatten(screen.getByTestId('coin-chart').props.style);
    await pressButton('Show candles');
    fireEvent(screen.getByTestId('candle-legend'), 'layout', { nativeEvent: { layout: { height: 70 } } });
    expect(screen.getByTestId('coin-chart')).toHaveStyle({ height: height - 70 });
  });

  it('shows an empty state for a coin without history', async () => {
    await openCoin({ device: createDevice({ prices: [] }) });
    expect(await screen.findByText('No price history yet')).toBeOnTheScreen();
  });

  it('shows the last chart offline after a restart', async () => {
    const { device } = await openCoin();
    await screen.findByTestId('coin-chart');
    screen.unmount();
    device.api.on(CHART_ROUTE, failWithNetworkError);
    await device.restart();
    await openCoin({ device });
    expect(screen.getByTestId('coin-chart')).toBeOnTheScreen();
  });

  it('remembers the mode and the indicators after a restart', async () => {
    const { device } = await openCoin();
    await pressButton('Indicators');
    fireEvent.press(await screen.findByRole('switch', { name: /Relative strength/ }));
    screen.unmount();
    await device.restart();
    await openCoin({ device });
    await layOutChart();
    expect(screen.getByText(/^RSI 14/)).toBeOnTheScreen();
  });

  it('labels the target of an active alert', async () => {
    const device = createDevice();
    const alert = createPriceAlert({ target: '70000' });
    device.api.on('GET /v1/alerts', { items: [alert], maxActiveCount: 20 });
    await openCoin({ device, user: createUser() });
    await layOutChart();
    expect(await screen.findByText('Alert $70,000.00')).toBeOnTheScreen();
  });
});

it('opens the form of an active alert', async () => {
  const device = createDevice();
  const alert = createPriceAlert();
  device.api.on('GET /v1/alerts', { items: [alert], maxActiveCount: 20 });
  const { onNavigate } = await openCoin({ device, user: createUser() });
  await pressButton(/^BTC above/);
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'AlertForm', params: { alertId: alert.id } }),
  );
});

describe('scrubbing', () => {
  it('causes no React render while the cursor moves', async () => {
    const onRender = jest.fn();
    const ProfiledScreen = (props) => (
      <Profiler id="coin" onRender={onRender}>
        <CoinDetailScreen {...props} />
      </Profiler>
    );
    await openCoin({ Screen: ProfiledScreen });
    const gesture = await startScrub();
    onRender.mockClear();
    for (let x = 0; x <= 360; x += 6) act(() => gesture.update({ x }));
    expect(onRender).not.toHaveBeenCalled();
  });

  it('gives one haptic tick per candle', async () => {
    const { device } = await openCoin();
    await pressButton('Show candles');
    const gesture = await startScrub();
    for (let x = 0; x <= 360; x += 6) act(() => gesture.update({ x }));
    await act(flushPromises);
    expect(device.services.haptics.trigger).toHaveBeenCalledTimes(DAY_PRICES.length);
  });
});

describe('the statistics', () => {
  it('explain a statistic that is pressed', async () => {
    await openCoin();
    await pressButton('Dominance, 56.00%');
    expect(await screen.findByText(/share of the market cap of all listed coins/)).toBeOnTheScreen();
  });

  it("fall back to the coin list's figures when they fail to load", async () => {
    const device = createDevice();
    device.api.on('GET /v1/coins/bitcoin', failWithNetworkError);
    await openCoin({ device });
    expect(screen.getByRole('button', { name: 'Market cap, $1.20T' })).toBeOnTheScreen();
  });

  it('show a dash for a missing value', async () => {
    await openCoin({ device: createDevice({ statistics: { maxSupply: null } }) });
    expect(screen.getByRole('button', { name: 'Maximum supply, —' })).toBeOnTheScreen();
  });

  it('say when history is too short for a computed value', async () => {
    await openCoin({
      device: createDevice({ statistics: { volatility30dPct: null, volatilityLevel: null } }),
    });
    expect(screen.getByRole('button', { name: '30-day volatility, Too little history' })).toBeOnTheScreen();
  });

  it('do not round a tiny dominance to zero', async () => {
    await openCoin({ device: createDevice({ statistics: { dominancePct: 0.0004 } }) });
    expect(screen.getByRole('button', { name: 'Dominance, < 0.01%' })).toBeOnTheScreen();
  });

  it('widen the 24-hour range to a live price outside it', async () => {
    await openCoin({ device: createDevice({ statistics: { high24hUsd: '59000' } }) });
    expect(screen.getByRole('button', { name: '24h low $58,000.00, 24h high $60,000.00' })).toBeOnTheScreen();
  });
});

describe('the converter', () => {
  it('converts a quantity to USD', async () => {
    await openCoin();
    typeText('Amount in BTC', '0,5');
    expect(screen.getByLabelText('Value in USD')).toHaveDisplayValue('30,000');
  });

  it('leaves a result ungrouped when the phone would read the grouped text differently', async () => {
    const device = createDevice();
    device.services.locale.getNumberSeparators = () => ({ decimalSeparator: ',', groupingSeparator: '.' });
    await openCoin({ device });
    expect(screen.getByLabelText('Value in USD')).toHaveDisplayValue('60000');
  });

  it('converts USD to a quantity', async () => {
    await openCoin();
    typeText('Value in USD', '100');
    expect(screen.getByLabelText('Amount in BTC')).toHaveDisplayValue('0.00166667');
  });
});

describe('the actions', () => {
  it.each([
    ['Set alert', { name: 'AlertForm', params: { coinId: 'bitcoin' } }],
    ['Add to portfolio', { name: 'TransactionForm', params: { coinId: 'bitcoin' } }],
    ['Mock trade', { name: 'Tabs', params: { screen: 'Trade', params: { coinId: 'bitcoin', side: 'buy' } } }],
  ])('%s opens its form with the coin filled in', async (label, route) => {
    const { onNavigate } = await openCoin({ user: createUser() });
    await pressButton(label);
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining(route));
  });

  it('ask a guest to sign in first', async () => {
    const { onNavigate } = await openCoin();
    await pressButton('Set alert');
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'SignIn', params: { reason: 'Sign in to set an alert for Bitcoin.' } }),
    );
  });
});
