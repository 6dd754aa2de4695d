import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme';
import { Card, Skeleton, SkeletonHeadline } from '../common';
import { POSITION_CHART_HEIGHT } from './PositionChart';

/** The shape of a position's result, chart and exit plan. Put it in a `SkeletonGroup`. */
export function PositionSkeleton() {
  return (
    <>
      <SkeletonHeadline />
      <Skeleton height={POSITION_CHART_HEIGHT} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <Skeleton width={84} height={16} />
      <Card>
        <View style={styles.levels}>
          <Skeleton width="25%" height={32} radius={radii.badge} />
          <Skeleton width="25%" height={32} radius={radii.badge} />
        </View>
        <Skeleton height={6} />
        <Skeleton width="70%" height={12} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', justifyContent: 'space-between' },
});
