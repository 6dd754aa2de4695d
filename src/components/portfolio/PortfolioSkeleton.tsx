import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import { Card, Divider, Skeleton, SkeletonFigures, SkeletonHeadline, SkeletonRows } from '../common';
import { CHART_HEIGHT } from './HistoryPlaceholder';

const DONUT_SIZE = 64;
const LEGEND_ITEM_COUNT = 4;

/** The shape of `PortfolioOverview`. Put it in a `SkeletonGroup`. */
export function PortfolioSkeleton() {
  return (
    <>
      <View style={styles.performance}>
        <SkeletonHeadline />
        <Skeleton height={CHART_HEIGHT} />
        <Skeleton height={sizes.touchTarget} radius={radii.control} />
      </View>
      <Card>
        <SkeletonFigures />
        <Divider />
        <View style={styles.row}>
          <Skeleton width={DONUT_SIZE} height={DONUT_SIZE} radius={radii.pill} />
          <View style={styles.legend}>
            {Array.from({ length: LEGEND_ITEM_COUNT }, (_, index) => (
              <Skeleton key={index} width="45%" height={12} />
            ))}
          </View>
        </View>
      </Card>
      <View style={[styles.row, styles.tabs]}>
        <Skeleton width={64} height={14} />
        <Skeleton width={88} height={14} />
      </View>
      <SkeletonRows rowCount={4} shape="values" />
    </>
  );
}

const styles = StyleSheet.create({
  performance: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  tabs: { paddingTop: spacing.sm },
});
