import { fireEvent, screen, within } from '@testing-library/react-native';
import { createErrorResponse, neverRespond } from '../../../test/fakeApi';
import { pressButton, selectTab, typeText } from '../../../test/interactions';
import { createCoinList, createQuoteList } from '../../../test/marketFactories';
import { createPosition } from '../../../test/tradingFactories';
import { createTradingDevice, getTimeAgo, renderTrading, submitBuy } from '../../../test/tradingScreens';
import { EMPTY_PLAN } from '../../domain/trading/tradePlan';

async function selectEthereum() {
  await pressButton('Change coin, now Bitcoin');
  fireEvent.press(await screen.findByText('Ethereum'));
  await screen.findByLabelText('Buy ETH');
}

describe('the order form', () => {
  it('sends amountUsdt from a chip, also after switching to the coin unit', async () => {
    const { getOrders } = await renderTrading(createTradingDevice({ account: { cashUsdt: '100.009' } }));
    await pressButton('Enter the amount in BTC');
    await pressButton('Max');
    await pressButton('Buy BTC');
    expect(getOrders()).toEqual([
      {
        id: expect.any(String),
        quotedAt: expect.any(String),
        coinId: 'bitcoin',
        side: 'buy',
        amountUsdt: '100.009',
        expectedPriceUsd: '60000',
        ...EMPTY_PLAN,
      },
    ]);
  });

  it('shows the cash rounded down', async () => {
    await renderTrading(createTradingDevice({ account: { cashUsdt: '54353.6266' } }));
    expect(screen.getByTestId('mock-cash')).toHaveTextContent('54,353.62');
    expect(screen.getByText('Available 54,353.62')).toBeOnTheScreen();
  });

  it('previews the share of cash that the slider selects', async () => {
    await renderTrading();
    fireEvent(screen.getByLabelText('Share of your cash'), 'valueChange', 30);
    expect(screen.getByText('You get about 0.25 BTC')).toBeOnTheScreen();
  });

  it('keeps an amount in USDT when the coin changes', async () => {
    await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '1500');
    await selectEthereum();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  it('keeps the amount while the Sell side is shown', async () => {
    await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '1500');
    await selectTab('Sell');
    await selectTab('Buy');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  it('clears a quantity when the coin changes', async () => {
    await renderTrading();
    await pressButton('Enter the amount in BTC');
    fireEvent.changeText(screen.getByLabelText('Amount'), '0.5');
    await selectEthereum();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it("drops the server's refusal when the coin changes", async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createErrorResponse(422, 'position_limit_reached', 'Refused.'));
    await submitBuy('100');
    await screen.findByText('Refused.');
    await selectEthereum();
    expect(screen.queryByText('Refused.')).toBeNull();
  });

  it('shows an insufficient balance at the amount until it changes', async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createErrorResponse(422, 'insufficient_balance', 'Refused.'));
    await submitBuy('60000');
    expect(within(screen.getByTestId('buy-amount')).getByRole('alert')).toHaveTextContent('Refused.');
    expect(screen.getAllByText('Refused.')).toHaveLength(1);
    typeText('Amount', '6000');
    expect(screen.queryByText('Refused.')).toBeNull();
  });

  it('blocks changes while an order is being placed', async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', neverRespond);
    await submitBuy('100');
    expect(within(screen.getByTestId('order-form')).getByTestId('input-blocker')).toBeOnTheScreen();
  });

  it('sends one order for a double tap', async () => {
    const { getOrders } = await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '100');
    fireEvent.press(screen.getByLabelText('Buy BTC'));
    await pressButton('Buy BTC');
    expect(getOrders()).toHaveLength(1);
  });

  it.each([
    ['', 'Enter a number.'],
    ['0', 'The smallest order is 1.00 USDT.'],
    ['0.99', 'The smallest order is 1.00 USDT.'],
  ])('refuses the amount "%s" without a request', async (text, message) => {
    const { getOrders } = await renderTrading();
    await submitBuy(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getOrders()).toEqual([]);
  });

  it('cautions about a buy over 40% of equity without blocking it', async () => {
    const { getOrders } = await renderTrading();
    await pressButton('50%');
    await screen.findByText('You would have 50% of your balance in one coin.');
    await pressButton('Buy BTC');
    expect(getOrders()).toHaveLength(1);
  });

  it("counts the coin's open position in the caution", async () => {
    await renderTrading(
      createTradingDevice({ account: { cashUsdt: '20000', positions: [createPosition()] } }),
    );
    await pressButton('25%');
    expect(screen.getByText('You would have 70% of your balance in one coin.')).toBeOnTheScreen();
  });

  it('offers no order on a quote over 60 s old', async () => {
    await renderTrading(createTradingDevice({ coinList: createCoinList([{}], getTimeAgo(62_000)) }));
    expect(screen.queryByLabelText('Buy BTC')).toBeNull();
  });

  it('offers the order again after an old quote is refreshed', async () => {
    const { device } = await renderTrading(
      createTradingDevice({ coinList: createCoinList([{}], getTimeAgo(62_000)) }),
    );
    device.api.on('GET /v1/quotes', createQuoteList(createCoinList()));
    await pressButton('Refresh price');
    expect(await screen.findByLabelText('Buy BTC')).toBeOnTheScreen();
  });

  it('offers a sell at the last known price after 24 hours without a quote', async () => {
    const coinList = createCoinList([{ updatedAt: getTimeAgo(25 * 3_600_000) }]);
    await renderTrading(createTradingDevice({ coinList, account: { positions: [createPosition()] } }), {
      side: 'sell',
    });
    expect(screen.getByText(/sell at its last known price/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sell all BTC')).toBeOnTheScreen();
  });
});

