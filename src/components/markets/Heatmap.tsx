import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layOutHeatmap, type HeatmapTile } from '../../domain/markets/layOutHeatmap';
import { getTabCoins } from '../../domain/markets/marketTabs';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing, useColors, withOpacity, type Colors } from '../../theme';
import { AppText, CoinLogo, getChangeColor, Touchable } from '../common';

const FULL_INTENSITY_CHANGE_PCT = 6;
const LEGEND_CHANGES_PCT = [-6, -3, -1, 0, 1, 3, 6];

function getTileColor(colors: Colors, changePct: number | null): string {
  const color = getChangeColor(changePct, 1);
  if (color === 'textSecondary') return colors.surfaceRaised;
  // The strongest tint still keeps a contrast of 4.5 with the primary text color.
  return withOpacity(
    colors[color],
    0.16 + 0.42 * Math.min(1, Math.abs(changePct ?? 0) / FULL_INTENSITY_CHANGE_PCT),
  );
}

export function Heatmap({ onCoinPress }: { onCoinPress: (coinId: string) => void }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const marketData = useAppSelector((state) => state.marketData);
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const { tiles, height } = useMemo(
    () => layOutHeatmap(getTabCoins(marketData, 'heatmap'), width),
    [marketData, width],
  );

  return (
    <View style={styles.heatmap}>
      <View style={styles.legend} aria-hidden>
        {LEGEND_CHANGES_PCT.map((changePct) => (
          <View
            key={changePct}
            style={[styles.legendStep, { backgroundColor: getTileColor(colors, changePct) }]}
          >
            <AppText variant="labelSmall" allowFontScaling={false}>
              {formatSignedPercent(changePct, 0)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={{ height }}>
        {tiles.map((tile) => (
          <Tile key={tile.coin.id} tile={tile} onPress={onCoinPress} />
        ))}
      </View>
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {t('markets.heatmap.legend', { total: tiles.length })}
      </AppText>
    </View>
  );
}

function Tile({
  tile: { coin, ...frame },
  onPress,
}: {
  tile: HeatmapTile;
  onPress: (coinId: string) => void;
}) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatSignedPercent, formatCompactUsd } = useFormatters();
  const isLarge = Math.min(frame.width, frame.height) >= 100;
  return (
    <Touchable
      accessibilityLabel={t('markets.heatmap.tile', {
        name: coin.name,
        change: formatSignedPercent(coin.change24hPct),
        marketCap: formatCompactUsd(coin.marketCapUsd),
      })}
      onPress={() => onPress(coin.id)}
      style={[styles.tile, frame, { backgroundColor: getTileColor(colors, coin.change24hPct) }]}
    >
      {frame.height >= 76 && (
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
      {frame.width >= 44 && frame.height >= 34 && (
        <AppText variant={isLarge ? 'bodyMedium' : 'labelSmall'} allowFontScaling={false}>
          {formatSignedPercent(coin.change24hPct, isLarge ? 2 : 1)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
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
