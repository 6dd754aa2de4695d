import { max, min, ticks } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/clamp';
import { calculateCandleFrame, findCandleIndex, getValueAtY } from '../../../domain/chart/candleFrame';
import { selectNearestLines } from '../../../domain/chart/referenceLines';
import type { Interval } from '../../../domain/chart/scales';
import { spacing } from '../../../theme';
import { ChartFrame } from '../ChartFrame';
import { ChartLegend } from '../ChartLegend';
import { EXTREME_LABEL_HEIGHT } from '../ExtremeLabels';
import { MARKER_SIZE } from '../MarkerBadge';
import { ScrubArea } from '../ScrubArea';
import { TIME_AXIS_HEIGHT } from '../TimeAxis';
import { AXIS_LABEL_HEIGHT, useLabelWidth } from '../useLabelWidth';
import type { Scrub } from '../useScrub';
import type { ScrubGestureOptions } from '../useScrubGestures';
import type { CandleChartProps } from './CandleChart';
import { CandleCrosshair } from './CandleCrosshair';
import { CandleExtremeLabels } from './CandleExtremeLabels';
import { listLegendItems } from './CandleLegend';
import { CandleMarker } from './CandleMarker';
import { CandlePlot } from './CandlePlot';
import { CandleReferenceLabels } from './CandleReferenceLabels';
import { CandleTimeAxis } from './CandleTimeAxis';
import { layOutPanes } from './layOutPanes';
import { MAX_PRICE_LABEL_COUNT, PriceAxis } from './PriceAxis';
import { useAxisLabels } from './useAxisLabels';
import { useViewport } from './useViewport';
import { ZoomArea } from './ZoomArea';

const PRICE_TICK_DISTANCE = 48;
const MAX_PRICE_TICK_COUNT = 7;
const CROSSHAIR_SIGNIFICANT_DIGITS = 5;

/** The space above the highest price and below the lowest. */
function getPriceInsets({ extremes, markers = [] }: CandleChartProps): Interval {
  const inset = extremes ? EXTREME_LABEL_HEIGHT : AXIS_LABEL_HEIGHT / 2;
  return [inset, inset + (markers.length > 0 ? MARKER_SIZE : 0)];
}

