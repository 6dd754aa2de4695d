import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../api/apiError';
import { tradingApi, useGetMockAccountQuery } from '../../store/api/tradingApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import { ErrorState, GuestState, ScreenContainer, ScreenScroll, TabHeader } from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { MockAccountSkeleton } from '../../components/trading/MockAccountSkeleton';
import { MockAccountView } from '../../components/trading/MockAccountView';
import type { TabScreenProps } from '../../routes/routes';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { spacing } from '../../theme';

export function MockTradingScreen({ route }: TabScreenProps<'Trade'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScreenContainer>
      <TabHeader title={t('trading.title')} actions={<AlertsBellAction />} />
      {user ? <SignedInContent key={user.id} requestedOrder={route.params} /> : <GuestContent />}
    </ScreenContainer>
  );
}

function SignedInContent({ requestedOrder }: { requestedOrder: TabScreenProps<'Trade'>['route']['params'] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refreshQuotes = useLiveQuotes();
  const { data: account, error, isFetching, refetch } = useGetMockAccountQuery();

  function refreshAll() {
    dispatch(tradingApi.util.invalidateTags(['MockAccount']));
    return refreshQuotes();
  }

  if (account) {
    return (
      <>
        <StalePricesBanner style={styles.banner} />
        <MockAccountView account={account} requestedOrder={requestedOrder} onRefresh={refreshAll} />
      </>
    );
  }
  if (error && !isFetching) {
    return (
      <ScreenScroll>
        <ErrorState message={translateError(error, t)} onRetry={refetch} />
      </ScreenScroll>
    );
  }
  return <MockAccountSkeleton />;
}

function GuestContent() {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  return (
    <GuestState
      icon={ArrowRightLeft}
      title={t('trading.guest.title')}
      message={t('trading.disclaimer')}
      benefits={[
        { icon: Wallet, title: t('trading.guest.prices'), subtitle: t('trading.guest.pricesDetail') },
        { icon: Sparkles, title: t('trading.guest.feedback'), subtitle: t('trading.guest.feedbackDetail') },
        { icon: Trophy, title: t('trading.guest.progress'), subtitle: t('trading.guest.progressDetail') },
      ]}
      onSignIn={() => requireAccount(t('trading.guest.reason'))}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
