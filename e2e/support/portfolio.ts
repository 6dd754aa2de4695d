import { randomUUID } from 'node:crypto';
import type { Currency, Transaction, TransactionInput } from '../../src/api/generated';
import type { AppDriver } from './AppDriver';

/** Records a transaction on the server, as another device would. Resolves to its id. */
export async function putTransaction(app: AppDriver, fields: Partial<TransactionInput> = {}) {
  const id = randomUUID();
  const defaults = { coinId: 'ethereum', side: 'buy', quantity: '2', priceUsd: '3000', date: '2024-03-10' };
  await app.sendRequest('PUT', `/v1/transactions/${id}`, { ...defaults, ...fields });
  return id;
}

export async function listTransactions(app: AppDriver): Promise<Transaction[]> {
  return (await app.sendRequest('GET', '/v1/transactions')).items;
}

export async function listWatchedCoinIds(app: AppDriver): Promise<string[]> {
  return (await app.sendRequest('GET', '/v1/watchlist')).items.map(({ coinId }) => coinId);
}

/** Chooses the display currency in Settings, which must be in English, and goes back. */
export async function selectCurrency(app: AppDriver, currency: Currency) {
  await app.navigate('Settings');
  await app.pressButton(/^Currency/);
  await app.page.getByTestId(`currency-option-${currency}`).click();
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.pressButton('Back');
}

/** Fills and submits the open transaction form. */
export async function submitTransactionForm(
  app: AppDriver,
  fields: { side?: 'Buy' | 'Sell'; quantity: string; priceUsd?: string },
) {
  if (fields.side) await app.page.getByRole('tab', { name: fields.side }).click();
  await app.page.getByTestId('quantity-field').fill(fields.quantity);
  if (fields.priceUsd) await app.page.getByTestId('price-field').fill(fields.priceUsd);
  await app.pressButton('Save');
}
