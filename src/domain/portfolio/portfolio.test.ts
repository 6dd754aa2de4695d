import Big from 'big.js';
import fc from 'fast-check';
import { calculateAllocation } from './allocation';
import { calculateHolding, calculateSellableQuantity, type HoldingChange } from './holdings';
import { sortHoldings } from './sortHoldings';
import { summarizePortfolio, valueHolding } from './valuation';

const createBuy = (day: number, quantity: string, priceUsd = '100'): HoldingChange => ({
  side: 'buy',
  quantity,
  priceUsd,
  date: `2024-03-0${day}`,
});
const createSell = (day: number, quantity: string, priceUsd = '100'): HoldingChange => ({
  ...createBuy(day, quantity, priceUsd),
  side: 'sell',
});

function getHolding(transactions: HoldingChange[], coinId = 'bitcoin') {
  const holding = calculateHolding(transactions);
  if (!holding) throw new Error('transactions make the holding negative');
  return { ...holding, coinId };
}

const createQuote = (priceUsd: string, change24hPct: number | null = null) => ({ priceUsd, change24hPct });

describe('calculateHolding', () => {
  it('leaves exactly 0 after buying 0.3 and selling 0.1 and 0.2', () => {
    const { quantity, costBasisUsd } = getHolding([
      createBuy(1, '0.3', '33.33'),
      createSell(2, '0.1'),
      createSell(3, '0.2'),
    ]);
    expect([quantity.toFixed(), costBasisUsd.toFixed()]).toEqual(['0', '0']);
  });

  it('resets the average cost at a holding of 0', () => {
    expect(
      getHolding([createBuy(1, '1'), createSell(2, '1'), createBuy(3, '1', '200')]).averageCostUsd?.toFixed(),
    ).toBe('200');
  });

  it('removes sold quantity at the current average cost', () => {
    expect(
      getHolding([createBuy(1, '2'), createSell(2, '1'), createBuy(3, '1', '200')]).averageCostUsd?.toFixed(),
    ).toBe('150');
  });

  it('applies buys before sells within one date', () => {
    expect(
      getHolding([
        createSell(1, '1', '300'),
        createBuy(1, '1'),
        createBuy(1, '1', '200'),
      ]).realizedPnlUsd.toFixed(),
    ).toBe('150');
  });

  it('keeps all 20 digits on each side of the decimal point', () => {
    const quantity = '12345678901234567890.12345678901234567891';
    const holding = getHolding([createBuy(1, quantity, '0.00000000000000000003')]);
    expect(holding.costBasisUsd.toFixed()).toBe(new Big(quantity).times('3e-20').toFixed());
  });

  it('returns null for a sell dated before its buy', () => {
    expect(calculateHolding([createBuy(9, '1'), createSell(5, '1')])).toBeNull();
  });
});

it('offers as sellable exactly the most that keeps the history valid', () => {
  const dayArbitrary = fc.integer({ min: 1, max: 9 });
  const changeArbitrary = fc
    .tuple(fc.boolean(), dayArbitrary, fc.integer({ min: 1, max: 9 }))
    .map(([isBuy, day, quantity]) => (isBuy ? createBuy : createSell)(day, `${quantity}`));
  fc.assert(
    fc.property(fc.array(changeArbitrary), dayArbitrary, (changes, day) => {
      const history = changes.reduce<HoldingChange[]>(
        (valid, change) => (calculateHolding([...valid, change]) ? [...valid, change] : valid),
        [],
      );
      const sellable = calculateSellableQuantity(history, `2024-03-0${day}`);
      expect(calculateHolding([...history, createSell(day, sellable.toFixed())])).not.toBeNull();
      expect(calculateHolding([...history, createSell(day, sellable.plus('0.01').toFixed())])).toBeNull();
    }),
    { seed: 7 },
  );
});

describe('valuation', () => {
  it('gives a P/L of 20 and no percentage for 10 bought at 0 and priced 2', () => {
    const summary = summarizePortfolio([
      valueHolding(getHolding([createBuy(1, '10', '0')]), createQuote('2')),
    ]);
    expect([summary.pnlUsd?.toFixed(), summary.pnlPct]).toEqual(['20', null]);
  });

  it("derives the 24-hour change from yesterday's price", () => {
    expect(valueHolding(getHolding([createBuy(1, '2')]), createQuote('125', 25)).change24hUsd).toBe(50);
  });

  it('does not count a holding without a quote as a loss', () => {
    const holding = getHolding([createBuy(1, '1')]);
    const summary = summarizePortfolio([
      valueHolding(holding, createQuote('150')),
      valueHolding(holding, undefined),
    ]);
    expect([summary.pnlUsd?.toFixed(), summary.pnlPct, summary.unquotedCount]).toEqual(['50', 50, 1]);
  });

  it('has no total value when no holding has a quote', () => {
    expect(
      summarizePortfolio([valueHolding(getHolding([createBuy(1, '1')]), undefined)]).valueUsd,
    ).toBeNull();
  });
});

describe('calculateAllocation', () => {
  const listShares = (...values: number[]) =>
    calculateAllocation(
      values.map((value) => ({ coinId: `coin-${value}`, valueUsd: new Big(`${value}`) })),
    ).map(({ coinId, sharePct }) => [coinId, sharePct]);

  it('gives one holding the whole ring', () => {
    expect(listShares(5, 0)).toEqual([['coin-5', 100]]);
  });

  it('joins small holdings as the last slice', () => {
    expect(listShares(1, 98, 1)).toEqual([
      ['coin-98', 98],
      [null, 2],
    ]);
  });

  it('names a single small holding', () => {
    expect(listShares(1, 99)).toEqual([
      ['coin-99', 99],
      ['coin-1', 1],
    ]);
  });
});

it('sorts a missing value after losses, and a sold-out holding last', () => {
  const holdings = [
    valueHolding(getHolding([createBuy(1, '1'), createSell(1, '1')], 'sold'), createQuote('1')),
    valueHolding(getHolding([createBuy(1, '1')], 'unquoted'), undefined),
    valueHolding(getHolding([createBuy(1, '1')], 'loss'), createQuote('1')),
    valueHolding(getHolding([createBuy(1, '1')], 'gain'), createQuote('101')),
  ].map((holding) => ({ ...holding, coin: undefined }));
  expect(sortHoldings(holdings, 'pnl').map(({ coinId }) => coinId)).toEqual([
    'gain',
    'loss',
    'unquoted',
    'sold',
  ]);
});
