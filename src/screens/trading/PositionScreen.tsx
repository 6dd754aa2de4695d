import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  QueryPlaceholder,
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
import { PositionFooter } from '../../components/trading/PositionFooter';
import { PositionSections } from '../../components/trading/PositionSections';
import { TradeActionsFooter } from '../../components/trading/TradeActionsFooter';
import { TradeHeader } from '../../components/trading/TradeHeader';
import { TradeResultCard } from '../../components/trading/TradeResultCard';
import { TradeTimeline } from '../../components/trading/TradeTimeline';
import type { RootScreenProps } from '../../routes/routes';
import { useGetMockTradeQuery } from '../../store/api/tradingApi';
import { useLiveQuotes } from '../../store/market';
import { useLiveAccount } from '../../store/trading/useLiveAccount';
import { spacing } from '../../theme';

/** An open position or a closed trade. */
export function PositionScreen({ route }: RootScreenProps<'Position'>) {
  const { t } = useTranslation();
  const { tradeId } = route.params;
  const refreshQuotes = useLiveQuotes();
  const accountQuery = useLiveAccount();
  const detailQuery = useGetMockTradeQuery(tradeId);
  const detail = detailQuery.currentData;
  // The account's copy is refreshed while the screen is open, and is there offline without the detail.
  const position = accountQuery.data?.positions.find(({ id }) => id === tradeId);
  const trade = detail?.trade.status === 'closed' ? detail.trade : (position ?? detail?.trade);
  const firstOrder = detail?.orders[0];

  return (
    <ScreenContainer>
      {trade ? <TradeHeader trade={trade} /> : <StackHeader title={t('trading.title')} />}
      <ScreenScroll
        onRefresh={() => Promise.all([accountQuery.refetch(), detailQuery.refetch(), refreshQuotes()])}
      >
        {trade ? (
          <>
            <StalePricesBanner coinId={trade.coinId} />
            {trade.status === 'open' ? (
              <PositionSections position={trade} orders={detail?.orders} />
            ) : (
              <TradeResultCard trade={trade} />
            )}
          </>
        ) : (
          <QueryPlaceholder query={detailQuery} skeleton={<PositionSkeleton />} />
        )}
        {trade && detail && firstOrder && (
          <>
            <SectionHeader title={t('trading.trade.timeline')} />
            <TradeTimeline detail={{ ...detail, trade }} />
            <SectionHeader title={t('trading.entry.title')} />
            <EntryContextCard order={firstOrder} />
          </>
        )}
      </ScreenScroll>
      {trade?.status === 'open' ? (
        <PositionFooter coinId={trade.coinId} />
      ) : (
        detail && <TradeActionsFooter detail={detail} />
      )}
    </ScreenContainer>
  );
}

function PositionSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="55%" height={64} />
      <Skeleton height={224} />
      <SkeletonRows rowCount={4} shape="values" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
