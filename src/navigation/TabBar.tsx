import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { createStyles, sizes, spacing, typography, useColors } from '../theme';

const TABS = [
  { name: 'Markets', textKey: 'markets', Icon: ChartLine },
  { name: 'Watchlist', textKey: 'watchlist', Icon: Star },
  { name: 'News', textKey: 'news', Icon: Newspaper },
  { name: 'Portfolio', textKey: 'portfolio', Icon: Wallet },
  { name: 'Trade', textKey: 'trade', Icon: ArrowRightLeft },
  { name: 'Progress', textKey: 'progress', Icon: Trophy },
] as const;

/** Unlike the default bar, it sizes each tab by its label, so that six labels fit at 320 points. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();

  function openTab(name: string) {
    const route = state.routes.find((candidate) => candidate.name === name);
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    // Without its params, the tab would lose the order form's coin and amount, or the news filter.
    navigation.navigate(name, route?.params);
  }

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, textKey, Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? colors.accentText : colors.textTertiary;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`app.tabs.${textKey}.name`)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`app.tabs.${textKey}.name`)}
            onPress={() => openTab(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
          >
            <Icon size={sizes.iconLarge} color={color} />
            <Text numberOfLines={1} allowFontScaling={false} style={[typography.labelSmall, { color }]}>
              {t(`app.tabs.${textKey}.label`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pressedTab: { opacity: 0.6 },
}));
