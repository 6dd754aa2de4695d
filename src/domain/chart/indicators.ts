import { bollingerbands, rsi, sma } from 'technicalindicators';

export const INDICATOR_NAMES = ['movingAverages', 'bollingerBands', 'rsi'] as const;

export type IndicatorName = (typeof INDICATOR_NAMES)[number];

export const INDICATOR_PERIODS = { shortAverage: 7, longAverage: 25, bollingerBands: 20, rsi: 14 } as const;

const BAND_DEVIATION_COUNT = 2;

/** Each series has one value per element of `closes`. The indicators consume `warmupCloses` first. */
export function calculateIndicators(warmupCloses: readonly number[], closes: readonly number[]) {
  const values = [...warmupCloses, ...closes];
  // The library omits the results before an indicator has enough values, so its output aligns at the end.
  const alignWithCloses = <Result>(results: Result[]) =>
    closes.map((_, index) => results[results.length - closes.length + index] ?? null);
  const bands = alignWithCloses(
    bollingerbands({ values, period: INDICATOR_PERIODS.bollingerBands, stdDev: BAND_DEVIATION_COUNT }),
  );
  // RSI is 0 / 0 until the price has moved; the library reports 100 for that, which would read as overbought.
  const hasMovedBy = (index: number) =>
    values.slice(0, warmupCloses.length + index + 1).some((value) => value !== values[0]);

  return {
    shortAverage: alignWithCloses(sma({ values, period: INDICATOR_PERIODS.shortAverage })),
    longAverage: alignWithCloses(sma({ values, period: INDICATOR_PERIODS.longAverage })),
    upperBand: bands.map((band) => band?.upper ?? null),
    lowerBand: bands.map((band) => band?.lower ?? null),
    rsi: alignWithCloses(rsi({ values, period: INDICATOR_PERIODS.rsi })).map((value, index) =>
      hasMovedBy(index) ? value : null,
    ),
  };
}
