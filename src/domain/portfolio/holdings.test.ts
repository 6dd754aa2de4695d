import Big from 'big.js';
import { createTransaction } from '../../../test/fakePortfolio';
import { createBuy, createSell, getHolding } from '../../../test/holdingFactories';
import { createCurrencyConverter } from '../currency/currencyConverter';
import { calculateHolding } from './holdings';
import { upgradeFirstReleaseTransaction } from './transactions';

const COIN_FEE = { feeCoinId: 'ethereum' };
const TRANSFER = { kind: 'transfer' } as const;

/** The figures of `getHolding` as decimal strings. */
const getFigures = (...parameters: Parameters<typeof getHolding>) =>
  Object.fromEntries(
    Object.entries(getHolding(...parameters)).map(([name, value]) => [name, value?.toFixed?.()]),
  );

describe('the moving average', () => {
  it('leaves exactly 0 after buying 0.3 and selling 0.1 and 0.2', () => {
    expect(
      getFigures([createBuy(1, '0.3', '33.33'), createSell(2, '0.1'), createSell(3, '0.2')]),
    ).toMatchObject({
      quantity: '0',
      costBasis: '0',
    });
  });

  it('resets at a holding of 0', () => {
    expect(getFigures([createBuy(1, '1'), createSell(2, '1'), createBuy(3, '1', '200')]).averageCost).toBe(
      '200',
    );
  });

  it('removes sold quantity at the current average cost', () => {
    expect(getFigures([createBuy(1, '2'), createSell(2, '1'), createBuy(3, '1', '200')]).averageCost).toBe(
      '150',
    );
  });

  it('keeps all 20 digits on each side of the decimal point', () => {
    const quantity = '12345678901234567890.12345678901234567891';
    expect(getFigures([createBuy(1, quantity, '0.00000000000000000003')]).costBasis).toBe(
      new Big(quantity).times('3e-20').toFixed(),
    );
  });

  it('returns null for a sell dated before its buy', () => {
    expect(calculateHolding('ethereum', [createBuy(9, '1'), createSell(5, '1')])).toBeNull();
  });
});

describe('the order within a date', () => {
  it('applies a sell and a later buy in the order of entry', () => {
    expect(
      getFigures([createBuy(1, '10', '50'), createSell(2, '10', '100'), createBuy(2, '10', '90')]),
    ).toMatchObject({
      averageCost: '90',
      realizedPnl: '500',
    });
  });

  it('applies transactions by their time where they have one', () => {
    const transactions = [
      createBuy(1, '10', '50'),
      createBuy(2, '10', '90', { time: '16:00:00' }),
      createSell(2, '10', '100', { time: '09:00:00' }),
    ];
    expect(getFigures(transactions).averageCost).toBe('90');
  });

  it("applies an uncovered sell after its date's buys", () => {
    expect(
      getFigures([createSell(1, '1', '300'), createBuy(1, '1'), createBuy(1, '1', '200')]).realizedPnl,
    ).toBe('150');
  });

  it("keeps buys before sells among the first release's transactions", () => {
    const transactions = [createBuy(1, '10', '50'), createSell(2, '10', '100'), createBuy(2, '10', '90')];
    expect(getFigures(transactions.map(upgradeFirstReleaseTransaction))).toMatchObject({
      averageCost: '70',
      realizedPnl: '300',
    });
  });
});

describe('fees', () => {
  const buy = createBuy(1, '0.1', '60000', { fee: '89.4', feeUsd: '89.4' });

  it("add to a buy's cost", () => {
    expect(getFigures([buy]).costBasis).toBe('6089.4');
  });

  it("come off a sell's proceeds", () => {
    expect(getFigures([buy, createSell(2, '0.1', '66000', { fee: '10', feeUsd: '10' })]).realizedPnl).toBe(
      '500.6',
    );
  });

  it('in the bought coin reduce the quantity and not the cost', () => {
    expect(getFigures([createBuy(1, '1', '100', { ...COIN_FEE, fee: '0.2', feeUsd: '20' })])).toMatchObject({
      quantity: '0.8',
      costBasis: '100',
    });
  });

  it('in the sold coin leave with it, at the average cost', () => {
    expect(
      getFigures([createBuy(1, '2'), createSell(2, '1', '150', { ...COIN_FEE, fee: '0.1' })]),
    ).toMatchObject({
      quantity: '0.9',
      realizedPnl: '40',
    });
  });

  describe('in another coin', () => {
    const bitcoinBuy = createBuy(2, '1', '1000', {
      ...COIN_FEE,
      coinId: 'bitcoin',
      fee: '0.1',
      feeUsd: '15',
    });

    it("add their value to the buy's cost", () => {
      expect(getFigures([bitcoinBuy], 'bitcoin').costBasis).toBe('1015');
    });

    it('sell that coin at the same value', () => {
      expect(getFigures([createBuy(1, '1'), bitcoinBuy])).toMatchObject({
        quantity: '0.9',
        realizedPnl: '5',
      });
    });
  });
});

it("adds a reward at that day's price and totals it", () => {
  const transactions = [createBuy(1, '10', '100'), createBuy(2, '0.05', '80', { kind: 'reward' })];
  expect(getFigures(transactions)).toMatchObject({ quantity: '10.05', costBasis: '1004', rewards: '4' });
});

describe('transfers', () => {
  const buy = createBuy(1, '1', '60000');
  const withdrawal = createSell(2, '0.9995', '70000', { ...TRANSFER, ...COIN_FEE, fee: '0.0005' });

  it("lose only the fee of a withdrawal to the user's own wallet", () => {
    expect(getFigures([buy, withdrawal])).toMatchObject({
      quantity: '0.9995',
      averageCost: '60000',
      realizedPnl: '-30',
    });
  });

  it('return withdrawn coins at their old cost', () => {
    expect(getFigures([buy, withdrawal, createBuy(3, '0.9995', '70000', TRANSFER)])).toMatchObject({
      quantity: '0.9995',
      averageCost: '60000',
    });
  });

  it("add the rest of a deposit at that day's price", () => {
    expect(getFigures([buy, withdrawal, createBuy(3, '1.0995', '70000', TRANSFER)])).toMatchObject({
      quantity: '1.0995',
      costBasis: '66970',
    });
  });

  it('realize nothing for a withdrawal to someone else', () => {
    expect(
      getFigures([buy, createSell(2, '0.25', '70000', { ...TRANSFER, isExternal: true })]),
    ).toMatchObject({
      quantity: '0.75',
      costBasis: '45000',
      realizedPnl: '0',
    });
  });
});

describe('in another currency', () => {
  const euro = createCurrencyConverter(
    'EUR',
    { dates: ['2021-03-12', '2027-01-11'], rates: [0.838, 0.95] },
    '2027-01-11',
  );
  const euroBuy = createTransaction({
    quantity: '1',
    price: '50000',
    currency: 'EUR',
    priceUsd: '59665',
    date: '2021-03-13',
  });

  it('costs exactly what was paid in the display currency', () => {
    expect(getFigures([euroBuy], 'ethereum', euro).costBasis).toBe('50000');
  });

  it("costs the server's USD price in USD", () => {
    expect(getFigures([euroBuy]).costBasis).toBe('59665');
  });

  it("converts a USD price and fee at their own day's rate", () => {
    expect(
      getFigures([createBuy(1, '1', '1000', { fee: '10', feeUsd: '10' })], 'ethereum', euro).costBasis,
    ).toBe('846.38');
  });
});
