import { createMockAccount } from '../../../test/tradingFactories';
import { calculateCashShare, estimateBuy, findBuyCaution, resolveBuyAmount } from './orderSize';

describe('calculateCashShare', () => {
  it('rounds down to cents, so that 100% never exceeds the cash', () => {
    expect(calculateCashShare('100.009999', 100)).toBe('100');
  });
});

describe('estimateBuy', () => {
  it('rounds the quantity of an amount down to 8 decimals', () => {
    expect(estimateBuy('50000', 'usdt', '30000')).toEqual({
      quantity: '1.66666666',
      costUsdt: '49999.9998',
      amountUsdt: '50000',
    });
  });

  it('prices a quantity', () => {
    expect(estimateBuy('0.5', 'coin', '60000')).toEqual({
      quantity: '0.5',
      costUsdt: '30000',
      amountUsdt: '30000',
    });
  });

  it('prices only the 8 decimals of a quantity that the server buys', () => {
    expect(estimateBuy('0.000019999', 'coin', '1000000').amountUsdt).toBe('19.99');
  });

  it('rounds a quotient once, as the server does', () => {
    expect(estimateBuy('2999.999999999999999999', 'usdt', '3000').quantity).toBe('0.99999999');
  });
});

describe('resolveBuyAmount', () => {
  it.each([
    ['54353.62', '54353.6266'],
    ['54353.61', '54353.61'],
    ['54353.63', '54353.63'],
  ])('turns %s into %s when 54353.6266 is available', (amountUsdt, expectedAmount) => {
    expect(resolveBuyAmount(amountUsdt, '54353.6266')).toBe(expectedAmount);
  });
});

describe('findBuyCaution', () => {
  const expiresAt = '2027-01-05T10:30:00.000Z';
  const expiryMs = Date.parse(expiresAt);
  const account = createMockAccount({ postLossCaution: { minAmountUsdt: 1500, expiresAt } });

  it.each([
    ['1499.99', expiryMs, undefined],
    ['1500', expiryMs, 'postLoss'],
    ['1500', expiryMs + 1, undefined],
    ['20000', expiryMs + 1, undefined],
    ['20000.01', expiryMs + 1, 'concentration'],
    ['50000.01', expiryMs, undefined],
  ])('for a buy of %s at %d gives %s', (amountUsdt, nowMs, expectedCode) => {
    expect(findBuyCaution({ amountUsdt, heldValueUsdt: '0' }, account, '50000', nowMs)?.code).toBe(
      expectedCode,
    );
  });
});
