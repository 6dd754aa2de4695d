import { greatest, least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { getCandleX, getValueY, type CandleFrame, type ChartCandle } from '../../../domain/chart/candleFrame';
import type { RangeExtremes } from '../../../domain/chart/rangeExtremes';
import { ExtremeLabels } from '../ExtremeLabels';
import type { Scrub } from '../useScrub';

type CandleExtremeLabelsProps = {
  frame: CandleFrame;
  candles: readonly ChartCandle[];
  extremes: RangeExtremes & { formatValue: (price: number) => string };
  width: number;
  scrub: Scrub;
};

/** The labels of `extremes`, above the highest visible wick and below the lowest. */
export function CandleExtremeLabels({ frame, candles, extremes, width, scrub }: CandleExtremeLabelsProps) {
  const visibleCandles = candles.slice(frame.firstIndex, frame.lastIndex + 1);
  const highCandle = greatest(visibleCandles, (candle) => candle.high);
  const lowCandle = least(visibleCandles, (candle) => candle.low);
  const geometry = {
    highPoint: highCandle && { timeMs: highCandle.timeMs, value: highCandle.high },
    lowPoint: lowCandle && { timeMs: lowCandle.timeMs, value: lowCandle.low },
    scaleX: scaleLinear(
      visibleCandles.map((candle) => candle.timeMs),
      visibleCandles.map((_, index) => getCandleX(frame, frame.firstIndex + index)),
    ),
    scaleY: (price: number) => getValueY(frame.priceAxis, price),
  };
  if (visibleCandles.length < 2) return null;
  return (
    <ExtremeLabels
      geometry={geometry}
      extremes={extremes}
      formatValue={extremes.formatValue}
      plotWidth={width}
      hasBackground
      scrub={scrub}
    />
  );
}
