import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createPosition } from '../../../test/tradingFactories';
import { createTradingDevice } from '../../../test/tradingScreens';
import { ExitPlanScreen } from './ExitPlanScreen';

const SAVE_ROUTE = 'PUT /v1/mock/trades/:id/exit-plan';

const position = createPosition({ stopPriceUsd: '57000', targetPriceUsd: '66000' });

async function renderExitPlan(positions = [position]) {
  const device = createTradingDevice({ account: { positions } });
  device.api.on(SAVE_ROUTE, position);
  await renderScreen(ExitPlanScreen, { device, user: createUser(), params: { tradeId: position.id } });
  return device;
}

it("sends only the changed level, so that another device's change of the other stays", async () => {
  const device = await renderExitPlan();
  typeText('Stop-loss', '58000');
  await pressButton('Save plan');
  expect(device.api.getRequests(SAVE_ROUTE).map(({ body }) => body)).toEqual([{ stopPriceUsd: '58000' }]);
});

it.each(['56000', ''])('warns when the stop of 57000 becomes "%s"', async (text) => {
  await renderExitPlan();
  typeText('Stop-loss', text);
  expect(screen.getByText(/counts as not following the plan/)).toBeOnTheScreen();
});

it('removes the plan after a confirmation', async () => {
  const device = await renderExitPlan();
  await pressButton('Remove');
  await pressButton('Remove plan');
  expect(device.api.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { stopPriceUsd: null, targetPriceUsd: null } },
  ]);
});

it('shows a refused stop under its field until it changes', async () => {
  const device = await renderExitPlan();
  device.api.on(SAVE_ROUTE, createErrorResponse(422, 'stop_not_below_price', 'Refused.'));
  typeText('Stop-loss', '59000');
  await pressButton('Save plan');
  expect(screen.getByRole('alert')).toHaveTextContent('Refused.');
  expect(screen.queryByTestId('toast')).toBeNull();
  typeText('Stop-loss', '58000');
  expect(screen.queryByText('Refused.')).toBeNull();
});

it('shows another refusal in a toast and keeps the typed stop', async () => {
  const device = await renderExitPlan();
  device.api.on(SAVE_ROUTE, createErrorResponse(422, 'coin_not_tradable', 'Refused.'));
  typeText('Stop-loss', '59000');
  await pressButton('Save plan');
  expect(screen.getByTestId('toast')).toHaveTextContent('Refused.');
  expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('59000');
});

it('says so when the position has been closed', async () => {
  await renderExitPlan([]);
  expect(screen.getByText('This position has been closed')).toBeOnTheScreen();
});
