import type { AppDriver } from './AppDriver';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Opens the app without the celebrations that the scene's own requests have earned. */
export async function openRoute(app: AppDriver, name: string, params?: object) {
  await app.acknowledgeCelebrations();
  await app.start();
  await app.navigate(name, params);
}

export async function openDemoRoute(app: AppDriver, name: string, params?: object) {
  await app.signInAsDemo();
  await app.start();
  await app.navigate(name, params);
}

export const waitForText = (app: AppDriver, text: string) => app.page.getByText(text).last().waitFor();

export async function goOffline(app: AppDriver) {
  await app.setOnline(false);
  await waitForText(app, 'You’re offline');
}
