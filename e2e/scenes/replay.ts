import { randomUUID } from 'node:crypto';
import type { AppDriver } from '../support/AppDriver';
import { buyInReplay, playDays, startReplay } from '../support/replay';
import type { Scenes } from '../support/scenes';

async function openPosition(app: AppDriver) {
  await app.start();
  await startReplay(app);
  await playDays(app, 18);
  await buyInReplay(app, { stop: '100' });
  await playDays(app, 16);
}

async function finishReplay(app: AppDriver, remainingDayCount: number) {
  await playDays(app, remainingDayCount);
  await app.page.getByRole('button', { name: 'Play another', disabled: false }).waitFor();
}

export const scenes: Scenes = {
  async start(app) {
    await app.start();
    await app.navigate('Replay');
    await app.page.getByText('The dates are hidden').waitFor();
  },
  async firstDay(app) {
    await app.start();
    await startReplay(app);
  },
  async buy(app) {
    await app.start();
    await startReplay(app);
    await app.pressButton('Buy');
    await app.pressButton('Add a stop-loss or target');
    await app.page.getByText('Reward to risk').waitFor();
  },
  position: openPosition,
  async plan(app) {
    await openPosition(app);
    await app.pressButton('Edit stop');
    await app.page.getByText('Reward to risk').waitFor();
  },
  async stopped(app) {
    await openPosition(app);
    await playDays(app, 30);
    await app.page.getByText('Sold by your stop').waitFor();
  },
  async quit(app) {
    await openPosition(app);
    await app.pressButton('End this replay');
    await app.page.getByRole('alertdialog').waitFor();
  },
  async result(app) {
    await openPosition(app);
    await playDays(app, 32);
    await buyInReplay(app);
    await finishReplay(app, 24);
  },
  async resultWithoutTrade(app) {
    await app.start();
    await startReplay(app, 'capitulation_2018');
    await finishReplay(app, 90);
  },
  async history(app) {
    await app.signUp();
    for (const [scenarioId, startDate, returnPct, holdingReturnPct, randomBaselinePercentile] of [
      ['capitulation_2018', '2018-10-01', -12.4, -43.5, null],
      [null, '2023-02-14', 3.2, 23.6, 41.5],
      ['covid_crash_2020', '2020-01-11', 5.8, -11, 84],
    ]) {
      const result = {
        scenarioId,
        startDate,
        returnPct,
        holdingReturnPct,
        randomBaselinePercentile,
        tradeCount: 2,
      };
      await app.sendRequest('PUT', `/v1/replay-results/${randomUUID()}`, result);
    }
    await app.acknowledgeCelebrations();
    await app.start();
    await app.navigate('ReplayHistory');
    await app.page.getByText('The Covid crash').waitFor();
  },
  async historyEmpty(app) {
    await app.signUp();
    await app.start();
    await app.navigate('ReplayHistory');
    await app.page.getByText('No finished replay yet').waitFor();
  },
};
