import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonRows } from '../common';

/** Put it in a `SkeletonGroup`. */
export function ProgressSkeleton() {
  return (
    <>
      <Card>
        <View style={styles.league}>
          <Skeleton width={60} height={60} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
        <Skeleton width="25%" height={12} />
        <Skeleton height={8} />
      </Card>
      <Card>
        <Skeleton height={34} />
      </Card>
      <Skeleton width="35%" height={16} />
      <Card variant="list">
        <SkeletonRows rowCount={3} shape="value" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  league: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
