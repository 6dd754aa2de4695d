import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, getTint, radii, sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'textOnFill',
  positive: 'textOnFill',
  negative: 'textOnFill',
  secondary: 'textPrimary',
  destructive: 'negativeText',
  plain: 'accentText',
} satisfies Record<string, ColorName>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** Puts the icon above a small label, for a row of actions in a footer. */
  isStacked?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isStacked = false,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  onPress,
  style,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const appearance = disabled && !isLoading && variant !== 'plain' ? 'disabled' : variant;
  const surface = useSurfaceStyles()[appearance];
  const contentColor = appearance === 'disabled' ? 'textTertiary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isStacked && styles.stacked, surface, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} size="small" />}
      {!isLoading && Icon && (
        <Icon color={colors[contentColor]} size={isStacked ? sizes.iconSmall : sizes.icon} />
      )}
      <AppText
        variant={isStacked ? 'labelSmall' : 'heading'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useSurfaceStyles = createStyles((colors) => ({
  primary: { backgroundColor: colors.accent },
  positive: { backgroundColor: colors.positive },
  negative: { backgroundColor: colors.negative },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: getTint(colors.negative) },
  plain: {},
  // Opaque, because the label of a disabled button often says how to enable it.
  disabled: { backgroundColor: colors.surfaceRaised, opacity: 1 },
}));

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  // Top alignment and one border width keep the icons of a row level when a label wraps.
  stacked: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});
