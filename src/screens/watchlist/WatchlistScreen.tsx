import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordWatchlistVisitMutation } from '../../store/api/watchlistApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import { HeaderAction, ScreenContainer, TabHeader } from '../../components/common';
import { CoinPickerSheet } from '../../components/markets/CoinPickerSheet';
import { EmptyWatchlist } from '../../components/watchlist/EmptyWatchlist';
import { useWatchlistActions } from '../../components/watchlist/useWatchlistActions';
import { WatchlistList } from '../../components/watchlist/WatchlistList';
import { SyncPlaceholder } from '../../components/writeQueue/SyncPlaceholder';
import { useUserDataRefresh } from '../../components/writeQueue/useUserDataRefresh';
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

export function WatchlistScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireAccount = useRequireAccount();
  const refreshUserData = useUserDataRefresh();
  const { toggleCoin } = useWatchlistActions();
  const coinIds = useAppSelector(selectWatchedCoinIds);
  const isLoaded = useAppSelector(selectIsWatchlistLoaded);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useVisitReport(user?.id);

  function renderBody() {
    if (!user)
      return (
        <EmptyWatchlist
          onSignIn={() => requireAccount(t('watchlist.signInReason'))}
          onRefresh={refreshUserData}
        />
      );
    if (!isLoaded) return <SyncPlaceholder area="watchlist" cardHeights={[64]} />;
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
            <HeaderAction
              icon={Plus}
              accessibilityLabel={t('watchlist.addCoins')}
              onPress={() => requireAccount(t('watchlist.signInReason'), () => setIsPickerOpen(true))}
            />
            <AlertsBellAction />
          </>
        }
      />
      {renderBody()}
      <CoinPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('watchlist.addCoins')}
        selectedCoinIds={coinIds}
        onSelect={toggleCoin}
        isMultiSelect
      />
    </ScreenContainer>
  );
}
