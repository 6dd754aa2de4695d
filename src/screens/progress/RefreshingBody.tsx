import { useFocusEffect } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { Banner, ErrorState, ScreenScroll, SkeletonGroup } from '../../components/common';
import { useIsForeground, useIsOnline } from '../../store/hooks';

// Picks up other members' scores, a new day and a new week while the screen stays open.
const REFRESH_INTERVAL_MS = 60_000;

type RefreshingBodyProps<Data> = {
  query: { data?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a progress screen: it keeps `query` fresh while in view, and renders its states. */
export function RefreshingBody<Data>({ query, skeleton, children }: RefreshingBodyProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground) return;
      refetch();
      const timer = setInterval(refetch, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isForeground, isOnline, refetch]),
  );

  function renderContent() {
    if (!data && error && !isFetching)
      return <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />;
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
