import type { ComponentProps } from 'react';
import { CandleChart } from '../chart/candles/CandleChart';
import type { ChartProps } from '../chart/ChartFrame';
import { useCandleChartProps } from './useCandleChartProps';
import type { CoinCandles } from './useCoinCandles';

const MIN_VISIBLE_COUNT = 12;

type RangeCandleChartProps = ChartProps &
  Pick<ComponentProps<typeof CandleChart>, 'scrub' | 'markers' | 'extremes'> & {
    coinId: string;
    series: CoinCandles;
    startMs: number;
  };

/** The candles from `startMs` on. The indicators also use the earlier ones, as on the full-screen chart. */
export function RangeCandleChart({ coinId, series, startMs, ...chartProps }: RangeCandleChartProps) {
  const candleCount = series.candles.filter(({ timeMs }) => timeMs + series.intervalMs > startMs).length;
  const { indicators, ...candleProps } = useCandleChartProps(coinId, series);
  return (
    <CandleChart
      {...candleProps}
      // The volume pane would leave too little height for the prices.
      indicators={indicators.filter(({ name }) => name !== 'volume')}
      visibleCount={Math.max(MIN_VISIBLE_COUNT, candleCount)}
      {...chartProps}
    />
  );
}
