import { buyCoin } from '../support/mockTrading';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  async starterCard(app) {
    await app.startAsNewUser();
    await app.page.getByText('BTC', { exact: true }).first().waitFor();
  },
  async guide(app) {
    await app.startAsNewUser();
    await app.navigate('FirstTrade');
    await app.page.getByText('Set a stop', { exact: true }).waitFor();
  },
  async guideOffline(app) {
    await app.startAsNewUser();
    await app.navigate('FirstTrade');
    await app.page.getByText('Set a stop', { exact: true }).waitFor();
    await app.setOnline(false);
  },
  async guest(app) {
    await app.startAsNewUser();
    await app.navigate('Progress');
    await app.page.getByText('Create an account').waitFor();
  },
  async usdtHint(app) {
    await app.signUp();
    await app.startAsNewUser();
    await app.navigate('Trade');
    await app.page.getByTestId('hint-usdt').waitFor();
  },
  async profitAndLossHint(app) {
    await app.signUp();
    await buyCoin(app, 'bitcoin', { amountUsdt: '1000' });
    await app.acknowledgeCelebrations();
    await app.startAsNewUser();
    await app.navigate('Trade');
    await app.page.getByTestId('hint-profitAndLoss').waitFor();
  },
};
