import { calculateLineGeometry, type ChartPoint } from '../../domain/chart/lineGeometry';
import type { RangeExtremes } from '../../domain/chart/rangeExtremes';
import { groupReferenceLines, reserveLabelRows, type ReferenceLine } from '../../domain/chart/referenceLines';
import { getValueDomain } from '../../domain/chart/scales';
import { getTextColor, useColors, type ColorName } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { EXTREME_LABEL_HEIGHT, ExtremeLabels } from './ExtremeLabels';
import { END_DOT_RADIUS, LinePlot } from './LinePlot';
import { LineReadout } from './LineReadout';
import { ReferenceLineOverlay } from './ReferenceLineOverlay';
import { ScrubArea } from './ScrubArea';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { useScrub, type Scrub } from './useScrub';

type LineChartProps = {
  /** At least one, in ascending time order. */
  points: readonly ChartPoint[];
  color: ColorName;
  height: number;
  formatValue: (value: number) => string;
  /** A text summary of the chart. */
  accessibilityLabel: string;
  /** Adds the time axis, the high and low labels and the opening line. */
  hasAxes?: boolean;
  /** What the high and low labels show, by default the extremes of `points`. */
  extremes?: RangeExtremes;
  /** Where the opening line is drawn, by default at the first point. */
  openingValue?: number;
  /** The line is interrupted between points that are further apart. */
  maxGapMs?: number;
  referenceLines?: readonly ReferenceLine[];
  /** The chart eases in again whenever this changes, such as the selected range. */
  transitionKey?: string;
  /** For a parent that shows the values under the cursor itself. */
  scrub?: Scrub;
  testID?: string;
};

export function LineChart(props: LineChartProps) {
  const colors = useColors();
  const { points, height, formatValue, hasAxes = false, maxGapMs = Infinity, referenceLines = [] } = props;
  const ownScrub = useScrub();
  const color = getTextColor(colors, props.color);
  const plotHeight = hasAxes ? height - TIME_AXIS_HEIGHT : height;
  const inset = hasAxes ? EXTREME_LABEL_HEIGHT : END_DOT_RADIUS;
  const lineGroups = groupReferenceLines(referenceLines, getValueDomain(points.map((point) => point.value)));
  const [top, bottom] = reserveLabelRows(lineGroups, [inset, plotHeight - inset]);

  function renderChart(width: number) {
    const geometry = calculateLineGeometry(points, {
      xRange: [1, width - END_DOT_RADIUS],
      yRange: [bottom, top],
      baselineY: plotHeight,
      maxGapMs,
    });
    const { scaleY, xPositions, yPositions } = geometry;
    const openingY = props.openingValue === undefined ? yPositions[0] : scaleY(props.openingValue);

    return (
      <>
        <LinePlot
          geometry={geometry}
          width={width}
          height={plotHeight}
          color={color}
          openingY={hasAxes ? openingY : undefined}
        />
        {hasAxes && (
          <ExtremeLabels
            geometry={geometry}
            extremes={props.extremes}
            formatValue={formatValue}
            plotWidth={width}
          />
        )}
        {hasAxes && <TimeAxis geometry={geometry} top={plotHeight} plotWidth={width} />}
        <ReferenceLineOverlay
          lines={lineGroups}
          geometry={geometry}
          yBounds={[top, bottom]}
          height={plotHeight}
          width={width}
        />
        <ScrubArea
          scrub={props.scrub ?? ownScrub}
          xPositions={xPositions}
          yPositions={yPositions}
          height={plotHeight}
          color={color}
        />
        {ownScrub.isScrubbing && <LineReadout scrub={ownScrub} points={points} formatValue={formatValue} />}
      </>
    );
  }

  return (
    <ChartFrame
      height={height}
      accessibilityLabel={props.accessibilityLabel}
      transitionKey={props.transitionKey}
      testID={props.testID}
    >
      {renderChart}
    </ChartFrame>
  );
}
