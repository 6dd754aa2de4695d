import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import type { PagedList } from '../../store/api/usePagedList';
import { ErrorState } from './ErrorState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

/** The footer of a paged list: placeholder rows while a page loads, and Retry when one fails. */
export function PageStatus({ list }: { list: PagedList<unknown> }) {
  const { t } = useTranslation();
  if (list.pageError)
    return <ErrorState message={translateError(list.pageError, t)} onRetry={list.retry} isCompact />;
  if (!list.isLoadingPage) return null;
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={list.items ? 2 : 6} shape="value" />
    </SkeletonGroup>
  );
}
