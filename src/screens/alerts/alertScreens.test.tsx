import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNotification, createPriceAlert } from '../../../test/alertFactories';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout, FakeResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { pressButton, typeText } from '../../../test/interactions';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { AlertFormScreen } from './AlertFormScreen';
import { AlertsScreen } from './AlertsScreen';

const SAVE_ROUTE = 'PUT /v1/alerts/:id';
const UPDATE_ROUTE = 'PATCH /v1/alerts/:id';
const NEWS_PREFERENCES_ROUTE = 'PATCH /v1/news/preferences';

function renderWithAlerts(
  Screen,
  { alerts = [], notificationPages = [[]], params = undefined, permission = 'undetermined' } = {},
) {
  const device = createFakeDevice();
  device.notificationPermission = permission;
  device.api.on(
    'GET /v1/coins',
    createCoinList([
      { id: 'bitcoin', symbol: 'BTC', priceUsd: '56000' },
      { id: 'tether', symbol: 'USDT', priceUsd: '0.99998' },
    ]),
  );
  device.api.on('GET /v1/alerts', { items: alerts, maxActiveCount: 20 });
  device.api.on('GET /v1/news/preferences', { alertsEnabled: false, languages: null });
  device.api.on('GET /v1/notifications', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    const nextCursor = pageIndex + 1 < notificationPages.length ? String(pageIndex + 1) : null;
    return { items: notificationPages[pageIndex], nextCursor, unreadCount: 0 };
  });
  device.api.on('POST /v1/notifications/reads', new FakeResponse(204));
  device.api.on(SAVE_ROUTE, ({ body, params: { id } }) => createPriceAlert({ ...body, id }));
  return renderScreen(Screen, { device, params, user: createUser() });
}

async function toggleAlert() {
  fireEvent.press(screen.getByRole('switch', { name: /BTC/ }));
  await act(flushPromises);
}

const getBreakingNewsSwitch = () => screen.getByRole('switch', { name: 'Breaking news' });

async function toggleBreakingNews() {
  fireEvent.press(getBreakingNewsSwitch());
  await act(flushPromises);
}

