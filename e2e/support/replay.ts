import type { AppDriver } from './AppDriver';

/** Starts the named period `scenarioId` instead of the one that the app draws. */
export async function startReplay(app: AppDriver, scenarioId = 'covid_crash_2020') {
  const scenario = await app.sendRequest('GET', `/v1/replay-scenarios/${scenarioId}`);
  await app.page.evaluate(({ scenarioId, candles }) => window.preview.startReplay(scenarioId, candles), {
    scenarioId,
    candles: scenario.candles,
  });
  await app.navigate('Replay');
  await app.page.getByText('Day 0 of 90').waitFor();
}

export async function playDays(app: AppDriver, dayCount: number) {
  await app.page.getByRole('button', { name: 'Next day' }).evaluate((button: HTMLElement, dayCount) => {
    for (let index = 0; index < dayCount; index += 1) button.click();
  }, dayCount);
}

export async function buyInReplay(app: AppDriver, { stop }: { stop?: string } = {}) {
  await app.pressButton(/^Buy( more)?$/);
  if (stop) {
    await app.pressButton('Add a stop-loss or target');
    await app.page.getByLabel('Stop-loss', { exact: true }).fill(stop);
    await app.page.getByLabel('Target', { exact: true }).fill('');
  }
  await app.pressButton(/^Buy at /);
}
