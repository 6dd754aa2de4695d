import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/useServices';
import { sizes, spacing } from '../../theme';
import { AppText, PullToRefresh, TextButton, useBottomPadding } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';
import { QueueBanners } from '../writeQueue/QueueBanners';
import { SuggestedCoins } from './SuggestedCoins';
import { useWatchlistActions } from './useWatchlistActions';
import { DRAG_DELAY_MS, WatchlistRow } from './WatchlistRow';
import { WatchlistSummary } from './WatchlistSummary';

// The list's pan must activate just after the row's long press, which it would otherwise cancel.
const PAN_DELAY_MS = DRAG_DELAY_MS + 50;
const WINDOW_SCREEN_COUNT = 5;
const DOUBLE_TAP_INTERVAL_MS = 500;

export function WatchlistList({ coinIds, onRefresh }: { coinIds: string[]; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { removeCoin, reorderCoins } = useWatchlistActions();
  const paddingBottom = useBottomPadding();
  const [isReordering, setIsReordering] = useState(false);
  // On Android, dragging a row downwards would also pull to refresh.
  const [isDragging, setIsDragging] = useState(false);

  // The delay leaves quick movements to the swipe and to pull-to-refresh. Reorder mode sets none: on iOS, even a
  // delay of 0 activates the pan on touch-down and cancels every tap.
  const panGesture = useMemo(
    () => (isReordering ? Gesture.Pan() : Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS)),
    [isReordering],
  );

  // A removal moves the next row's button under the finger, where the second tap of a double tap would reach it.
  const lastRemovalMs = useRef(0);
  const removeCoinOnce = useCallback(
    (coinId: string) => {
      if (Math.abs(Date.now() - lastRemovalMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
      lastRemovalMs.current = Date.now();
      removeCoin(coinId);
    },
    [removeCoin],
  );

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  const moveCoin = useCallback(
    ({ from, to }: { from: number; to: number }) => {
      if (to < 0 || to >= coinIds.length) return;
      haptics.trigger('selection');
      reorderCoins(reorderItems(coinIds, from, to));
    },
    [coinIds, haptics, reorderCoins],
  );

  const hasSeveralCoins = coinIds.length > 1;
  const header = (
    <View style={styles.header}>
      <View style={styles.cards}>
        <StalePricesBanner />
        <QueueBanners area="watchlist" />
        {hasSeveralCoins && <WatchlistSummary coinIds={coinIds} />}
      </View>
      <View style={styles.toolbar}>
        <AppText variant="bodySmall" color="textTertiary" style={styles.caption}>
          {isReordering ? t('watchlist.dragHint') : t('watchlist.count', { count: coinIds.length })}
        </AppText>
        {(hasSeveralCoins || isReordering) && (
          <TextButton
            label={t(isReordering ? 'common.done' : 'watchlist.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
    </View>
  );

  return (
    <ReorderableList
      // On Android the refresh control is the scroll view's parent, so each mode has a native list of its own.
      key={String(isReordering)}
      data={coinIds}
      // The list caches row offsets by index and zeroes that of an added index. Remounting measures every row again.
      keyExtractor={(coinId) => `${coinIds.length} ${coinId}`}
      renderItem={({ item, index }) => (
        <WatchlistRow
          coinId={item}
          index={index}
          isReordering={isReordering}
          onRemove={isReordering ? removeCoinOnce : removeCoin}
          onMove={moveCoin}
        />
      )}
      onReorder={moveCoin}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      // The list calls the builder API, while its type names the hook API of gesture-handler 3.
      panGesture={panGesture as unknown as PanGesture}
      // A dragged row must stay mounted however far the list scrolls, so a drag gets the default window.
      windowSize={isReordering || isDragging ? undefined : WINDOW_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={isReordering ? null : <SuggestedCoins style={styles.footer} />}
      refreshControl={
        isReordering ? undefined : <PullToRefresh enabled={!isDragging} onRefresh={onRefresh} />
      }
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  cards: { gap: spacing.md },
  toolbar: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
});