describe('Alerts', () => {
  it('shows the distance to the target and the count of active alerts', async () => {
    await renderWithAlerts(AlertsScreen, {
      alerts: [createPriceAlert(), createPriceAlert({ active: false })],
    });
    expect(screen.getByText('Now $56,000.00 · 25.0% to go')).toBeOnTheScreen();
    expect(screen.getByText('1 of 20 active')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 100 alerts', async () => {
    await renderWithAlerts(AlertsScreen, {
      alerts: Array.from({ length: 100 }, () => createPriceAlert({ active: false })),
    });
    expect(screen.getAllByRole('switch', { name: /BTC/ }).length).toBeLessThanOrEqual(35);
  });

  it('does not render the other rows when an alert is switched', async () => {
    const alerts = [createPriceAlert(), createPriceAlert({ coinId: 'tether' })];
    const { device } = await renderWithAlerts(AlertsScreen, { alerts });
    device.api.on(UPDATE_ROUTE, () => Object.assign(alerts[0], { active: false }));
    // Each render of a row creates a new element tree, so its children change identity.
    const getOtherRowTree = () => screen.getByRole('button', { name: /^USDT/ }).props.children;
    const treeBefore = getOtherRowTree();
    await toggleAlert();
    expect(screen.getByRole('switch', { name: /BTC/ })).not.toBeChecked();
    expect(getOtherRowTree() === treeBefore).toBe(true);
  });

  it('switches an alert back off and says why when the server refuses it', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, {
      alerts: [createPriceAlert({ active: false })],
    });
    device.api.on(UPDATE_ROUTE, createErrorResponse(409, 'active_alert_limit_reached', '20 at most.'));
    await toggleAlert();
    expect(screen.getByRole('switch', { name: /BTC/ })).not.toBeChecked();
    expect(screen.getByTestId('toast')).toHaveTextContent('20 at most.');
  });

  it('sends only `active` when an alert is switched', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, { alerts: [createPriceAlert()] });
    await toggleAlert();
    expect(device.api.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([{ active: false }]);
  });

  it('removes an alert that another device has deleted when it is switched', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, { alerts: [createPriceAlert()] });
    device.api.on('GET /v1/alerts', { items: [], maxActiveCount: 20 });
    device.api.on(UPDATE_ROUTE, createErrorResponse(404, 'alert_not_found', 'Deleted elsewhere.'));
    await toggleAlert();
    expect(screen.queryByRole('switch', { name: /BTC/ })).toBeNull();
    expect(screen.getByTestId('toast')).toHaveTextContent('Deleted elsewhere.');
  });

  it('rounds neither a target nor a price to $1.00', async () => {
    await renderWithAlerts(AlertsScreen, {
      alerts: [createPriceAlert({ coinId: 'tether', direction: 'below', target: '0.99995' })],
    });
    expect(screen.getByText('USDT below $0.99995')).toBeOnTheScreen();
    expect(screen.getByText(/^Now \$0.99998/)).toBeOnTheScreen();
  });

  it('blocks a change while offline', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, { alerts: [createPriceAlert()] });
    act(() => device.setOnline(false));
    await toggleAlert();
    expect(screen.getByRole('switch', { name: /BTC/ })).toBeChecked();
    expect(screen.getByTestId('toast')).toHaveTextContent(/Connect to change your alerts/);
  });

  it('switches breaking news on, and then asks for permission', async () => {
    const { device } = await renderWithAlerts(AlertsScreen);
    device.api.on(NEWS_PREFERENCES_ROUTE, ({ body }) => ({ languages: null, ...body }));
    await toggleBreakingNews();
    expect(device.api.getRequests(NEWS_PREFERENCES_ROUTE)).toMatchObject([{ body: { alertsEnabled: true } }]);
    expect(getBreakingNewsSwitch()).toBeChecked();
    expect(device.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('switches breaking news back off, without asking for permission, when the request fails', async () => {
    const { device } = await renderWithAlerts(AlertsScreen);
    device.api.on(NEWS_PREFERENCES_ROUTE, failWithTimeout);
    await toggleBreakingNews();
    expect(getBreakingNewsSwitch()).not.toBeChecked();
    expect(screen.getByTestId('toast')).toBeOnTheScreen();
    expect(device.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('adds the next page of notifications on Show earlier', async () => {
    await renderWithAlerts(AlertsScreen, {
      notificationPages: [[createNotification(2)], [createNotification(1)]],
    });
    await pressButton('Show earlier');
    expect(screen.getAllByText(/^Notification \d/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull();
  });

  it('links to system settings while permission is denied', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, { permission: 'denied' });
    await pressButton('Open settings');
    expect(device.services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('removes the permission banner on a return from system settings', async () => {
    const { device } = await renderWithAlerts(AlertsScreen, { permission: 'denied' });
    device.notificationPermission = 'granted';
    act(() => device.setAppState('active'));
    await act(flushPromises);
    expect(screen.queryByText('Notifications are off for Paperwick.')).toBeNull();
  });
});

describe('with euros as the display currency', () => {
  const RATES = { '2024-01-02': 0.9, '2025-01-02': 0.8 };

  async function renderInEuros(Screen, options) {
    const { device } = await renderWithAlerts(() => null, options);
    await act(async () => selectDisplayCurrency({ device, store: await device.openStore() }, 'EUR', RATES));
    screen.unmount();
    return renderScreen(Screen, { device, params: options.params });
  }

  it('sets a new alert in euros', async () => {
    const { device } = await renderInEuros(AlertFormScreen, { params: { coinId: 'bitcoin' } });
    await pressButton('+10%');
    await pressButton('Create alert');
    expect(device.api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({ target: '49280', currency: 'EUR' });
  });

  it('shows each alert and its distance in the currency that it was set in', async () => {
    await renderInEuros(AlertsScreen, {
      alerts: [createPriceAlert(), createPriceAlert({ target: '56000', currency: 'EUR' })],
    });
    expect(
      screen.getByRole('button', { name: /BTC above \$70,000\.00.*\$56,000\.00.*25\.0%/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /BTC above €56,000\.00.*€44,800\.00.*25\.0%/ }),
    ).toBeOnTheScreen();
  });
});

describe('the alert form', () => {
  const renderForm = () => renderWithAlerts(AlertFormScreen, { params: { coinId: 'bitcoin' } });

  it('sets the direction and the target from a chip', async () => {
    const { device } = await renderForm();
    fireEvent.press(screen.getByRole('tab', { name: 'Above' }));
    await pressButton('−10%');
    await pressButton('Create alert');
    expect(device.api.getRequests(SAVE_ROUTE)[0].body).toEqual({
      coinId: 'bitcoin',
      direction: 'below',
      target: '50400',
      currency: 'USD',
      active: true,
    });
  });

  it("shows every digit of a price that would round to a stablecoin's peg", async () => {
    await renderWithAlerts(AlertFormScreen, { params: { coinId: 'tether' } });
    expect(screen.getByText('$0.99998')).toBeOnTheScreen();
  });

  it('asks for no permission before the first alert is saved', async () => {
    const { device } = await renderForm();
    typeText('Target price', '70,000');
    expect(device.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('asks for permission with the first saved alert', async () => {
    const { device } = await renderForm();
    typeText('Target price', '70,000');
    await pressButton('Create alert');
    expect(device.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('keeps a chosen direction, and says when the price is already past the target', async () => {
    await renderForm();
    fireEvent.press(screen.getByRole('tab', { name: 'Above' }));
    typeText('Target price', '50000');
    expect(screen.getByText(/BTC is already at or above/)).toBeOnTheScreen();
  });

  it.each([
    ['50000', 'below'],
    ['70000', 'above'],
  ])('saves the typed target %s with the direction %s when none is chosen', async (target, direction) => {
    const { device } = await renderForm();
    typeText('Target price', target);
    await pressButton('Create alert');
    expect(device.api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({ target, direction });
  });

  it.each(['', '0', '1e5', '1'.repeat(21)])('does not send the target %j', async (text) => {
    const { device } = await renderForm();
    typeText('Target price', text);
    await pressButton('Create alert');
    expect(device.api.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  it('reuses the alert id when a save is repeated after a timeout', async () => {
    const { device } = await renderForm();
    device.api.on(SAVE_ROUTE, failWithTimeout);
    typeText('Target price', '70000');
    await pressButton('Create alert');
    await pressButton('Create alert');
    const [first, second] = device.api.getRequests(SAVE_ROUTE);
    expect(second.params.id).toBe(first.params.id);
  });
});
