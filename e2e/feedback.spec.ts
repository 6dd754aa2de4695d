import { expect, test } from './support/fixtures';
import { closeTrade, openMockTrading, selectTab } from './support/mockTrading';
import { openRoute } from './support/sceneSteps';

test.beforeEach(({ app }) => app.signUp());

test('acceptance check 9: feedback has a summary and 3 recommendations, and a sixth request is refused', async ({
  app,
  page,
}) => {
  await closeTrade(app, 'bitcoin');
  await closeTrade(app, 'ethereum');
  await openMockTrading(app);
  await selectTab(app, 'Closed');
  await app.pressButton('Review my last 20 trades');
  await expect(page.getByTestId('feedback-summary')).toContainText('2 trades');
  await expect(page.getByTestId('recommendation')).toHaveCount(3);

  for (const remainingCount of [4, 3, 2, 1, 0]) {
    await expect(page.getByText(`${remainingCount} of 5 left today`)).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Review my last 20 trades');
    await app.pressButton('Review again');
  }

  await expect(page.getByText('No reviews left today')).toBeVisible();
  await app.pressButton('Past reviews');
  await expect(page.getByTestId('past-feedback')).toHaveCount(5);
  await page.getByTestId('past-feedback').first().click();
  await expect(page.getByTestId('recommendation')).toHaveCount(3);
});

test('a feedback whose response is lost appears by itself and uses one slot', async ({ app, page }) => {
  await closeTrade(app, 'bitcoin');
  await page.route('**/v1/feedback', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openRoute(app, 'TradeFeedback', {});

  await expect(page.getByTestId('recommendation')).toHaveCount(3);
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
});

test('a recommendation becomes a goal that the order form checks, Progress tracks and the next feedback grades', async ({
  app,
  page,
}) => {
  const goalTitle = 'Put 20% of your balance or less in one coin';
  await closeTrade(app, 'bitcoin', '30000');
  await openRoute(app, 'TradeFeedback', {});
  await app.pressButton('Practise on 5 trades');
  await app.pressButton('Set goal');
  await expect(page.getByText('Goal set.')).toBeVisible();

  await app.pressButton('Back');
  await app.navigate('Trade');
  await page.getByRole('textbox', { name: 'Amount' }).fill('15000');
  await expect(page.getByTestId('goal-order-line')).toHaveText(`Doesn’t keep to your goal: ${goalTitle}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('5000');
  await expect(page.getByTestId('goal-order-line')).toHaveText(`Keeps to your goal: ${goalTitle}`);

  for (const amountUsdt of ['5000', '15000', '99', '5000', '5000', '100'])
    await closeTrade(app, 'ethereum', amountUsdt);
  await openRoute(app, 'Progress', { tab: 'learn' });
  await expect(page.getByTestId('goal-card')).toContainText('5/5');
  await app.pressButton(/^Your goal/);
  await app.pressButton('Review and grade');
  await expect(page.getByTestId('goal-grade')).toContainText(/Goal met.*4 of 5/);
});

test("a closed trade's note is shown after it is saved, and is exported", async ({ app, page }) => {
  const { id } = await closeTrade(app, 'bitcoin', '1000', { setupTag: 'dip' });
  await openRoute(app, 'ClosedTrade', { tradeId: id });
  await app.pressButton('Edit journal');
  await page.getByRole('textbox', { name: 'After' }).fill('Sold too soon');
  await app.pressButton('Save');

  await expect(page.getByTestId('journal')).toContainText(/Dip.*Sold too soon/);
  expect((await app.sendRequest('GET', '/v1/mock/trade-export')).csv).toContain('dip,,Sold too soon');
});
