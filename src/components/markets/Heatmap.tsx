import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getChangePct, getCoinDirection, type ChangePeriod } from '../../domain/markets/changePeriods';
import { layOutHeatmap, type HeatmapTile } from '../../domain/markets/layOutHeatmap';
import { getHeatmapCoins } from '../../domain/markets/marketTabs';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useIsCoinStale } from '../../store/market';
import { useChangePeriod } from '../../store/market/useChangePeriod';
import { radii, spacing, useColors, withOpacity, type Colors } from '../../theme';
import { AppText, CoinLogo, Touchable } from '../common';
import { ChangePeriodControl } from './ChangePeriodControl';

/** The legend's steps on each side of 0. The last one has the strongest tint. */
const SCALE_STEPS_PCT: Record<ChangePeriod, [number, number, number]> = {
  '1h': [1, 2, 3],
  '24h': [1, 3, 6],
  '7d': [3, 8, 15],
  '30d': [5, 15, 30],
};

function getTileColor(colors: Colors, changePct: number | null, period: ChangePeriod): string {
  if (changePct === null || Math.abs(changePct) < 0.05) return colors.surfaceRaised;
  const intensity = Math.min(1, Math.abs(changePct) / SCALE_STEPS_PCT[period][2]);
  // The strongest tint still keeps a contrast of 4.5 with the primary text color.
  return withOpacity(changePct > 0 ? colors.positive : colors.negative, 0.16 + 0.42 * intensity);
}

export function Heatmap({ onCoinPress }: { onCoinPress: (coinId: string) => void }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const period = useChangePeriod();
  const marketData = useAppSelector((state) => state.marketData);
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const { tiles, height } = useMemo(
    () => layOutHeatmap(getHeatmapCoins(marketData), width),
    [marketData, width],
  );
  const steps = SCALE_STEPS_PCT[period];
  const legendChangesPct = [...steps.map((step) => -step).reverse(), 0, ...steps];

  return (
    <>
      <ChangePeriodControl />
      <View style={styles.legend} aria-hidden>
        {legendChangesPct.map((changePct) => (
          <View
            key={changePct}
            style={[styles.legendStep, { backgroundColor: getTileColor(colors, changePct, period) }]}
          >
            <AppText variant="labelSmall" allowFontScaling={false}>
              {formatSignedPercent(changePct, 0)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={{ height }}>
        {tiles.map((tile) => (
          <Tile key={tile.coin.id} tile={tile} period={period} onPress={onCoinPress} />
        ))}
      </View>
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {t('markets.heatmap.legend', { total: tiles.length, period: t(`markets.periods.${period}.phrase`) })}
      </AppText>
    </>
  );
}

type TileProps = { tile: HeatmapTile; period: ChangePeriod; onPress: (coinId: string) => void };

function Tile({ tile: { coin, ...frame }, period, onPress }: TileProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatSignedPercent, formatConvertedCompact } = useFormatters();
  const converter = useCurrencyConverter();
  const isStale = useIsCoinStale(coin.id);
  const changePct = getChangePct(coin, period, converter);
  const isNeutral = isStale || getCoinDirection(coin, period, converter) === 'neutral';
  const isLarge = Math.min(frame.width, frame.height) >= 100 && coin.symbol.length <= 7;
  const smallTileDecimals = Math.abs(changePct ?? 0) >= 100 ? 0 : 1;
  const summary = t('markets.heatmap.tile', {
    name: coin.name,
    change: formatSignedPercent(changePct),
    period: t(`markets.periods.${period}.phrase`),
    marketCap: formatConvertedCompact(coin.marketCapUsd),
  });

  return (
    <Touchable
      accessibilityLabel={isStale ? `${coin.name}, ${t('markets.row.stale')}` : summary}
      onPress={() => onPress(coin.id)}
      style={[
        styles.tile,
        frame,
        { backgroundColor: getTileColor(colors, isNeutral ? null : changePct, period) },
      ]}
      testID={`heatmap-tile-${coin.id}`}
    >
      {frame.height >= 68 && (
        <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={isLarge ? 32 : 20} />
      )}
      <AppText
        variant={isLarge ? 'heading' : 'bodySmall'}
        weight="semibold"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {coin.symbol}
      </AppText>
      <AppText
        variant={isLarge ? 'bodyMedium' : 'labelSmall'}
        color={isStale ? 'accent' : 'textPrimary'}
        allowFontScaling={false}
      >
        {isStale
          ? t('markets.heatmap.stale')
          : formatSignedPercent(changePct, isLarge ? 2 : smallTileDecimals)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 2, borderRadius: radii.badge, overflow: 'hidden' },
  legendStep: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
});
