import { createMockAccount } from '../../../test/tradingFactories';
import { calculateCashShare, estimateBuy, findBuyCaution } from './orderSize';

describe('calculateCashShare', () => {
  it('rounds down to cents, so that 100% never exceeds the cash', () => {
    expect(calculateCashShare('100.009999', 100)).toBe('100');
  });
});

describe('estimateBuy', () => {
  it('rounds the quantity of an amount down to 8 decimals', () => {
    expect(estimateBuy('50000', 'usdt', '30000')).toEqual({ quantity: '1.66666666', amountUsdt: '50000' });
  });

  it('prices a quantity', () => {
    expect(estimateBuy('0.5', 'coin', '60000')).toEqual({ quantity: '0.5', amountUsdt: '30000' });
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
