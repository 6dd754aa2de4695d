import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { translateError, isRefusalError } from '../../api/apiError';
import { coinApi, useGetCoinQuery } from '../../store/api/coinApi';
import { CoinAlertsCard } from '../../components/alerts/CoinAlertsCard';
import { CoinActionsFooter } from '../../components/coin/CoinActionsFooter';
import { CoinChartSection } from '../../components/coin/CoinChartSection';
import { CoinConverter } from '../../components/coin/CoinConverter';
import { CoinFootnote } from '../../components/coin/CoinFootnote';
import { CoinHeader } from '../../components/coin/CoinHeader';
import { CoinSkeleton } from '../../components/coin/CoinSkeleton';
import { CoinStatisticsSection } from '../../components/coin/CoinStatisticsSection';
import { useHistoryPolling } from '../../components/coin/useHistoryPolling';
import {
  EmptyNotice,
  ErrorState,
  ScreenContainer,
  ScreenScroll,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { CoinNewsSection } from '../../components/news/CoinNewsSection';
import { CoinHoldingCard } from '../../components/portfolio/CoinHoldingCard';
import { CoinPositionCard } from '../../components/trading/CoinPositionCard';
import { updateStatistics } from '../../domain/markets/liveStatistics';
import type { RootScreenProps } from '../../routes/routes';
import { chartRangeChanged } from '../../store/coin/chartSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useCoin, useLiveQuotes, useQuotedAt } from '../../store/market';

export function CoinDetailScreen({ route, navigation }: RootScreenProps<'CoinDetail'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const range = useAppSelector((state) => state.chartSettings.range);
  const refreshQuotes = useLiveQuotes();
  const liveCoin = useCoin(coinId);
  const quotedAt = useQuotedAt(coinId);
  const detailQuery = useGetCoinQuery(coinId);
  useHistoryPolling(detailQuery);
  const { currentData: detail, error, isFetching, refetch } = detailQuery;
  const coin = liveCoin && quotedAt ? { ...liveCoin, updatedAt: quotedAt } : detail;
  const loadError = isFetching ? undefined : error;

  function renderPlaceholder() {
    if (!loadError) return <CoinSkeleton />;
    if (!isRefusalError(loadError))
      return <ErrorState message={translateError(loadError, t)} onRetry={refetch} />;
    const openMarketsTab = () => navigation.popTo('Tabs', { screen: 'Markets' });
    return (
      <EmptyNotice
        icon={SearchX}
        title={t('coin.notFound.title')}
        message={t('coin.notFound.message')}
        action={{ label: t('markets.emptyTab.action'), onPress: openMarketsTab }}
      />
    );
  }

  if (!coin) {
    return (
      <ScreenContainer>
        <StackHeader />
        <ScreenScroll>{renderPlaceholder()}</ScreenScroll>
      </ScreenContainer>
    );
  }

  function refreshAll() {
    void dispatch(coinApi.util.prefetch('getCoinChart', { coinId, range }, { force: true }));
    return Promise.all([refreshQuotes(), refetch()]);
  }

  const statistics = detail && updateStatistics(detail, coin);
  return (
    <ScreenContainer testID="coin-detail">
      <CoinHeader coin={coin} />
      <ScreenScroll onRefresh={refreshAll}>
        <StalePricesBanner coinId={coinId} />
        <CoinChartSection
          coin={coin}
          statistics={statistics}
          range={range}
          onRangeChange={(nextRange) => dispatch(chartRangeChanged(nextRange))}
        />
        <CoinStatisticsSection coin={coin} statistics={statistics} error={loadError} onRetry={refetch}>
          <CoinHoldingCard coinId={coinId} />
          <CoinPositionCard coinId={coinId} />
          <CoinAlertsCard coinId={coinId} />
        </CoinStatisticsSection>
        <SectionHeader title={t('coin.sections.converter')} />
        <CoinConverter symbol={coin.symbol} priceUsd={coin.priceUsd} />
        <CoinNewsSection coinId={coinId} />
        <CoinFootnote coin={coin} sourceName={detail?.priceSourceName} />
      </ScreenScroll>
      <CoinActionsFooter coinId={coinId} name={coin.name} />
    </ScreenContainer>
  );
}
