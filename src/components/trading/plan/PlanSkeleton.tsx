import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Skeleton, SkeletonGroup } from '../../common';
import { PLAN_CHART_HEIGHT } from './PlanChart';

export function PlanSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={PLAN_CHART_HEIGHT} />
      <Skeleton height={sizes.field} />
      <Skeleton height={120} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.lg } });
