import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import { Banner, ErrorState, ScreenScroll, SkeletonGroup } from '../../components/common';
import { useIsOnline } from '../../store/hooks';

type QueryBodyProps<Data> = {
  query: { data?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a progress screen, with the loading, error and offline states of `query`. */
export function QueryBody<Data>({ query, skeleton, children }: QueryBodyProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;
  const isOnline = useIsOnline();

  function renderContent() {
    if (!data && error && !isFetching)
      return <ErrorState message={translateError(error, t)} onRetry={refetch} />;
    if (!data) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    return (
      <>
        {(!isOnline || error !== undefined) && (
          <Banner
            icon={isOnline ? CloudAlert : WifiOff}
            message={isOnline ? t('progress.refreshFailed') : t('progress.offline')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {children(data)}
      </>
    );
  }

  return <ScreenScroll onRefresh={refetch}>{renderContent()}</ScreenScroll>;
}
