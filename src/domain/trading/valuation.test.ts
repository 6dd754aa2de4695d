import { createMockAccount, createPosition } from '../../../test/tradingFactories';
import { valueAccount } from './valuation';

describe('valueAccount', () => {
  const account = createMockAccount({
    cashUsdt: '19999.9',
    positions: [
      createPosition(),
      createPosition({ coinId: 'tiny', quantity: '1000000000', costUsdt: '0.1' }),
    ],
  });

  it('adds each position at its current price, exactly', () => {
    expect(
      valueAccount(account, { bitcoin: { priceUsd: '66000' }, tiny: { priceUsd: '0.0000000003' } }),
    ).toEqual({
      equityUsdt: '53000.2',
      returnPct: expect.closeTo(6.0004, 6),
    });
  });

  it('gives no total while one price is unknown', () => {
    expect(valueAccount(account, { bitcoin: { priceUsd: '66000' } })).toBeNull();
  });
});
