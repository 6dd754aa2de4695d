import { screen, within } from '@testing-library/react-native';
import { createPriceAlert } from '../../../test/alertFactories';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, typeText } from '../../../test/interactions';
import { createCoinList } from '../../../test/marketFactories';
import { navigate, renderApp } from '../../../test/renderApp';
import { colorsByScheme } from '../../theme/colors';

const SAVE_ROUTE = 'PUT /v1/alerts/:id';
const UPDATE_ROUTE = 'PATCH /v1/alerts/:id';
const storedAlert = createPriceAlert({ target: '70000' });

const createCondition = (target: string) => ({
  coinId: 'bitcoin',
  direction: 'above',
  target,
  currency: 'USD',
});
const listBodies = (device, route: string) => device.api.getRequests(route).map(({ body }) => body);

async function openForm(params, coinFields = {}) {
  const device = createFakeDevice();
  device.api.on(
    'GET /v1/coins',
    createCoinList([{ id: 'bitcoin', symbol: 'BTC', priceUsd: '56000', ...coinFields }]),
  );
  device.api.on('GET /v1/alerts', { items: [storedAlert], maxActiveCount: 20 });
  await renderApp({ device, user: createUser() });
  await navigate('Alerts');
  await navigate('AlertForm', params);
  return device;
}

describe('an edit', () => {
  async function saveIntoConflict(errorCode: string, items) {
    const device = await openForm({ alertId: storedAlert.id });
    device.api.on('GET /v1/alerts', { items, maxActiveCount: 20 });
    device.api.on(UPDATE_ROUTE, createErrorResponse(409, errorCode));
    typeText('Target price', '90000');
    await pressButton('Save');
    return device;
  }

  it('sends no condition when it is unchanged', async () => {
    const device = await openForm({ alertId: storedAlert.id });
    await pressButton('Save');
    expect(listBodies(device, UPDATE_ROUTE)).toEqual([{ active: true }]);
  });

  it("shows another device's change", async () => {
    await saveIntoConflict('alert_changed', [{ ...storedAlert, target: '80000' }]);
    expect(screen.getByText(/changed this alert to “BTC above \$80,000.00”/)).toBeOnTheScreen();
  });

  it("replaces another device's change only at the second save", async () => {
    const device = await saveIntoConflict('alert_changed', [storedAlert]);
    await pressButton('Save');
    expect(listBodies(device, UPDATE_ROUTE)).toEqual([
      { active: true, condition: createCondition('90000'), expectedCondition: createCondition('70000') },
      { active: true, condition: createCondition('90000') },
    ]);
  });

  it('reports a deleted alert instead of restoring it', async () => {
    const device = await saveIntoConflict('alert_not_found', []);
    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
    expect(listBodies(device, SAVE_ROUTE)).toEqual([]);
  });

  it('creates a deleted alert again at the second save', async () => {
    const device = await saveIntoConflict('alert_not_found', []);
    await pressButton('Save');
    expect(listBodies(device, SAVE_ROUTE)).toEqual([{ ...createCondition('90000'), active: true }]);
  });
});

it('warns of an identical alert', async () => {
  await openForm({ coinId: 'bitcoin', target: '70000.00' });
  expect(screen.getByText(/You already have this alert/)).toBeOnTheScreen();
});

it('labels a stale price, and computes nothing from it', async () => {
  await openForm({ coinId: 'bitcoin', target: '80000' }, { updatedAt: '2020-01-01T00:00:00.000Z' });
  expect(screen.getByText('Last known price')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '+5%' })).toBeDisabled();
  expect(screen.queryByText(/from here/)).toBeNull();
});

describe("a stablecoin's change of −0.02%", () => {
  const stablecoinFields = { priceUsd: '0.9998', change24hPct: -0.02, sparkline: [32, 32, 32, 32] };
  const neutralStyle = { color: colorsByScheme.dark.textSecondary };

  it('is neutral beside the price', async () => {
    await openForm({ coinId: 'bitcoin' }, stablecoinFields);
    expect(screen.getByText(/0\.02%$/)).toHaveStyle(neutralStyle);
  });

  it('is neutral in the coin picker', async () => {
    await openForm({ coinId: 'bitcoin' }, stablecoinFields);
    await pressButton(/^Coin/);
    const option = await screen.findByTestId('coin-option-bitcoin');
    expect(within(option).getByText(/0\.02%$/)).toHaveStyle(neutralStyle);
  });
});
