import { memo, useContext, useMemo } from 'react';
import { Text, View, type StyleProp, type TextStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { useIsCoinStale, type MarketCoin } from '../../store/market';
import { createStyles, fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme';
import { Touchable } from '../common';
import { usePriceFlash } from '../common/usePriceFlash';
import { CoinRowLogo, CoinRowSparkline } from './CoinRowGraphics';
import { AreFiguresDeferredContext, useIsChangeDeferred } from './rowDeferral';
import { BLANK_FIGURES, type CoinRowFormatter } from './useCoinRowFormatter';

const SPARKLINE_COLORS = { rising: 'positive', falling: 'negative', neutral: 'textTertiary' } as const;

export const COLUMN_GAP = spacing.sm;

/**
 * `columns` centers the sparkline between two columns of text. `lines` moves it into the first line, which leaves
 * the second line room for long figures. `narrow` is `lines` without a sparkline. `stacked` is `narrow` with the
 * change badge below the price.
 */
export type CoinRowLayout = 'columns' | 'lines' | 'narrow' | 'stacked';

type CoinListItemProps = {
  coinId: string;
  formatRow: CoinRowFormatter;
  layout: CoinRowLayout;
  onPress: (coinId: string) => void;
};

/** A row that enters the screen during a fast fling shows only its name and rank, until the fling slows. */
export function CoinListItem(props: CoinListItemProps) {
  const isBlank = useIsChangeDeferred(props.coinId, useContext(AreFiguresDeferredContext));
  return <CoinRow {...props} isBlank={isBlank} />;
}

/** It renders for every row that scrolls into view, so it uses plain `Text` with precomputed styles and few views. */
const CoinRow = memo(function CoinRow({
  coinId,
  formatRow,
  layout,
  onPress,
  isBlank,
}: CoinListItemProps & { isBlank: boolean }) {
  const styles = useStyles();
  const coin = useAppSelector(({ marketData }) => marketData.coinsById[coinId]);
  const isStale = useIsCoinStale(coinId);
  if (!coin) return null;

  const row = isBlank ? { ...BLANK_FIGURES, summary: coin.name } : formatRow(coin);
  const title = (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      style={[styles.name, layout !== 'columns' && styles.fill]}
    >
      <Text style={styles.symbol}>{coin.symbol}</Text>
      {coin.name === coin.symbol ? '' : ` ${coin.name}`}
    </Text>
  );
  const rank = coin.rank !== null && (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.rank}>
      {coin.rank}
    </Text>
  );
  const marketCap = <Figure text={row.marketCap} style={styles.marketCap} />;
  const sparkline = (
    <CoinRowSparkline
      values={row.sparkline}
      color={SPARKLINE_COLORS[isStale ? 'neutral' : row.sparklineDirection]}
      width={42}
      height={layout === 'columns' ? 24 : 20}
    />
  );
  const isAligned = layout === 'columns' || layout === 'lines';
  const price = <RowPrice coin={coin} text={row.price} isStale={isStale} hasMinWidth={isAligned} />;
  const volume = (
    <Figure
      text={isStale ? row.staleLabel : row.volume}
      style={isStale ? styles.staleLabel : styles.volume}
    />
  );
  const badge = <Figure text={row.change} style={styles[isStale ? 'neutral' : row.direction]} />;

  return (
    <Touchable
      accessibilityLabel={isStale ? `${row.summary}, ${row.staleLabel}` : row.summary}
      onPress={() => onPress(coinId)}
      style={styles.row}
      testID={`coin-row-${coinId}`}
    >
      <CoinRowLogo symbol={coin.symbol} logoUrl={coin.logoUrl} />
      {layout !== 'columns' ? (
        <View style={styles.coinColumn}>
          <View style={styles.titleLine}>
            {title}
            {layout === 'lines' && sparkline}
            {price}
          </View>
          {layout === 'stacked' ? (
            <View style={styles.badgeLine}>
              <View style={styles.stackedDetails}>
                <View style={styles.detailLine}>
                  {rank}
                  {marketCap}
                </View>
                <View style={styles.stackedVolume}>{volume}</View>
              </View>
              {badge}
            </View>
          ) : (
            <View style={styles.detailLine}>
              {rank}
              {marketCap}
              {volume}
            </View>
          )}
        </View>
      ) : (
        <>
          <View style={styles.coinColumn}>
            {title}
            <View style={styles.detailLine}>
              {rank}
              {marketCap}
            </View>
          </View>
          {sparkline}
          <View style={styles.priceColumn}>
            {price}
            {volume}
          </View>
        </>
      )}
      {layout !== 'stacked' && badge}
    </Touchable>
  );
});

/** Memoized, so that a blank row is recycled without rendering its figures. */
const Figure = memo(function Figure({ text, style }: { text: string; style: StyleProp<TextStyle> }) {
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={style}>
      {text}
    </Text>
  );
});