describe('a moved price', () => {
  async function submitAtMovedPrice() {
    const result = await renderTrading();
    result.device.api.on('POST /v1/mock/orders', createErrorResponse(409, 'price_moved'));
    result.device.api.on('GET /v1/quotes', createQuoteList(createCoinList([{ priceUsd: '75000' }])));
    await submitBuy('100');
    return result;
  }

  it('is shown instead of a fill', async () => {
    await submitAtMovedPrice();
    expect(await screen.findByText('The price is now 75,000.00 USDT')).toBeOnTheScreen();
  });

  it('is not named while the new quote cannot be loaded', async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createErrorResponse(409, 'price_moved', 'The price moved.'));
    device.api.on('GET /v1/quotes', createErrorResponse(503, 'service_unavailable'));
    await submitBuy('100');
    expect(await screen.findByText('The price moved.')).toBeOnTheScreen();
    expect(screen.queryByText(/The price is now/)).toBeNull();
  });

  it('is the expected price of the confirmed order', async () => {
    const { getOrders } = await submitAtMovedPrice();
    await pressButton('Buy at 75,000.00 USDT');
    expect(getOrders().map(({ expectedPriceUsd }) => expectedPriceUsd)).toEqual(['60000', '75000']);
  });
});

describe('a plan', () => {
  const plan = { stopPriceUsd: '57000', targetPriceUsd: '66000', setupTag: 'dip', entryNote: 'Held twice' };
  const params = { draft: { amount: { value: '10000', unit: 'usdt' }, plan } };

  it('is summarized with its risk', async () => {
    await renderTrading(undefined, params);
    expect(screen.getByText('Risks 500.00 USDT, 1.0% of your balance')).toBeOnTheScreen();
  });

  it('is sent with the buy', async () => {
    const { getOrders } = await renderTrading(undefined, params);
    await pressButton('Buy BTC');
    expect(getOrders()).toMatchObject([{ ...plan, amountUsdt: '10000' }]);
  });

  it('shows the refusal of its stop in its row', async () => {
    const { device } = await renderTrading(undefined, params);
    device.api.on('POST /v1/mock/orders', createErrorResponse(422, 'stop_not_below_price', 'Refused.'));
    await pressButton('Buy BTC');
    expect(await within(screen.getByTestId('plan-row')).findByText('Refused.')).toBeOnTheScreen();
  });

  it('is dropped when the coin changes', async () => {
    const { getOrders } = await renderTrading(undefined, params);
    await selectEthereum();
    await pressButton('Buy ETH');
    expect(getOrders()).toMatchObject([EMPTY_PLAN]);
  });

  it('opens with the typed amount', async () => {
    const { onNavigate } = await renderTrading();
    typeText('Amount', '1500');
    await pressButton(/^Plan this trade/);
    expect(onNavigate.mock.lastCall[0]).toMatchObject({
      name: 'PlanTrade',
      params: { coinId: 'bitcoin', draft: { amount: { value: '1500', unit: 'usdt' } } },
    });
  });
});
