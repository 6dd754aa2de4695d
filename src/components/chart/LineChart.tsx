import { useState } from 'react';
import { clamp } from '../../domain/clamp';
import { calculateLineGeometry, getTimeDomain, type ChartPoint } from '../../domain/chart/lineGeometry';
import type { RangeExtremes } from '../../domain/chart/rangeExtremes';
import {
  fitReferenceLines,
  groupReferenceLines,
  reserveLabelRows,
  type ReferenceLine,
} from '../../domain/chart/referenceLines';
import { getValueDomain, type Interval } from '../../domain/chart/scales';
import { getLineColor, useColors, type ColorName } from '../../theme';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { DragHandle } from './DragHandle';
import { EXTREME_LABEL_HEIGHT, ExtremeLabels } from './ExtremeLabels';
import { LineCrosshair } from './LineCrosshair';
import { LineMarkerConnectors, LineMarkers } from './LineMarkers';
import { END_DOT_RADIUS, LinePlot, type ChartPeriod, type ChartZone } from './LinePlot';
import { LineReadout } from './LineReadout';
import { MARKER_SIZE, type ChartMarker } from './MarkerBadge';
import { ReferenceLineOverlay } from './ReferenceLineOverlay';
import { LineScrubArea } from './ScrubArea';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { usePointTimeFormatter } from './usePointTimeFormatter';
import { mapScrubRange, useScrub, type Scrub } from './useScrub';

type LineChartProps = ChartProps & {
  /** At least one, in ascending time order. */
  points: readonly ChartPoint[];
  color: ColorName;
  formatValue: (value: number) => string;
  /** Adds the time axis, the high and low labels and the opening line. */
  hasAxes?: boolean;
  /** Fills the area under the line. True by default. */
  hasArea?: boolean;
  /** What the high and low labels show, by default the extremes of `points`. */
  extremes?: RangeExtremes;
  /** Where the opening line is drawn, by default at the first point. */
  openingValue?: number;
  /** The line is interrupted between points that are further apart. */
  maxGapMs?: number;
  /** Extends the time axis past the last point. */
  endTimeMs?: number;
  /** The line is gray outside this period. */
  highlight?: ChartPeriod;
  zones?: readonly ChartZone[];
  markers?: readonly ChartMarker[];
  referenceLines?: readonly ReferenceLine[];
  /** Widens the value axis to include every reference line, and gives each a solid label at the left edge. */
  fitsReferenceLines?: boolean;
  /** For a parent that shows the values under the crosshair itself. */
  scrub?: Scrub;
};

/** The space above the highest value and below the lowest. */
function getVerticalInsets({ hasAxes, fitsReferenceLines, markers = [] }: LineChartProps): Interval {
  const badgeInset = fitsReferenceLines || markers.length > 0 ? MARKER_SIZE / 2 : END_DOT_RADIUS;
  const inset = hasAxes ? EXTREME_LABEL_HEIGHT : badgeInset;
  return [inset, inset + (markers.some((marker) => marker.icon) ? MARKER_SIZE : 0)];
}

export function LineChart(props: LineChartProps) {
  const { points, color, height, formatValue, hasAxes = false, fitsReferenceLines = false } = props;
  const { referenceLines = [], markers = [], zones = [], maxGapMs = Infinity } = props;
  const colors = useColors();
  const formatPointTime = usePointTimeFormatter(points);
  const ownScrub = useScrub();
  const scrub = props.scrub ?? ownScrub;
  const [width, setWidth] = useState(0);
  // The value axis is fixed during a drag, since it would otherwise follow the dragged line.
  const [dragDomain, setDragDomain] = useState<Interval | null>(null);

  const seriesDomain = getValueDomain([...points, ...markers].flatMap(({ value }) => value ?? []));
  const valueDomain =
    dragDomain ?? (fitsReferenceLines ? fitReferenceLines(seriesDomain, referenceLines) : seriesDomain);
  const lineGroups = groupReferenceLines(referenceLines, valueDomain);
  const plotHeight = hasAxes ? height - TIME_AXIS_HEIGHT : height;
  const [topInset, bottomInset] = getVerticalInsets(props);
  const [top, bottom] = reserveLabelRows(lineGroups, [topInset, plotHeight - bottomInset]);
  const [startMs, endMs] = getTimeDomain(points);
  const geometry = calculateLineGeometry(points, {
    xRange: [1, width - END_DOT_RADIUS],
    yRange: [bottom, top],
    baselineY: plotHeight,
    maxGapMs,
    timeDomain: [startMs, Math.max(endMs, props.endTimeMs ?? endMs)],
    valueDomain,
  });
  const { scaleY, xPositions, yPositions } = geometry;
  const plot = { geometry, width, height: plotHeight };
  const hasIconMarkers = markers.some((marker) => marker.icon);
  const openingY = props.openingValue === undefined ? yPositions[0] : scaleY(props.openingValue);
  const scrubTexts = {
    valueTexts: mapScrubRange(scrub, points, (point) => formatValue(point.value)),
    timeTexts: mapScrubRange(scrub, points, (point) => formatPointTime(point.timeMs)),
  };

  const renderDragHandle = ({ value, color: lineColor, onDrag }: ReferenceLine) =>
    onDrag && (
      <DragHandle
        key={lineColor}
        y={clamp(scaleY(value), top, bottom)}
        color={colors[lineColor]}
        onDraggingChange={(isDragging) => setDragDomain(isDragging ? valueDomain : null)}
        onDrag={(y) => onDrag(clamp(scaleY.invert(y), ...valueDomain))}
        testID={`drag-handle-${lineColor}`}
      />
    );

  const controls = (
    <>
      {markers.length > 0 && <LineMarkers markers={markers} points={points} {...plot} />}
      {referenceLines.map(renderDragHandle)}
      {scrub.isScrubbing && (
        <LineCrosshair
          scrub={scrub}
          dotColor={getLineColor(colors, color)}
          {...plot}
          {...(hasAxes && scrubTexts)}
        />
      )}
      {ownScrub.isScrubbing && !hasAxes && <LineReadout scrub={scrub} {...scrubTexts} />}
    </>
  );

  return (
    <ChartFrame
      height={height}
      accessibilityLabel={props.accessibilityLabel}
      transitionKey={props.transitionKey}
      testID={props.testID}
      onWidthChange={setWidth}
      controls={width > 0 && controls}
    >
      {width > 0 && (
        <>
          <LinePlot
            {...plot}
            color={color}
            hasArea={props.hasArea ?? true}
            highlight={props.highlight}
            zones={zones}
            openingY={hasAxes ? openingY : undefined}
          />
          {hasIconMarkers && <LineMarkerConnectors markers={markers} points={points} {...plot} />}
          {hasAxes && (
            <ExtremeLabels
              geometry={geometry}
              extremes={props.extremes}
              formatValue={formatValue}
              plotWidth={width}
              hasBackground={hasIconMarkers}
              scrub={scrub}
            />
          )}
          {hasAxes && <TimeAxis geometry={geometry} top={plotHeight} plotWidth={width} scrub={scrub} />}
          <ReferenceLineOverlay
            {...plot}
            height={hasIconMarkers ? plotHeight - MARKER_SIZE : plotHeight}
            lines={lineGroups}
            yBounds={[top, bottom]}
            hasSolidLabels={fitsReferenceLines}
            scrub={scrub}
          />
          <LineScrubArea scrub={scrub} xPositions={xPositions} height={plotHeight} />
        </>
      )}
    </ChartFrame>
  );
}
