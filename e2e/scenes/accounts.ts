import { randomUUID } from 'node:crypto';
import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

const REDEEM_PATH = '/v1/auth/links/redeem';

const waitForText = (app: AppDriver, text: string) => app.page.getByText(text).first().waitFor();

async function openScreen(app: AppDriver, name: string, text: string, params?: object) {
  await app.start();
  await app.navigate(name, params);
  await waitForText(app, text);
}

async function openSignedIn(app: AppDriver, name: string, text: string, params?: object) {
  await app.signUp();
  await openScreen(app, name, text, params);
}

async function openRefusedLink(app: AppDriver, code: string, text: string) {
  await app.stubRequests(REDEEM_PATH, { code, message: code }, 409);
  await openScreen(app, 'RedeemLink', text, { code: 'code' });
}

async function openFromSettings(app: AppDriver, buttonName: string | RegExp, text: string) {
  await openSignedIn(app, 'Settings', 'Preferences');
  await app.pressButton(buttonName);
  await waitForText(app, text);
}

async function submitSignIn(app: AppDriver) {
  await openScreen(app, 'SignIn', 'Welcome back', { email: `ada-${randomUUID().slice(0, 6)}@example.com` });
  await app.page.getByLabel('Password', { exact: true }).fill('wrong password');
  await app.page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const scenes: Scenes = {
  async onboarding(app) {
    await app.start({ isOnboardingComplete: false });
    await waitForText(app, 'Choose your language');
  },
  signIn: (app) => openScreen(app, 'SignIn', 'Welcome back'),
  async signInRefused(app) {
    await submitSignIn(app);
    await waitForText(app, 'don’t match');
  },
  async signInUnreachable(app) {
    await app.failRequests('/v1/auth/sign-in');
    await submitSignIn(app);
    await waitForText(app, 'reach the server');
  },
  async sessionExpired(app) {
    await app.signUp();
    await app.sendRequest('POST', '/v1/auth/sign-out', { refreshToken: app.session?.refreshToken });
    await app.start();
    await waitForText(app, 'Your session has ended');
  },
  signUp: (app) => openScreen(app, 'SignUp', 'Create your account'),
  async signUpInvalid(app) {
    await openScreen(app, 'SignUp', 'Create your account');
    await app.pressButton('Create account');
    await waitForText(app, 'Use 3 to 20 characters.');
  },
  async linkSent(app) {
    await openScreen(app, 'SignIn', 'Welcome back', { email: `ada-${randomUUID().slice(0, 6)}@example.com` });
    await app.pressButton('Email me a sign-in link');
    await waitForText(app, 'Check your email');
  },
  async linkLoading(app) {
    await app.hangRequests(REDEEM_PATH);
    await openScreen(app, 'RedeemLink', 'Checking your link', { code: 'code' });
  },
  async linkUnreachable(app) {
    await app.failRequests(REDEEM_PATH);
    await openScreen(app, 'RedeemLink', 'reach the server', { code: 'code' });
  },
  linkExpired: (app) => openScreen(app, 'RedeemLink', 'This link has expired', { code: 'code' }),
  linkDisplayName: (app) => openRefusedLink(app, 'display_name_required', 'Choose a display name'),
  async linkOtherAccount(app) {
    await app.signUp();
    await openRefusedLink(app, 'link_for_other_account', 'This link is for another account');
  },
  settings: (app) => openSignedIn(app, 'Settings', 'Confirm your email'),
  settingsGuest: (app) => openScreen(app, 'Settings', 'browsing as a guest'),
  language: (app) => openFromSettings(app, /^Language/, 'Nederlands'),
  theme: (app) => openFromSettings(app, /^Theme/, 'System'),
  disclaimer: (app) => openFromSettings(app, 'Risk disclaimer', 'financial advice'),
  signOut: (app) => openFromSettings(app, 'Sign out', 'Sign out?'),
  deleteAccount: (app) => openFromSettings(app, 'Delete account', 'Delete your account?'),
  async deleteAccountChecking(app) {
    await openFromSettings(app, 'Delete account', 'Delete your account?');
    await app.failRequests('/v1/me');
    await app.failRequests('/v1/me/deletion-settlement');
    await app.pressButton('Delete permanently');
    await app.page.getByText('checking whether').scrollIntoViewIfNeeded();
  },
  displayName: (app) => openSignedIn(app, 'DisplayName', 'Other traders'),
  async discardChanges(app) {
    await openSignedIn(app, 'DisplayName', 'Other traders');
    await app.page.getByRole('textbox', { name: 'Display name' }).fill('Ada');
    await app.pressButton('Back');
    await waitForText(app, 'Discard your changes?');
  },
  email: (app) => openFromSettings(app, 'Change email', 'New email'),
  async emailLinkSent(app) {
    await openFromSettings(app, 'Change email', 'New email');
    await app.stubRequests('/v1/me/email-change', null);
    await app.page.getByLabel('New email').fill('ada.lovelace@example.com');
    await app.page.getByLabel('Current password', { exact: true }).fill('correct horse');
    await app.pressButton('Send confirmation link');
    await waitForText(app, 'Check your email');
  },
  signInResetLink: (app) => openScreen(app, 'SignIn', 'reset link', { linkPurpose: 'reset_password' }),
  password: (app) => openSignedIn(app, 'Password', 'Current password'),
  passwordRevoked: (app) => openSignedIn(app, 'Password', 'Not now', { prompt: 'revoked' }),
  licenses: (app) => openScreen(app, 'Licenses', 'built with these projects'),
  async licenseText(app) {
    await openScreen(app, 'Licenses', 'built with these projects');
    await app.pressButton(/^@gorhom\/bottom-sheet/);
    await waitForText(app, 'Permission is hereby granted');
  },
  async crash(app) {
    await app.start();
    // LinkSent throws without its required params, and the preview reports a crash as an uncaught error.
    await app.page.removeAllListeners('pageerror');
    await app.navigate('LinkSent');
    await waitForText(app, 'Something went wrong');
  },
};
