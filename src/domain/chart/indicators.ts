import { bollingerbands, ema, macd, rsi, sma } from 'technicalindicators';
import type { ColorName } from '../../theme';
import type { CandleSeries, ChartCandle } from './candleFrame';
import { isRisingCandle } from './candlePaths';
import { splitAtGaps } from './lineGeometry';

type PlotLabelKey =
  'average' | 'exponentialAverage' | 'upperBand' | 'lowerBand' | 'rsi' | 'macd' | 'signal' | 'volume';

type PlotDefinition = {
  /** Under `coin.indicators.legend` in the locale files. A plot without one has no legend entry. */
  labelKey?: PlotLabelKey;
  period?: number;
  color: ColorName;
  /** Draws bars instead of a line, and tells whether a bar takes the rising color. */
  isBarRising?: (value: number, candle: ChartCandle) => boolean;
};

type IndicatorDefinition = {
  /** Without a pane, the plots are drawn over the candles. */
  pane?: {
    height: number;
    /** Values that the pane's axis always includes. */
    fixedValues: number[];
    /** Labeled horizontal lines. */
    levels?: number[];
  };
  unit: 'price' | 'points' | 'volume';
  plots: PlotDefinition[];
  /** One series per plot. A series can omit its leading values, since it is aligned with the last candle. */
  calculate: (closes: number[], candles: readonly ChartCandle[]) => (number | null | undefined)[][];
};

const defineEma = (period: number, color: ColorName): IndicatorDefinition => ({
  unit: 'price',
  plots: [{ labelKey: 'exponentialAverage', period, color }],
  calculate: (values) => [ema({ values, period })],
});

/** To add an indicator, add an entry here, and its name and description under `coin.indicators` in the locale files. */
const INDICATORS = {
  movingAverages: {
    unit: 'price',
    plots: [
      { labelKey: 'average', period: 7, color: 'accent' },
      { labelKey: 'average', period: 25, color: 'blue' },
    ],
    calculate: (values) => [sma({ values, period: 7 }), sma({ values, period: 25 })],
  },
  ema20: defineEma(20, 'orange'),
  ema50: defineEma(50, 'violet'),
  ema200: defineEma(200, 'lime'),
  bollingerBands: {
    unit: 'price',
    plots: [
      { labelKey: 'upperBand', color: 'teal' },
      { labelKey: 'lowerBand', color: 'teal' },
    ],
    calculate(values) {
      const bands = bollingerbands({ values, period: 20, stdDev: 2 });
      return [bands.map((band) => band.upper), bands.map((band) => band.lower)];
    },
  },
  volume: {
    pane: { height: 64, fixedValues: [0] },
    unit: 'volume',
    plots: [
      { labelKey: 'volume', color: 'textSecondary', isBarRising: (_value, candle) => isRisingCandle(candle) },
    ],
    calculate: (_closes, candles) => [candles.map((candle) => candle.volume)],
  },
  rsi: {
    pane: { height: 88, fixedValues: [25, 75], levels: [30, 70] },
    unit: 'points',
    plots: [{ labelKey: 'rsi', period: 14, color: 'violet' }],
    calculate(values) {
      // RSI is 0 / 0 until the price has changed; the library returns 100 for that.
      const firstChangeIndex = values.findIndex((value) => value !== values[0]);
      return [
        firstChangeIndex === -1 ? [] : rsi({ values, period: 14 }).slice(firstChangeIndex - values.length),
      ];
    },
  },
  macd: {
    pane: { height: 100, fixedValues: [0] },
    unit: 'price',
    plots: [
      { color: 'textSecondary', isBarRising: (value) => value >= 0 },
      { labelKey: 'macd', color: 'violet' },
      { labelKey: 'signal', color: 'orange' },
    ],
    calculate(values) {
      const periods = { fastPeriod: 12, slowPeriod: 26, signalPeriod: 9 };
      const results = macd({ values, ...periods, SimpleMAOscillator: false, SimpleMASignal: false });
      return [
        results.map((result) => result.histogram),
        results.map((result) => result.MACD),
        // The library omits a signal of exactly 0, but not its histogram.
        results.map((result) => (result.histogram === undefined ? null : (result.signal ?? 0))),
      ];
    },
  },
} satisfies Record<string, IndicatorDefinition>;

export type IndicatorName = keyof typeof INDICATORS;

/** In the order of the legend and the panes. */
export const INDICATOR_NAMES = Object.keys(INDICATORS) as IndicatorName[];

export const getIndicatorDefinition = (name: IndicatorName): IndicatorDefinition => INDICATORS[name];

/** One series per plot of the indicator. The calculation restarts after each gap, so that no average spans one. */
export function calculateIndicator(
  name: IndicatorName,
  candles: readonly ChartCandle[],
  intervalMs: number,
): CandleSeries[] {
  const { plots, calculate } = getIndicatorDefinition(name);
  const segmentResults = splitAtGaps(candles, intervalMs).map((segment) =>
    calculate(
      segment.map((candle) => candle.close),
      segment,
    ).map((values) => segment.map((_, index) => values[values.length - segment.length + index] ?? null)),
  );
  return plots.map((_, plotIndex) => segmentResults.flatMap((results) => results[plotIndex] ?? []));
}
