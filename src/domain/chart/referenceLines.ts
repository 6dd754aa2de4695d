import { greatest, least } from 'd3-array';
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
const MAX_INSIDE_COUNT = 4;
const DRAG_MARGIN_RATIO = 0.15;

/** Widens `domain` to include `lines`. Draggable lines get a margin, so that they can be dragged outward. */
export function fitReferenceLines(domain: Interval, lines: readonly ReferenceLine[]): Interval {
  const values = [...domain, ...lines.map((line) => line.value)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = lines.some((line) => line.onDrag) ? (max - min) * DRAG_MARGIN_RATIO : 0;
  return [Math.max(min - margin, Math.min(min, min / 2)), max + margin];
}

/** Of the lines outside `[min, max]`, only the nearest on each side is kept. */
export function groupReferenceLines(
  lines: readonly ReferenceLine[],
  [min, max]: Interval,
): ReferenceLineGroups {
  const getDistance = (line: ReferenceLine) => Math.abs(line.value - (min + max) / 2);
  return {
    inside: lines
      .filter(({ value }) => value >= min && value <= max)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .slice(0, MAX_INSIDE_COUNT),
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

/** Positions lines that are inside the plot, and moves their labels apart so that none overlap. */
export function positionReferenceLines(
  lines: readonly ReferenceLine[],
  layout: PlotLayout,
): PositionedReferenceLine[] {
  const [top, bottom] = layout.yBounds;
  let minLabelTop = top;
  return lines
    .map((line) => ({ ...line, y: layout.scaleY(line.value) }))
    .sort((first, second) => first.y - second.y)
    .map((line, index) => {
      const maxLabelTop = bottom - (lines.length - index) * REFERENCE_LABEL_HEIGHT;
      const labelTop = Math.min(maxLabelTop, Math.max(minLabelTop, line.y - REFERENCE_LABEL_HEIGHT / 2));
      minLabelTop = labelTop + REFERENCE_LABEL_HEIGHT;
      return { ...line, labelTop, labelSide: chooseLabelSide(labelTop, layout) };
    });
}
