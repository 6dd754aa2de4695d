import { expect, test } from './support/fixtures';
import { buyInReplay, playDays, startReplay } from './support/replay';

test('a guest plays a random period to its result', async ({ app, page }) => {
  await app.start();
  await app.navigate('Replay');
  await app.pressButton('Play a random period');
  await buyInReplay(app);
  await playDays(app, 10);
  await app.pressButton('Sell');

  await playDays(app, 80);

  await expect(page.getByTestId('luck-card')).toContainText(/You beat \d+% of 1,000 traders/);
});

test('a restart without a connection keeps the day, the position and the stop', async ({ app, page }) => {
  await app.start();
  await startReplay(app);
  await buyInReplay(app, { stop: '80' });
  await playDays(app, 34);
  await page.getByText('Day 34 of 90').waitFor();
  const pnlText = await page.getByTestId('replay-position-pnl').innerText();
  await app.setOnline(false);

  await app.restart();
  await app.navigate('Replay');

  await expect(page.getByText('Day 34 of 90')).toBeVisible();
  await expect(page.getByTestId('replay-position-pnl')).toHaveText(pnlText);
  await expect(page.getByText('Stop 80.00')).toBeVisible();
});

test("half of the balance, held throughout, earns half of Bitcoin's change", async ({ app, page }) => {
  await app.signUp();
  await app.start();
  const { candles } = await app.sendRequest('GET', '/v1/replay-scenarios/recovery_2019');
  const expectedReturnPct = 50 * (candles[149].close / candles[59].close - 1);
  await startReplay(app, 'recovery_2019');
  await buyInReplay(app);

  await playDays(app, 90);

  await expect(page.getByTestId('replay-return')).toHaveText(`+${expectedReturnPct.toFixed(1)}%`);
  await expect
    .poll(async () => (await app.sendRequest('GET', '/v1/replay-results')).items)
    .toMatchObject([{ scenarioId: 'recovery_2019', returnPct: expect.closeTo(expectedReturnPct, 1) }]);
});
