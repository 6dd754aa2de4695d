import { readFileSync } from 'node:fs';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { listTransactions, putTransaction, selectCurrency } from './support/portfolio';

// The expected figures use the shipped file, doubles and Intl, and so share no code with the app or the server.

const PRICE_USD = 12.5;

const [HEADER, ...RATE_ROWS] = readFileSync('server/data/euro_reference_rates.csv', 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split(','));

/** Units of `currency` per euro, on `date` or the last working day before it. */
function getEuroRate(currency: string, date: string): number {
  return currency === 'EUR'
    ? 1
    : Number(RATE_ROWS.findLast(([rowDate]) => rowDate <= date)[HEADER.indexOf(currency)]);
}

const convertAmount = (amount: number, from: string, to: string, date: string) =>
  (amount / getEuroRate(from, date)) * getEuroRate(to, date);

/** Earlier history, in three currencies. The last buy is typed into the form. */
async function recordHistory(app: AppDriver) {
  const putUniswap = (fields) => putTransaction(app, { coinId: 'uniswap', priceUsd: undefined, ...fields });
  await putUniswap({ quantity: '100', price: '25', currency: 'EUR', fee: '12.5', date: '2021-03-13' });
  await putUniswap({ quantity: '50', price: '5', currency: 'USD', date: '2022-06-15' });
  await putUniswap({ kind: 'reward', quantity: '2', price: '120', currency: 'TRY', date: '2023-02-01' });
  await putUniswap({
    side: 'sell',
    quantity: '38',
    price: '14',
    currency: 'USD',
    fee: '2',
    date: '2024-03-08',
  });
  await putUniswap({
    side: 'sell',
    kind: 'transfer',
    quantity: '60',
    price: '9',
    fee: '1',
    feeCoinId: 'uniswap',
    date: '2024-05-02',
  });
}

function calculateFigures(currency: string, currentRate: number) {
  const rewards = convertAmount(2 * 120, 'TRY', currency, '2023-02-01');
  const paid =
    convertAmount(100 * 25 + 12.5, 'EUR', currency, '2021-03-13') +
    convertAmount(50 * 5, 'USD', currency, '2022-06-15');
  const averageCost = (paid + rewards) / 152;
  const proceeds = convertAmount(38 * 14 - 2, 'USD', currency, '2024-03-08');
  const typedCost = 10 * 11.25 + 1.5;
  const value = (152 - 38 - 1 + 10) * PRICE_USD * currentRate;
  const costBasis = (152 - 38 - 1) * averageCost + typedCost;
  return {
    value,
    costBasis,
    rewards,
    pnl: value - costBasis,
    realizedPnl: proceeds - (38 + 1) * averageCost,
    allTimeGain: value + proceeds - paid - typedCost,
  };
}

const CASES = [
  { language: 'de', currency: 'EUR', addFee: 'Gebühr hinzufügen', save: 'Speichern' },
  { language: 'tr', currency: 'TRY', addFee: 'Komisyon ekle', save: 'Kaydet' },
] as const;

for (const { language, currency, addFee, save } of CASES) {
  test(`matches an independent calculation in ${language} with ${currency}, also offline`, async ({
    app,
    page,
  }) => {
    await app.signUp();
    await recordHistory(app);
    await app.acknowledgeCelebrations();
    await app.start();
    await app.pinPrice('uniswap', PRICE_USD);
    await selectCurrency(app, currency);
    await app.setLanguage(language);

    await app.navigate('TransactionForm', { coinId: 'uniswap' });
    await page.getByTestId('quantity-field').fill('10');
    await page.getByTestId('price-field').fill('11,25');
    await app.pressButton(addFee);
    await page.getByTestId('fee-field').fill('1,5');
    await app.pressButton(save);
    await expect(page.getByTestId('transaction-form')).toHaveCount(0);
    expect(await listTransactions(app)).toContainEqual(
      expect.objectContaining({ price: '11.25', currency, fee: '1.5' }),
    );

    const { rates } = await app.sendRequest('GET', '/v1/exchange-rates');
    const figures = calculateFigures(currency, Number(rates[currency]));
    const formatAmount = (amount: number, signDisplay: 'auto' | 'always' = 'auto') =>
      amount.toLocaleString(language, { style: 'currency', currency, signDisplay }).replace('-', '−');

    await app.setOnline(false);
    await app.restart();
    await app.navigate('Portfolio');
    await expect(page.getByTestId('total-value')).toHaveText(formatAmount(figures.value));
    await page.getByTestId('portfolio-screen').getByRole('tablist').first().getByRole('tab').last().click();
    await expect(page.getByTestId('headline-gain')).toContainText(
      formatAmount(figures.allTimeGain, 'always'),
    );
    await page.getByTestId('portfolio-statistics').click();
    await expect(page.getByTestId('cost-basis')).toHaveText(formatAmount(figures.costBasis));
    await expect(page.getByTestId('unrealized-pnl')).toContainText(formatAmount(figures.pnl, 'always'));
    await expect(page.getByTestId('realized-pnl')).toHaveText(formatAmount(figures.realizedPnl, 'always'));
    await expect(page.getByTestId('rewards')).toHaveText(formatAmount(figures.rewards));
  });
}
