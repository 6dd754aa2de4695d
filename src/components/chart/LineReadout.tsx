import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { ScrubText } from './ScrubText';
import type { Scrub } from './useScrub';

type LineReadoutProps = { scrub: Scrub; valueTexts: string[]; timeTexts: string[] };

/** The value and time under the crosshair, in a strip over the top of a line chart that has no axes. */
export function LineReadout({ scrub, valueTexts, timeTexts }: LineReadoutProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrubText
        scrub={scrub}
        variant="bodySmall"
        weight="semibold"
        texts={valueTexts}
        style={styles.value}
      />
      <ScrubText
        scrub={scrub}
        variant="bodySmall"
        color="textSecondary"
        texts={timeTexts}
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
