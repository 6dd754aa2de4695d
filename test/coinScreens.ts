import { screen } from '@testing-library/react-native';
import { CoinDetailScreen } from '../src/screens/coin/CoinDetailScreen';
import { createCandleList, createCoinChart, createCoinDetail } from './coinFactories';
import { createFakeDevice } from './fakeDevice';
import { createCoinList } from './marketFactories';
import { renderScreen } from './renderScreen';

export const DETAIL_ROUTE = 'GET /v1/coins/bitcoin';
export const CHART_ROUTE = 'GET /v1/coins/bitcoin/chart';
export const CANDLES_ROUTE = 'GET /v1/coins/bitcoin/candles';
export const DAY_PRICES = [50_000, 65_000, 45_000, 60_000];

const EIGHT_HOURS_MS = 8 * 3_600_000;

/** Bitcoin at 60,000, up 25% in 24 hours, with `prices` 8 hours apart that end at `quotedAt`. */
export function createCoinDevice({
  statistics = {},
  prices = DAY_PRICES,
  quotedAt = new Date().toISOString(),
} = {}) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ change24hPct: 25 }], quotedAt));
  device.api.on(DETAIL_ROUTE, createCoinDetail({ updatedAt: quotedAt }, statistics));
  device.api.on(CHART_ROUTE, createCoinChart(prices, quotedAt, EIGHT_HOURS_MS));
  device.api.on(CANDLES_ROUTE, createCandleList(prices, quotedAt, EIGHT_HOURS_MS));
  return device;
}

export async function openCoin({ Screen = CoinDetailScreen, device = createCoinDevice(), ...options } = {}) {
  const result = await renderScreen(Screen, { device, params: { coinId: 'bitcoin' }, ...options });
  await screen.findByText('Rank');
  return result;
}
