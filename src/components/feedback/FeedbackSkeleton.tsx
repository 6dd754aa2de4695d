import { Card, Skeleton, SkeletonGroup } from '../common';

const CARD_COUNT = 4;

export function FeedbackSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" height={16} />
          <Skeleton height={12} />
          <Skeleton height={12} />
          <Skeleton width="70%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
