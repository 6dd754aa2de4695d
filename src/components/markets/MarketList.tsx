import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { PullToRefresh, ScreenScroll } from '../common';
import { StarterCard } from '../firstUse/StarterCard';
import { SentimentCard } from '../sentiment/SentimentCard';
import { CoinListPlaceholder } from './CoinListPlaceholder';
import { CoinRowList } from './CoinRowList';
import { MarketControls } from './MarketControls';
import { MarketListFooter } from './MarketListFooter';
import { useTabCoinIds } from './useCoinIds';
import { useCoinListError } from './useCoinListError';
import { useCoinRowRenderer } from './useCoinRowRenderer';

/** The first item represents the tabs and column labels, since only an item can be sticky. No coin id is empty. */
const CONTROLS_ITEM = '';
const STICKY_INDICES = [0];

const getItemType = (item: string) => (item === CONTROLS_ITEM ? 'controls' : 'coin');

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
  const listRef = useRef<FlashListRef<string>>(null);
  const { tab, sort, period } = useAppSelector((state) => state.marketView);
  const loadError = useCoinListError();
  const coinIds = useTabCoinIds(tab, sort, period);
  const items = useMemo(() => [CONTROLS_ITEM].concat(coinIds), [coinIds]);
  useScrollToTop(listRef);

  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > list.getFirstItemOffset())
      list.scrollToOffset({ offset: list.getFirstItemOffset(), animated: false });
  }, [tab, sort]);

  const renderCoinRow = useCoinRowRenderer(onCoinPress);
  const renderItem = useCallback(
    ({ item }: { item: string }) => (item === CONTROLS_ITEM ? <MarketControls /> : renderCoinRow({ item })),
    [renderCoinRow],
  );
  const header = useMemo(
    () => (
      <View style={styles.inset}>
        <StarterCard />
        <SentimentCard onPress={onSentimentPress} />
      </View>
    ),
    [onSentimentPress],
  );

  // The sentiment card mounts again on Retry, which reloads it too.
  if (loadError) {
    return (
      <ScreenScroll>
        <CoinListPlaceholder />
      </ScreenScroll>
    );
  }

  return (
    <CoinRowList
      ref={listRef}
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={header}
      ListFooterComponent={<MarketListFooter hasRows={coinIds.length > 0} onCoinPress={onCoinPress} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      testID="market-list"
    />
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen },
});
