import { screen } from '@testing-library/react-native';
import { layOutChart } from '../../../test/charts';
import { createCoinDetail } from '../../../test/coinFactories';
import { createUser } from '../../../test/factories';
import { failWithTimeout, neverRespond } from '../../../test/fakeApi';
import { pressButton, runAndFlush, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createPosition } from '../../../test/tradingFactories';
import { createTradingDevice } from '../../../test/tradingScreens';
import { EMPTY_PLAN } from '../../domain/trading/tradePlan';
import { coinApi } from '../../store/api/coinApi';
import { PlanTradeScreen } from './PlanTradeScreen';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

const PLAN = { ...EMPTY_PLAN, stopPriceUsd: '57000', targetPriceUsd: '66000' };
const AMOUNT = { value: '6000', unit: 'usdt' };

async function renderPlan(draft: object = { amount: AMOUNT, plan: PLAN }, account = {}) {
  const device = createTradingDevice({ account });
  device.api.on('GET /v1/coins/:id', createCoinDetail({}, { volatility30dPct: 4 * Math.sqrt(365) }));
  const { onNavigate } = await renderScreen(PlanTradeScreen, {
    device,
    user: createUser(),
    params: { coinId: 'bitcoin', draft },
  });
  await screen.findByLabelText('Stop-loss');
  return () => onNavigate.mock.lastCall?.[0].params.params.draft;
}

it('shows the loss at the stop, the gain at the target and their ratio', async () => {
  await renderPlan();
  expect(screen.getByTestId('plan-stop-pnl')).toHaveTextContent('−300.00');
  expect(screen.getByTestId('plan-target-pnl')).toHaveTextContent('+600.00');
  expect(screen.getByText('2.0 to 1')).toBeOnTheScreen();
});

it("suggests a stop of 1.5 times the coin's usual daily move", async () => {
  await renderPlan({ plan: EMPTY_PLAN });
  expect(await screen.findByText('BTC usually moves up to 4.0% in a day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('56400');
});

describe("without the coin's volatility", () => {
  async function renderWithCoinHandler(handler) {
    const device = createTradingDevice({});
    device.api.on('GET /v1/coins/:id', handler);
    const params = { coinId: 'bitcoin', draft: { plan: EMPTY_PLAN } };
    const { store } = await renderScreen(PlanTradeScreen, { device, user: createUser(), params });
    return async function refetchCoin(nextHandler) {
      device.api.on('GET /v1/coins/:id', nextHandler);
      await runAndFlush(() =>
        store.dispatch(coinApi.endpoints.getCoin.initiate('bitcoin', { forceRefetch: true })),
      );
    };
  }

  it('shows no stop while its request is pending', async () => {
    await renderWithCoinHandler(neverRespond);
    expect(screen.queryByLabelText('Stop-loss')).toBeNull();
  });

  it('keeps the default stop of 4.5% when a retry succeeds', async () => {
    const refetchCoin = await renderWithCoinHandler(failWithTimeout);
    await refetchCoin(createCoinDetail({}, { volatility30dPct: 4 * Math.sqrt(365) }));
    expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('57300');
  });

  it('keeps the typed stop during a retry', async () => {
    const refetchCoin = await renderWithCoinHandler(failWithTimeout);
    typeText('Stop-loss', '58000');
    await refetchCoin(neverRespond);
    expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('58000');
  });
});

it('includes the held position, which the stop would sell too', async () => {
  await renderPlan(undefined, { positions: [createPosition()] });
  expect(screen.getByTestId('plan-stop-pnl')).toHaveTextContent('−1,800.00');
});

it('measures the plan of a limit order from its limit', async () => {
  await renderPlan({ amount: AMOUNT, limitPriceUsd: '50000', plan: { ...PLAN, stopPriceUsd: '45000' } });
  expect(screen.getByTestId('plan-stop-pnl')).toHaveTextContent('−600.00');
});

it('returns the typed levels and the reason', async () => {
  const getDraft = await renderPlan();
  typeText('Stop-loss', '58000');
  typeText('Target', '');
  typeText('Note (optional)', 'Held twice');
  await pressButton('Dip');
  await pressButton('Use this plan');
  expect(getDraft()).toEqual({
    amount: AMOUNT,
    plan: { stopPriceUsd: '58000', targetPriceUsd: null, setupTag: 'dip', entryNote: 'Held twice' },
  });
});

it('keeps the selected risk when the stop changes', async () => {
  const getDraft = await renderPlan();
  await pressButton('Risk 1%');
  typeText('Stop-loss', '54000');
  await pressButton('Use this plan');
  expect(getDraft().amount).toEqual({ value: '5000', unit: 'usdt' });
});

it('keeps a dragged stop below the price', async () => {
  await renderPlan();
  await layOutChart('plan-chart');
  const gesture = createGestureController('drag-handle-negative');
  await runAndFlush(() => gesture.begin());
  await runAndFlush(() => gesture.activate());
  await runAndFlush(() => gesture.update({ translationY: -500 }));
  expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('59990');
});

it('refuses a stop above the price', async () => {
  const getDraft = await renderPlan();
  typeText('Stop-loss', '61000');
  await pressButton('Use this plan');
  expect(screen.getByText('Enter a price below 60,000.00.')).toBeOnTheScreen();
  expect(getDraft()).toBeUndefined();
});

it('removes the plan and keeps the amount', async () => {
  const getDraft = await renderPlan();
  await pressButton('Remove');
  expect(getDraft()).toEqual({ amount: AMOUNT, plan: EMPTY_PLAN });
});
