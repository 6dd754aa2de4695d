import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCoinDirection } from '../../domain/markets/changePeriods';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useSparklineConverter } from '../../store/currency/useSparklineConverter';
import type { MarketCoin } from '../../store/market';
import { VERY_NARROW_WINDOW_WIDTH } from '../../theme';
import {
  AppText,
  ChangeBadge,
  CoinLogo,
  getChangeColor,
  PriceText,
  Sparkline,
  Tag,
  useFontScale,
  useIsNarrowLayout,
} from '../common';
import { getWaitingTag } from '../writeQueue/getWaitingTag';

/** Fits a symbol of four letters at a fontScale of 1. */
const MIN_NAME_WIDTH = 44;

type WatchlistRowContentProps = {
  coinId: string;
  coin: MarketCoin | undefined;
  /** Over 24 hours, in the display currency. */
  changePct: number | null | undefined;
  isWaiting: boolean;
  isStale: boolean;
  /** The reorder controls replace the quote. */
  isReordering: boolean;
};

export function WatchlistRowContent({
  coinId,
  coin,
  changePct,
  isWaiting,
  isStale,
  isReordering,
}: WatchlistRowContentProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsNarrowLayout(VERY_NARROW_WINDOW_WIDTH);
  const minNameWidth = MIN_NAME_WIDTH * useFontScale();
  const getSparkline = useSparklineConverter();
  const converter = useCurrencyConverter();
  const isMuted = isStale || !coin || getCoinDirection(coin, '24h', converter) === 'neutral';
  const hasSparkline = !isReordering && !isWaiting && !isNarrow;
  // The row has two lines, and the stale label takes the second.
  const hasBadge = !(isStacked && isStale);
  const symbol = coin?.symbol ?? coinId;

  return (
    <>
      <CoinLogo symbol={symbol} imageUrl={coin?.logoUrl} />
      <View style={isWaiting ? styles.taggedNames : [styles.names, { minWidth: minNameWidth }]}>
        <AppText weight="semibold" numberOfLines={1}>
          {symbol}
        </AppText>
        {isWaiting ? (
          <View style={styles.tagLine}>
            <Tag {...getWaitingTag(t)} />
          </View>
        ) : (
          <AppText variant="bodySmall" color="textTertiary" numberOfLines={1}>
            {coin?.name}
          </AppText>
        )}
      </View>
      {hasSparkline && (
        <Sparkline
          values={coin && getSparkline(coin)}
          color={isMuted ? 'textTertiary' : getChangeColor(changePct)}
          width={56}
        />
      )}
      {!isReordering && (
        <View style={isStacked ? styles.stackedQuote : styles.quote}>
          <View style={hasSparkline && styles.alignedPrice}>
            <PriceText
              coinId={coinId}
              priceUsd={coin?.priceUsd}
              weight="semibold"
              align="right"
              color={isStale ? 'textTertiary' : 'textPrimary'}
            />
            {isStale && (
              <AppText variant="bodySmall" color="accent" align="right">
                {t('markets.row.stale')}
              </AppText>
            )}
          </View>
          {hasBadge && <ChangeBadge changePct={changePct} isMuted={isMuted} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2 },
  taggedNames: { flexGrow: 1, gap: 2 },
  // The badge wraps under the price when a long price leaves no room beside the symbol.
  quote: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: 2,
  },
  stackedQuote: { alignItems: 'flex-end', gap: 2 },
  tagLine: { flexDirection: 'row' },
  alignedPrice: { minWidth: 92 },
});
