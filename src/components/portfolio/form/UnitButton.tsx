import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { sizes, spacing, useColors } from '../../../theme';
import { AppText, Touchable } from '../../common';

type UnitButtonProps = { unit: string; accessibilityLabel: string; onPress: () => void };

/** The unit at the end of an amount field, which opens a choice of units. */
export function UnitButton({ unit, accessibilityLabel, onPress }: UnitButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={`${accessibilityLabel}, ${unit}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText color="textSecondary" weight="medium" numberOfLines={1} style={styles.unit}>
        {unit}
      </AppText>
      <ChevronDown color={colors.textTertiary} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  unit: { flexShrink: 1 },
});
