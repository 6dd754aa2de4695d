import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import { ErrorState, ScreenScroll, SkeletonGroup, StaleQueryBanner } from '../../components/common';

type QueryBodyProps<Data> = {
  query: ComponentProps<typeof StaleQueryBanner>['query'] & { data?: Data; isFetching: boolean };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a progress screen, with the loading, error and offline states of `query`. */
export function QueryBody<Data>({ query, skeleton, children }: QueryBodyProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;

  function renderContent() {
    if (!data && error && !isFetching)
      return <ErrorState message={translateError(error, t)} onRetry={refetch} />;
    if (!data) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    return (
      <>
        <StaleQueryBanner subject="data" query={query} />
        {children(data)}
      </>
    );
  }

  return <ScreenScroll onRefresh={refetch}>{renderContent()}</ScreenScroll>;
}
