import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartRange, Coin } from '../../api/generated';
import { calculateChangePct } from '../../domain/changePct';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import type { RangeOpening } from '../../domain/chart/rangeOpening';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { spacing, typography } from '../../theme';
import { ScrubOverlay } from '../chart/ScrubOverlay';
import { ScrubText } from '../chart/ScrubText';
import { usePointTimeFormatter } from '../chart/usePointTimeFormatter';
import { mapScrubRange, type Scrub } from '../chart/useScrub';
import { AppText, getChangeColor, PriceText, useAmountVariant, useIsNarrowLayout } from '../common';

type PriceHeaderProps = {
  coin: Pick<Coin, 'id' | 'priceUsd'>;
  range: ChartRange;
  /** In the display currency, as are `cursorPoints`. */
  opening: RangeOpening | undefined;
  /** The price of each chart element that the crosshair can select. */
  cursorPoints: readonly ChartPoint[];
  scrub: Scrub;
};

/** The live price and its change over the range; while scrubbing, those under the crosshair. */
export function PriceHeader({ coin, range, opening, cursorPoints, scrub }: PriceHeaderProps) {
  const { t } = useTranslation();
  const { formatCurrencyPrice, formatSignedCurrencyPrice, formatSignedPercent } = useFormatters();
  const { currentRate } = useCurrencyConverter();
  // In a narrow window the absolute change does not fit beside the time.
  const isNarrow = useIsNarrowLayout();
  const formatPointTime = usePointTimeFormatter(cursorPoints);
  const currentPrice = Number(coin.priceUsd) * currentRate;
  const priceVariant = useAmountVariant(formatCurrencyPrice(currentPrice));

  function describeChange(price: number, openingPrice: number) {
    const changePct = calculateChangePct(openingPrice, price);
    const percentText = formatSignedPercent(changePct);
    const text = `${formatSignedCurrencyPrice(price - openingPrice)} (${percentText})`;
    return { text, percentText, color: getChangeColor(changePct) };
  }

  function describePeriod({ sinceMs }: RangeOpening) {
    return sinceMs === undefined
      ? t(`chart.range.${range}`)
      : t('coin.chart.since', { time: formatPointTime(sinceMs) });
  }

  function renderReadout(openingPrice: number) {
    const changes = mapScrubRange(scrub, cursorPoints, (point) => describeChange(point.value, openingPrice));
    return (
      <>
        <ScrubText
          scrub={scrub}
          variant={priceVariant}
          texts={mapScrubRange(scrub, cursorPoints, (point) => formatCurrencyPrice(point.value))}
          testID="scrub-price"
        />
        <View style={styles.readoutRow}>
          <ScrubText
            scrub={scrub}
            weight="medium"
            texts={changes.map((change) => (isNarrow ? change.percentText : change.text))}
            color={changes.map((change) => change.color)}
            style={isNarrow ? styles.narrowReadoutChange : styles.readoutChange}
          />
          <ScrubText
            scrub={scrub}
            variant="bodySmall"
            color="textSecondary"
            texts={mapScrubRange(scrub, cursorPoints, (point) => formatPointTime(point.timeMs))}
            style={styles.readoutTime}
          />
        </View>
      </>
    );
  }

  const change = opening && describeChange(currentPrice, opening.price);
  return (
    <ScrubOverlay
      readout={scrub.isScrubbing && opening && renderReadout(opening.price)}
      style={styles.header}
    >
      <PriceText
        coinId={coin.id}
        priceUsd={coin.priceUsd}
        variant={priceVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID="coin-price"
      />
      <View style={styles.changeRow}>
        {change && (
          <AppText weight="medium" color={change.color} isNumeric>
            {change.text}
          </AppText>
        )}
        {opening && <AppText color="textTertiary">{describePeriod(opening)}</AppText>}
      </View>
    </ScrubOverlay>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  changeRow: {
    minHeight: typography.bodyMedium.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  readoutRow: { flexDirection: 'row', alignItems: 'center' },
  readoutChange: { flex: 3 },
  narrowReadoutChange: { flex: 1.4 },
  readoutTime: { flex: 2, textAlign: 'right' },
});
