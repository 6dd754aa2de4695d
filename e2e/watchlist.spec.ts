import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listWatchedCoinIds } from './support/portfolio';

const getTop = async (target: Locator) => (await target.boundingBox()).y;

/** Presses `target` and moves the pointer by `offset`, without releasing it. Resolves to the pointer's position. */
async function startDrag(page: Page, target: Locator, offset: { x: number; y: number }) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const position = { x: x + width / 2 + offset.x, y: y + height / 2 + offset.y };
  await page.mouse.down();
  await page.mouse.move(position.x, position.y, { steps: 20 });
  return position;
}

/** Drags the handle named `handleName` by `offsetY`, and releases it once the row of `coinId` has moved. */
async function dragPastRow(page: Page, handleName: string, coinId: string, offsetY: number) {
  const row = page.getByTestId(`watchlist-row-${coinId}`);
  const rowTop = await getTop(row);
  const handle = page.getByRole('button', { name: handleName, exact: true });
  const position = await startDrag(page, handle, { x: 0, y: offsetY });
  // The list passes one row per movement that it processes, and a slow machine merges movements.
  await expect(async () => {
    await page.mouse.move(position.x, (position.y += Math.sign(offsetY)));
    expect(await getTop(row)).not.toBe(rowTop);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
}

test('acceptance check 2: a coin starred on Coin Detail is in the Watchlist, also after a restart', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.start();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByText('Star coins to see them here')).toBeVisible();

  await page.getByRole('tab', { name: 'Markets' }).click();
  await page.getByTestId('coin-row-ethereum').click();
  await app.pressButton('Add Ethereum to watchlist');
  await app.pressButton('Back');
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByTestId('watchlist-row-ethereum')).toBeVisible();

  await app.restart();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await expect(page.getByTestId('watchlist-row-ethereum')).toBeVisible();
  await expect.poll(() => listWatchedCoinIds(app)).toEqual(['ethereum']);
});

test.describe('a swipe', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signUp();
    for (const coinId of ['bitcoin', 'ethereum', 'solana'])
      await app.sendRequest('PUT', `/v1/watchlist/items/${coinId}`);
    await app.start();
    await app.navigate('Watchlist');

    await startDrag(page, page.getByTestId('watchlist-row-ethereum'), { x: -180, y: 0 });
    await page.mouse.up();
  });

  test('removes the coin on the server', async ({ app }) => {
    await expect.poll(() => listWatchedCoinIds(app)).toEqual(['bitcoin', 'solana']);
  });

  test('is reversed on the server by Undo', async ({ app }) => {
    await app.pressButton('Undo');
    await expect.poll(() => listWatchedCoinIds(app)).toEqual(['bitcoin', 'ethereum', 'solana']);
  });
});

test.describe('Reorder mode', () => {
  test.beforeEach(async ({ app }) => {
    await app.signUp();
    for (const coinId of ['bitcoin', 'ethereum', 'solana'])
      await app.sendRequest('PUT', `/v1/watchlist/items/${coinId}`);
    await app.start();
    await app.navigate('Watchlist');
    await app.pressButton('Reorder');
  });

  test('stores a drag on the server', async ({ app, page }) => {
    await dragPastRow(page, 'Move Bitcoin', 'solana', 150);
    await expect.poll(() => listWatchedCoinIds(app)).toEqual(['ethereum', 'solana', 'bitcoin']);
  });

  test('drags the last coin after an Undo', async ({ app, page }) => {
    await app.pressButton('Remove Bitcoin from watchlist');
    await app.pressButton('Undo');
    await page.getByTestId('watchlist-row-bitcoin').waitFor();
    await dragPastRow(page, 'Move Solana', 'bitcoin', -150);
    await expect.poll(() => listWatchedCoinIds(app)).toEqual(['solana', 'bitcoin', 'ethereum']);
  });
});
