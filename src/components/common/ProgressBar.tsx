import { View } from 'react-native';
import { clamp } from '../../domain/clamp';
import { createStyles, radii, useColors, type ColorName } from '../../theme';

type ProgressBarProps = {
  /** Clamped to 0–1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
};

export function ProgressBar({ fraction, accessibilityLabel, color = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const percent = Math.round(100 * clamp(fraction || 0, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
