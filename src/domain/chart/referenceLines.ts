import type { ColorName } from '../../theme';
import type { Interval, Scale } from './scales';

export type ReferenceLine = { value: number; label: string; color: ColorName };

type PositionedReferenceLine = ReferenceLine & {
  y: number;
  labelTop: number;
  location: 'above' | 'inside' | 'below';
};

const REFERENCE_LABEL_HEIGHT = 20;
const MAX_LABEL_COUNT = 4;

/**
 * A reference line never rescales the chart: one outside `[top, bottom]` keeps only its label, at that edge.
 * The lines nearest to the plot's middle are kept, and their labels are moved apart so that none overlap.
 */
export function positionReferenceLines(
  lines: readonly ReferenceLine[],
  scaleY: Scale,
  [top, bottom]: Interval,
): PositionedReferenceLine[] {
  const middleY = (top + bottom) / 2;
  const nearestLines = lines
    .map((line) => ({ ...line, y: scaleY(line.value) }))
    .sort((first, second) => Math.abs(first.y - middleY) - Math.abs(second.y - middleY))
    .slice(0, MAX_LABEL_COUNT)
    .sort((first, second) => first.y - second.y);

  let minLabelTop = top;
  return nearestLines.map((line, index) => {
    const maxLabelTop = bottom - (nearestLines.length - index) * REFERENCE_LABEL_HEIGHT;
    const labelTop = Math.min(maxLabelTop, Math.max(minLabelTop, line.y - REFERENCE_LABEL_HEIGHT / 2));
    minLabelTop = labelTop + REFERENCE_LABEL_HEIGHT;
    if (line.y < top) return { ...line, labelTop, location: 'above' };
    return { ...line, labelTop, location: line.y > bottom ? 'below' : 'inside' };
  });
}
