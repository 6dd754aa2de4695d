import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** Rising against falling coins. The text beside it carries the numbers. */
export function BreadthBar({ risingCount, fallingCount }: { risingCount: number; fallingCount: number }) {
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.part, { flexGrow: risingCount, backgroundColor: colors.positive }]} />
      <View style={[styles.part, { flexGrow: fallingCount, backgroundColor: colors.negative }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: 3 },
  part: { height: 4, borderRadius: radii.pill },
});
