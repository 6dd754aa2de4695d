import type { AppDriver } from '../support/AppDriver';
import { closeTrade } from '../support/mockTrading';
import type { Scenes } from '../support/scenes';
import { goOffline, openDemoRoute, openRoute, waitForText } from '../support/sceneSteps';

async function openDemoFeedback(app: AppDriver) {
  await app.signInAsDemo();
  const { items } = await app.sendRequest('GET', '/v1/feedback');
  await openDemoRoute(app, 'TradeFeedback', { feedbackId: items[0].id });
  await app.page.getByTestId('feedback-summary').waitFor();
}

/** Signs up, sets the goal of small positions, then closes a trade of each amount. */
async function startGoal(app: AppDriver, amountsUsdt: string[]) {
  await app.signUp();
  await closeTrade(app, 'bitcoin', '30000');
  const { id } = await app.sendRequest('POST', '/v1/feedback', {});
  await app.sendRequest('PUT', '/v1/practice-goal', { feedbackId: id, code: 'position_concentration' });
  for (const amountUsdt of amountsUsdt) await closeTrade(app, 'ethereum', amountUsdt);
}

async function openGoalCard(app: AppDriver, amountsUsdt: string[]) {
  await startGoal(app, amountsUsdt);
  await openRoute(app, 'Progress', { tab: 'learn' });
  await app.page.getByTestId('goal-card').waitFor();
}

const FIVE_AMOUNTS_USDT = ['1000', '20000', '1000', '1000', '1000'];

export const scenes: Scenes = {
  report: openDemoFeedback,
  async expandedOffline(app) {
    await openDemoFeedback(app);
    await app.pressButton(/^See (the trade|\d+ trades)$/);
    for (const index of [1, 2])
      await app.page.getByTestId('recommendation').nth(index).getByRole('button').click();
    await goOffline(app);
  },
  async singleTrade(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin', '30000');
    await app.sendRequest('POST', '/v1/feedback', {});
    const { id } = await closeTrade(app, 'ethereum');
    const feedback = await app.sendRequest('POST', '/v1/feedback', { tradeIds: [id] });
    await openRoute(app, 'TradeFeedback', { feedbackId: feedback.id });
    await waitForText(app, 'Since your previous review');
  },
  async existing(app) {
    await startGoal(app, []);
    await openRoute(app, 'TradeFeedback', {});
    await waitForText(app, 'No new trades');
  },
  async noClosedTrade(app) {
    await app.signUp();
    await openRoute(app, 'TradeFeedback', {});
    await waitForText(app, 'Nothing to review yet');
  },
  async limit(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin');
    const { dailyLimit } = await app.sendRequest('GET', '/v1/feedback/quota');
    for (let count = 0; count < dailyLimit; count++) await app.sendRequest('POST', '/v1/feedback', {});
    await closeTrade(app, 'ethereum');
    await openRoute(app, 'TradeFeedback', {});
    await waitForText(app, '0 of 5 left today');
  },
  async failure(app) {
    await app.signUp();
    await app.stubRequests('/v1/feedback', { code: 'feedback_failed', message: 'Try again later' }, 503);
    await openRoute(app, 'TradeFeedback', {});
    await waitForText(app, 'The review failed');
  },
  async loading(app) {
    await app.hangRequests('/v1/feedback');
    await openDemoRoute(app, 'TradeFeedback', {});
    await waitForText(app, 'Trade Feedback');
  },
  async history(app) {
    await openDemoRoute(app, 'FeedbackHistory');
    await app.page.getByTestId('past-feedback').first().waitFor();
  },
  async historyEmpty(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin');
    await openRoute(app, 'FeedbackHistory');
    await waitForText(app, 'No reviews yet');
  },
  async goalConfirmation(app) {
    await startGoal(app, []);
    const { id } = await closeTrade(app, 'ethereum');
    await openRoute(app, 'TradeFeedback', { tradeIds: [id] });
    await app.pressButton('Practise on 5 trades');
    await waitForText(app, 'This replaces');
  },
  goalCard: (app) => openGoalCard(app, FIVE_AMOUNTS_USDT.slice(0, 3)),
  async goalSheet(app) {
    await openGoalCard(app, FIVE_AMOUNTS_USDT);
    await app.pressButton(/^Your goal/);
    await waitForText(app, 'Review and grade');
  },
  async goalOrder(app) {
    await startGoal(app, []);
    await openRoute(app, 'Trade');
    await app.pressButton(/^25%$/);
    await waitForText(app, 'Doesn’t keep to your goal');
  },
  async goalGrade(app) {
    await startGoal(app, FIVE_AMOUNTS_USDT);
    const { id } = await app.sendRequest('POST', '/v1/feedback', {});
    await openRoute(app, 'TradeFeedback', { feedbackId: id });
    await waitForText(app, 'Goal met');
  },
};
