import fc from 'fast-check';
import { NO_STOP, type TradeFields } from './analyzedTrades.js';

/** The values that one trader draws from. Narrow sets give consistent habits, which independent draws rarely do. */
const createProfileArbitrary = <Value>(...values: Value[]) =>
  fc.subarray(values, { minLength: 1, maxLength: 3 });

const profileArbitrary = fc.record({
  costUsdt: createProfileArbitrary(50, 1000, 1400, 8000, 21_000, 49_500),
  returnPct: createProfileArbitrary(-40, -12, -8, -3, -1, 0, 1, 3, 6, 25),
  peakExcessPct: createProfileArbitrary(0, 0.2, 3, 10),
  troughExcessPct: createProfileArbitrary(0, 1, 6),
  holdMinutes: createProfileArbitrary(0.1, 10, 90, 600, 3000, 30_000),
  gapMinutes: createProfileArbitrary(1, 29, 45, 3000),
  change24hPct: createProfileArbitrary(null, -5, 2, 9, 15),
  coinRank: createProfileArbitrary(null, 2, 300, 700),
  stopPct: createProfileArbitrary(null, 2, 5, 20),
  targetPct: createProfileArbitrary(null, 4, 30),
  isStopLowered: fc.constantFrom([false], [false], [false, true]),
  setupTag: createProfileArbitrary(null, 'dip' as const, 'news' as const),
  exitBitcoinPriceUsd: createProfileArbitrary(null, 57_000, 60_000, 61_000),
});

type Profile = typeof profileArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createTradeArbitrary(profile: Profile): fc.Arbitrary<TradeFields> {
  const choices = Object.entries(profile).map(([name, values]) => [
    name,
    fc.constantFrom<unknown>(...values),
  ]);
  const valuesArbitrary = fc.record(Object.fromEntries(choices)) as fc.Arbitrary<{
    [Name in keyof Profile]: Profile[Name][number];
  }>;
  return valuesArbitrary.map(({ costUsdt, returnPct, stopPct, targetPct, ...values }) => {
    const toUsdt = (valuePct: number) => (costUsdt * valuePct) / 100;
    const worstReturnPct = Math.min(returnPct, 0) - values.troughExcessPct;
    const stop =
      stopPct === null
        ? NO_STOP
        : {
            plannedRiskUsdt: toUsdt(stopPct),
            isStopLowered: values.isStopLowered,
            isFirstStopReached: worstReturnPct <= -stopPct,
          };
    return {
      costUsdt,
      pnlUsdt: toUsdt(returnPct),
      bestPnlUsdt: toUsdt(Math.max(returnPct, 0) + values.peakExcessPct),
      worstPnlUsdt: toUsdt(worstReturnPct),
      holdMinutes: values.holdMinutes,
      gapMinutes: values.gapMinutes,
      exitBitcoinPriceUsd: values.exitBitcoinPriceUsd,
      buy: { change24hPct: values.change24hPct, coinRank: values.coinRank },
      plan: { ...stop, targetPnlUsdt: targetPct && toUsdt(targetPct), setupTag: values.setupTag },
    };
  });
}

export const createHistoryArbitrary = (minLength = 1) =>
  profileArbitrary.chain((profile) =>
    fc.array(createTradeArbitrary(profile), { minLength, maxLength: 20, size: 'max' }),
  );
