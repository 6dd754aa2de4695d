import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type TextTabsProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Underlined text tabs, which scroll sideways when their labels do not fit and keep the selected one in view. */
export function TextTabs<Value extends string>({
  options,
  value,
  onChange,
  contentStyle,
}: TextTabsProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [tabCenters, setTabCenters] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = tabCenters[value];
  const scrollToSelectedTab = useCallback(() => {
    if (selectedCenter !== undefined)
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: false });
  }, [selectedCenter, width]);
  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={scrollToSelectedTab}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setTabCenters((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
            }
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

const useStyles = createStyles((colors) => ({
  tabs: { flexGrow: 0, flexShrink: 0 },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.xl,
  },
  labelBox: { alignItems: 'center' },
  underline: {
    position: 'absolute',
    bottom: -spacing.sm,
    width: 18,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
}));
