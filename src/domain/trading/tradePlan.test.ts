import {
  addTradeSizes,
  calculatePlanOutcome,
  calculateRiskAmount,
  snapLevel,
  suggestExitPlan,
} from './tradePlan';

describe('calculateRiskAmount', () => {
  const sizing = {
    riskPct: 1,
    equityUsdt: '50000',
    availableUsdt: '50000',
    priceUsd: '200',
    stopPriceUsd: '190',
  };

  it('gives 10000 USDT, or 50 coins, for 1% of 50000 with a stop 10 below 200', () => {
    expect(calculateRiskAmount(sizing)).toEqual({ amountUsdt: '10000', isCapped: false });
  });

  it('stays within the available cash', () => {
    expect(calculateRiskAmount({ ...sizing, availableUsdt: '4000.009' })).toEqual({
      amountUsdt: '4000',
      isCapped: true,
    });
  });
});

describe('calculatePlanOutcome', () => {
  const plan = { stopPriceUsd: '190', targetPriceUsd: '230' };
  const size = { quantity: '50', costUsdt: '10000' };

  it('gives the P/L at each level and their ratio', () => {
    expect(calculatePlanOutcome(plan, '200', size)).toEqual({
      stopPnlUsdt: '-500',
      targetPnlUsdt: '1500',
      rewardToRisk: 3,
    });
  });

  it('gives only the ratio without a size', () => {
    expect(calculatePlanOutcome(plan, '200', undefined)).toEqual({
      stopPnlUsdt: null,
      targetPnlUsdt: null,
      rewardToRisk: 3,
    });
  });

  it.each([null, '205'])('gives no ratio for a stop of %s, which risks nothing', (stopPriceUsd) => {
    expect(calculatePlanOutcome({ ...plan, stopPriceUsd }, '210', size).rewardToRisk).toBeNull();
  });

  it('covers the held quantity and the new buy', () => {
    const combinedSize = addTradeSizes({ quantity: '10', costUsdt: '1000' }, size);
    expect(calculatePlanOutcome(plan, '200', combinedSize).stopPnlUsdt).toBe('400');
  });
});

describe('snapLevel', () => {
  it.each([
    ['stopPriceUsd', 57_123.456, '60000', '57120'],
    ['stopPriceUsd', 61_000, '60000', '59990'],
    ['stopPriceUsd', -5, '60000', '10'],
    ['targetPriceUsd', 59_000, '60000', '60010'],
    ['targetPriceUsd', 2.00049e-10, '0.000000000172', '0.0000000002'],
  ] as const)('snaps a %s of %d at a price of %s to %s', (level, value, priceUsd, expectedLevel) => {
    expect(snapLevel(level, value, priceUsd)).toBe(expectedLevel);
  });
});

describe('suggestExitPlan', () => {
  it.each([
    [4, { stopPriceUsd: '188', targetPriceUsd: '224' }],
    [0, { stopPriceUsd: '198', targetPriceUsd: '204' }],
    [90, { stopPriceUsd: '150', targetPriceUsd: '300' }],
  ])('for a daily move of %d percent at 200 gives %o', (dailyMovePct, expectedPlan) => {
    expect(suggestExitPlan('200', dailyMovePct)).toEqual(expectedPlan);
  });
});
