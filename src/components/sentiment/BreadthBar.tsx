import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';

type BreadthBarProps = { risingCount: number; fallingCount: number };

/** Rising against falling coins. The text beside it carries the numbers. */
export function BreadthBar({ risingCount, fallingCount }: BreadthBarProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.part, { flexGrow: risingCount, backgroundColor: colors.positive }]} />
      <View style={[styles.part, { flexGrow: fallingCount, backgroundColor: colors.negative }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2 },
  part: { borderRadius: radii.pill },
});
