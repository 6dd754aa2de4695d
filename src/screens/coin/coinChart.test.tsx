import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createPriceAlert } from '../../../test/alertFactories';
import { layOutChart, waitForFrame } from '../../../test/charts';
import {
  CANDLES_ROUTE,
  CHART_ROUTE,
  createCoinDevice,
  DAY_PRICES,
  openCoin,
} from '../../../test/coinScreens';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { flushPromises } from '../../../test/fakeDevice';
import { pressButton, pullToRefresh, selectTab } from '../../../test/interactions';
import { CoinDetailScreen } from './CoinDetailScreen';

async function startScrub() {
  await layOutChart('coin-chart');
  await waitForFrame();
  const gesture = createGestureController('chart-scrub');
  await act(async () => {
    gesture.begin({ x: 0 });
    gesture.activate({ x: 0 });
    await flushPromises();
  });
  return gesture;
}

describe('the chart', () => {
  it('shows the same 24-hour change as the coin list', async () => {
    await openCoin();
    expect(await screen.findByText('+$12,000.00 (+25.00%)')).toBeOnTheScreen();
  });

  it('has a text summary', async () => {
    await openCoin({ device: createCoinDevice({ statistics: { low24hUsd: '45000', high24hUsd: '65000' } }) });
    expect(await screen.findByTestId('coin-chart')).toHaveAccessibleName(
      'Bitcoin price chart. Past 24 hours: from $50,000.00 to $60,000.00, high $65,000.00, low $45,000.00.',
    );
  });

  it.each(['line', 'candles'])('labels the same low in the %s as in the 24-hour range', async (mode) => {
    await openCoin({ device: createCoinDevice({ statistics: { low24hUsd: '44000' } }) });
    await selectTab('Past month');
    if (mode === 'candles') await pressButton('Show candles');
    await layOutChart('coin-chart');
    expect(screen.getAllByText('$44,000.00')).toHaveLength(2);
  });

  it('names the start of a history that is shorter than the range', async () => {
    await openCoin({ device: createCoinDevice({ prices: [59_000, 60_000] }) });
    expect(await screen.findByText(/^Since /)).toBeOnTheScreen();
  });

  it('requests the selected range', async () => {
    const { device } = await openCoin();
    await selectTab('Past year');
    expect(device.api.getRequests(CHART_ROUTE).at(-1).query).toEqual({ range: '1Y' });
  });

  it('reloads the selected range on pull-to-refresh', async () => {
    const { device } = await openCoin();
    await selectTab('Past year');
    await pullToRefresh();
    expect(device.api.getRequests(CHART_ROUTE).map(({ query }) => query.range)).toEqual(['1D', '1Y', '1Y']);
  });

  it('opens on the last selected range after a restart', async () => {
    const { device } = await openCoin();
    await selectTab('Past month');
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
    await openCoin({ device: createCoinDevice({ prices: [] }) });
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

  it('remembers the mode after a restart', async () => {
    const { device } = await openCoin();
    await pressButton('Show candles');
    screen.unmount();
    await device.restart();
    await openCoin({ device });
    expect(screen.getByTestId('candle-legend')).toBeOnTheScreen();
  });

  it('requests daily candles for 3M', async () => {
    const { device } = await openCoin();
    await selectTab('Past 3 months');
    await pressButton('Show candles');
    expect(device.api.getRequests(CANDLES_ROUTE).map(({ query }) => query)).toEqual([{ interval: '1d' }]);
  });

  it('labels the target of an active alert', async () => {
    const device = createCoinDevice();
    const alert = createPriceAlert({ target: '70000' });
    device.api.on('GET /v1/alerts', { items: [alert], maxActiveCount: 20 });
    await openCoin({ device, user: createUser() });
    await layOutChart('coin-chart');
    expect(await screen.findByText('Alert $70,000.00')).toBeOnTheScreen();
  });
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
