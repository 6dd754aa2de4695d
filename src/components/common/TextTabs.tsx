import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type TextTabsProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Underlined text tabs, which scroll sideways when their labels do not fit. */
export function TextTabs<Value extends string>({
  options,
  value,
  onChange,
  contentStyle,
}: TextTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={contentStyle}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={styles.labelBox}>
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'accent' : 'textSecondary'}
              >
                {option.label}
              </AppText>
              {isSelected && <View style={styles.underline} />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0 },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingRight: spacing.xl,
  },
  labelBox: { alignItems: 'center' },
  underline: {
    position: 'absolute',
    bottom: -spacing.sm,
    width: 18,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
