import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createPosition, createReceipt, createUuid } from '../../../test/tradingFactories';
import type { MockTrade } from '../../api/generated';
import { PositionScreen } from './PositionScreen';

async function renderTrade(trade: MockTrade, feedbackId: string | null = null) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ priceUsd: '72000' }]));
  device.api.on('GET /v1/mock/trades/:id', { trade, orders: [createReceipt().order], feedbackId });
  const { onNavigate } = await renderScreen(PositionScreen, {
    device,
    user: createUser(),
    params: { tradeId: trade.id },
  });
  await screen.findByText('Timeline');
  return onNavigate;
}

it('prefills an exit alert 5% under the current price', async () => {
  const onNavigate = await renderTrade(createPosition());
  fireEvent.press(screen.getByLabelText('Exit alert'));
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'AlertForm',
    params: { coinId: 'bitcoin', direction: 'below', target: '68400' },
  });
});

it('shows the holding time, both excursions and the result of holding until now', async () => {
  await renderTrade(createClosedTrade());
  for (const text of ['3 h 10 min', '+4,500.00 (+15.00%)', '−600.00 (−2.00%)', '+6,000.00 (+20.00%)']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('omits the best moment of a trade that was never in profit', async () => {
  const trade = createClosedTrade();
  await renderTrade({ ...trade, maxFavorableExcursion: { ...trade.maxFavorableExcursion, pnlUsdt: '0' } });
  expect(screen.queryByText('Best moment')).toBeNull();
  expect(screen.getByText('Worst moment')).toBeOnTheScreen();
});

it('opens the existing review of a trade instead of using a slot', async () => {
  const onNavigate = await renderTrade(createClosedTrade(), createUuid(4));
  fireEvent.press(screen.getByLabelText('Open its review'));
  expect(onNavigate.mock.lastCall[0].params).toEqual({ feedbackId: createUuid(4) });
});

it('offers no review of a position that a reset closed', async () => {
  await renderTrade(createClosedTrade({ exitPrice: null, pnlUsdt: null }));
  expect(screen.queryByLabelText('Review this trade')).toBeNull();
});
