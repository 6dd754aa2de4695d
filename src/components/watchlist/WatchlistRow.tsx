import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import StarOff from 'lucide-react-native/icons/star-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useServices } from '../../services/useServices';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useCoin, useIsCoinStale } from '../../store/market';
import { selectIsWatchItemWaiting } from '../../store/watchlist/selectors';
import { createStyles, sizes, spacing, useColors } from '../../theme';
import { HeaderAction, Touchable } from '../common';
import { SwipeToRemove } from './SwipeToRemove';
import { WatchlistRowContent } from './WatchlistRowContent';

export const DRAG_DELAY_MS = 350;

type WatchlistRowProps = {
  coinId: string;
  index: number;
  isReordering: boolean;
  onRemove: (coinId: string) => void;
  onMove: (move: { from: number; to: number }) => void;
};

export const WatchlistRow = memo(function WatchlistRow({
  coinId,
  index,
  isReordering,
  onRemove,
  onMove,
}: WatchlistRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSignedPercent, formatConvertedPrice } = useFormatters();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const activateDrag = useReorderableDrag();
  const coin = useCoin(coinId);
  const isWaiting = useAppSelector((state) => selectIsWatchItemWaiting(state, coinId));
  const isStale = useIsCoinStale(coinId);
  const changePct = useCurrencyConverter().convertChangePct(coin?.change24hPct);
  const name = coin?.name ?? coinId;
  const labelParts = [
    name,
    formatConvertedPrice(coin?.priceUsd),
    formatSignedPercent(changePct),
    isStale && t('markets.row.stale'),
    isWaiting && t('queue.waiting'),
  ];

  const actions = [
    { name: 'moveUp', label: t('watchlist.moveUp'), runAction: () => onMove({ from: index, to: index - 1 }) },
    {
      name: 'moveDown',
      label: t('watchlist.moveDown'),
      runAction: () => onMove({ from: index, to: index + 1 }),
    },
    { name: 'remove', label: t('common.remove'), runAction: () => onRemove(coinId) },
  ];
  const actionProps = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.runAction(),
  };

  function startDrag() {
    haptics.trigger('impact');
    activateDrag();
  }

  return (
    <SwipeToRemove isEnabled={!isReordering} onRemove={() => onRemove(coinId)}>
      {(isSwipeTouch) => (
        <View style={styles.surface}>
          <View style={styles.row}>
            <Touchable
              {...actionProps}
              accessibilityLabel={labelParts.filter(Boolean).join(', ')}
              onPress={
                isSwipeTouch || isReordering ? undefined : () => navigation.navigate('CoinDetail', { coinId })
              }
              onLongPress={isSwipeTouch ? undefined : startDrag}
              delayLongPress={DRAG_DELAY_MS}
              style={styles.content}
              testID={`watchlist-row-${coinId}`}
            >
              <WatchlistRowContent
                coinId={coinId}
                coin={coin}
                changePct={changePct}
                isWaiting={isWaiting}
                isStale={isStale}
                isReordering={isReordering}
              />
            </Touchable>
            {isReordering && (
              <>
                <HeaderAction
                  icon={StarOff}
                  color="negative"
                  accessibilityLabel={t('watchlist.removeCoin', { name })}
                  onPress={() => onRemove(coinId)}
                />
                <Touchable
                  {...actionProps}
                  accessibilityLabel={t('watchlist.moveCoin', { name })}
                  onPressIn={startDrag}
                  style={styles.handle}
                >
                  <GripVertical color={colors.textSecondary} size={sizes.iconLarge} />
                </Touchable>
              </>
            )}
          </View>
        </View>
      )}
    </SwipeToRemove>
  );
});

const useStyles = createStyles((colors) => ({
  surface: { paddingHorizontal: spacing.screen, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    flex: 1,
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.listRow,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
