import { screen } from '@testing-library/react-native';
import { failWithTimeout, neverRespond } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import {
  createClosedTrade,
  createMockAccount,
  createPosition,
  createReceipt,
} from '../../../test/tradingFactories';
import { createTradingDevice, renderTrading, submitBuy } from '../../../test/tradingScreens';

const SETTLEMENT_ROUTE = 'POST /v1/mock/requests/:id/settlement';
const FILLED = { isExecuted: true, receipt: createReceipt() };
const NOT_EXECUTED = { isExecuted: false, receipt: null };

function createLossyDevice(settlement: unknown, account = {}) {
  const device = createTradingDevice({ account });
  device.api.on('POST /v1/mock/orders', failWithTimeout);
  device.api.on('POST /v1/mock/reset', failWithTimeout);
  device.api.on(SETTLEMENT_ROUTE, settlement);
  return device;
}

describe('an order without a response', () => {
  it('is shown as being checked, and blocks another order', async () => {
    await renderTrading(createLossyDevice(neverRespond));
    await submitBuy('100');
    expect(screen.getByText('Checking your order')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buy BTC')).toBeDisabled();
  });

  it('blocks typing, which its receipt would discard', async () => {
    await renderTrading(createLossyDevice(neverRespond));
    await submitBuy('100');
    expect(screen.getByTestId('input-blocker')).toBeOnTheScreen();
  });

  it('settles into its receipt and the new cash', async () => {
    const { device } = await renderTrading(createLossyDevice(FILLED));
    device.api.on('GET /v1/mock/account', createMockAccount({ cashUsdt: '20000' }));
    await submitBuy('30000');
    expect(await screen.findByText('Bought 0.5 BTC')).toBeOnTheScreen();
    expect(screen.getByTestId('mock-cash')).toHaveTextContent('20,000.00');
  });

  it('settles into "not filled" and keeps the amount', async () => {
    await renderTrading(createLossyDevice(NOT_EXECUTED));
    await submitBuy('100');
    expect(await screen.findByText('Order not filled')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('is followed by a new id for the same amount', async () => {
    const { getOrders } = await renderTrading(createLossyDevice(NOT_EXECUTED));
    await submitBuy('100');
    await screen.findByText('Order not filled');
    await submitBuy('100');
    expect(new Set(getOrders().map(({ id }) => id)).size).toBe(2);
  });

  it('settles into its receipt after a restart', async () => {
    const { device, getOrders } = await renderTrading(createLossyDevice(neverRespond));
    await submitBuy('30000');
    screen.unmount();
    await device.restart();
    device.api.on(SETTLEMENT_ROUTE, ({ params }) =>
      params.id === getOrders()[0].id ? FILLED : NOT_EXECUTED,
    );
    await renderTrading(device);
    expect(await screen.findByText('Bought 0.5 BTC')).toBeOnTheScreen();
  });

  it('settles a sell into its receipt', async () => {
    const receipt = { ...createReceipt({ side: 'sell' }), trade: createClosedTrade() };
    await renderTrading(createLossyDevice({ isExecuted: true, receipt }, { positions: [createPosition()] }), {
      side: 'sell',
    });
    await pressButton('Sell all BTC');
    expect(await screen.findByText('Sold 0.5 BTC')).toBeOnTheScreen();
  });
});

describe('a reset without a response', () => {
  it.each([
    [neverRespond, 'We got no answer, so we’re checking whether your account was reset.'],
    [{ isExecuted: true, receipt: null }, 'Your account has been reset.'],
    [NOT_EXECUTED, 'Your account was not reset. You can try again.'],
  ])('with the settlement %j says "%s"', async (settlement, expectedText) => {
    await renderTrading(createLossyDevice(settlement));
    await pressButton('Reset account');
    await pressButton('Reset now');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
