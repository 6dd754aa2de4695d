import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartRange, Coin } from '../../api/generated';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, typography } from '../../theme';
import { ScrubOverlay } from '../chart/ScrubOverlay';
import { ScrubText } from '../chart/ScrubText';
import { usePointTimeFormatter } from '../chart/usePointTimeFormatter';
import type { Scrub } from '../chart/useScrub';
import { AppText, getChangeColor, PriceText } from '../common';

const RANGE_DAY_COUNTS = { '1D': 1, '7D': 7, '1M': 30, '1Y': 365 };
// History that covers less of the range is labelled with its real start.
const MIN_RANGE_COVERAGE = 0.9;

type PriceHeaderProps = {
  coin: Pick<Coin, 'id' | 'priceUsd' | 'updatedAt'>;
  range: ChartRange;
  /** The first price of the range, which changes are measured from. */
  openingPoint: ChartPoint | undefined;
  /** The price of each chart element that the cursor can select. */
  cursorPoints: readonly ChartPoint[];
  scrub: Scrub;
};

/** The live price and its change over the range; while scrubbing, those under the cursor. */
export function PriceHeader({ coin, range, openingPoint, cursorPoints, scrub }: PriceHeaderProps) {
  const { t } = useTranslation();
  const { formatUsdPrice, formatSignedUsdPrice, formatSignedPercent, formatDateTime } = useFormatters();
  const formatPointTime = usePointTimeFormatter(cursorPoints);

  function describeChange(price: number, opening: ChartPoint) {
    const changePct = (price / opening.value - 1) * 100;
    const text = `${formatSignedUsdPrice(price - opening.value)} (${formatSignedPercent(changePct)})`;
    return { text, color: getChangeColor(changePct) };
  }

  function describePeriod(opening: ChartPoint) {
    const coverage =
      (Date.parse(coin.updatedAt) - opening.timeMs) / (RANGE_DAY_COUNTS[range] * millisecondsInDay);
    return coverage >= MIN_RANGE_COVERAGE
      ? t(`chart.range.${range}`)
      : t('coin.chart.since', { time: formatDateTime(opening.timeMs) });
  }

  function renderReadout(opening: ChartPoint) {
    const { activeIndex } = scrub;
    const changes = cursorPoints.map((point) => describeChange(point.value, opening));
    return (
      <>
        <ScrubText
          activeIndex={activeIndex}
          variant="display"
          texts={cursorPoints.map((point) => formatUsdPrice(point.value))}
          testID="scrub-price"
        />
        <View style={styles.readoutRow}>
          <ScrubText
            activeIndex={activeIndex}
            weight="medium"
            texts={changes.map((change) => change.text)}
            color={changes.map((change) => change.color)}
            style={styles.readoutChange}
          />
          <ScrubText
            activeIndex={activeIndex}
            variant="bodySmall"
            color="textSecondary"
            texts={cursorPoints.map((point) => formatPointTime(point.timeMs))}
            style={styles.readoutTime}
          />
        </View>
      </>
    );
  }

  const change = openingPoint && describeChange(Number(coin.priceUsd), openingPoint);
  return (
    <ScrubOverlay
      readout={scrub.isScrubbing && openingPoint && renderReadout(openingPoint)}
      style={styles.header}
    >
      <PriceText coinId={coin.id} priceUsd={coin.priceUsd} variant="display" testID="coin-price" />
      <View style={styles.changeRow}>
        {change && (
          <AppText weight="medium" color={change.color} isNumeric>
            {change.text}
          </AppText>
        )}
        {openingPoint && <AppText color="textTertiary">{describePeriod(openingPoint)}</AppText>}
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
  readoutTime: { flex: 2, textAlign: 'right' },
});
