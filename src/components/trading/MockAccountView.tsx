import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { MockAccount, MockOrderReceipt, MockTrade } from '../../api/generated';
import { createLimitOrderDraft } from '../../domain/trading/buyDraft';
import { hasExitPlan } from '../../domain/trading/tradePlan';
import type { TabRouteParams } from '../../routes/routes';
import { useNotificationPermission } from '../../store/alerts/useNotificationPermission';
import { usePagedList } from '../../store/api/usePagedList';
import { spacing } from '../../theme';
import {
  AppText,
  EmptyNotice,
  PageStatus,
  PullToRefresh,
  RecyclingList,
  showToast,
  TextTabs,
  useBottomPadding,
} from '../common';
import { TermHint } from '../firstUse/TermHint';
import { useOpenClosedTrade } from '../journal/useOpenClosedTrade';
import { ClosedTradeActions } from './ClosedTradeActions';
import { LimitOrderList } from './LimitOrderList';
import { MockBalanceCard } from './MockBalanceCard';
import { MockOrderForm } from './MockOrderForm';
import { OrderStatusBanner } from './OrderStatusBanner';
import { ReceiptSheet } from './ReceiptSheet';
import { ResetAccountAction } from './ResetAccountAction';
import { TradeListItem } from './TradeListItem';
import { useClosedTradesQuery } from './useClosedTradesQuery';
import { useOrderPlacement } from './useOrderPlacement';
import { useTradeNavigation } from './useTradeNavigation';

// The height of the slider, chips, plan row and submit button under the amount field.
const KEYBOARD_OFFSET = 250;

type AccountTab = 'order' | 'open' | 'waiting' | 'closed';
type InitialOrder = TabRouteParams['Trade'];

const renderScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />
);

type MockAccountViewProps = {
  account: MockAccount;
  /** Set by another screen. Each new object fills the form and shows it. */
  requestedOrder: InitialOrder;
  onRefresh: () => unknown;
};

export function MockAccountView({ account, requestedOrder, onRefresh }: MockAccountViewProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MockTrade>>(null);
  const paddingBottom = useBottomPadding();
  const openPosition = useTradeNavigation();
  const openClosedTrade = useOpenClosedTrade();
  const { requestPermissionOnce } = useNotificationPermission();
  const closedTrades = usePagedList(useClosedTradesQuery({ archived: false }));
  const [tab, setTab] = useState<AccountTab>('order');
  const [form, setForm] = useState({ key: 0, initialOrder: requestedOrder, requestedOrder });
  const [receipt, setReceipt] = useState<MockOrderReceipt>();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);

  function resetForm(initialOrder: InitialOrder, nextTab: AccountTab) {
    setForm({ key: form.key + 1, initialOrder, requestedOrder });
    setTab(nextTab);
  }

  /** Shows the list that the order changed, but stays on the open positions while any remain. */
  function showPlacedOrder(nextReceipt: MockOrderReceipt | null) {
    // The server reports its own fills by notification.
    if (!nextReceipt || hasExitPlan(nextReceipt.trade)) void requestPermissionOnce();
    if (!nextReceipt) {
      showToast({ tone: 'success', message: t('trading.limit.placed') });
      return resetForm(undefined, 'waiting');
    }
    const { order, trade } = nextReceipt;
    const hasPositions = order.side === 'buy' || account.positions.some(({ id }) => id !== trade.id);
    setReceipt(nextReceipt);
    setIsReceiptOpen(true);
    resetForm({ coinId: trade.coinId }, hasPositions ? 'open' : 'closed');
  }

  const placement = useOrderPlacement(showPlacedOrder);

  function openForm(initialOrder: InitialOrder) {
    if (placement.failure) placement.clearFailure();
    resetForm(initialOrder, 'order');
  }

  if (form.requestedOrder !== requestedOrder) openForm(requestedOrder);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [form.key]);

  // A refusal that concerns no field is shown above the submit button, and can push it below the edge of the screen.
  const isRefused = placement.failure?.type === 'refused' || placement.failure?.type === 'priceMoved';
  useEffect(() => {
    if (isRefused) listRef.current?.scrollToEnd();
  }, [isRefused]);

  // `OrderStatusBanner` is at the top, out of view from the submit button of a small screen.
  const hasStatusBanner = placement.isChecking || placement.failure?.type === 'notFilled';
  useEffect(() => {
    if (hasStatusBanner) listRef.current?.scrollToOffset({ offset: 0 });
  }, [hasStatusBanner]);

  const { positions, limitOrders } = account;
  const trades = { order: [], open: positions, waiting: [], closed: closedTrades.items }[tab];
  const isEmpty = (tab === 'waiting' ? limitOrders : trades)?.length === 0;

  return (
    <>
      <RecyclingList
        ref={listRef}
        data={trades}
        keyExtractor={(trade) => trade.id}
        renderItem={({ item }) => (
          <TradeListItem trade={item} onPress={item.status === 'open' ? openPosition : openClosedTrade} />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.summary}>
              <MockBalanceCard account={account} />
              <TermHint term={positions.length > 0 ? 'profitAndLoss' : 'usdt'} />
              <OrderStatusBanner placement={placement} />
            </View>
            <View style={styles.tabs}>
              <TextTabs
                contentStyle={styles.tabContent}
                options={[
                  { value: 'order', label: t('trading.list.order') },
                  { value: 'open', label: t('trading.list.open', { positionCount: positions.length }) },
                  { value: 'waiting', label: t('trading.list.waiting', { orderCount: limitOrders.length }) },
                  { value: 'closed', label: t('trading.list.closed') },
                ]}
                value={tab}
                onChange={setTab}
              />
            </View>
            {/* The form stays mounted, so that it keeps its fields while another tab is shown. */}
            <View style={tab !== 'order' && styles.hidden}>
              <MockOrderForm
                key={form.key}
                account={account}
                initialOrder={form.initialOrder}
                placement={placement}
                onCancelEdit={() => resetForm(undefined, 'waiting')}
              />
            </View>
            <LimitOrderList
              orders={tab === 'waiting' ? limitOrders : []}
              onEdit={(order) => openForm({ coinId: order.coinId, draft: createLimitOrderDraft(order) })}
            />
            {tab === 'closed' && <ClosedTradeActions hasArchive={account.resetCount > 0} />}
          </>
        }
        ListFooterComponent={
          <>
            {tab !== 'order' && isEmpty && (
              <EmptyNotice
                icon={tab === 'waiting' ? Hourglass : ChartCandlestick}
                title={t(`trading.list.empty.${tab}`)}
                message={t(`trading.list.emptyHint.${tab}`)}
                action={{ label: t('trading.list.order'), onPress: () => setTab('order') }}
                isCompact
              />
            )}
            {tab === 'closed' && <PageStatus list={closedTrades} />}
            <ResetAccountAction account={account} />
            <AppText variant="bodySmall" color="textTertiary" align="center">
              {t('trading.disclaimer')}
            </AppText>
          </>
        }
        onEndReached={tab === 'closed' ? closedTrades.loadNextPage : undefined}
        onEndReachedThreshold={2}
        renderScrollComponent={renderScrollView}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        testID="trade-list"
      />
      {receipt && (
        <ReceiptSheet receipt={receipt} isOpen={isReceiptOpen} onClose={() => setIsReceiptOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.xs },
  // Tabs that do not fit scroll to the edges of the screen.
  tabs: { marginHorizontal: -spacing.screen },
  tabContent: { paddingLeft: spacing.screen },
  hidden: { display: 'none' },
});
