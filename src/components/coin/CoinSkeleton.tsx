import { radii, sizes } from '../../theme';
import { Skeleton, SkeletonGroup } from '../common';

export function CoinSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="55%" height={34} radius={radii.badge} />
      <Skeleton width="40%" height={14} radius={radii.badge} />
      <Skeleton height={256} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={sizes.listRow} />
    </SkeletonGroup>
  );
}

export function StatisticsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.listRow} />
      <Skeleton width="35%" height={18} radius={radii.badge} />
      <Skeleton height={6 * sizes.touchTarget} />
    </SkeletonGroup>
  );
}
