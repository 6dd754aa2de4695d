import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonRows } from '../common';

/** Put it in a `SkeletonGroup`. */
export function LeaderboardSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width={82} height={82} radius={radii.pill} />
        <Skeleton width="40%" height={22} />
        <Skeleton width="70%" height={12} />
      </View>
      <SkeletonRows rowCount={7} shape="value" />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md },
});
