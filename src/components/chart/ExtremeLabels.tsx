import type { ChartPoint } from '../../domain/chart/lineGeometry';
import type { RangeExtremes } from '../../domain/chart/rangeExtremes';
import type { Scale } from '../../domain/chart/scales';
import { spacing } from '../../theme';
import { PlotLabel } from './PlotLabel';
import type { Scrub } from './useScrub';

/** The space that a plot leaves above its high and below its low for these labels. */
export const EXTREME_LABEL_HEIGHT = 20;

type ExtremeLabelsProps = {
  geometry: RangeExtremes & { scaleX: Scale; scaleY: Scale };
  /** The values and times to label, by default those of the drawn high and low. */
  extremes?: RangeExtremes;
  formatValue: (value: number) => string;
  plotWidth: number;
  /** Keeps the labels readable where indicator lines or marker connectors cross them. */
  hasBackground?: boolean;
  scrub: Scrub;
};

export function ExtremeLabels({
  geometry,
  extremes = geometry,
  formatValue,
  plotWidth,
  hasBackground,
  scrub,
}: ExtremeLabelsProps) {
  const { highPoint, lowPoint, scaleX, scaleY } = geometry;
  const renderLabel = ({ timeMs, value }: ChartPoint, top: number) => (
    <PlotLabel
      text={formatValue(value)}
      centerX={scaleX(timeMs)}
      top={top}
      plotWidth={plotWidth}
      hasBackground={hasBackground}
      scrub={scrub}
    />
  );
  return (
    <>
      {highPoint &&
        renderLabel(extremes.highPoint ?? highPoint, scaleY(highPoint.value) - EXTREME_LABEL_HEIGHT)}
      {lowPoint &&
        lowPoint.value !== highPoint?.value &&
        renderLabel(extremes.lowPoint ?? lowPoint, scaleY(lowPoint.value) + spacing.xs)}
    </>
  );
}
