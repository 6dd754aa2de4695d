import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, typeText } from '../../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../../test/renderApp';
import { createClosedTrade } from '../../../test/tradingFactories';

const JOURNAL_ROUTE = 'PATCH /v1/mock/trades/:id/journal';
const trade = createClosedTrade({ setupTag: 'dip', entryNote: 'Held twice' });
let device: ReturnType<typeof createFakeDevice>;

beforeEach(async () => {
  device = createFakeDevice();
  device.api.on('GET /v1/mock/trades/:id', { trade, orders: [], feedbackId: null });
  device.api.on(JOURNAL_ROUTE, { setupTag: 'dip', entryNote: 'Held twice', exitNote: 'Too early' });
  await renderApp({ device, user: createUser() });
  await navigate('TradeJournal', { tradeId: trade.id });
  await screen.findByText('Why this trade?');
  typeText('After', 'Too early');
});

it('sends only the changed field and closes', async () => {
  await pressButton('Save');
  expect(device.api.getRequests(JOURNAL_ROUTE).map(({ body }) => body)).toEqual([{ exitNote: 'Too early' }]);
  expect(getCurrentRoute()?.name).not.toBe('TradeJournal');
});

it('keeps the typed note when the save fails and the trade is refetched with another change', async () => {
  device.api.on(JOURNAL_ROUTE, failWithNetworkError);
  device.api.on('GET /v1/mock/trades/:id', {
    trade: { ...trade, entryNote: 'Edited elsewhere' },
    orders: [],
    feedbackId: null,
  });
  await pressButton('Save');
  expect(await screen.findByDisplayValue('Edited elsewhere')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too early')).toBeOnTheScreen();
});

it('asks before it discards a typed note', async () => {
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
