import { StyleSheet } from 'react-native';
import type { Bounds } from '../../domain/chart/bounds';
import type { Interval, Scale } from '../../domain/chart/scales';
import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, useFontScale } from '../common';
import { CoverableLabel } from './CoverableLabel';
import type { Scrub } from './useScrub';

export const TIME_AXIS_HEIGHT = 24;
// Fits the longest label, Portuguese "30 de mar.".
const LABEL_WIDTH = 66;

export function useTimeLabelWidth(): number {
  return LABEL_WIDTH * useFontScale();
}

/** `top` is that of the axis. */
export function getTimeLabelBounds(left: number, top: number, width: number): Bounds {
  'worklet';
  return { left, top: top + spacing.xs, width, height: TIME_AXIS_HEIGHT - spacing.xs };
}

type TimeAxisProps = {
  geometry: { timeDomain: Interval; scaleX: Scale };
  top: number;
  plotWidth: number;
  scrub: Scrub;
};

export function TimeAxis({ geometry: { timeDomain, scaleX }, top, plotWidth, scrub }: TimeAxisProps) {
  const { formatTime, formatDayMonth, formatMonth } = useFormatters();
  const formatters = { minute: formatTime, hour: formatTime, day: formatDayMonth, month: formatMonth };
  const width = useTimeLabelWidth();
  const minStepMs = ((timeDomain[1] - timeDomain[0]) * width) / plotWidth;

  return calculateTimeTicks(timeDomain, minStepMs).map(({ timeMs, unit }) => {
    const left = scaleX(timeMs) - width / 2;
    // A label can extend `spacing.md` beyond the plot, into the screen margin.
    if (left < -spacing.md || left + width > plotWidth + spacing.md) return null;
    return (
      <CoverableLabel
        key={timeMs}
        scrub={scrub}
        bounds={getTimeLabelBounds(left, top, width)}
        style={[styles.label, { top, left, width }]}
      >
        <AppText variant="labelSmall" weight="regular" color="textTertiary" align="center" isNumeric>
          {formatters[unit](timeMs)}
        </AppText>
      </CoverableLabel>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', marginTop: spacing.xs },
});
