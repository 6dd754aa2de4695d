import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { calculateCandleGeometry, getPriceDomain, type ChartCandle } from '../../domain/chart/candleGeometry';
import type { RangeExtremes } from '../../domain/chart/rangeExtremes';
import { groupReferenceLines, reserveLabelRows, type ReferenceLine } from '../../domain/chart/referenceLines';
import { getValueDomain } from '../../domain/chart/scales';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useColors } from '../../theme';
import { CandlePlot, RSI_LEVELS, type IndicatorLine } from './CandlePlot';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { EXTREME_LABEL_HEIGHT, ExtremeLabels } from './ExtremeLabels';
import { calculatePriceAxisWidth, PriceAxis } from './PriceAxis';
import { ReferenceLineOverlay } from './ReferenceLineOverlay';
import { LineCrosshair } from './LineCrosshair';
import { ScrubArea } from './ScrubArea';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import type { Scrub } from './useScrub';

const RSI_LEGEND_HEIGHT = 20;
const RSI_MARGIN = 5;
export const RSI_PANE_HEIGHT = 88;

type CandleChartProps = {
  /** At least one, in ascending time order. */
  candles: readonly ChartCandle[];
  intervalMs: number;
  /** Includes the RSI pane and the time axis. */
  height: number;
  overlays: readonly IndicatorLine[];
  rsi?: IndicatorLine;
  extremes: RangeExtremes;
  referenceLines: readonly ReferenceLine[];
  scrub: Scrub;
  accessibilityLabel: string;
  transitionKey: string;
  testID?: string;
};

export function CandleChart({
  candles,
  intervalMs,
  height,
  overlays,
  rsi,
  extremes,
  referenceLines,
  scrub,
  ...frameProps
}: CandleChartProps) {
  const colors = useColors();
  const { formatAxisPrice, formatPlainPrice, formatUsdPrice, formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const plotHeight = height - TIME_AXIS_HEIGHT;
  const pricePaneHeight = plotHeight - (rsi ? RSI_PANE_HEIGHT : 0);
  const rsiValues = rsi?.series.filter((value) => value !== null) ?? [];
  const rsiDomain = getValueDomain([
    ...rsiValues,
    RSI_LEVELS.oversold - RSI_MARGIN,
    RSI_LEVELS.overbought + RSI_MARGIN,
  ]);
  const scaleRsi = scaleLinear(rsiDomain, [plotHeight, pricePaneHeight + RSI_LEGEND_HEIGHT]);
  const lastPriceText = formatPlainPrice(candles.at(-1)?.close);
  const overlaySeries = overlays.map((overlay) => overlay.series);
  const lineGroups = groupReferenceLines(referenceLines, getPriceDomain(candles, overlaySeries));
  const [top, bottom] = reserveLabelRows(lineGroups, [
    EXTREME_LABEL_HEIGHT,
    pricePaneHeight - EXTREME_LABEL_HEIGHT,
  ]);

  function renderChart() {
    const width = frameWidth - calculatePriceAxisWidth(lastPriceText, fontScale);
    const geometry = calculateCandleGeometry(candles, {
      width,
      yRange: [bottom, top],
      intervalMs,
      overlays: overlaySeries,
    });
    const { scaleY, xPositions, yPositions } = geometry;
    const priceTicks = geometry.priceTicks.map((price) => ({
      text: formatAxisPrice(price),
      y: scaleY(price),
    }));
    const rsiTicks = rsi
      ? Object.values(RSI_LEVELS).map((level) => ({ text: formatNumber(level), y: scaleRsi(level) }))
      : [];

    return (
      <>
        <CandlePlot
          geometry={geometry}
          width={width}
          height={plotHeight}
          overlays={overlays}
          rsi={rsi}
          scaleRsi={scaleRsi}
        />
        <ExtremeLabels
          geometry={geometry}
          extremes={extremes}
          formatValue={formatUsdPrice}
          plotWidth={width}
          hasBackground
        />
        <PriceAxis
          ticks={[...priceTicks, ...rsiTicks]}
          lastPrice={{ text: lastPriceText, y: yPositions.at(-1) ?? 0 }}
        />
        <TimeAxis geometry={geometry} top={plotHeight} plotWidth={width} />
        {rsi && (
          <View style={[styles.rsiLegend, { top: pricePaneHeight + spacing.xs }]}>
            <ChartLegend
              items={[{ ...rsi, values: rsi.series, formatValue: (value) => formatNumber(value, 1) }]}
              scrub={scrub}
            />
          </View>
        )}
        <ReferenceLineOverlay
          lines={lineGroups}
          hasSolidLabels={false}
          geometry={geometry}
          yBounds={[top, bottom]}
          height={pricePaneHeight}
          width={width}
        />
        <ScrubArea scrub={scrub} xPositions={xPositions} height={plotHeight} hasHapticTicks />
        {scrub.isScrubbing && (
          <LineCrosshair
            scrub={scrub}
            geometry={geometry}
            width={width}
            height={plotHeight}
            dotColor={colors.accent}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame height={height} {...frameProps} onWidthChange={setFrameWidth}>
      {frameWidth > 0 && renderChart()}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  rsiLegend: { position: 'absolute', left: 0 },
});
