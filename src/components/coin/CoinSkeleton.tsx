import { radii, sizes } from '../../theme';
import { Skeleton, SkeletonGroup } from '../common';
import { useChartHeight } from './useChartHeight';

export function CoinSkeleton() {
  const chartHeight = useChartHeight();
  return (
    <>
      <Skeleton width="55%" height={34} radius={radii.badge} />
      <Skeleton width="40%" height={14} radius={radii.badge} />
      <Skeleton height={chartHeight} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={sizes.listRow} />
    </>
  );
}

export function ChangeSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.listRow} />
    </SkeletonGroup>
  );
}

export function StatisticsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.listRow} />
      <Skeleton height={6 * sizes.touchTarget} />
    </SkeletonGroup>
  );
}
