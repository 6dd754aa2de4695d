import { screen } from '@testing-library/react-native';
import { MockTradingScreen } from '../src/screens/trading/MockTradingScreen';
import { requestKinds } from '../src/store/pendingRequests/requestKinds';
import { useRequestSettlement } from '../src/store/pendingRequests/useRequestSettlement';
import { createCoinChart, createCoinDetail } from './coinFactories';
import { createUser } from './factories';
import { createFakeDevice } from './fakeDevice';
import { pressButton, typeText } from './interactions';
import { createCoinList } from './marketFactories';
import { createProgress } from './progressFactories';
import { renderScreen } from './renderScreen';
import { createMockAccount, createReceipt } from './tradingFactories';

const ETHEREUM = { id: 'ethereum', symbol: 'ETH', name: 'Ethereum', priceUsd: '3000' };

const user = createUser();

export const getTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

/** Bitcoin is at 60,000 and Ethereum at 3,000. */
export function createTradingDevice({ account = {}, coinList = createCoinList([{}, ETHEREUM]) } = {}) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', coinList);
  device.api.on('GET /v1/coins/:id', createCoinDetail());
  device.api.on('GET /v1/coins/:id/chart', createCoinChart([59_000, 61_000, 60_000], getTimeAgo(60_000)));
  device.api.on('GET /v1/mock/account', createMockAccount(account));
  device.api.on('GET /v1/mock/equity', { points: [], bitcoinStartPriceUsd: null });
  device.api.on('GET /v1/mock/trades', { items: [], nextCursor: null });
  device.api.on('POST /v1/mock/orders', createReceipt());
  device.api.on('GET /v1/progress', createProgress());
  return device;
}

function TradingWithSettlement(props) {
  useRequestSettlement(requestKinds);
  return <MockTradingScreen {...props} />;
}

export async function renderTrading(device = createTradingDevice(), params?: object) {
  const { onNavigate } = await renderScreen(TradingWithSettlement, { device, user, params });
  await screen.findByTestId('mock-balance', { includeHiddenElements: true });
  const getOrders = () => device.api.getRequests('POST /v1/mock/orders').map(({ body }) => body);
  return { device, onNavigate, getOrders };
}

export async function submitBuy(text: string) {
  typeText('Amount', text);
  await pressButton('Buy BTC');
}
