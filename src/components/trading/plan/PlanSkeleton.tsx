import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../../theme';
import { Card, Skeleton, SkeletonFigures } from '../../common';
import { PLAN_CHART_HEIGHT } from './PlanChart';
import { EXIT_LEVELS } from './usePlanLines';

/** The shape of a plan's chart, fields and outcome. Put it in a `SkeletonGroup`. */
export function PlanSkeleton() {
  return (
    <>
      <Skeleton height={PLAN_CHART_HEIGHT} />
      <View style={styles.row}>
        {EXIT_LEVELS.map(({ level }) => (
          <View key={level} style={styles.cell}>
            <Skeleton width="40%" height={12} />
            <Skeleton height={sizes.field} radius={radii.control} />
          </View>
        ))}
      </View>
      <Skeleton width="65%" height={12} />
      <Card>
        <SkeletonFigures />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, gap: spacing.sm },
});
