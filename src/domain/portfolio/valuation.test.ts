import { createBuy, createSell, getValuedHolding } from '../../../test/holdingFactories';
import { sortHoldings } from './sortHoldings';
import { summarizePortfolio } from './valuation';

it('gives a P/L of 20 and no percentage for 10 bought at 0 and priced 2', () => {
  const summary = summarizePortfolio([getValuedHolding([createBuy(1, '10', '0')], { priceUsd: '2' })]);
  expect(summary.pnl?.toFixed()).toBe('20');
  expect(summary.pnlPct).toBeNull();
});

it("derives the 24-hour change from yesterday's price", () => {
  expect(getValuedHolding([createBuy(1, '2')], { priceUsd: '125', change24hPct: 25 }).change24h).toBe(50);
});

it('does not count a holding without a quote as a loss', () => {
  const buys = [createBuy(1, '1')];
  const summary = summarizePortfolio([getValuedHolding(buys, { priceUsd: '150' }), getValuedHolding(buys)]);
  expect(summary.pnl?.toFixed()).toBe('50');
  expect(summary).toMatchObject({ pnlPct: 50, unquotedCount: 1 });
});

it('has no total value when no holding has a quote', () => {
  expect(summarizePortfolio([getValuedHolding([createBuy(1, '1')])]).value).toBeNull();
});

it('sorts a missing value after losses, and a sold-out holding last', () => {
  const createCoinBuy = (coinId: string) => createBuy(1, '1', '100', { coinId });
  const holdings = [
    getValuedHolding([createCoinBuy('sold'), createSell(1, '1', '100', { coinId: 'sold' })], {
      priceUsd: '1',
    }),
    getValuedHolding([createCoinBuy('unquoted')]),
    getValuedHolding([createCoinBuy('loss')], { priceUsd: '1' }),
    getValuedHolding([createCoinBuy('gain')], { priceUsd: '101' }),
  ].map((holding) => ({ ...holding, coin: undefined }));
  expect(sortHoldings(holdings, 'pnl').map(({ coinId }) => coinId)).toEqual([
    'gain',
    'loss',
    'unquoted',
    'sold',
  ]);
});
