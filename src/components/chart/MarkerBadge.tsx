import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStyles, radii, sizes, useColors, type ColorName } from '../../theme';
import { AppText, Touchable } from '../common';

export const MARKER_SIZE = 22;
const ICON_SIZE = 13;

export type ChartMarker = {
  timeMs: number;
  /** By default a marker is on the line, or below the candle. */
  value?: number;
  /** One letter, drawn at the marker's value. */
  label?: string;
  /** Drawn at the bottom of the plot, below the marker's value. */
  icon?: LucideIcon;
  /** The fill. Without it the marker is gray. */
  color?: ColorName;
  accessibilityLabel: string;
  onPress?: () => void;
};

export function MarkerBadge({ marker }: { marker: ChartMarker }) {
  const { label, icon: Icon, color, accessibilityLabel, onPress } = marker;
  const colors = useColors();
  const styles = useStyles();
  const contentColor = color ? 'textOnFill' : 'textSecondary';
  const badge = (
    <View style={[styles.badge, color && { backgroundColor: colors[color], borderColor: colors.background }]}>
      {Icon && <Icon color={colors[contentColor]} size={ICON_SIZE} />}
      {label && (
        <AppText variant="labelSmall" weight="bold" color={contentColor} allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );

  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      {badge}
    </Touchable>
  ) : (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={[styles.target, styles.inert]}>
      {badge}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  badge: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

/** Centers a `MarkerBadge` on the point that its parent is translated to. */
export const MARKER_ANCHOR_STYLE = {
  position: 'absolute',
  top: -sizes.touchTarget / 2,
  left: -sizes.touchTarget / 2,
  pointerEvents: 'box-none',
} as const;
