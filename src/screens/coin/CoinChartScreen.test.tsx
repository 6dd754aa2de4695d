import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { layOutChart, waitForFrame } from '../../../test/charts';
import { CANDLES_ROUTE, createCoinDevice } from '../../../test/coinScreens';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { pressButton, runAndFlush, selectTab } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CoinChartScreen } from './CoinChartScreen';

const CHART_HEIGHT = 480;
const GESTURE_HINT = /^Hold to read a price/;

async function openChart({ device = createCoinDevice(), ...options } = {}) {
  const result = await renderScreen(CoinChartScreen, { device, params: { coinId: 'bitcoin' }, ...options });
  const area = await screen.findByTestId('chart-area');
  await runAndFlush(() => fireEvent(area, 'layout', { nativeEvent: { layout: { height: CHART_HEIGHT } } }));
  return result;
}

async function reopenChart(device) {
  screen.unmount();
  await device.restart();
  await openChart({ device });
}

it('has a text summary', async () => {
  await openChart();
  expect(screen.getByTestId('full-screen-chart')).toHaveAccessibleName(
    'Bitcoin price chart. Daily candles. Latest: open $60,000.00, high $60,000.00, low $60,000.00, close $60,000.00.',
  );
});

it('requests the selected interval', async () => {
  const { device } = await openChart();
  await selectTab('Weekly candles');
  expect(device.api.getRequests(CANDLES_ROUTE).map(({ query }) => query.interval)).toEqual(['1d', '1w']);
});

it('remembers the interval after a restart', async () => {
  const { device } = await openChart();
  await selectTab('4-hour candles');
  await reopenChart(device);
  expect(screen.getByRole('tab', { name: '4-hour candles' })).toBeSelected();
});

it('remembers the indicators after a restart', async () => {
  const { device } = await openChart();
  await pressButton('Indicators');
  fireEvent.press(await screen.findByRole('switch', { name: /Relative strength/ }));
  await reopenChart(device);
  await layOutChart('full-screen-chart');
  expect(screen.getByText(/^RSI 14/)).toBeOnTheScreen();
});

it('opens stored settings that lack the newer indicators and have an unknown one', async () => {
  const device = createCoinDevice();
  const value = { mode: 'line', indicators: { movingAverages: false, bollingerBands: true, ichimoku: true } };
  device.storedItems.set(
    'chartSettings',
    JSON.stringify({ version: 1, appVersion: '1.0.0', userId: null, value }),
  );
  await openChart({ device });
  expect(screen.getByText(/^BB upper/)).toBeOnTheScreen();
  expect(screen.queryByText(/^MA 7/)).toBeNull();
});

it('shows the last candles under the stale banner when the refresh fails after a restart', async () => {
  const { device } = await openChart();
  device.api.on(CANDLES_ROUTE, failWithNetworkError);
  await reopenChart(device);
  expect(screen.getByTestId('full-screen-chart')).toBeOnTheScreen();
  expect(screen.getByTestId('stale-data-banner')).toBeOnTheScreen();
});

it('offers Retry when the candles fail to load', async () => {
  const device = createCoinDevice();
  device.api.on(CANDLES_ROUTE, failWithNetworkError);
  await openChart({ device });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('explains the gestures under the candles', async () => {
  await openChart();
  expect(screen.getByText(GESTURE_HINT)).toBeOnTheScreen();
});

it('explains no gestures without candles', async () => {
  const device = createCoinDevice();
  device.api.on(CANDLES_ROUTE, failWithNetworkError);
  await openChart({ device });
  expect(screen.queryByText(GESTURE_HINT)).toBeNull();
});

it.each([
  ['USD', '55000'],
  ['EUR', '27500'],
])('starts an alert in %s at the price of a long press', async (currency, target) => {
  const result = await openChart({ user: createUser() });
  const { onNavigate } = result;
  await act(() => selectDisplayCurrency(result, currency, { [new Date().toISOString().slice(0, 10)]: 0.5 }));
  await layOutChart('full-screen-chart');
  await waitForFrame();
  const gesture = createGestureController('chart-long-press');
  // The middle of the 420 points under the legend is halfway between 45,000 and 65,000.
  await runAndFlush(() => {
    gesture.begin({ x: 100, y: 210 });
    gesture.activate({ x: 100, y: 210 });
    gesture.end();
  });
  await waitForFrame();

  await pressButton('Set an alert at this price');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'AlertForm',
      params: { coinId: 'bitcoin', target, currency },
    }),
  );
});
