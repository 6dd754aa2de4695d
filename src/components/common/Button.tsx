import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { contentColor: 'textOnFill', surface: { backgroundColor: colors.accent } },
  positive: { contentColor: 'textOnFill', surface: { backgroundColor: colors.positive } },
  negative: { contentColor: 'textOnFill', surface: { backgroundColor: colors.negative } },
  secondary: {
    contentColor: 'textPrimary',
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  },
  destructive: { contentColor: 'negative', surface: { backgroundColor: getTint(colors.negative) } },
  plain: { contentColor: 'accent', surface: {} },
} satisfies Record<string, { contentColor: ColorName; surface: ViewStyle }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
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
  const { contentColor, surface } = VARIANTS[variant];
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
