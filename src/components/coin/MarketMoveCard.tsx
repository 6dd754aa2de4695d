import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartRange, Coin, NewsItem } from '../../api/generated';
import { RANGE_DAY_COUNTS } from '../../domain/chart/rangeOpening';
import { areTimesClose } from '../../domain/coin/coinFigures';
import { compareWithMarket } from '../../domain/coin/compareWithMarket';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetMarketMoveQuery } from '../../store/api/coinApi';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { radii, spacing, useColors } from '../../theme';
import { AppText, Card, Divider, getChangeColor, SignedText, Skeleton, SkeletonGroup } from '../common';
import { ClusterHeadline } from './ClusterHeadline';
import { useHistoryPolling } from './useHistoryPolling';

const BAR_HEIGHT = 6;
// With a comparison and a headline of two lines.
const TYPICAL_CARD_HEIGHT = 181;

type MoveRow = { label: string; changePct: number };

/** Three columns, so that the bars start and end at the same x in both rows. */
function MoveBars({ rows }: { rows: MoveRow[] }) {
  const colors = useColors();
  const { formatSignedPercent } = useFormatters();
  const maxMagnitude = Math.max(...rows.map((row) => Math.abs(row.changePct)));
  const summary = rows.map(({ label, changePct }) => `${label} ${formatSignedPercent(changePct)}`).join(', ');
  return (
    <View accessible accessibilityLabel={summary} style={styles.bars}>
      <View style={styles.labels}>
        {rows.map(({ label }, index) => (
          <AppText key={index} variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.tracks}>
        {rows.map(({ changePct }, index) => (
          <View key={index} style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(Math.abs(changePct) / maxMagnitude || 0) * 100}%`,
                  backgroundColor: colors[getChangeColor(changePct)],
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.values}>
        {rows.map(({ changePct }, index) => (
          <SignedText key={index} value={changePct} variant="bodySmall" weight="semibold" align="right">
            {formatSignedPercent(changePct)}
          </SignedText>
        ))}
      </View>
    </View>
  );
}

type MarketMoveCardProps = {
  coin: Pick<Coin, 'symbol' | 'updatedAt'>;
  range: ChartRange;
  /** Over the whole of `range`, in the display currency. */
  changePct: number | undefined;
  topCluster: NewsItem | undefined;
};

/** The coin's change beside the market's, when both are known for the same time, and the range's top cluster. */
export function MarketMoveCard({ coin, range, changePct, topCluster }: MarketMoveCardProps) {
  const { t } = useTranslation();
  const converter = useCurrencyConverter();
  const query = useGetMarketMoveQuery(range);
  useHistoryPolling(query);
  const move = query.currentData;

  function renderComparison() {
    if (!move || move.changePct === null || changePct === undefined) return null;
    if (!areTimesClose(move.quotedAt, coin.updatedAt)) return null;
    const marketChangePct = converter.convertChangePct(move.changePct, RANGE_DAY_COUNTS[range]);
    // The breadth is counted in USD. It is ignored when the currency's own move reverses the market's direction.
    const breadth =
      marketChangePct * move.changePct > 0 ? move : { ...move, risingCount: 0, fallingCount: 0 };
    const comparison = compareWithMarket(changePct, { ...breadth, changePct: marketChangePct });
    const isToday = range === '1D' && (comparison === 'mostRose' || comparison === 'mostFell');
    return (
      <>
        <AppText weight="semibold" role="heading">
          {isToday
            ? t(`coin.market.${comparison}Today`)
            : t(`coin.market.${comparison}`, { symbol: coin.symbol })}
        </AppText>
        <MoveBars
          rows={[
            { label: coin.symbol, changePct },
            { label: t('coin.market.market'), changePct: marketChangePct },
          ]}
        />
      </>
    );
  }

  if (!move && query.isFetching && !query.isError) {
    return (
      <SkeletonGroup>
        <Skeleton height={TYPICAL_CARD_HEIGHT} />
      </SkeletonGroup>
    );
  }
  const comparison = renderComparison();
  if (!comparison && !topCluster) return null;
  return (
    <Card style={styles.card} testID="market-move-card">
      {comparison}
      {comparison && topCluster && <Divider />}
      {topCluster && <ClusterHeadline cluster={topCluster} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md + 2 },
  bars: { flexDirection: 'row', gap: spacing.md },
  labels: { maxWidth: '30%', gap: spacing.sm },
  tracks: { flex: 1, gap: spacing.sm },
  track: { flex: 1, justifyContent: 'center' },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  values: { gap: spacing.sm },
});
