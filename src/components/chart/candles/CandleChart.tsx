import { useState } from 'react';
import { View } from 'react-native';
import type { ChartCandle } from '../../../domain/chart/candleFrame';
import type { RangeExtremes } from '../../../domain/chart/rangeExtremes';
import type { ReferenceLine } from '../../../domain/chart/referenceLines';
import type { ChartProps } from '../ChartFrame';
import type { ChartMarker } from '../MarkerBadge';
import { useScrub, type Scrub } from '../useScrub';
import type { PriceAction } from './CandleCrosshair';
import { CandleLegend } from './CandleLegend';
import { CandlePanes } from './CandlePanes';
import type { ChartIndicator } from './useIndicators';

const ESTIMATED_LEGEND_HEIGHT = 36;

export type CandleChartProps = ChartProps & {
  /** At least one, in ascending time order. The chart follows the last one until the user pans. */
  candles: readonly ChartCandle[];
  /** A dashed line separates two candles that are further apart. */
  intervalMs: number;
  /** The number of candles across the width before any zoom. */
  visibleCount: number;
  formatPrice: (price: number) => string;
  /** For round prices; by default `formatPrice`. */
  formatAxisPrice?: (price: number) => string;
  /** Without it, the crosshair has no time label. */
  formatTime?: (timeMs: number) => string;
  /** Without it, the chart has no time axis. `stepMs` is the distance between two labels. */
  formatAxisTime?: (timeMs: number, stepMs: number) => string;
  /** From `useIndicators`. */
  indicators?: readonly ChartIndicator[];
  referenceLines?: readonly ReferenceLine[];
  /** Widens the price axis to include every reference line, and gives each a solid label. */
  fitsReferenceLines?: boolean;
  markers?: readonly ChartMarker[];
  /** Adds the prices and the indicators' values, within `height`. */
  hasLegend?: boolean;
  /** A drag pans instead of moving the crosshair, and the crosshair can take any price instead of a close. */
  isZoomable?: boolean;
  /** For a zoomable chart. */
  priceAction?: PriceAction;
  /** Labels the high and the low of a chart that is not zoomable. */
  extremes?: RangeExtremes & { formatValue: (price: number) => string };
  /** For a parent that shows the values under the crosshair too. */
  scrub?: Scrub;
};

/** Zoom, pan and the crosshair run on the UI thread; React renders only when the crosshair appears or disappears. */
export function CandleChart(props: CandleChartProps) {
  const { candles, indicators = [], formatPrice, hasLegend, height } = props;
  const ownScrub = useScrub();
  const scrub = props.scrub ?? ownScrub;
  const [legendHeight, setLegendHeight] = useState(ESTIMATED_LEGEND_HEIGHT);

  return (
    <View style={{ height }}>
      {hasLegend && (
        <CandleLegend
          candles={candles}
          indicators={indicators}
          formatPrice={formatPrice}
          scrub={scrub}
          onHeightChange={setLegendHeight}
        />
      )}
      <CandlePanes {...props} scrub={scrub} height={hasLegend ? height - legendHeight : height} />
    </View>
  );
}
