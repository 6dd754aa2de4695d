import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Interval, Scale } from '../../domain/chart/scales';
import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../common';

export const TIME_AXIS_HEIGHT = 24;
// Fits the longest label, Portuguese "30 de mar.".
const LABEL_WIDTH = 66;

export function useTimeLabelWidth(): number {
  return LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

type TimeAxisProps = { geometry: { timeDomain: Interval; scaleX: Scale }; top: number; plotWidth: number };

export function TimeAxis({ geometry: { timeDomain, scaleX }, top, plotWidth }: TimeAxisProps) {
  const { formatTime, formatDayMonth, formatMonth } = useFormatters();
  const formatters = { minute: formatTime, hour: formatTime, day: formatDayMonth, month: formatMonth };
  const width = useTimeLabelWidth();
  const minStepMs = ((timeDomain[1] - timeDomain[0]) * width) / plotWidth;

  return calculateTimeTicks(timeDomain, minStepMs).map(({ timeMs, unit }) => {
    const left = scaleX(timeMs) - width / 2;
    // A label can extend `spacing.md` beyond the plot, into the screen margin.
    if (left < -spacing.md || left + width > plotWidth + spacing.md) return null;
    return (
      <AppText
        key={timeMs}
        variant="labelSmall"
        weight="regular"
        color="textTertiary"
        align="center"
        isNumeric
        style={[styles.label, { top, left, width }]}
      >
        {formatters[unit](timeMs)}
      </AppText>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', marginTop: spacing.xs },
});
