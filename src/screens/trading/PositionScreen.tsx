import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import { RedenominationNotice } from '../../components/markets/RedenominationNotice';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { EntryContextCard } from '../../components/trading/EntryContextCard';
import { useCanSuggestPlan } from '../../components/trading/plan/useSuggestedPlan';
import { PositionFooter } from '../../components/trading/PositionFooter';
import { PositionSections } from '../../components/trading/PositionSections';
import { PositionSkeleton } from '../../components/trading/PositionSkeleton';
import { TradeHeader } from '../../components/trading/TradeHeader';
import { TradeTimeline } from '../../components/trading/TradeTimeline';
import type { RootScreenProps } from '../../routes/routes';
import { useGetMockTradeQuery } from '../../store/api/tradingApi';
import { useLiveQuotes } from '../../store/market';
import { useLiveAccount } from '../../store/trading/useLiveAccount';

/** An open position. The screen replaces itself with the closed trade once that has been sold. */
export function PositionScreen({ route, navigation }: RootScreenProps<'Position'>) {
  const { t } = useTranslation();
  const { tradeId } = route.params;
  const refreshQuotes = useLiveQuotes();
  const accountQuery = useLiveAccount();
  const detailQuery = useGetMockTradeQuery(tradeId);
  const detail = detailQuery.currentData;
  const isClosed = detail?.trade.status === 'closed';
  // The account's copy is refreshed while the screen is open, and is available offline without the detail.
  const position = isClosed
    ? undefined
    : (accountQuery.data?.positions.find(({ id }) => id === tradeId) ?? detail?.trade);
  const firstOrder = detail?.orders[0];
  // Loads what the exit plan's form waits for.
  useCanSuggestPlan(position?.coinId);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isClosed && isFocused) navigation.replace('ClosedTrade', { tradeId });
  }, [isClosed, isFocused, navigation, tradeId]);

  return (
    <ScreenContainer>
      {position ? <TradeHeader trade={position} /> : <StackHeader title={t('trading.title')} />}
      <ScreenScroll
        onRefresh={() => Promise.all([accountQuery.refetch(), detailQuery.refetch(), refreshQuotes()])}
      >
        {position ? (
          <>
            <StalePricesBanner coinId={position.coinId} />
            <RedenominationNotice coinId={position.coinId} />
            <PositionSections position={position} orders={detail?.orders} />
          </>
        ) : (
          <QueryPlaceholder query={detailQuery} skeleton={<PositionSkeleton />} />
        )}
        {position && detail && firstOrder && (
          <>
            <SectionHeader title={t('trading.trade.timeline')} />
            <TradeTimeline detail={{ ...detail, trade: position }} />
            <SectionHeader title={t('trading.entry.title')} />
            <EntryContextCard order={firstOrder} />
          </>
        )}
      </ScreenScroll>
      {position && <PositionFooter coinId={position.coinId} />}
    </ScreenContainer>
  );
}
