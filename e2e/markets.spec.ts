import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const FULL_ROW_LABEL =
  /rank \d[\d,]*, price \$[\d,.]+, [+−]?[\d.]+% in 24 hours, market cap \$[\d.]+[KMBT], volume \$[\d.]+[KMBT]?$/;

test('acceptance check 1: a guest sees at least 900 coins with price, market cap, volume and change', async ({
  app,
  page,
}) => {
  const listResponse = page.waitForResponse('**/v1/coins');
  await app.start();
  const { coins } = await (await listResponse).json();
  const completeCoins = coins.filter((coin) =>
    [coin.priceUsd, coin.marketCapUsd, coin.volume24hUsd, coin.change24hPct].every((value) => value !== null),
  );
  expect(completeCoins.length).toBeGreaterThanOrEqual(900);
  await expect(page.getByPlaceholder('Search 1,000 coins')).toBeVisible();
  await expect(page.getByTestId('coin-row-bitcoin')).toHaveAccessibleName(FULL_ROW_LABEL);

  await page.getByRole('button', { name: 'Sort by rank' }).click();
  await expect(page.getByRole('button', { name: 'rank 1,000,' })).toBeInViewport();
});

test('acceptance check 11: offline, cached prices show under the stale banner and orders are blocked', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.pinPrice('bitcoin', 60_000);
  await app.start();
  await expect(page.getByTestId('coin-row-bitcoin')).toContainText('$60,000.00');

  await app.setOnline(false);
  await app.restart();
  await expect(page.getByTestId('stale-prices-banner')).toContainText('Stale prices');
  await expect(page.getByTestId('coin-row-bitcoin')).toContainText('$60,000.00');

  await app.setOnline(true);
  await expect(page.getByTestId('stale-prices-banner')).toBeHidden();
  await page.getByRole('tab', { name: 'Mock trading' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await app.setOnline(false);
  await page.getByRole('button', { name: 'Buy BTC' }).click();
  await expect(page.getByTestId('toast')).toContainText('You’re offline');
  expect((await app.sendRequest('GET', '/v1/mock/account')).positions).toEqual([]);
});

test('eight full rows fit above the tab bar', async ({ app, page }) => {
  await app.start();
  await page.getByTestId('sentiment-card').waitFor();
  await expect(page.getByRole('button', { name: 'rank 8,' })).toBeInViewport({ ratio: 1 });
});

test('a refresh with a second period stays under 27 KB', async ({ page }) => {
  const response = await page.request.get('/v1/quotes?period=30d');
  expect(gzipSync(await response.body()).length).toBeLessThan(27_000);
});

test('a search for "meme" leads to Dogecoin through its category', async ({ app, page }) => {
  await app.start();
  await page.getByRole('searchbox').fill('meme');
  await app.pressButton('Meme');
  await expect(page.getByTestId('category-coins').getByTestId('coin-row-dogecoin')).toBeVisible();
});

test.describe('scrolled down the list', () => {
  const getScrollOffset = (page: Page) =>
    page
      .getByTestId('market-list')
      .evaluate(
        (list) => [list, ...list.querySelectorAll('*')].find(({ scrollTop }) => scrollTop > 0)?.scrollTop,
      );

  test.beforeEach(async ({ app, page }) => {
    await app.start();
    await page.getByTestId('coin-row-bitcoin').hover();
    await page.mouse.wheel(0, 3000);
    await expect.poll(() => getScrollOffset(page)).toBe(3000);
  });

  test('the column labels stay in view', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Sort by price' }).last()).toBeInViewport();
  });

  test('a sort shows its first row', async ({ page }) => {
    await page.getByRole('button', { name: 'Sort by market cap' }).last().click();
    await expect(page.getByTestId('coin-row-bitcoin')).toBeInViewport();
  });

  test('the scroll offset survives a refresh and a search', async ({ app, page }) => {
    await app.pinPrice('bitcoin', 61_234);
    await page.getByRole('searchbox').fill(' btc ');
    await page.getByTestId('coin-search-results').getByText('$61,234.00').waitFor();
    await page.getByRole('button', { name: 'Cancel' }).click();
    expect(await getScrollOffset(page)).toBe(3000);
  });
});
