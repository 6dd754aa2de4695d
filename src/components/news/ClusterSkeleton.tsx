import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../common';
import { THUMBNAIL_SIZE } from './ClusterRow';

type ClusterSkeletonProps = { rowCount: number; hasLeadCard?: boolean };

export function ClusterSkeleton(props: ClusterSkeletonProps) {
  return (
    <SkeletonGroup>
      <ClusterSkeletonRows {...props} />
    </SkeletonGroup>
  );
}

export function ClusterSkeletonRows({ rowCount, hasLeadCard = false }: ClusterSkeletonProps) {
  return (
    <>
      {hasLeadCard && (
        <View style={styles.lead}>
          <Skeleton height={260} />
        </View>
      )}
      {Array.from({ length: rowCount }, (_value, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="45%" height={10} />
            <Skeleton height={14} />
            <Skeleton width="70%" height={14} />
            <Skeleton width={104} height={22} radius={radii.badge} />
          </View>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.control} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  lead: { marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
