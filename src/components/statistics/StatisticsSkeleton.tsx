import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Skeleton } from '../common';

const CHART_HEIGHT = 130;
const FIGURE_COUNT = 9;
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
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <View key={index} style={styles.figure}>
            <Skeleton width="65%" height={10} />
            <Skeleton width="50%" height={14} />
          </View>
        ))}
      </Card>
      <Skeleton width="25%" height={16} />
      <Skeleton height={CALENDAR_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: spacing.xl },
  figure: { width: '33.33%', gap: spacing.sm },
});
