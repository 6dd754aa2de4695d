import type { ChartPoint } from '../../domain/chart/lineGeometry';
import type { Scale } from '../../domain/chart/scales';
import { spacing } from '../../theme';
import { PlotLabel } from './PlotLabel';

/** The space that a plot leaves above its high and below its low for these labels. */
export const EXTREME_LABEL_HEIGHT = 20;

type ExtremeLabelsProps = {
  geometry: { highPoint?: ChartPoint; lowPoint?: ChartPoint; scaleX: Scale; scaleY: Scale };
  formatValue: (value: number) => string;
  plotWidth: number;
  /** Keeps the labels readable where indicator lines cross them. */
  hasBackground?: boolean;
};

export function ExtremeLabels({ geometry, formatValue, plotWidth, hasBackground }: ExtremeLabelsProps) {
  const { highPoint, lowPoint, scaleX, scaleY } = geometry;
  const renderLabel = ({ timeMs, value }: ChartPoint, offsetY: number) => (
    <PlotLabel
      text={formatValue(value)}
      centerX={scaleX(timeMs)}
      top={scaleY(value) + offsetY}
      plotWidth={plotWidth}
      hasBackground={hasBackground}
    />
  );
  return (
    <>
      {highPoint && renderLabel(highPoint, -EXTREME_LABEL_HEIGHT)}
      {lowPoint && lowPoint.value !== highPoint?.value && renderLabel(lowPoint, spacing.xs)}
    </>
  );
}
