import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, getTextColor, radii, sizes, useColors, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

type HeaderActionProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  hasDot?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An icon-only button, for headers, rows and fields. */
export function HeaderAction({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'textSecondary',
  isFilled = false,
  hasDot = false,
  disabled,
  style,
}: HeaderActionProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, style]}
    >
      <Icon
        color={getTextColor(colors, color)}
        fill={isFilled ? colors[color] : 'none'}
        size={sizes.iconLarge}
        strokeWidth={1.8}
      />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
