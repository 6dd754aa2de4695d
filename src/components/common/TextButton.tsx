import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getTextColor, sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  /** Aligns a label that is shorter than the touch target with the right margin. */
  isTrailing?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A small inline action, such as "Reorder" or "See all", with a full-size touch target. */
export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'accent',
  isTrailing = false,
  disabled,
  accessibilityLabel = label,
  style,
}: TextButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isTrailing && styles.trailing, style]}
    >
      {Icon && <Icon color={getTextColor(colors, color)} size={sizes.iconSmall} />}
      <AppText variant="bodySmall" weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  trailing: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
