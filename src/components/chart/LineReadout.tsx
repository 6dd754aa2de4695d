import { View } from 'react-native';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import { createStyles, radii, spacing } from '../../theme';
import { ScrubText } from './ScrubText';
import type { Scrub } from './useScrub';
import { usePointTimeFormatter } from './usePointTimeFormatter';

type LineReadoutProps = {
  scrub: Scrub;
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
};

/** The value and time under the cursor, in a strip over the top of a line chart. */
export function LineReadout({ scrub, points, formatValue }: LineReadoutProps) {
  const styles = useStyles();
  const formatPointTime = usePointTimeFormatter(points);
  const textProps = { activeIndex: scrub.activeIndex, variant: 'bodySmall' } as const;
  return (
    <View style={styles.strip}>
      <ScrubText
        {...textProps}
        weight="semibold"
        texts={points.map((point) => formatValue(point.value))}
        style={styles.value}
      />
      <ScrubText
        {...textProps}
        color="textSecondary"
        texts={points.map((point) => formatPointTime(point.timeMs))}
        style={styles.time}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  value: { flex: 1 },
  time: { flex: 1, textAlign: 'right' },
}));
