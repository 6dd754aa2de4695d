import { StyleSheet, View } from 'react-native';
import { REFERENCE_LABEL_HEIGHT, type ReferenceLine } from '../../domain/chart/referenceLines';
import { radii, spacing, useColors } from '../../theme';
import { AppText } from '../common';

/** The label of a reference line, on the line's color. */
export function ReferenceLabel({ line: { label, color } }: { line: ReferenceLine }) {
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: colors[color] }]}>
      <AppText variant="labelSmall" weight="semibold" color="textOnFill" isNumeric>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    height: REFERENCE_LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
});
