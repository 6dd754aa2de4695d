import { randomUUID } from 'node:crypto';
import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openAlerts(app: AppDriver, text: string) {
  await app.start();
  await app.navigate('Alerts');
  await app.page.getByText(text).first().waitFor();
}

async function openDemoAlerts(app: AppDriver) {
  await app.signInAsDemo();
  // Opening the screen would otherwise change the shared demo account.
  await app.stubRequests('/v1/notifications/reads', null);
  await openAlerts(app, 'to go');
}

async function openForm(app: AppDriver, params?: object) {
  await app.signUp();
  await app.start();
  await app.navigate('AlertForm', params);
}

export const scenes: Scenes = {
  list: openDemoAlerts,
  async emptyDenied(app) {
    await app.signUp();
    await app.start();
    await app.setNotificationPermission('denied');
    await app.navigate('Alerts');
    await app.page.getByText('No price alerts yet').waitFor();
  },
  guest: (app) => openAlerts(app, 'Stay informed'),
  async loading(app) {
    await app.signUp();
    await app.hangRequests('/v1/alerts');
    await app.start();
    await app.navigate('Alerts');
    await app.page.getByRole('heading', { name: 'Alerts' }).waitFor();
  },
  async error(app) {
    await app.signUp();
    await app.failRequests('/v1/alerts');
    await openAlerts(app, 'reach the server');
  },
  async offline(app) {
    await openDemoAlerts(app);
    await app.setOnline(false);
    await app.page.getByTestId('stale-prices-banner').last().waitFor();
  },
  async formNew(app) {
    await openForm(app, { coinId: 'bitcoin' });
    await app.page.getByText('Current price').waitFor();
  },
  async formEdit(app) {
    await openDemoAlerts(app);
    await app.page.getByText('to go').first().click();
    await app.page.getByText('notify you once').waitFor();
  },
  async formDuplicate(app) {
    const condition = { coinId: 'tether', direction: 'below', target: '0.99995' };
    await app.signUp();
    await app.sendRequest('PUT', `/v1/alerts/${randomUUID()}`, { ...condition, active: true });
    await app.sendRequest('POST', '/v1/progress/acknowledgements', { throughId: Number.MAX_SAFE_INTEGER });
    await app.start();
    await app.navigate('AlertForm', condition);
    await app.page.getByText('already have this alert').waitFor();
  },
  async formConflict(app) {
    await openDemoAlerts(app);
    await app.page.getByText('to go').first().click();
    const { items } = await app.sendRequest('GET', '/v1/alerts');
    for (const { id } of items)
      await app.stubRequests(`/v1/alerts/${id}`, { code: 'alert_changed', message: '' }, 409);
    await app.page.getByRole('button', { name: 'Save', exact: true }).click();
    await app.page.getByText('Another device').waitFor();
  },
  async formInvalid(app) {
    await openForm(app);
    await app.page.getByRole('button', { name: 'Create alert' }).click();
    await app.page.getByText('Enter a valid price').waitFor();
  },
  async formPastTarget(app) {
    await openForm(app, { coinId: 'pha', direction: 'below', target: '12345678901234' });
    await app.page.getByText('is already at or below').waitFor();
  },
};
