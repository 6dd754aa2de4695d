import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../common';
import { ORDER_CHART_HEIGHT } from './OrderChart';

export function MockAccountSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Card>
        <Skeleton width="30%" height={12} />
        <Skeleton width="55%" height={22} />
        <Skeleton width="45%" height={12} />
      </Card>
      <Skeleton width="85%" height={16} />
      <Skeleton width="35%" height={sizes.logo} />
      <Skeleton height={ORDER_CHART_HEIGHT} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={sizes.field} />
      <Skeleton height={sizes.chip} />
      <Skeleton height={sizes.listRow} />
      <Skeleton height={sizes.button} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
});
