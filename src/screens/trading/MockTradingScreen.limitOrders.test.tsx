import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeApi';
import { pressButton, selectTab, typeText } from '../../../test/interactions';
import { createLimitOrder, createMockAccount } from '../../../test/tradingFactories';
import { createTradingDevice, renderTrading } from '../../../test/tradingScreens';

const SAVE_ROUTE = 'PUT /v1/mock/limit-orders/:id';
const CANCEL_ROUTE = 'DELETE /v1/mock/limit-orders/:id';

const order = createLimitOrder({ stopPriceUsd: '50000', entryNote: 'Held twice' });

async function renderWithWaitingOrder() {
  const device = createTradingDevice({ account: { availableUsdt: '45000', limitOrders: [order] } });
  device.api.on(SAVE_ROUTE, createMockAccount());
  device.api.on(CANCEL_ROUTE, createMockAccount());
  await renderTrading(device);
  return device;
}

async function placeLimitOrder(limitText: string) {
  await pressButton('Order type, At market');
  await pressButton(/^Limit/);
  typeText('Limit price', limitText);
  typeText('Amount', '1000');
  await pressButton('Place limit order');
}

async function openWaitingOrder() {
  await selectTab('Waiting (1)');
  await pressButton(/Buy at 54,000.00/);
}

it('leaves reserved cash out of the available cash', async () => {
  await renderWithWaitingOrder();
  expect(screen.getByText('Available 45,000.00')).toBeOnTheScreen();
});

it('shows the reserved part of the cash on the balance card', async () => {
  await renderWithWaitingOrder();
  expect(screen.getByText('5,000.00 of it is reserved')).toBeOnTheScreen();
});

it('places a limit order and leads to Waiting', async () => {
  const device = await renderWithWaitingOrder();
  await placeLimitOrder('55000');
  expect(device.api.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { coinId: 'bitcoin', limitPriceUsd: '55000', amountUsdt: '1000' } },
  ]);
  expect(screen.getByLabelText('Waiting (1)')).toBeSelected();
});

it.each(['', '0', '60000'])('refuses the limit "%s" without a request', async (limitText) => {
  const device = await renderWithWaitingOrder();
  await placeLimitOrder(limitText);
  expect(screen.getByText('Enter a price below 60,000.00.')).toBeOnTheScreen();
  expect(device.api.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('edits an order under its id, with its plan and its own reserved cash', async () => {
  const device = await renderWithWaitingOrder();
  await openWaitingOrder();
  await pressButton('Edit');
  await pressButton('Max');
  await pressButton('Save changes');
  expect(device.api.getRequests(SAVE_ROUTE)).toMatchObject([
    {
      params: { id: order.id },
      body: {
        amountUsdt: '50000',
        limitPriceUsd: '54000',
        stopPriceUsd: '50000',
        entryNote: 'Held twice',
        previous: order,
      },
    },
  ]);
});

describe('a cancellation', () => {
  async function cancelOrder() {
    await openWaitingOrder();
    await pressButton('Cancel order');
    await screen.findByText('Cancel this order?');
    await pressButton('Cancel order');
  }

  it('is sent after a confirmation', async () => {
    const device = await renderWithWaitingOrder();
    await cancelOrder();
    expect(device.api.getRequests(CANCEL_ROUTE)).toMatchObject([{ params: { id: order.id } }]);
  });

  it('reports that the order has already filled', async () => {
    const device = await renderWithWaitingOrder();
    device.api.on(CANCEL_ROUTE, createErrorResponse(409, 'limit_order_filled', 'Already filled.'));
    await cancelOrder();
    expect(screen.getByTestId('toast')).toHaveTextContent('Already filled.');
  });
});
