import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/useServices';
import { calculateAllocation } from '../../domain/portfolio/allocation';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, SERIES_COLOR_NAMES, spacing, useColors } from '../../theme';
import { AppText, Card, useIsNarrowLayout } from '../common';
import { AllocationDonut } from './AllocationDonut';
import { usePrivateFormatters } from './usePrivateFormatters';
import type { HoldingWithCoin } from './useValuedHoldings';

export function AllocationCard({ holdings }: { holdings: HoldingWithCoin[] }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { formatCompactUsd, formatUsdAmount } = usePrivateFormatters();
  const formatSliceValue = useIsNarrowLayout() ? formatCompactUsd : formatUsdAmount;
  const { haptics } = useServices();
  // By coin rather than by index, because a price change can reorder the slices.
  const [selection, setSelection] = useState<{ coinId: string | null }>();

  const slices = calculateAllocation(holdings).map((slice, index) => ({
    ...slice,
    label:
      holdings.find(({ coinId }) => coinId === slice.coinId)?.coin?.symbol ?? t('portfolio.allocation.other'),
    share: formatPercent(slice.sharePct, 1),
    color: colors[(slice.coinId && SERIES_COLOR_NAMES[index]) || 'textTertiary'],
  }));
  if (slices.length === 0) return null;
  const selectedSlice = slices.find(({ coinId }) => coinId === selection?.coinId);
  const coinCount = holdings.filter(({ valueUsd }) => valueUsd?.gt('0')).length;

  function selectSlice(index: number | null) {
    haptics.trigger('selection');
    setSelection(index === null ? undefined : slices[index]);
  }

  return (
    <Card style={styles.card} testID="allocation-card">
      <AllocationDonut
        slices={slices}
        selectedIndex={selectedSlice ? slices.indexOf(selectedSlice) : null}
        onSelect={selectSlice}
        accessibilityLabel={t('portfolio.allocation.summary', {
          shares: slices.map(({ label, share }) => `${label} ${share}`).join(', '),
        })}
      >
        <AppText variant="heading" isNumeric maxFontSizeMultiplier={1.15}>
          {selectedSlice?.share ?? formatNumber(coinCount)}
        </AppText>
        <AppText variant="labelSmall" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {selectedSlice?.label ?? t('portfolio.allocation.coins', { count: coinCount })}
        </AppText>
      </AllocationDonut>
      <View style={styles.legend}>
        {slices.map((slice) => (
          <View key={slice.coinId} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: slice.color }]} />
            <View style={styles.texts}>
              <AppText
                weight="medium"
                color={selectedSlice && slice !== selectedSlice ? 'textTertiary' : 'textPrimary'}
                numberOfLines={1}
                style={styles.label}
              >
                {slice.label}
              </AppText>
              <AppText
                color={slice === selectedSlice ? 'textPrimary' : 'textSecondary'}
                align="right"
                isNumeric
                style={styles.value}
              >
                {slice === selectedSlice ? formatSliceValue(slice.valueUsd) : slice.share}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  legend: { flex: 1, gap: spacing.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
