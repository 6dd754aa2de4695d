import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tradingApi } from '../../store/api/tradingApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import {
  GuestState,
  HeaderAction,
  QueryPlaceholder,
  StaleQueryBanner,
  ScreenContainer,
  ScreenScroll,
  TabHeader,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { MockAccountSkeleton } from '../../components/trading/MockAccountSkeleton';
import { MockAccountView } from '../../components/trading/MockAccountView';
import type { TabScreenProps } from '../../routes/routes';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useAppDispatch, useCurrentUser, useIsOnline } from '../../store/hooks';
import { useIsQuoteStale, useLiveQuotes } from '../../store/market';
import { useLiveAccount } from '../../store/trading/useLiveAccount';
import { spacing } from '../../theme';

export function MockTradingScreen({ route, navigation }: TabScreenProps<'Trade'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScreenContainer>
      <TabHeader
        title={t('trading.title')}
        actions={
          <>
            {user && (
              <HeaderAction
                icon={History}
                accessibilityLabel={t('feedback.past.title')}
                onPress={() => navigation.navigate('FeedbackHistory')}
              />
            )}
            <AlertsBellAction />
          </>
        }
      />
      {user ? <SignedInContent key={user.id} requestedOrder={route.params} /> : <GuestContent />}
    </ScreenContainer>
  );
}

function SignedInContent({ requestedOrder }: { requestedOrder: TabScreenProps<'Trade'>['route']['params'] }) {
  const dispatch = useAppDispatch();
  const refreshQuotes = useLiveQuotes();
  const query = useLiveAccount();
  const isOnline = useIsOnline();
  const hasLivePrices = !useIsQuoteStale() && isOnline;

  function refreshAll() {
    dispatch(tradingApi.util.invalidateTags(['MockAccount', 'MockHistory']));
    return refreshQuotes();
  }

  if (!query.data) {
    return (
      <ScreenScroll>
        <QueryPlaceholder query={query} skeleton={<MockAccountSkeleton />} />
      </ScreenScroll>
    );
  }
  return (
    <>
      <StalePricesBanner style={styles.banner} />
      {hasLivePrices && <StaleQueryBanner subject="data" query={query} style={styles.banner} />}
      <MockAccountView account={query.data} requestedOrder={requestedOrder} onRefresh={refreshAll} />
    </>
  );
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
