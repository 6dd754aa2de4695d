import type { Interval, Scale } from '../../domain/chart/scales';
import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { PlotLabel } from './PlotLabel';

export const TIME_AXIS_HEIGHT = 24;

type TimeAxisProps = { geometry: { timeDomain: Interval; scaleX: Scale }; top: number; plotWidth: number };

export function TimeAxis({ geometry, top, plotWidth }: TimeAxisProps) {
  const { formatTime, formatDayMonth, formatMonth } = useFormatters();
  const formatters = { minute: formatTime, hour: formatTime, day: formatDayMonth, month: formatMonth };
  return calculateTimeTicks(geometry.timeDomain).map(({ timeMs, unit }) => (
    <PlotLabel
      key={timeMs}
      text={formatters[unit](timeMs)}
      centerX={geometry.scaleX(timeMs)}
      top={top + spacing.xs}
      plotWidth={plotWidth}
    />
  ));
}
