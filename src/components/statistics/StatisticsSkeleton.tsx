import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Skeleton, SkeletonFigures } from '../common';

const CHART_HEIGHT = 130;
const CALENDAR_HEIGHT = 140;

/** Put it in a `SkeletonGroup`. */
export function StatisticsSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="65%" height={12} />
        <Skeleton height={CHART_HEIGHT} />
        <Skeleton width="85%" height={10} />
      </Card>
      <Card style={styles.figures}>
        <SkeletonFigures />
        <SkeletonFigures />
        <SkeletonFigures />
      </Card>
      <Skeleton width="25%" height={16} />
      <Skeleton height={CALENDAR_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.lg },
});
