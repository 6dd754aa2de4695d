import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// About half of a row on the narrowest phone.
const MIN_WRAPPING_LABEL_LENGTH = 17;

type ValueRowProps = {
  label: string;
  value: string;
  color?: ColorName;
  /** Shown before the value, such as a `Tag`. */
  accessory?: ReactNode;
  /** Adds an info icon and makes the row pressable. */
  onExplain?: () => void;
  hasDivider?: boolean;
  testID?: string;
};

/** A label on the left and its value on the right. A long label wraps; a value that still does not fit moves below. */
export function ValueRow({
  label,
  value,
  color,
  accessory,
  onExplain,
  hasDivider = false,
  testID,
}: ValueRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divided];
  const canLabelWrap = label.length >= MIN_WRAPPING_LABEL_LENGTH && label.includes(' ');
  const content = (
    <>
      <View style={[styles.labelGroup, canLabelWrap && styles.wrappingLabelGroup]}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {onExplain && <Info color={colors.textTertiary} size={14} style={styles.icon} />}
      </View>
      <View style={styles.valueGroup}>
        {accessory}
        <AppText weight="medium" color={color} align="right" isNumeric style={styles.value} testID={testID}>
          {value}
        </AppText>
      </View>
    </>
  );
  return onExplain ? (
    <Touchable accessibilityLabel={`${label}, ${value}`} onPress={() => onExplain()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  labelGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingLabelGroup: { flexGrow: 1, flexBasis: '50%' },
  label: { flexShrink: 1 },
  icon: { flexShrink: 0 },
  valueGroup: {
    marginLeft: 'auto',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  value: { flexShrink: 1 },
}));
