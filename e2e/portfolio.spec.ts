import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  listTransactions,
  listWatchedCoinIds,
  putTransaction,
  submitTransactionForm,
} from './support/portfolio';

const waitUntilFormClosed = (app: AppDriver) =>
  expect(app.page.getByTestId('transaction-form')).toHaveCount(0);

async function deleteOpenTransaction(app: AppDriver) {
  await app.pressButton('Delete transaction');
  await app.pressButton('Delete');
  await waitUntilFormClosed(app);
}

test('acceptance check 7: a sell of 3 ETH after a buy of 2 is rejected, and the holding stays at 2', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.start();
  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await app.pressButton('Add first transaction');
  await page.getByTestId('coin-option-ethereum').click();
  await submitTransactionForm(app, { quantity: '2', priceUsd: '3,000' });

  await page.getByTestId('holding-row-ethereum').click();
  await expect(page.getByTestId('average-cost')).toHaveText('$3,000.00');
  await app.pressButton('Add transaction');
  await submitTransactionForm(app, { side: 'Sell', quantity: '3' });
  await expect(page.getByTestId('transaction-form').getByRole('alert')).toContainText(
    /can.t sell more ETH than you hold/,
  );
  await expect(page.getByTestId('quantity-field')).toBeFocused();

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect(page.getByTestId('holding-quantity')).toHaveText('2 ETH');
  expect(await listTransactions(app)).toMatchObject([
    { coinId: 'ethereum', side: 'buy', quantity: '2', priceUsd: '3000' },
  ]);
});

test('applies 20 mixed offline writes exactly once, across a restart and a lost response', async ({
  app,
  page,
}) => {
  await app.signUp();
  const editedId = await putTransaction(app, { quantity: '2' });
  const deletedId = await putTransaction(app, { coinId: 'solana' });
  await app.start();
  await app.navigate('Portfolio');
  await expect(page.getByTestId('allocation-section')).toBeVisible();
  await app.setOnline(false);

  // 7 transaction writes. Each sell depends on a write before it.
  for (const [params, side, quantity] of [
    [{ coinId: 'bitcoin' }, 'Buy', '0.3'],
    [{ coinId: 'bitcoin' }, 'Sell', '0.1'],
    [{ transactionId: editedId }, 'Buy', '4'],
    [{ transactionId: editedId }, 'Buy', '5'],
    [{ coinId: 'ethereum' }, 'Sell', '4.5'],
    [{ coinId: 'bitcoin' }, 'Sell', '0.2'],
  ] as const) {
    await app.navigate('TransactionForm', params);
    await submitTransactionForm(app, { side, quantity, priceUsd: '100' });
    await waitUntilFormClosed(app);
  }
  await app.navigate('TransactionForm', { transactionId: deletedId });
  await deleteOpenTransaction(app);

  // 13 watchlist writes: 10 toggles, a removal, and its Undo, which adds and reorders.
  await app.navigate('Watchlist');
  await app.pressButton('Add coins');
  const toggledCoinIds = [
    'bitcoin',
    'ethereum',
    'solana',
    'bitcoin',
    'ripple',
    'tether',
    'bitcoin',
    'ripple',
    'tether',
    'ripple',
  ];
  for (const coinId of toggledCoinIds) await page.getByTestId(`coin-option-${coinId}`).click();
  await app.pressButton('Close');
  await app.pressButton('Reorder');
  await app.pressButton('Remove Ethereum from watchlist');
  await app.pressButton('Undo');
  await expect(page.getByTestId('watchlist-screen')).toContainText('13 changes are waiting');

  await app.restart();
  await app.navigate('Portfolio');
  await expect(page.getByTestId('waiting-writes-banner')).toContainText('7 changes are waiting');
  await expect(page.getByTestId('holding-row-ethereum')).toContainText(/^\D*0\.5\$/);

  const sentWriteIds: string[] = [];
  await page.route(/writeId=/, async (route) => {
    sentWriteIds.push(new URL(route.request().url()).searchParams.get('writeId'));
    const response = await route.fetch();
    await (sentWriteIds.length === 2 ? route.abort() : route.fulfill({ response }));
  });
  await app.setOnline(true);

  await expect.poll(() => sentWriteIds.length).toBe(21);
  await expect.poll(() => listWatchedCoinIds(app)).toEqual(['ethereum', 'solana', 'bitcoin', 'ripple']);
  expect(new Set(sentWriteIds).size).toBe(20);
  expect(
    (await listTransactions(app))
      .map(({ coinId, side, quantity, priceUsd }) => `${coinId} ${side} ${quantity} at ${priceUsd}`)
      .sort(),
  ).toEqual([
    'bitcoin buy 0.3 at 100',
    'bitcoin sell 0.1 at 100',
    'bitcoin sell 0.2 at 100',
    'ethereum buy 5 at 100',
    'ethereum sell 4.5 at 100',
  ]);
  await expect(page.getByTestId('waiting-writes-banner')).toHaveCount(0);
});
