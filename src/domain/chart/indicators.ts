import { BollingerBands, RSI, SMA } from 'trading-signals';

export const INDICATOR_NAMES = ['movingAverages', 'bollingerBands', 'rsi'] as const;

export type IndicatorName = (typeof INDICATOR_NAMES)[number];

export const INDICATOR_PERIODS = { shortAverage: 7, longAverage: 25, bollingerBands: 20, rsi: 14 } as const;

/** Each series has one value per element of `closes`. The indicators consume `warmupCloses` first. */
export function calculateIndicators(warmupCloses: readonly number[], closes: readonly number[]) {
  const allCloses = [...warmupCloses, ...closes];
  const dropWarmup = <Value>(values: Value[]) => values.slice(warmupCloses.length);
  const bands = dropWarmup(new BollingerBands(INDICATOR_PERIODS.bollingerBands).updates(allCloses));
  const firstMoveIndex = allCloses.findIndex((close) => close !== allCloses[0]);
  // RSI is 0 / 0 until the price has moved; the library reports 100 for that, which would read as overbought.
  const rsi = new RSI(INDICATOR_PERIODS.rsi)
    .updates(allCloses)
    .map((value, index) => (firstMoveIndex !== -1 && index >= firstMoveIndex ? value : null));

  return {
    shortAverage: dropWarmup(new SMA(INDICATOR_PERIODS.shortAverage).updates(allCloses)),
    longAverage: dropWarmup(new SMA(INDICATOR_PERIODS.longAverage).updates(allCloses)),
    upperBand: bands.map((band) => band?.upper ?? null),
    lowerBand: bands.map((band) => band?.lower ?? null),
    rsi: dropWarmup(rsi),
  };
}
