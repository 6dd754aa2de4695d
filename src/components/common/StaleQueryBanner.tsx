import { useTranslation } from 'react-i18next';
import { showErrorToast } from './showErrorToast';
import { StaleBanner, type StaleBannerProps } from './StaleBanner';

type StaleQueryBannerProps = Pick<StaleBannerProps, 'subject' | 'style'> & {
  query: {
    error?: unknown;
    isFetchNextPageError?: boolean;
    fulfilledTimeStamp?: number;
    refetch: () => PromiseLike<{ error?: unknown }>;
  };
};

/** Shows while the cached result of `query` is on screen offline, or after its refresh has failed. */
export function StaleQueryBanner({ query, ...bannerProps }: StaleQueryBannerProps) {
  const { t } = useTranslation();
  if (query.fulfilledTimeStamp === undefined) return null;

  async function retryQuery() {
    const { error } = await query.refetch();
    if (error) showErrorToast(error, t);
  }

  return (
    <StaleBanner
      {...bannerProps}
      onlineReason={query.error && !query.isFetchNextPageError ? 'failed' : null}
      updatedAt={query.fulfilledTimeStamp}
      onRetry={retryQuery}
    />
  );
}
