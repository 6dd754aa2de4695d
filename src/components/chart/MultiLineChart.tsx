import { Canvas, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateLineGeometry,
  getTimeDomain,
  sampleValues,
  type ChartPoint,
} from '../../domain/chart/lineGeometry';
import { getValueDomain } from '../../domain/chart/scales';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { getLineColor, spacing, useColors, withOpacity, type ColorName } from '../../theme';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { DashedLine } from './DashedLine';
import { LineCrosshair } from './LineCrosshair';
import { LINE_STROKE } from './LinePlot';
import { LineScrubArea } from './ScrubArea';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { usePointTimeFormatter } from './usePointTimeFormatter';
import { mapScrubRange, useScrub } from './useScrub';

/** `points` are in ascending time order. */
type ChartSeries = { label: string; color: ColorName; points: readonly ChartPoint[] };

type MultiLineChartProps = ChartProps & {
  /** The crosshair follows the points of the first, which must have at least one. */
  series: readonly ChartSeries[];
  /** Adds each series' latest value to the legend, and makes the chart scrubbable. */
  formatValue?: (value: number) => string;
  /** Where a dashed line is drawn, such as 0 for changes. */
  baselineValue?: number;
  maxGapMs?: number;
  hasTimeAxis?: boolean;
  legendPosition?: 'top' | 'bottom';
};

/** Several lines on one value axis. `height` does not include the legend. */
export function MultiLineChart({
  series,
  formatValue,
  baselineValue,
  maxGapMs = Infinity,
  hasTimeAxis = false,
  legendPosition = 'top',
  ...frameProps
}: MultiLineChartProps) {
  const colors = useColors();
  const scrub = useScrub();
  const [width, setWidth] = useState(0);
  const scrubPoints = series[0]?.points ?? [];
  const formatPointTime = usePointTimeFormatter(scrubPoints);

  const allPoints = series.flatMap(({ points }) => points);
  const values = allPoints.map((point) => point.value);
  const height = hasTimeAxis ? frameProps.height - TIME_AXIS_HEIGHT : frameProps.height;
  const calculateGeometry = (points: readonly ChartPoint[]) =>
    calculateLineGeometry(points, {
      xRange: [1, width - 1],
      yRange: [height - spacing.xs, spacing.xs],
      baselineY: height,
      maxGapMs,
      timeDomain: getTimeDomain(allPoints),
      valueDomain: getValueDomain(baselineValue === undefined ? values : [...values, baselineValue]),
    });
  const geometry = calculateGeometry(scrubPoints);
  const legendItems = series.map(({ label, color, points }) => ({
    label,
    color,
    values: scrub.isScrubbing ? sampleValues(points, scrubPoints) : points.map((point) => point.value),
    formatValue:
      formatValue && ((value: number | null) => (value === null ? MISSING_VALUE : formatValue(value))),
  }));
  const timeTexts = mapScrubRange(scrub, scrubPoints, (point) => formatPointTime(point.timeMs));

  return (
    <View style={[styles.container, legendPosition === 'bottom' && styles.reversed]}>
      <ChartLegend items={legendItems} scrub={scrub} hasSwatches />
      <ChartFrame {...frameProps} onWidthChange={setWidth}>
        {width > 0 && (
          <>
            <Canvas style={{ width, height }}>
              {baselineValue !== undefined && (
                <DashedLine
                  y={geometry.scaleY(baselineValue)}
                  width={width}
                  color={withOpacity(colors.textTertiary, 0.5)}
                />
              )}
              {series
                .map(({ points, color }, index) => (
                  <Path
                    key={index}
                    path={calculateGeometry(points).linePath}
                    {...LINE_STROKE}
                    color={getLineColor(colors, color)}
                  />
                ))
                .reverse()}
            </Canvas>
            {hasTimeAxis && <TimeAxis geometry={geometry} top={height} plotWidth={width} scrub={scrub} />}
            {formatValue && <LineScrubArea scrub={scrub} xPositions={geometry.xPositions} height={height} />}
            {scrub.isScrubbing && (
              <LineCrosshair
                scrub={scrub}
                geometry={geometry}
                width={width}
                height={hasTimeAxis ? height : height - TIME_AXIS_HEIGHT}
                timeTexts={timeTexts}
              />
            )}
          </>
        )}
      </ChartFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  reversed: { flexDirection: 'column-reverse' },
});
