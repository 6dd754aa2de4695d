import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LimitOrder } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCancelLimitOrderMutation } from '../../store/api/tradingApi';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  ConfirmDialog,
  Sheet,
  showErrorToast,
  showToast,
  useOnlineGuard,
  ValueRow,
} from '../common';
import { PlanValueRows } from './plan/PlanValueRows';

type LimitOrderSheetProps = { order: LimitOrder; isOpen: boolean; onClose: () => void; onEdit: () => void };

export function LimitOrderSheet({ order, isOpen, onClose, onEdit }: LimitOrderSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatUsdtAmount, formatUsdtPrice } = useFormatters();
  const checkOnline = useOnlineGuard();
  const coin = useCoin(order.coinId);
  const [cancelOrder, { isLoading }] = useCancelLimitOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function askToCancel() {
    if (!checkOnline(t('trading.limit.offline'))) return;
    onClose();
    setIsConfirming(true);
  }

  async function confirmCancellation() {
    const { error } = await cancelOrder(order.id);
    setIsConfirming(false);
    if (error) showErrorToast(error, t);
    else showToast({ tone: 'success', message: t('trading.limit.canceled') });
  }

  return (
    <>
      <Sheet
        title={t('trading.limit.title', { symbol: coin?.symbol ?? order.coinId })}
        isOpen={isOpen}
        onClose={onClose}
      >
        <View>
          <ValueRow
            label={t('trading.limit.price')}
            value={formatUsdtPrice(order.limitPriceUsd)}
            hasDivider
          />
          <ValueRow
            label={t('trading.limit.currentPrice')}
            value={formatUsdtPrice(coin?.priceUsd)}
            hasDivider
          />
          <ValueRow
            label={t('trading.limit.reserved')}
            value={formatUsdtAmount(order.amountUsdt)}
            hasDivider
          />
          <PlanValueRows plan={order} />
          {order.setupTag && (
            <ValueRow
              label={t('trading.plan.reason')}
              value={t(`journal.setupTag.${order.setupTag}`)}
              hasDivider
            />
          )}
          <ValueRow label={t('trading.limit.expires')} value={formatDateTime(order.expiresAt)} />
        </View>
        {order.entryNote && <AppText color="textSecondary">{order.entryNote}</AppText>}
        <View style={styles.actions}>
          <Button
            label={t('trading.limit.cancel')}
            variant="secondary"
            onPress={askToCancel}
            style={styles.action}
          />
          <Button label={t('common.edit')} onPress={onEdit} style={styles.action} />
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('trading.limit.cancelTitle')}
        message={t('trading.limit.cancelMessage', { amount: formatUsdtAmount(order.amountUsdt) })}
        confirmLabel={t('trading.limit.cancel')}
        cancelLabel={t('trading.limit.keep')}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => void confirmCancellation()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
