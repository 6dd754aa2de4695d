import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './Skeleton';

type QueryPlaceholderProps = {
  query: { error?: unknown; isFetching?: boolean; refetch: () => unknown };
  skeleton: ReactNode;
};

/** Replaces content that has no data yet: the error of `query` with Retry, or else `skeleton`. */
export function QueryPlaceholder({ query: { error, isFetching, refetch }, skeleton }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  if (error && !isFetching) return <ErrorState message={translateError(error, t)} onRetry={refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
