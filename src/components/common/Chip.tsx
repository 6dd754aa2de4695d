import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createStyles,
  getTextColor,
  getTint,
  radii,
  sizes,
  spacing,
  useColors,
  withOpacity,
} from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shown before the label, such as a small `CoinLogo`. */
  leading?: ReactNode;
  /** `block` chips share the width of a row equally, such as 10%, 25%, 50% and Max. */
  variant?: 'pill' | 'block';
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon: Icon,
  leading,
  variant = 'pill',
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  const isBlock = variant === 'block';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, isBlock && styles.blockTarget]}
    >
      <View style={[styles.chip, isBlock && styles.block, isSelected && styles.selected]}>
        {leading}
        {Icon && <Icon color={getTextColor(colors, color)} size={14} />}
        <AppText weight="medium" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips; it spans the screen and includes the screen margin. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  blockTarget: { flex: 1 },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  block: {
    paddingHorizontal: spacing.xs,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: withOpacity(colors.accent, 0.6), backgroundColor: getTint(colors.accent) },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
