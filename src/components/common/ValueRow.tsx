import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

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

/** A label on the left and its value on the right, or on the next line when both do not fit. */
export function ValueRow({
  label,
  value,
  color,
  accessory,
  onExplain,
  hasDivider = false,
  testID,
}: ValueRowProps) {
  const style = [styles.row, hasDivider && styles.divided];
  const content = (
    <>
      <View style={styles.labelGroup}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {onExplain && <Info color={colors.textTertiary} size={14} />}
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

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  labelGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  valueGroup: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  value: { flexShrink: 1 },
});
