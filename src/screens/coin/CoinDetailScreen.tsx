import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { translateError, isRefusalError } from '../../api/apiError';
import { useGetCoinQuery } from '../../api/coinApi';
import { CoinActionsFooter } from '../../components/coin/CoinActionsFooter';
import { CoinChartSection } from '../../components/coin/CoinChartSection';
import { CoinConverter } from '../../components/coin/CoinConverter';
import { CoinFootnote } from '../../components/coin/CoinFootnote';
import { CoinHeader } from '../../components/coin/CoinHeader';
import { CoinSkeleton, StatisticsSkeleton } from '../../components/coin/CoinSkeleton';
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
import type { RootScreenProps } from '../../navigation/routes';
import { useCoin, useLiveQuotes, useQuotedAt } from '../../store/market';

export function CoinDetailScreen({ route, navigation }: RootScreenProps<'CoinDetail'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const refreshQuotes = useLiveQuotes();
  const liveCoin = useCoin(coinId);
  const quotedAt = useQuotedAt(coinId);
  const detailQuery = useGetCoinQuery(coinId);
  useHistoryPolling(detailQuery);
  const { currentData: detail, error, isFetching, refetch } = detailQuery;
  const coin = liveCoin && quotedAt ? { ...liveCoin, updatedAt: quotedAt } : detail;
  const errorMessage = error && !isFetching ? translateError(error, t) : undefined;

  function renderPlaceholder() {
    if (!errorMessage) return <CoinSkeleton />;
    if (!isRefusalError(error)) return <ErrorState message={errorMessage} onRetry={refetch} />;
    const openMarketsTab = () => navigation.popTo('Tabs', { screen: 'Markets' });
    return (
      <EmptyNotice
        icon={SearchX}
        title={errorMessage}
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

  const userCards = (
    <>
      <CoinHoldingCard coinId={coinId} />
      <CoinPositionCard coinId={coinId} />
    </>
  );
  return (
    <ScreenContainer testID="coin-detail">
      <CoinHeader coin={coin} />
      <ScreenScroll onRefresh={() => Promise.all([refreshQuotes(), refetch()])}>
        <StalePricesBanner coinId={coinId} />
        <CoinChartSection coin={coin} />
        {detail ? (
          <CoinStatisticsSection coin={coin} statistics={detail.statistics}>
            {userCards}
          </CoinStatisticsSection>
        ) : (
          <>
            {userCards}
            {errorMessage ? (
              <ErrorState message={errorMessage} onRetry={refetch} isCompact />
            ) : (
              <StatisticsSkeleton />
            )}
          </>
        )}
        <SectionHeader title={t('coin.sections.converter')} />
        <CoinConverter symbol={coin.symbol} priceUsd={coin.priceUsd} />
        <CoinNewsSection coinId={coinId} />
        <CoinFootnote coin={coin} sourceName={detail?.priceSourceName} />
      </ScreenScroll>
      <CoinActionsFooter coinId={coinId} name={coin.name} />
    </ScreenContainer>
  );
}
