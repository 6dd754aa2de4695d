import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { portfolioApi } from '../../store/api/portfolioApi';
import {
  Card,
  EmptyNotice,
  GuestState,
  HeaderAction,
  IconTile,
  ListRow,
  ScreenContainer,
  ScreenScroll,
  TabHeader,
} from '../../components/common';
import { PortfolioMenuAction } from '../../components/portfolio/PortfolioMenuAction';
import { PortfolioOverview } from '../../components/portfolio/PortfolioOverview';
import { PortfolioSkeleton } from '../../components/portfolio/PortfolioSkeleton';
import { QueueBanners } from '../../components/writeQueue/QueueBanners';
import { SyncPlaceholder } from '../../components/writeQueue/SyncPlaceholder';
import { useUserDataRefresh } from '../../components/writeQueue/useUserDataRefresh';
import type { TabScreenProps } from '../../routes/routes';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../store/hooks';
import { selectIsPortfolioLoaded, selectTransactions } from '../../store/portfolio/selectors';

export function PortfolioScreen({ navigation }: TabScreenProps<'Portfolio'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const requireAccount = useRequireAccount();
  const refreshUserData = useUserDataRefresh();
  const transactions = useAppSelector(selectTransactions);
  const isLoaded = useAppSelector(selectIsPortfolioLoaded);
  const addTransaction = () =>
    requireAccount(t('portfolio.signInReason'), { type: 'openRoute', route: { name: 'TransactionForm' } });
  const importTexts = { title: t('portfolio.menu.import'), subtitle: t('portfolio.menu.importSources') };

  function refreshPortfolio() {
    dispatch(portfolioApi.util.invalidateTags(['PortfolioHistory']));
    return refreshUserData();
  }

  function renderBody() {
    if (!user) {
      return (
        <GuestState
          icon={Wallet}
          title={t('portfolio.empty.title')}
          message={t('portfolio.empty.message')}
          benefits={[
            { icon: TrendingUp, title: t('portfolio.guest.performance') },
            { icon: ChartPie, title: t('portfolio.guest.allocation') },
            { icon: FileDown, ...importTexts },
          ]}
          onSignIn={() => requireAccount(t('portfolio.signInReason'))}
        />
      );
    }
    if (!isLoaded) return <SyncPlaceholder area="portfolio" skeleton={<PortfolioSkeleton />} />;
    if (transactions.length > 0)
      return <PortfolioOverview transactions={transactions} onRefresh={refreshPortfolio} />;
    return (
      <ScreenScroll onRefresh={refreshPortfolio}>
        <QueueBanners area="portfolio" />
        <EmptyNotice
          icon={Wallet}
          title={t('portfolio.empty.title')}
          message={t('portfolio.empty.message')}
          action={{ label: t('portfolio.empty.action'), onPress: addTransaction }}
        />
        <Card variant="list">
          <ListRow
            {...importTexts}
            leading={<IconTile icon={FileDown} />}
            hasChevron
            hasDivider={false}
            onPress={() => navigation.navigate('PortfolioImport')}
          />
        </Card>
      </ScreenScroll>
    );
  }

  return (
    <ScreenContainer testID="portfolio-screen">
      <TabHeader
        title={t('portfolio.title')}
        actions={
          <>
            <HeaderAction
              icon={Plus}
              accessibilityLabel={t('portfolio.addTransaction')}
              onPress={addTransaction}
            />
            {user && <PortfolioMenuAction canExport={transactions.length > 0} />}
          </>
        }
      />
      {renderBody()}
    </ScreenContainer>
  );
}
