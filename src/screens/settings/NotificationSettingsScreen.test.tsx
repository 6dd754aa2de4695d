import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createProgress } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import { useDailyReminder } from '../../store/progress/useDailyReminder';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PREFERENCES_PATH = '/v1/notifications/preferences';

function ScreenWithReminder(props) {
  useDailyReminder();
  return <NotificationSettingsScreen {...props} />;
}

async function renderSettings(progress = createProgress()) {
  const device = createFakeDevice();
  device.api.on(`GET ${PREFERENCES_PATH}`, { priceAlerts: true, orderFills: true });
  device.api.on('GET /v1/news/preferences', { alertsEnabled: false, languages: null });
  device.api.on('GET /v1/progress', progress);
  await renderScreen(ScreenWithReminder, { device, user: createUser() });
  return device;
}

const pressSwitch = async (name: string) => {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(control));
};
const getScheduled = (device) => device.services.notifications.replaceScheduled.mock.lastCall[0];

it('switches off the push of fills', async () => {
  const device = await renderSettings();
  device.api.on(`PATCH ${PREFERENCES_PATH}`, { priceAlerts: true, orderFills: false });
  await pressSwitch('Mock orders');
  await waitFor(() =>
    expect(device.api.getRequests(`PATCH ${PREFERENCES_PATH}`)).toMatchObject([
      { body: { orderFills: false } },
    ]),
  );
});

it('restores a switch whose change failed', async () => {
  const device = await renderSettings();
  device.api.on(`PATCH ${PREFERENCES_PATH}`, failWithNetworkError);
  await pressSwitch('Price alerts');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Price alerts' })).toBeChecked());
});

describe('the daily reminder', () => {
  it('schedules nothing by default', async () => {
    expect(getScheduled(await renderSettings())).toEqual([]);
  });

  it('asks for permission when it is switched on', async () => {
    const device = await renderSettings();
    await pressSwitch('Daily reminder');
    expect(device.notificationPermission).toBe('granted');
  });

  it('is scheduled at the picked time, and opens Progress', async () => {
    const device = await renderSettings();
    await pressSwitch('Daily reminder');
    fireEvent.press(screen.getByText('Time'));
    fireEvent(screen.getByTestId('time-picker'), 'confirm', '07:45');
    const [{ timeMs, url }] = getScheduled(device);
    expect(new Date(timeMs).toTimeString()).toMatch(/^07:45:00/);
    expect(url).toBe('paperwick://tabs/Progress');
  });

  it("is skipped until the tasks' day ends once a task is done", async () => {
    const tasksEndMs = Date.now() + 25 * 3_600_000;
    const tasks = createProgress().tasks.map((task, index) => ({ ...task, done: index === 0 }));
    const device = await renderSettings(
      createProgress({ tasks, tasksEndAt: new Date(tasksEndMs).toISOString() }),
    );
    await pressSwitch('Daily reminder');
    await waitFor(() => expect(getScheduled(device)[0].timeMs).toBeGreaterThanOrEqual(tasksEndMs));
  });

  it('is cancelled when it is switched off', async () => {
    const device = await renderSettings();
    await pressSwitch('Daily reminder');
    await pressSwitch('Daily reminder');
    expect(getScheduled(device)).toEqual([]);
  });

  it('stays on after a restart', async () => {
    const device = await renderSettings();
    await pressSwitch('Daily reminder');
    act(() => device.setAppState('background'));
    screen.unmount();
    await device.restart();
    await renderScreen(ScreenWithReminder, { device });
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  });
});
