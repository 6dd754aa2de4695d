import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

const PREFERENCES_PATH = '/v1/notifications/preferences';

async function openSettings(app: AppDriver, expectedText: string) {
  await app.signUp();
  await app.start();
  await app.navigate('NotificationSettings');
  await app.page
    .getByTestId('notification-settings-screen')
    .getByText(expectedText, { exact: true })
    .waitFor();
}

export const scenes: Scenes = {
  settings: (app) => openSettings(app, 'Mock orders'),
  async reminder(app) {
    await openSettings(app, 'Mock orders');
    await app.page.getByRole('switch', { name: 'Daily reminder' }).click();
    await app.page.getByText('19:00').waitFor();
  },
  async loading(app) {
    await app.hangRequests(PREFERENCES_PATH);
    await openSettings(app, 'Daily reminder');
  },
  async error(app) {
    await app.failRequests(PREFERENCES_PATH);
    await openSettings(app, 'Retry');
  },
  async offline(app) {
    await openSettings(app, 'Mock orders');
    await app.setOnline(false);
    await app.page.getByTestId('stale-data-banner').last().waitFor();
  },
};
