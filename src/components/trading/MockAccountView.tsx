import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { MockAccount, MockTrade } from '../../api/generated';
import { usePagedList } from '../../store/api/usePagedList';
import type { OrderSide } from '../../domain/trading/orderSize';
import { spacing } from '../../theme';
import { AppText, EmptyNotice, PageStatus, PullToRefresh, RecyclingList, useBottomPadding } from '../common';
import { MockBalanceCard } from './MockBalanceCard';
import { MockOrderForm, type OrderSelection } from './MockOrderForm';
import { TradeListItem } from './TradeListItem';
import { TradeListTabs, type TradeListTab } from './TradeListTabs';
import { useClosedTradesQuery } from './useClosedTradesQuery';
import { useTradeNavigation } from './useTradeNavigation';

const DEFAULT_SELECTION: OrderSelection = { coinId: 'bitcoin', side: 'buy' };
// The height of the slider, chips, preview and submit button under the amount field.
const KEYBOARD_OFFSET = 240;

const renderScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />
);

type MockAccountViewProps = {
  account: MockAccount;
  /** Set by another screen. Each new object fills the form and scrolls to it. */
  requestedOrder: Partial<OrderSelection> | undefined;
  onRefresh: () => unknown;
};

export function MockAccountView({ account, requestedOrder, onRefresh }: MockAccountViewProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MockTrade>>(null);
  const paddingBottom = useBottomPadding();
  const openTrade = useTradeNavigation();
  const [tab, setTab] = useState<TradeListTab>('open');
  const [edit, setEdit] = useState<{ selection: OrderSelection; requestedOrder: typeof requestedOrder }>();
  const closedTrades = usePagedList(useClosedTradesQuery({ archived: false }));
  const selection =
    edit && edit.requestedOrder === requestedOrder
      ? edit.selection
      : { ...DEFAULT_SELECTION, ...requestedOrder };
  const isOpenTab = tab === 'open';

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [requestedOrder]);

  /** Shows the list that the order changed, but stays on the open positions while any remain. */
  function selectTabAfterFill(side: OrderSide) {
    const hasOtherPositions = account.positions.some(({ coinId }) => coinId !== selection.coinId);
    setTab(side === 'buy' || hasOtherPositions ? 'open' : 'closed');
  }

  const trades = isOpenTab ? account.positions : closedTrades.items;
  const isEmpty = trades?.length === 0;

  return (
    <RecyclingList
      ref={listRef}
      data={trades}
      keyExtractor={(trade) => trade.id}
      renderItem={({ item }) => <TradeListItem trade={item} onPress={openTrade} />}
      ListHeaderComponent={
        <>
          <View style={styles.cards}>
            <MockBalanceCard account={account} />
            <MockOrderForm
              account={account}
              selection={selection}
              onSelectionChange={(next) => setEdit({ selection: next, requestedOrder })}
              onFilled={selectTabAfterFill}
            />
          </View>
          <TradeListTabs account={account} value={tab} onChange={setTab} />
        </>
      }
      ListFooterComponent={
        <>
          {isEmpty && (
            <EmptyNotice
              icon={ChartCandlestick}
              title={t(`trading.list.empty.${tab}`)}
              message={t(`trading.list.emptyHint.${tab}`)}
              isCompact
            />
          )}
          {!isOpenTab && <PageStatus list={closedTrades} />}
          <AppText variant="bodySmall" color="textTertiary" align="center" style={styles.disclaimer}>
            {t('trading.disclaimer')}
          </AppText>
        </>
      }
      onEndReached={isOpenTab ? undefined : closedTrades.loadNextPage}
      onEndReachedThreshold={2}
      renderScrollComponent={renderScrollView}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
      testID="trade-list"
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  disclaimer: { marginTop: spacing.xl },
});
