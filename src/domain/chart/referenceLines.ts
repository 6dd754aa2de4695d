import { greatest, least } from 'd3-array';
import { clamp } from '../clamp';
import type { ColorName } from '../../theme';
import type { Interval, Scale } from './scales';

export type ReferenceLine = {
  value: number;
  label: string;
  color: ColorName;
  /** Gives the line a drag handle on a line chart. Each draggable line needs a color of its own. */
  onDrag?: (value: number) => void;
};

export type ReferenceLineGroups = { inside: ReferenceLine[]; above?: ReferenceLine; below?: ReferenceLine };

/** The vertical extent of the drawn price at `x`. */
export type PlotMark = { x: number; top: number; bottom: number };

type PlotLayout = { scaleY: Scale; yBounds: Interval; width: number; marks: readonly PlotMark[] };

type LabelSide = 'left' | 'right';

type PositionedReferenceLine = ReferenceLine & { y: number; labelTop: number; labelSide: LabelSide };

export const REFERENCE_LABEL_HEIGHT = 20;
const ESTIMATED_LABEL_WIDTH = 120;
const MAX_LINE_COUNT = 4;
const DRAG_MARGIN_RATIO = 0.15;

/** Widens `domain` to include `lines`. Draggable lines get a margin, so that they can be dragged outward. */
export function fitReferenceLines(domain: Interval, lines: readonly ReferenceLine[]): Interval {
  const values = [...domain, ...lines.map((line) => line.value)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = lines.some((line) => line.onDrag) ? (max - min) * DRAG_MARGIN_RATIO : 0;
  return [Math.max(min - margin, Math.min(min, min / 2)), max + margin];
}

/** The MAX_LINE_COUNT lines nearest to `value`, the nearest first. */
export function selectNearestLines(lines: readonly ReferenceLine[], value: number): ReferenceLine[] {
  const getDistance = (line: ReferenceLine) => Math.abs(line.value - value);
  return [...lines]
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_LINE_COUNT);
}

/** Of the lines outside `[min, max]`, only the nearest on each side is kept. */
export function groupReferenceLines(
  lines: readonly ReferenceLine[],
  [min, max]: Interval,
): ReferenceLineGroups {
  return {
    inside: selectNearestLines(
      lines.filter(({ value }) => value >= min && value <= max),
      (min + max) / 2,
    ),
    above: least(
      lines.filter(({ value }) => value > max),
      (line) => line.value,
    ),
    below: greatest(
      lines.filter(({ value }) => value < min),
      (line) => line.value,
    ),
  };
}

/** Shrinks `[top, bottom]` by one label row at each edge that has a line beyond it. */
export function reserveLabelRows({ above, below }: ReferenceLineGroups, [top, bottom]: Interval): Interval {
  return [top + (above ? REFERENCE_LABEL_HEIGHT : 0), bottom - (below ? REFERENCE_LABEL_HEIGHT : 0)];
}

/** The side on which a label at `labelTop` covers fewer marks. It never covers the last one, the live price. */
function chooseLabelSide(labelTop: number, { marks, width }: PlotLayout): LabelSide {
  const rowMarks = marks.filter(
    ({ top, bottom }) => bottom >= labelTop && top <= labelTop + REFERENCE_LABEL_HEIGHT,
  );
  if (rowMarks.at(-1) === marks.at(-1)) return 'left';
  const leftCount = rowMarks.filter(({ x }) => x <= ESTIMATED_LABEL_WIDTH).length;
  const rightCount = rowMarks.filter(({ x }) => x >= width - ESTIMATED_LABEL_WIDTH).length;
  return rightCount < leftCount ? 'right' : 'left';
}

/** The top of a label centered on each of the ascending `yPositions`, moved so that none overlap or leave `yBounds`. */
function spreadLabels(yPositions: readonly number[], yBounds: Interval): number[] {
  'worklet';
  let minTop = yBounds[0];
  return yPositions.map((y, index) => {
    const maxTop = yBounds[1] - (yPositions.length - index) * REFERENCE_LABEL_HEIGHT;
    const top = clamp(y - REFERENCE_LABEL_HEIGHT / 2, minTop, maxTop);
    minTop = top + REFERENCE_LABEL_HEIGHT;
    return top;
  });
}

/** Positions the lines that are inside a line chart's plot, and their labels. */
export function positionReferenceLines(
  lines: readonly ReferenceLine[],
  layout: PlotLayout,
): PositionedReferenceLine[] {
  const sortedLines = lines
    .map((line) => ({ ...line, y: layout.scaleY(line.value) }))
    .sort((first, second) => first.y - second.y);
  const labelTops = spreadLabels(
    sortedLines.map((line) => line.y),
    layout.yBounds,
  );
  return sortedLines.map((line, index) => {
    const labelTop = labelTops[index] ?? 0;
    return { ...line, labelTop, labelSide: chooseLabelSide(labelTop, layout) };
  });
}

export type EdgeLabelPosition = { top: number; side: 'above' | 'inside' | 'below'; isVisible: boolean };

/**
 * Positions the labels of lines at the ascending `yPositions` within `height`. Of the lines beyond `yRange`, only the
 * nearest on each side has a visible label.
 */
export function positionEdgeLabels(
  yPositions: readonly number[],
  yRange: Interval,
  height: number,
): EdgeLabelPosition[] {
  'worklet';
  // The half point absorbs the rounding of a line at the very edge of the domain.
  const aboveCount = yPositions.filter((y) => y < yRange[0] - 0.5).length;
  const firstBelowIndex = yPositions.filter((y) => y <= yRange[1] + 0.5).length;
  const firstVisibleIndex = Math.max(0, aboveCount - 1);
  const tops = spreadLabels(yPositions.slice(firstVisibleIndex, firstBelowIndex + 1), [0, height]);
  return yPositions.map((_, index) => {
    const top = tops[index - firstVisibleIndex];
    const outerSide = index < aboveCount ? 'above' : 'below';
    const isInside = index >= aboveCount && index < firstBelowIndex;
    return { top: top ?? 0, side: isInside ? 'inside' : outerSide, isVisible: top !== undefined };
  });
}