type RowPriceProps = { coin: MarketCoin; text: string; isStale: boolean; hasMinWidth: boolean };

/** A component of its own, so that a flash renders only this text. */
function RowPrice({ coin, text, isStale, hasMinWidth }: RowPriceProps) {
  const styles = useStyles();
  const flashColor = usePriceFlash(coin.id, Number(coin.priceUsd));
  const colorStyle = styles[isStale ? 'stalePrice' : (flashColor ?? 'price')];
  const style = useMemo(
    () => [colorStyle, hasMinWidth && styles.alignedPrice],
    [colorStyle, hasMinWidth, styles],
  );
  return <Figure text={text} style={style} />;
}

const useStyles = createStyles((colors) => {
  const figure = { fontFamily: fontFamilies.semibold, fontVariant: ['tabular-nums' as const] };
  const price = { ...typography.bodyMedium, ...figure, textAlign: 'right' } as const;
  const volume = { ...typography.bodySmall, textAlign: 'right', marginLeft: 'auto' } as const;
  const badge = {
    ...typography.bodySmall,
    ...figure,
    minWidth: sizes.changeBadgeWidth,
    overflow: 'hidden',
    paddingHorizontal: 2,
    paddingVertical: (sizes.changeBadgeHeight - typography.bodySmall.lineHeight) / 2,
    borderRadius: radii.badge,
    textAlign: 'center',
  } as const;
  return {
    row: {
      minHeight: 59,
      flexDirection: 'row',
      alignItems: 'center',
      gap: COLUMN_GAP,
      marginHorizontal: spacing.screen,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    fill: { flex: 1 },
    coinColumn: { flex: 1, gap: 1 },
    priceColumn: { gap: 2 },
    // Keeps the sparklines in one column, except beside an unusually long price.
    alignedPrice: { minWidth: 94 },
    titleLine: { flexDirection: 'row', gap: 6 },
    detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
    badgeLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: COLUMN_GAP,
    },
    stackedVolume: { alignSelf: 'flex-start' },
    stackedDetails: { flexShrink: 1 },
    symbol: { ...typography.bodyMedium, fontFamily: fontFamilies.semibold, color: colors.textPrimary },
    name: {
      ...typography.bodySmall,
      lineHeight: typography.bodyMedium.lineHeight,
      color: colors.textTertiary,
    },
    rank: {
      ...typography.labelSmall,
      overflow: 'hidden',
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: 4,
      color: colors.textSecondary,
      backgroundColor: colors.surfaceRaised,
    },
    marketCap: { ...typography.bodySmall, color: colors.textSecondary },
    volume: { ...volume, color: colors.textTertiary },
    staleLabel: { ...volume, color: colors.accentText },
    price: { ...price, color: colors.textPrimary },
    stalePrice: { ...price, color: colors.textTertiary },
    positive: { ...price, color: colors.positiveText },
    negative: { ...price, color: colors.negativeText },
    rising: { ...badge, color: colors.textOnFill, backgroundColor: colors.positive },
    falling: { ...badge, color: colors.textOnFill, backgroundColor: colors.negative },
    neutral: { ...badge, color: colors.textSecondary, backgroundColor: colors.surfaceRaised },
  };
});
