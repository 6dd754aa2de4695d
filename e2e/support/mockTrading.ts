import { randomUUID } from 'node:crypto';
import type { MockOrderReceipt } from '../../src/api/generated';
import type { TradePlan } from '../../src/domain/trading/tradePlan';
import type { AppDriver } from './AppDriver';

function placeOrder(app: AppDriver, fields: object): Promise<MockOrderReceipt> {
  return app.sendRequest('POST', '/v1/mock/orders', {
    id: randomUUID(),
    quotedAt: new Date().toISOString(),
    ...fields,
  });
}

export const buyCoin = (
  app: AppDriver,
  coinId: string,
  size: ({ amountUsdt: string } | { quantity: string }) & Partial<TradePlan>,
) => placeOrder(app, { coinId, side: 'buy', ...size });

export async function closeTrade(
  app: AppDriver,
  coinId: string,
  amountUsdt = '1000',
  plan: Partial<TradePlan> = {},
) {
  await buyCoin(app, coinId, { amountUsdt, ...plan });
  return (await placeOrder(app, { coinId, side: 'sell' })).trade;
}

export async function openMockTrading(app: AppDriver, params?: object) {
  await app.start();
  await app.navigate('Trade', params);
  await app.page.getByTestId('live-quote-age').waitFor();
}

export const selectTab = (app: AppDriver, name: string | RegExp) =>
  app.page.getByRole('tab', { name }).click();
