import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

type StatCellProps = {
  label: string;
  value: string;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  caption?: string;
  testID?: string;
};

/** A small label above its value. */
export function StatCell({ label, value, color, align = 'left', caption, testID }: StatCellProps) {
  return (
    <View style={styles.cell} accessible>
      <AppText variant="bodySmall" color="textTertiary" align={align}>
        {label}
      </AppText>
      <AppText weight="semibold" color={color} align={align} isNumeric testID={testID}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="bodySmall" color="textTertiary" align={align}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

/** Lays out `StatCell`s side by side, and wraps them when their content needs more room. */
export function StatGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
