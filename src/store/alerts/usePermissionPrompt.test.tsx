import { createPriceAlert } from '../../../test/alertFactories';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { usePermissionPrompt } from './usePermissionPrompt';

function PermissionPrompt() {
  usePermissionPrompt();
  return null;
}

it.each([
  { permission: 'undetermined', active: true, alertsEnabled: false, expectedCount: 1 },
  { permission: 'undetermined', active: false, alertsEnabled: true, expectedCount: 1 },
  { permission: 'undetermined', active: false, alertsEnabled: false, expectedCount: 0 },
  { permission: 'denied', active: true, alertsEnabled: true, expectedCount: 0 },
])(
  'asks $expectedCount times when permission is $permission, a price alert $active and breaking news $alertsEnabled',
  async ({ permission, active, alertsEnabled, expectedCount }) => {
    const device = createFakeDevice();
    device.notificationPermission = permission;
    device.api.on('GET /v1/alerts', { items: [createPriceAlert({ active })], maxActiveCount: 20 });
    device.api.on('GET /v1/news/preferences', { alertsEnabled, languages: null });
    await renderScreen(PermissionPrompt, { device, user: createUser() });
    expect(device.services.notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);
