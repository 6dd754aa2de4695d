import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  EmptyNotice,
  HeaderAction,
  PullToRefresh,
  RecyclingList,
  ScreenContainer,
  SectionHeader,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { CoinIcon } from '../../components/markets/CoinIcon';
import { RedenominationNotice } from '../../components/markets/RedenominationNotice';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { HoldingSummary } from '../../components/portfolio/HoldingSummary';
import { TransactionRow } from '../../components/portfolio/TransactionRow';
import { useValuedHolding } from '../../components/portfolio/useValuedHoldings';
import { QueueBanners } from '../../components/writeQueue/QueueBanners';
import { useUserDataRefresh } from '../../components/writeQueue/useUserDataRefresh';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { selectTransactionsByCoinId } from '../../store/portfolio/selectors';
import { spacing } from '../../theme';

const LOGO_SIZE = 26;

export function HoldingScreen({ navigation, route }: RootScreenProps<'Holding'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const requireAccount = useRequireAccount();
  const refreshUserData = useUserDataRefresh();
  const coin = useCoin(coinId);
  const holding = useValuedHolding(coinId);
  const transactions = useAppSelector((state) => selectTransactionsByCoinId(state).get(coinId));
  const name = coin?.name ?? coinId;

  const header = (
    <View style={styles.header}>
      <StalePricesBanner coinId={coinId} />
      <RedenominationNotice coinId={coinId} />
      <QueueBanners area="portfolio" />
      {holding && transactions && (
        <>
          <HoldingSummary holding={holding} transactions={transactions} />
          <SectionHeader title={t('portfolio.transactions')} caption={formatNumber(transactions.length)} />
        </>
      )}
    </View>
  );

  return (
    <ScreenContainer testID="holding-screen">
      <StackHeader
        actions={
          <HeaderAction
            icon={ChartLine}
            accessibilityLabel={t('portfolio.holding.openCoin', { name })}
            onPress={() => navigation.navigate('CoinDetail', { coinId }, { pop: true })}
          />
        }
      >
        <CoinIcon coinId={coinId} size={LOGO_SIZE} />
        <AppText variant="heading" role="heading" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </StackHeader>
      <RecyclingList
        data={transactions ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TransactionRow transaction={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyNotice
            icon={Wallet}
            title={t('portfolio.holding.empty')}
            message={t('portfolio.holding.emptyMessage')}
          />
        }
        refreshControl={<PullToRefresh onRefresh={refreshUserData} />}
      />
      <StickyFooter>
        <Button
          label={t('portfolio.addTransaction')}
          icon={Plus}
          onPress={() =>
            requireAccount(t('portfolio.signInReason'), {
              type: 'openRoute',
              route: { name: 'TransactionForm', params: { coinId } },
            })
          }
        />
      </StickyFooter>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  name: { flexShrink: 1 },
});
