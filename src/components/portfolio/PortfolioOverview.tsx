import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../api/generated';
import { sortHoldings } from '../../domain/portfolio/sortHoldings';
import { summarizePortfolio } from '../../domain/portfolio/valuation';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { Card, PullToRefresh, RecyclingList, TextTabs, useBottomPadding } from '../common';
import { TermHint } from '../firstUse/TermHint';
import { StalePricesBanner } from '../markets/StalePricesBanner';
import { QueueBanners } from '../writeQueue/QueueBanners';
import { AllocationSection } from './AllocationSection';
import { HoldingRow } from './HoldingRow';
import { HoldingSortAction } from './HoldingSortAction';
import { PerformanceSection } from './PerformanceSection';
import { PortfolioStatistics } from './PortfolioStatistics';
import { TransactionRow } from './TransactionRow';
import { useValuedHoldings, type HoldingWithCoin } from './useValuedHoldings';

const TABS = ['holdings', 'transactions'] as const;

export function PortfolioOverview({
  transactions,
  onRefresh,
}: {
  transactions: Transaction[];
  onRefresh: () => unknown;
}) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [tab, setTab] = useState<(typeof TABS)[number]>('holdings');
  const sortKey = useAppSelector((state) => state.portfolioDisplay.sortKey);
  const holdings = useValuedHoldings();
  const summary = useMemo(() => summarizePortfolio(holdings), [holdings]);
  const sortedHoldings = useMemo(() => sortHoldings(holdings, sortKey), [holdings, sortKey]);

  const header = (
    <View style={styles.header}>
      <View style={styles.cards}>
        <StalePricesBanner />
        <QueueBanners area="portfolio" />
        <PerformanceSection holdings={holdings} summary={summary} />
        <TermHint term="profitAndLoss" />
        <Card>
          <PortfolioStatistics summary={summary} />
          <AllocationSection holdings={holdings} />
        </Card>
      </View>
      <View style={styles.toolbar}>
        <View style={styles.tabs}>
          <TextTabs
            options={TABS.map((value) => ({ value, label: t(`portfolio.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        {tab === 'holdings' && <HoldingSortAction />}
      </View>
    </View>
  );

  return (
    <RecyclingList<HoldingWithCoin | Transaction>
      data={tab === 'holdings' ? sortedHoldings : transactions}
      keyExtractor={(item) => ('id' in item ? item.id : item.coinId)}
      getItemType={(item) => ('id' in item ? 'transaction' : 'holding')}
      renderItem={({ item }) =>
        'id' in item ? <TransactionRow transaction={item} /> : <HoldingRow holding={item} />
      }
      ListHeaderComponent={header}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
  },
  tabs: { flex: 1 },
});
