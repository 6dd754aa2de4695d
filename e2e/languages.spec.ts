import type { Page } from '@playwright/test';
import english from '../src/i18n/locales/en.json';
import turkish from '../src/i18n/locales/tr.json';
import { expect, test } from './support/fixtures';

const SCREENS = [
  { route: 'Markets', title: turkish.markets.title },
  { route: 'Watchlist', title: turkish.watchlist.title },
  { route: 'News', title: turkish.news.title },
  { route: 'Portfolio', title: turkish.portfolio.title },
  { route: 'Trade', title: turkish.trading.title },
  { route: 'Progress', title: turkish.progress.title },
  { route: 'Leaderboard', title: turkish.progress.leaderboard.title },
  { route: 'Sentiment', title: turkish.sentiment.title },
  { route: 'Alerts', title: turkish.alerts.title },
  { route: 'Settings', title: 'Ayarlar' },
];

const listTexts = (node: string | object): string[] =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
const turkishTexts = new Set(listTexts(turkish));
// A single letter can also be a Turkish weekday's initial.
const englishOnlyTexts = new Set(
  listTexts(english).filter((text) => text.length > 1 && !turkishTexts.has(text)),
);

/** Everything on the page that a user can read or hear. */
function readLabels(page: Page): Promise<string[]> {
  return page
    .locator('body *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.childElementCount === 0 ? element.textContent : '',
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
      ]),
    );
}

// languageSweep.spec.ts checks every other state of every screen for raw keys and clipped text.
test('acceptance check 12: with Turkish chosen, screen labels appear in Turkish', async ({ app, page }) => {
  await app.signUp();
  await app.start();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const { route, title } of SCREENS) {
    await app.navigate(route);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(
      page.getByLabel(turkish.common.loading).filter({ visible: true }).first(),
    ).not.toBeInViewport();
    expect(
      (await readLabels(page)).filter((label) => englishOnlyTexts.has(label)),
      route,
    ).toEqual([]);
  }
});
