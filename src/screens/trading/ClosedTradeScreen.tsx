import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { MockTrade, MockTradeDetail } from '../../api/generated';
import {
  Button,
  QueryBody,
  ScreenContainer,
  SectionHeader,
  Skeleton,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { useOpenFeedback } from '../../components/feedback/useOpenFeedback';
import { ClosedTradeChart } from '../../components/journal/ClosedTradeChart';
import { ClosedTradeFacts } from '../../components/journal/ClosedTradeFacts';
import { ClosedTradeFigures } from '../../components/journal/ClosedTradeFigures';
import { ClosedTradeResult } from '../../components/journal/ClosedTradeResult';
import { JournalSection } from '../../components/journal/JournalSection';
import { EntryContextCard } from '../../components/trading/EntryContextCard';
import { TradeHeader } from '../../components/trading/TradeHeader';
import { TradeTimeline } from '../../components/trading/TradeTimeline';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useGetMockTradeQuery } from '../../store/api/tradingApi';
import { useLiveQuotes } from '../../store/market';
import { useListedClosedTrade } from '../../store/trading/useListedClosedTrade';

const SKELETON_HEIGHTS = [76, 190, 70, 130];

export function ClosedTradeScreen({ route, navigation }: RootScreenProps<'ClosedTrade'>) {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const openFeedback = useOpenFeedback();
  useLiveQuotes();
  const query = useGetMockTradeQuery(route.params.tradeId);
  const listedTrade = useListedClosedTrade(route.params.tradeId);
  // The list's copy is available offline, and while the detail is still cached as an open position.
  const detail =
    query.currentData?.trade.status === 'closed'
      ? query.currentData
      : listedTrade && { trade: listedTrade, orders: [], feedbackId: null };
  const feedbackId = detail?.feedbackId;

  const formatPeriod = ({ entryAt, exitAt }: MockTrade) =>
    [...new Set([formatDayMonth(entryAt), formatDayMonth(exitAt ?? entryAt)])].join(' – ');

  return (
    <ScreenContainer>
      {detail ? (
        <TradeHeader trade={detail.trade} period={formatPeriod(detail.trade)} />
      ) : (
        <StackHeader title={t('closedTrade.title')} />
      )}
      <QueryBody
        query={{ ...query, data: detail }}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(data) => <ClosedTradeSections detail={data} />}
      </QueryBody>
      {detail && detail.trade.pnlUsdt !== null && (
        <StickyFooter>
          <Button
            label={feedbackId ? t('feedback.openExisting') : t('feedback.reviewTrade')}
            icon={Sparkles}
            onPress={() =>
              feedbackId
                ? navigation.navigate('TradeFeedback', { feedbackId })
                : openFeedback([detail.trade.id])
            }
          />
        </StickyFooter>
      )}
    </ScreenContainer>
  );
}

function ClosedTradeSections({ detail }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const { trade, orders } = detail;
  const [firstOrder] = orders;
  return (
    <>
      <ClosedTradeResult trade={trade} />
      <ClosedTradeChart detail={detail} />
      <ClosedTradeFigures trade={trade} />
      <JournalSection trade={trade} />
      <ClosedTradeFacts trade={trade} />
      {firstOrder && (
        <>
          <SectionHeader title={t('trading.trade.timeline')} />
          <TradeTimeline detail={detail} />
          <SectionHeader title={t('trading.entry.title')} />
          <EntryContextCard order={firstOrder} />
        </>
      )}
    </>
  );
}
