import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DEFAULT_SORTS,
  COIN_LIST_TABS,
  MIN_MOVER_VOLUME_USD,
  type MarketTab,
} from '../../domain/markets/marketTabs';
import type { CoinSort } from '../../domain/markets/sortCoins';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { createStyles, spacing } from '../../theme';
import { AppText, EmptyNotice, PullToRefresh, RecyclingList, ScreenScroll, TextTabs } from '../common';
import { SentimentCard } from '../sentiment/SentimentCard';
import { CoinListItem } from './CoinListItem';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { Heatmap } from './Heatmap';
import { PriceSourceNote } from './PriceSourceNote';
import { SortHeader } from './SortHeader';
import { useTabCoinIds } from './useCoinIds';
import { useCoinListError } from './useCoinListError';

/** The first item stands for the tabs and column headers, since only an item can stick. No coin id is empty. */
const CONTROLS_ITEM = '';
const STICKY_INDICES = [0];

type MarketListProps = {
  onCoinPress: (coinId: string) => void;
  onSentimentPress: () => void;
  onRefresh: () => unknown;
};

export const MarketList = memo(function MarketList({
  onCoinPress,
  onSentimentPress,
  onRefresh,
}: MarketListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCompactUsd } = useFormatters();
  const listRef = useRef<FlashListRef<string>>(null);
  const scrollOffsetRef = useRef(0);
  const [{ tab, sort }, setView] = useState<{ tab: MarketTab; sort: CoinSort }>({
    tab: 'all',
    sort: DEFAULT_SORTS.all,
  });
  const isLoaded = useAppSelector((state) => state.marketData.quotedAt !== null);
  const loadError = useCoinListError();
  const coinIds = useTabCoinIds(tab, sort);
  const items = useMemo(() => [CONTROLS_ITEM].concat(tab === 'heatmap' ? [] : coinIds), [tab, coinIds]);
  useScrollToTop(listRef);

  function showView(nextTab: MarketTab, nextSort = DEFAULT_SORTS[nextTab]) {
    setView({ tab: nextTab, sort: nextSort });
    const controlsOffset = listRef.current?.getFirstItemOffset() ?? 0;
    if (scrollOffsetRef.current > controlsOffset)
      listRef.current?.scrollToOffset({ offset: controlsOffset, animated: false });
  }

  // The sentiment card mounts again on Retry, which reloads it too.
  if (loadError) {
    return (
      <ScreenScroll>
        <CoinListPlaceholder />
      </ScreenScroll>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <TextTabs
        options={COIN_LIST_TABS.map((value) => ({ value, label: t(`markets.tabs.${value}`) }))}
        value={tab}
        onChange={showView}
        contentStyle={styles.tabs}
      />
      {tab !== 'heatmap' && <SortHeader sort={sort} onChange={(nextSort) => showView(tab, nextSort)} />}
    </View>
  );

  const footer = isLoaded ? (
    <>
      {tab === 'heatmap' && <Heatmap onCoinPress={onCoinPress} />}
      {coinIds.length === 0 && (
        <EmptyNotice
          icon={ListFilter}
          title={t('markets.emptyTab.title')}
          action={{ label: t('markets.emptyTab.action'), onPress: () => showView('all') }}
          isCompact
        />
      )}
      {(tab === 'gainers' || tab === 'losers') && (
        <AppText variant="bodySmall" color="textTertiary" align="center" style={styles.note}>
          {t('markets.moversNote', { volume: formatCompactUsd(MIN_MOVER_VOLUME_USD) })}
        </AppText>
      )}
    </>
  ) : (
    <View style={styles.inset}>
      <CoinListPlaceholder />
    </View>
  );

  return (
    <RecyclingList
      ref={listRef}
      data={items}
      keyExtractor={(item) => `coin:${item}`}
      getItemType={(item) => (item === CONTROLS_ITEM ? 'controls' : 'coin')}
      renderItem={({ item }) =>
        item === CONTROLS_ITEM ? controls : <CoinListItem coinId={item} onPress={onCoinPress} />
      }
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={
        <View style={styles.inset}>
          <SentimentCard onPress={onSentimentPress} />
          <PriceSourceNote />
        </View>
      }
      ListFooterComponent={footer}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      testID="market-list"
    />
  );
});

const useStyles = createStyles((colors) => ({
  controls: { backgroundColor: colors.background },
  tabs: { paddingLeft: spacing.screen },
  note: { padding: spacing.screen },
  inset: { paddingHorizontal: spacing.screen },
}));
