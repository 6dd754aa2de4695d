import { Skeleton } from '../common';

const PARAGRAPH_LINE_WIDTHS = ['100%', '94%', '98%', '90%', '96%', '55%'] as const;

export function ArticleSkeleton() {
  return (
    <>
      <Skeleton height={24} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="40%" height={10} />
      <Skeleton height={190} />
      {PARAGRAPH_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={12} />
      ))}
    </>
  );
}
