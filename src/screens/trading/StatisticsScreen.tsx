import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatisticsPeriod } from '../../api/generated';
import { zStatisticsPeriod } from '../../api/generated/zod.gen';
import { RangeSelector } from '../../components/chart/RangeSelector';
import {
  EmptyNotice,
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  StackHeader,
  StaleQueryBanner,
} from '../../components/common';
import { DailyResultsCalendar } from '../../components/statistics/DailyResultsCalendar';
import { EquityComparisonCard } from '../../components/statistics/EquityComparisonCard';
import { ExportTradesAction } from '../../components/statistics/ExportTradesAction';
import { FiguresCard } from '../../components/statistics/FiguresCard';
import { ResultBreakdown } from '../../components/statistics/ResultBreakdown';
import { StatisticsSkeleton } from '../../components/statistics/StatisticsSkeleton';
import type { RootScreenProps } from '../../routes/routes';
import { useGetTradeStatisticsQuery } from '../../store/api/statisticsApi';
import { useGetMockAccountQuery } from '../../store/api/tradingApi';
import { useLiveQuotes } from '../../store/market';

export function StatisticsScreen({ navigation }: RootScreenProps<'Statistics'>) {
  const { t } = useTranslation();
  const refreshQuotes = useLiveQuotes();
  const [period, setPeriod] = useState<StatisticsPeriod>('ALL');
  const query = useGetTradeStatisticsQuery(period);
  const { data: account, refetch: refetchAccount } = useGetMockAccountQuery();
  const statistics = query.currentData;

  const emptyAction =
    period === 'ALL'
      ? { label: t('feedback.backToTrading'), onPress: () => navigation.popTo('Tabs', { screen: 'Trade' }) }
      : { label: t('statistics.empty.showAll'), onPress: () => setPeriod('ALL') };

  return (
    <ScreenContainer>
      <StackHeader title={t('statistics.title')} actions={<ExportTradesAction />} />
      <ScreenScroll onRefresh={() => Promise.all([query.refetch(), refetchAccount(), refreshQuotes()])}>
        {statistics && <StaleQueryBanner subject="data" query={query} />}
        <RangeSelector ranges={zStatisticsPeriod.options} value={period} onChange={setPeriod} />
        {!statistics && <QueryPlaceholder query={query} skeleton={<StatisticsSkeleton />} />}
        {statistics && account && <EquityComparisonCard account={account} points={statistics.equityPoints} />}
        {statistics?.tradeCount === 0 && (
          <EmptyNotice
            icon={ChartNoAxesColumn}
            title={period === 'ALL' ? t('statistics.empty.title') : t('statistics.empty.periodTitle')}
            message={t('statistics.empty.message')}
            action={emptyAction}
          />
        )}
        {statistics && statistics.tradeCount > 0 && (
          <>
            <FiguresCard statistics={statistics} />
            <DailyResultsCalendar />
            <ResultBreakdown statistics={statistics} />
          </>
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
