import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { renderScreen } from '../../../test/renderScreen';
import { FirstTradeScreen } from './FirstTradeScreen';

async function chooseTrade() {
  const device = createFakeDevice();
  serveMarket(device.api, [{ id: 'bitcoin', priceUsd: '60000' }]);
  const result = await renderScreen(FirstTradeScreen, { device, user: createUser() });
  fireEvent.press(await screen.findByText('2,500'));
  fireEvent.press(screen.getByText('3%'));
  return result;
}

it('shows the loss at the stop for the chosen amount and distance', async () => {
  await chooseTrade();
  expect(screen.getByText('−75.00 USDT')).toBeOnTheScreen();
});

it('passes the amount and the stop to the order form', async () => {
  const { onNavigate } = await chooseTrade();
  fireEvent.press(screen.getByText('Review the order'));
  expect(onNavigate.mock.lastCall[0].params).toMatchObject({
    screen: 'Trade',
    params: {
      coinId: 'bitcoin',
      draft: { amount: { value: '2500', unit: 'usdt' }, plan: { stopPriceUsd: '58200' } },
    },
  });
});
