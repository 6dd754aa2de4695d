import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Big } from '../../decimal.js';
import { calculateBuy, calculateEntryPrice, calculateEquity, calculateSell } from './orderArithmetic.js';

describe('calculateBuy', () => {
  it('rounds the quantity of an amount down to 8 decimals', () => {
    expect(calculateBuy({ amountUsdt: '50000' }, '30000', '50000')).toEqual({
      quantity: '1.66666666',
      costUsdt: '49999.9998',
    });
  });

  it('rounds a typed quantity down to 8 decimals', () => {
    expect(calculateBuy({ quantity: '0.123456789' }, '100', '50000').quantity).toBe('0.12345678');
  });

  it('does not round up a quotient that is below a step by less than 1e-20', () => {
    expect(calculateBuy({ amountUsdt: '2999.99999999999999999999' }, '3000', '50000').quantity).toBe(
      '0.99999999',
    );
  });

  it('applies the minimum before rounding', () => {
    expect(calculateBuy({ amountUsdt: '1' }, '60000', '100').costUsdt).toBe('0.9996');
  });

  it.each([{ amountUsdt: '0.99' }, { quantity: '0.0099' }])('rejects %o as below 1 USDT', (size) => {
    expect(() => calculateBuy(size, '100', '100')).toThrow('order_below_minimum');
  });

  it.each([{ amountUsdt: '100.00000001' }, { quantity: '1.00000001' }])(
    'rejects %o as above cashUsdt',
    (size) => {
      expect(() => calculateBuy(size, '100', '100')).toThrow('insufficient_balance');
    },
  );

  it.each([{ amountUsdt: '100' }, { quantity: '1' }])('accepts %o as exactly cashUsdt', (size) => {
    expect(calculateBuy(size, '100', '100').costUsdt).toBe('100');
  });

  it('rejects a buy whose quantity rounds to 0', () => {
    expect(() => calculateBuy({ amountUsdt: '1' }, '200000000', '100')).toThrow('order_quantity_too_small');
  });

  it('buys the largest quantity that the amount pays for, at any price', () => {
    const price = fc
      .tuple(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: -16, max: 0 }))
      .map(([digits, exponent]) => Big(`${digits}e${exponent}`).toFixed());
    const amount = fc.integer({ min: 100, max: 5_000_000 }).map((cents) => Big(`${cents}e-2`).toFixed());
    fc.assert(
      fc.property(price, amount, (priceUsd, amountUsdt) => {
        const { quantity, costUsdt } = calculateBuy({ amountUsdt }, priceUsd, amountUsdt);
        expect(Big(costUsdt).lte(amountUsdt)).toBe(true);
        expect(Big(quantity).plus('1e-8').times(priceUsd).gt(amountUsdt)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('calculateSell', () => {
  it('subtracts the exact cost from the proceeds', () => {
    expect(calculateSell({ quantity: '0.3', costUsdt: '0.03' }, '0.2')).toEqual({
      proceedsUsdt: '0.06',
      pnlUsdt: '0.03',
    });
  });
});

describe('calculateEntryPrice', () => {
  it('keeps 15 significant digits of a tiny price, without an exponent', () => {
    expect(calculateEntryPrice({ quantity: '30000000000', costUsdt: '1' })).toBe(
      '0.0000000000333333333333333',
    );
  });
});

describe('calculateEquity', () => {
  it('adds the value of each position to cashUsdt', () => {
    const positions = [
      { coinId: 'bitcoin', quantity: '0.5', priceUsd: '60000' },
      { coinId: 'solana', quantity: '0.1', priceUsd: '0.2' },
    ];
    expect(calculateEquity('100', positions)).toBe('30100.02');
  });
});
