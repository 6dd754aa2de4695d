import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCoinStale } from '../../domain/markets/marketData';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { createStyles, sizes, spacing } from '../../theme';
import {
  AppText,
  ChangeBadge,
  CoinLogo,
  getChangeColor,
  PriceText,
  Sparkline,
  Tag,
  Touchable,
  useIsNarrowLayout,
} from '../common';

type CoinListItemProps = { coinId: string; onPress: (coinId: string) => void };

export const CoinListItem = memo(function CoinListItem({ coinId, onPress }: CoinListItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCompactUsd, formatNumber, formatSignedPercent, formatUsdPrice } = useFormatters();
  // A narrow row drops the sparkline and gives its second line the width under the badge.
  const isNarrow = useIsNarrowLayout();
  const coin = useCoin(coinId);
  const isStale = useAppSelector((state) => isCoinStale(state.marketData, coinId));
  if (!coin) return null;

  const marketCap = formatCompactUsd(coin.marketCapUsd);
  const volume = formatCompactUsd(coin.volume24hUsd);
  const badge = <ChangeBadge changePct={coin.change24hPct} />;
  const summary = t('markets.row.summary', {
    name: coin.name,
    symbol: coin.symbol,
    rank: formatNumber(coin.rank),
    price: formatUsdPrice(coin.priceUsd),
    change: formatSignedPercent(coin.change24hPct),
    marketCap,
    volume,
  });

  return (
    <Touchable
      accessibilityLabel={isStale ? `${summary}, ${t('markets.row.stale')}` : summary}
      onPress={() => onPress(coinId)}
      style={styles.row}
      testID={`coin-row-${coinId}`}
    >
      <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} />
      <View style={styles.lines}>
        <View style={[styles.line, isNarrow && styles.wrappingLine]}>
          <AppText weight="semibold" numberOfLines={1} style={styles.symbol}>
            {coin.symbol}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary" numberOfLines={1} style={styles.name}>
            {coin.name !== coin.symbol && coin.name}
          </AppText>
          {!isNarrow && (
            <View style={styles.sparkline}>
              <Sparkline
                values={coin.sparkline}
                color={getChangeColor(coin.change24hPct)}
                width={42}
                height={22}
              />
            </View>
          )}
          <PriceText
            coinId={coinId}
            priceUsd={coin.priceUsd}
            weight="semibold"
            align="right"
            color={isStale ? 'textTertiary' : 'textPrimary'}
            style={!isNarrow && styles.price}
          />
          {isNarrow && badge}
        </View>
        <View style={styles.line}>
          {coin.rank !== null && <Tag label={String(coin.rank)} />}
          <AppText variant="bodySmall" color="textSecondary" style={styles.grow}>
            {marketCap}
          </AppText>
          <AppText variant="bodySmall" color={isStale ? 'accent' : 'textTertiary'}>
            {isStale ? t('markets.row.stale') : t('markets.row.volume', { volume })}
          </AppText>
        </View>
      </View>
      {!isNarrow && badge}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // With large text, the badge moves down rather than truncating the symbol.
  wrappingLine: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 2 },
  symbol: { flexShrink: 1 },
  name: { flex: 1, marginLeft: -2, marginTop: 2 },
  grow: { flex: 1 },
  sparkline: { top: 3, marginVertical: -2 },
  price: { minWidth: 82 },
}));
