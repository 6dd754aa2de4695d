import { expect, test } from './support/fixtures';

test('the header follows the cursor while the chart is scrubbed', async ({ app, page }) => {
  const chart = await app.request('GET', '/v1/coins/bitcoin/chart?range=1Y');
  const prices = ['41000', '52000', '63000', '74000'];
  const points = prices.map((priceUsd, index) => ({
    priceUsd,
    time: new Date(Date.now() - (4 - index) * 86_400_000).toISOString(),
  }));
  await app.stubRequests('/v1/coins/bitcoin/chart', { ...chart, points });
  await app.start();
  await app.navigate('CoinDetail', { coinId: 'bitcoin' });
  // The price labels mount with the scrub area, once the chart has been measured.
  await page.getByTestId('coin-chart').getByText('$').first().waitFor();

  const { x, y, width } = await page.getByTestId('coin-chart').boundingBox();
  await page.mouse.move(x + 40, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + 100, { steps: 4 });
  await expect(page.getByTestId('scrub-price')).toHaveValue('$52,000.00');
  await page.mouse.move(x + width / 2, y + 100, { steps: 4 });
  await expect(page.getByTestId('scrub-price')).toHaveValue('$63,000.00');
});
