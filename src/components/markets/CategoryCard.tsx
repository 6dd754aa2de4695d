import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../api/generated';
import { summarizeCategory } from '../../domain/markets/categories';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useChangePeriod } from '../../store/market/useChangePeriod';
import { spacing } from '../../theme';
import { AppText, Card, ChangeBadge, CoinLogo, IconTile, useIsNarrowLayout } from '../common';
import { CATEGORY_STYLES } from './categoryStyles';

const PREVIEW_COIN_COUNT = 4;
// Below this width, the icon leaves too little room for a long word of the name.
const MIN_ICON_WINDOW_WIDTH = 290;

/** With `onPress`, it also previews the largest coins. */
export function CategoryCard({ category, onPress }: { category: Category; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatConvertedCompact, formatSignedPercent } = useFormatters();
  const hasIcon = !useIsNarrowLayout(MIN_ICON_WINDOW_WIDTH);
  const period = useChangePeriod();
  const converter = useCurrencyConverter();
  const marketData = useAppSelector((state) => state.marketData);
  const { coins, marketCapUsd, changePct } = summarizeCategory(marketData, category, period, converter);
  const name = t(`markets.categories.${category.id}.name`);
  const explanation = t(`markets.categories.${category.id}.explanation`);
  const marketCap = formatConvertedCompact(marketCapUsd);
  const coinCount = t('markets.category.coinCount', { count: coins.length });
  const summary = t('markets.heatmap.tile', {
    name,
    marketCap,
    change: formatSignedPercent(changePct),
    period: t(`markets.periods.${period}.phrase`),
  });
  const pressProps = onPress
    ? { onPress, accessibilityLabel: `${summary}, ${coinCount}. ${explanation}` }
    : {};

  return (
    <Card {...pressProps} style={styles.card} testID={`category-${category.id}`}>
      <View style={styles.line}>
        {hasIcon && <IconTile {...CATEGORY_STYLES[category.id]} />}
        <View style={styles.fill}>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('markets.category.marketCap', { marketCap })}
          </AppText>
        </View>
        <ChangeBadge changePct={changePct} />
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {explanation}
      </AppText>
      {onPress && (
        <View style={styles.coins}>
          {coins.slice(0, PREVIEW_COIN_COUNT).map((coin) => (
            <CoinLogo key={coin.id} symbol={coin.symbol} imageUrl={coin.logoUrl} size={20} />
          ))}
          <AppText variant="bodySmall" color="textTertiary" style={styles.count}>
            {coinCount}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  coins: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { marginLeft: spacing.xs },
});
