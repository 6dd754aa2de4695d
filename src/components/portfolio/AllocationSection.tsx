import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateAllocation } from '../../domain/portfolio/allocation';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/useServices';
import { radii, SERIES_COLOR_NAMES, spacing, useColors } from '../../theme';
import { AppText, Divider, useIsNarrowLayout } from '../common';
import { AllocationDonut } from './AllocationDonut';
import { usePrivateFormatters } from './usePrivateFormatters';
import type { HoldingWithCoin } from './useValuedHoldings';

/** The donut and its legend, under a divider. Renders nothing while no holding has a value. */
export function AllocationSection({ holdings }: { holdings: HoldingWithCoin[] }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatCompactCurrency } = usePrivateFormatters();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowLayout();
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

  function selectSlice(index: number | null) {
    haptics.trigger('selection');
    setSelection(index === null ? undefined : slices[index]);
  }

  return (
    <>
      <Divider />
      <View style={styles.section} testID="allocation-section">
        <AllocationDonut
          slices={slices}
          selectedIndex={selectedSlice ? slices.indexOf(selectedSlice) : null}
          onSelect={selectSlice}
          accessibilityLabel={t('portfolio.allocation.summary', {
            shares: slices.map(({ label, share }) => `${label} ${share}`).join(', '),
          })}
        />
        <View style={styles.legend}>
          {slices.map((slice) => (
            <View key={slice.coinId} accessible style={[styles.legendItem, isNarrow && styles.fullWidthItem]}>
              <View style={[styles.swatch, { backgroundColor: slice.color }]} />
              <AppText
                variant="bodySmall"
                weight="medium"
                color={selectedSlice && slice !== selectedSlice ? 'textTertiary' : 'textPrimary'}
                numberOfLines={1}
                style={styles.label}
              >
                {slice.label}
              </AppText>
              <AppText
                variant="bodySmall"
                color={slice === selectedSlice ? 'textPrimary' : 'textSecondary'}
                isNumeric
              >
                {slice === selectedSlice ? formatCompactCurrency(slice.value) : slice.share}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  legendItem: { width: '45%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  fullWidthItem: { width: '100%' },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flex: 1 },
});
