import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Session } from '../../src/api/generated';
import { TIME_ZONE } from './timeZone';

const DEMO_LOGIN = { email: 'demo@paperwick.test', password: 'paperwick' };
const TAB_NAMES = ['Markets', 'Watchlist', 'News', 'Portfolio', 'Trade', 'Progress'];

/** Drives one installation of the app in the preview, and the API as that installation's user. */
export class AppDriver {
  session?: Session;
  credentials?: { email: string; password: string };
  private readonly pinnedCoinIds = new Set<string>();

  constructor(readonly page: Page) {}

  /** Sends a request as the signed-in user, and returns its JSON body. Throws unless the status is 2xx. */
  async sendRequest(method: string, path: string, data?: object) {
    const headers = this.session && { Authorization: `Bearer ${this.session.accessToken}` };
    const response = await this.page.request.fetch(path, { method, data, headers, failOnStatusCode: true });
    const body = await response.text();
    return body ? JSON.parse(body) : undefined;
  }

  /** Creates a fresh account. A later `start` opens the app signed in to it. */
  async signUp() {
    const suffix = randomUUID().slice(0, 8);
    this.credentials = { email: `user-${suffix}@example.com`, password: 'correct horse battery' };
    const profile = { displayName: `user_${suffix}`, language: 'en', timeZone: TIME_ZONE };
    this.session = await this.sendRequest('POST', '/v1/auth/sign-up', { ...this.credentials, ...profile });
  }

  /** The seeded demo learner is shared by all tests, so do not change its records. */
  async signInAsDemo() {
    this.credentials = DEMO_LOGIN;
    this.session = await this.sendRequest('POST', '/v1/auth/sign-in', DEMO_LOGIN);
  }

  /** Keeps the app from celebrating what the test's own requests have earned. */
  acknowledgeCelebrations() {
    return this.sendRequest('POST', '/v1/progress/acknowledgements', { throughId: 1000 });
  }

  /** Opens a new installation in English, past onboarding unless told otherwise. */
  async start({ isOnboardingComplete = true } = {}) {
    await this.page.goto('/app.html');
    await this.waitUntilReady();
    if (this.session)
      await this.page.evaluate((session) => window.preview.startSession(session), this.session);
    if (!isOnboardingComplete) return;
    await this.page.evaluate(() => window.preview.completeOnboarding());
    await this.page.waitForFunction(() => window.preview.getRouteNames()?.includes('Tabs'));
  }

  /** Opens a new installation and completes onboarding as a user does, which shows the hints for a new user. */
  async startAsNewUser() {
    await this.start({ isOnboardingComplete: false });
    await this.pressButton('I understand, show the markets');
    await this.page.getByTestId('starter-card').waitFor();
  }

  /** Ends the process and starts it again, from `link` if one is given. */
  async restart(link?: string) {
    await this.page.goto(link ? `/app.html?link=${encodeURIComponent(link)}` : '/app.html');
    await this.waitUntilReady();
  }

  /** `name` is a route of the root stack, or a tab. */
  async navigate(name: string, params?: object) {
    const route = TAB_NAMES.includes(name)
      ? { name: 'Tabs', params: { screen: name, params } }
      : { name, params };
    await this.page.evaluate((route) => window.preview.navigate(route.name, route.params), route);
  }

  /** Presses the one button named `name`, preferring an open dialog or sheet. Throws if several match. */
  async pressButton(name: string | RegExp) {
    const overlays = this.page.getByRole('dialog').or(this.page.getByRole('alertdialog'));
    const button = this.page.getByRole('button', { name, exact: true });
    await button.first().waitFor();
    const overlayButton = overlays.locator(button);
    await ((await overlayButton.count()) > 0 ? overlayButton : button).click();
  }

  openLink(url: string) {
    return this.page.evaluate((url) => window.preview.openLink(url), url);
  }

  setLanguage(language: string) {
    return this.page.evaluate((language) => window.preview.setLanguage(language), language);
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate((isOnline) => window.preview.updateSimulatedDevice({ isOnline }), isOnline);
  }

  setNotificationPermission(notificationPermission: 'granted' | 'denied') {
    return this.page.evaluate((changes) => window.preview.updateSimulatedDevice(changes), {
      notificationPermission,
    });
  }

  /** Publishes the price at once and makes a running app fetch it. It is released when the test ends. */
  async pinPrice(coinId: string, priceUsd: number | string) {
    this.pinnedCoinIds.add(coinId);
    await this.sendRequest('PUT', `/dev/prices/${coinId}`, { priceUsd: String(priceUsd) });
    await this.page.evaluate(() => window.preview?.refreshData());
  }

  async releasePrices() {
    for (const coinId of this.pinnedCoinIds) await this.sendRequest('DELETE', `/dev/prices/${coinId}`);
  }

  /** Leaves the app's requests to `path` unanswered, for a loading state. */
  hangRequests(path: string) {
    return this.page.route(
      (url) => url.pathname === path,
      () => undefined,
    );
  }

  /** Fails the app's requests to `path` as a lost connection would, for an error state. */
  failRequests(path: string) {
    return this.page.route(
      (url) => url.pathname === path,
      (route) => route.abort(),
    );
  }

  /** Answers the app's requests to `path` with `json`, for a state that the server's data does not reach. */
  stubRequests(path: string, json: unknown, status = 200) {
    return this.page.route(
      (url) => url.pathname === path,
      (route) => route.fulfill({ json, status }),
    );
  }

  private async waitUntilReady() {
    await this.page.waitForFunction(() => window.preview?.getRouteNames());
  }
}
