import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
    /** The fill while selected, as for Buy and Sell. */
    color?: 'positive' | 'negative';
    /** For a label much longer than the others: its segment is as wide as it needs. */
    isWide?: boolean;
  }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedTextColor = option.color ? 'textOnFill' : 'textPrimary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, option.isWide ? styles.wideTarget : styles.equalTarget]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors[option.color ?? 'segmentSelected'] },
              ]}
            >
              <AppText
                style={option.isWide && styles.wideLabel}
                weight="semibold"
                align="center"
                color={isSelected ? selectedTextColor : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.segmentTrack },
  target: { minHeight: sizes.touchTarget, padding: spacing.xs },
  equalTarget: { flex: 1 },
  wideTarget: { maxWidth: '55%' },
  wideLabel: { paddingHorizontal: spacing.sm },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.badge + 1 },
}));
