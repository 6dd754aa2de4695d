import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import type { MockTradeDetail } from '../../api/generated';
import { useGetMockTradeQuery } from '../../store/api/tradingApi';
import {
  ErrorState,
  ScreenContainer,
  ScreenScroll,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  StackHeader,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { EntryContextCard } from '../../components/trading/EntryContextCard';
import { PositionChart } from '../../components/trading/PositionChart';
import { TradeActionsFooter } from '../../components/trading/TradeActionsFooter';
import { TradeHeader } from '../../components/trading/TradeHeader';
import { TradeResultCard } from '../../components/trading/TradeResultCard';
import { TradeTimeline } from '../../components/trading/TradeTimeline';
import type { RootScreenProps } from '../../routes/routes';
import { useLiveQuotes } from '../../store/market';

const REFRESH_INTERVAL_MS = 30_000;

/** An open position or a closed trade. */
export function PositionScreen({ route }: RootScreenProps<'Position'>) {
  const { t } = useTranslation();
  const refreshQuotes = useLiveQuotes();
  const {
    currentData: detail,
    error,
    isFetching,
    refetch,
  } = useGetMockTradeQuery(route.params.tradeId, {
    // Keeps an open position's best and worst moment in step with its live P/L.
    pollingInterval: useIsFocused() ? REFRESH_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <ScreenContainer>
      {detail ? <TradeHeader trade={detail.trade} /> : <StackHeader title={t('trading.title')} />}
      <ScreenScroll onRefresh={() => Promise.all([refetch(), refreshQuotes()])}>
        {detail ? (
          <TradeSections detail={detail} />
        ) : error && !isFetching ? (
          <ErrorState message={translateError(error, t)} onRetry={refetch} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={320} />
            <SkeletonRows rowCount={4} shape="values" />
          </SkeletonGroup>
        )}
      </ScreenScroll>
      {detail && <TradeActionsFooter detail={detail} />}
    </ScreenContainer>
  );
}

function TradeSections({ detail }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const { trade, orders } = detail;
  const [firstOrder] = orders;
  return (
    <>
      <StalePricesBanner coinId={trade.coinId} />
      {trade.status === 'open' && <PositionChart position={trade} />}
      <TradeResultCard trade={trade} />
      <SectionHeader title={t('trading.trade.timeline')} />
      <TradeTimeline detail={detail} />
      {firstOrder && (
        <>
          <SectionHeader title={t('trading.entry.title')} />
          <EntryContextCard order={firstOrder} />
        </>
      )}
    </>
  );
}
