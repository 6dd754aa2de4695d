import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordWatchlistVisitMutation } from '../../store/api/watchlistApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import { HeaderAction, ScreenContainer, Skeleton, SkeletonRows, TabHeader } from '../../components/common';
import { CoinPickerSheet } from '../../components/markets/CoinPickerSheet';
import { EmptyWatchlist } from '../../components/watchlist/EmptyWatchlist';
import { useWatchlistActions } from '../../components/watchlist/useWatchlistActions';
import { WatchlistList } from '../../components/watchlist/WatchlistList';
import { SyncPlaceholder } from '../../components/writeQueue/SyncPlaceholder';
import { useUserDataRefresh } from '../../components/writeQueue/useUserDataRefresh';
import type { TabScreenProps } from '../../routes/routes';
import { useIsScreenLive } from '../../store/useIsScreenLive';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useAppSelector, useCurrentUser } from '../../store/hooks';
import { selectIsWatchlistLoaded, selectWatchedCoinIds } from '../../store/watchlist/selectors';

/** Reports each visit for the daily task; the server counts it once a day. */
function useVisitReport(userId: string | undefined): void {
  const [recordVisit] = useRecordWatchlistVisitMutation();
  const isScreenLive = useIsScreenLive();
  useEffect(() => {
    if (userId && isScreenLive) void recordVisit();
  }, [userId, isScreenLive, recordVisit]);
}

const SKELETON = (
  <>
    <Skeleton height={64} />
    <SkeletonRows />
  </>
);

export function WatchlistScreen({ navigation, route }: TabScreenProps<'Watchlist'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireAccount = useRequireAccount();
  const refreshUserData = useUserDataRefresh();
  const { toggleCoin } = useWatchlistActions();
  const coinIds = useAppSelector(selectWatchedCoinIds);
  const isLoaded = useAppSelector(selectIsWatchlistLoaded);
  useVisitReport(user?.id);

  function openPicker() {
    const params = { isPickerOpen: true };
    if (user) return navigation.setParams(params);
    requireAccount(t('watchlist.signInReason'), {
      type: 'openRoute',
      route: { name: 'Tabs', params: { screen: 'Watchlist', params } },
    });
  }

  function renderBody() {
    if (!user)
      return (
        <EmptyWatchlist
          onSignIn={() => requireAccount(t('watchlist.signInReason'))}
          onRefresh={refreshUserData}
        />
      );
    if (!isLoaded) return <SyncPlaceholder area="watchlist" skeleton={SKELETON} />;
    return coinIds.length > 0 ? (
      <WatchlistList coinIds={coinIds} onRefresh={refreshUserData} />
    ) : (
      <EmptyWatchlist onRefresh={refreshUserData} />
    );
  }

  return (
    <ScreenContainer testID="watchlist-screen">
      <TabHeader
        title={t('watchlist.title')}
        actions={
          <>
            <HeaderAction icon={Plus} accessibilityLabel={t('watchlist.addCoins')} onPress={openPicker} />
            <AlertsBellAction />
          </>
        }
      />
      {renderBody()}
      <CoinPickerSheet
        isOpen={route.params?.isPickerOpen ?? false}
        onClose={() => navigation.setParams({ isPickerOpen: false })}
        title={t('watchlist.addCoins')}
        selectedCoinIds={coinIds}
        onSelect={toggleCoin}
        isMultiSelect
      />
    </ScreenContainer>
  );
}
