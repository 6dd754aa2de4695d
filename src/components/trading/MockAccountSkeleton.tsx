import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup, SkeletonRows } from '../common';

export function MockAccountSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Card>
        <Skeleton width="30%" height={12} />
        <Skeleton width="60%" height={32} />
        <Skeleton height={32} />
      </Card>
      <Card style={styles.form}>
        <Skeleton height={sizes.touchTarget} />
        <Skeleton width="35%" height={sizes.logo} />
        <Skeleton height={sizes.field} />
        <Skeleton height={8} />
        <Skeleton height={sizes.chip} />
        <Skeleton height={sizes.button} />
      </Card>
      <SkeletonRows rowCount={2} shape="values" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  form: { gap: spacing.lg, paddingVertical: spacing.md },
});