/** Everything of a `CandleChart` below its legend. */
export function CandlePanes(props: CandleChartProps & { scrub: Scrub }) {
  const { candles, intervalMs, visibleCount, formatPrice, formatAxisPrice = formatPrice, scrub } = props;
  const {
    indicators = [],
    markers = [],
    fitsReferenceLines = false,
    isZoomable = false,
    hasLegend = false,
  } = props;
  const { activeIndex } = scrub;
  const [frameWidth, setFrameWidth] = useState(0);
  const lastClose = candles.at(-1)?.close ?? 0;
  const referenceLines = selectNearestLines(props.referenceLines ?? [], lastClose);
  const outerPrices = [min(candles, ({ low }) => low), lastClose, max(candles, ({ high }) => high)];
  const axisWidth = useLabelWidth(outerPrices.map((price) => formatPrice(price ?? 0)));
  const width = Math.max(1, frameWidth - axisWidth - spacing.xs);
  const height = props.height - (props.formatAxisTime ? TIME_AXIS_HEIGHT : 0);
  const { pricePane, pricePaneHeight, overlays, panes } = layOutPanes(indicators, {
    height,
    priceInsets: getPriceInsets(props),
    fixedPrices: fitsReferenceLines ? referenceLines.map((line) => line.value) : [],
    hasLegend,
  });
  const layout = { candles, width, pricePane, indicatorPanes: panes.map((pane) => pane.layout) };

  const viewport = useViewport(visibleCount, candles.length, width);
  const { zoom, offset } = viewport;
  const frame = useDerivedValue(() =>
    calculateCandleFrame(layout, { count: visibleCount / zoom.get(), offset: offset.get() }),
  );

  const minPrice = useDerivedValue(() => frame.get().priceAxis.domain[0]);
  const maxPrice = useDerivedValue(() => frame.get().priceAxis.domain[1]);
  const priceLabels = useAxisLabels(minPrice, maxPrice, (start, end) =>
    ticks(start, end, Math.min(MAX_PRICE_TICK_COUNT, Math.round(pricePaneHeight / PRICE_TICK_DISTANCE)))
      .filter((price) => price > 0)
      .slice(0, MAX_PRICE_LABEL_COUNT)
      .map((price) => ({ value: price, text: formatAxisPrice(price) })),
  );

  const touchedPrice = useSharedValue(0);
  const crosshairPrice = useDerivedValue(() =>
    isZoomable ? touchedPrice.get() : (candles[activeIndex.get()]?.close ?? 0),
  );
  const scrubOptions: ScrubGestureOptions = {
    hasHapticTicks: true,
    getIndexRange: () => {
      'worklet';
      return [frame.get().firstIndex, frame.get().lastIndex];
    },
    findIndex: (x) => {
      'worklet';
      return findCandleIndex(frame.get(), x);
    },
    onMove: ({ y }) => {
      'worklet';
      const axis = frame.get().priceAxis;
      const price = getValueAtY(axis, clamp(y, 0, pricePaneHeight));
      if (price > 0) touchedPrice.set(Number(price.toPrecision(CROSSHAIR_SIGNIFICANT_DIGITS)));
    },
  };

  const gapIndexes = candles.flatMap(({ timeMs }, index) =>
    timeMs - (candles[index - 1]?.timeMs ?? timeMs) > intervalMs ? index : [],
  );
  const plot = { frame, candles, pricePaneHeight };

  const controls = (
    <>
      {markers.map((marker, index) => (
        <CandleMarker key={index} marker={marker} {...plot} />
      ))}
      {scrub.isScrubbing && (
        <CandleCrosshair
          frame={frame}
          candles={candles}
          scrub={scrub}
          price={crosshairPrice}
          formatPrice={formatPrice}
          formatTime={props.formatTime}
          priceAction={props.priceAction}
          width={frameWidth}
          axisWidth={axisWidth}
          height={height}
        />
      )}
    </>
  );

  return (
    <ChartFrame
      height={props.height}
      accessibilityLabel={props.accessibilityLabel}
      transitionKey={props.transitionKey}
      testID={props.testID}
      onWidthChange={setFrameWidth}
      controls={frameWidth > 0 && controls}
      {...(isZoomable && viewport.accessibilityProps)}
    >
      {frameWidth > 0 && (
        <>
          <CandlePlot
            {...plot}
            gapIndexes={gapIndexes}
            priceLabels={priceLabels}
            overlays={overlays}
            panes={panes}
            referenceLines={referenceLines}
            width={width}
            height={height}
          />
          {props.extremes && (
            <CandleExtremeLabels
              frame={calculateCandleFrame(layout, { count: visibleCount, offset: 0 })}
              candles={candles}
              extremes={props.extremes}
              scrub={scrub}
              width={width}
            />
          )}
          <PriceAxis
            frame={frame}
            labels={priceLabels}
            lastPrice={{ value: lastClose, text: formatPrice(lastClose) }}
            panes={panes}
            left={frameWidth - axisWidth}
            width={axisWidth}
            scrub={scrub}
          />
          {props.formatAxisTime && (
            <CandleTimeAxis
              frame={frame}
              candles={candles}
              intervalMs={intervalMs}
              formatTime={props.formatAxisTime}
              top={height}
              scrub={scrub}
              width={width}
            />
          )}
          {hasLegend &&
            panes.map(({ indicator, top }) => (
              <View key={indicator.name} style={[styles.paneLegend, { top }]}>
                <ChartLegend items={listLegendItems(indicator, formatPrice)} scrub={scrub} />
              </View>
            ))}
          <CandleReferenceLabels
            frame={frame}
            lines={referenceLines}
            height={pricePaneHeight}
            hasSolidLabels={fitsReferenceLines}
          />
          {isZoomable ? (
            <ZoomArea
              {...scrubOptions}
              scrub={scrub}
              viewport={viewport}
              candleCount={candles.length}
              width={width}
              height={height}
            />
          ) : (
            <ScrubArea {...scrubOptions} scrub={scrub} height={height} />
          )}
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  paneLegend: { position: 'absolute', left: 0, right: 0, paddingTop: spacing.xs },
});
