import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockOrderReceipt } from '../../api/generated';
import { roundDownToCents } from '../../domain/trading/orderSize';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { AppText, Button, Sheet, ValueRow } from '../common';
import { useOpenFeedback } from '../feedback/useOpenFeedback';
import { CoinIcon } from '../markets/CoinIcon';
import { PlanValueRows } from './plan/PlanValueRows';
import { PnlRow } from './PnlRow';

type ReceiptSheetProps = { receipt: MockOrderReceipt; isOpen: boolean; onClose: () => void };

export function ReceiptSheet({
  receipt: { order, trade, cashUsdt, xpLines },
  isOpen,
  onClose,
}: ReceiptSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatQuantity, formatUsdtAmount } = useFormatters();
  const coin = useCoin(trade.coinId);
  const openFeedback = useOpenFeedback();
  const isLoss = order.side === 'sell' && Number(trade.pnlUsdt) < 0;
  // Every digit of the fill price, which the price formatters would round.
  const priceDecimalCount = Math.max(2, order.priceUsd.split('.')[1]?.length ?? 0);

  return (
    <Sheet title={t('trading.receipt.title')} isOpen={isOpen} onClose={onClose}>
      <View style={styles.headline}>
        <CoinIcon coinId={trade.coinId} size={48} />
        <AppText variant="title" align="center">
          {t(`trading.filled.${order.side}`, {
            quantity: formatQuantity(shortenQuantity(order.quantity, FORM_DIGIT_COUNT), coin?.symbol),
          })}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {formatDateTime(order.filledAt)}
        </AppText>
      </View>
      <View>
        <ValueRow
          label={order.isAtLastQuote ? t('trading.trade.lastKnownPrice') : t('trading.receipt.price')}
          value={`${formatNumber(order.priceUsd, priceDecimalCount)}\u00a0USDT`}
          hasDivider
        />
        <ValueRow label={t('trading.receipt.total')} value={formatUsdtAmount(order.amountUsdt)} hasDivider />
        {trade.pnlUsdt !== null && order.side === 'sell' && (
          <PnlRow
            label={t('trading.trade.pnl')}
            pnlUsdt={trade.pnlUsdt}
            costUsdt={trade.costUsdt}
            hasDivider
          />
        )}
        {order.side === 'buy' && <PlanValueRows plan={trade} />}
        <ValueRow
          label={t('trading.balance.cash')}
          value={formatUsdtAmount(roundDownToCents(cashUsdt))}
          hasDivider={xpLines.length > 0}
        />
        {xpLines.map(({ taskType, xp }) => (
          <ValueRow
            key={taskType}
            label={taskType ? t(`progress.taskName.${taskType}`) : t('trading.receipt.tradeXp')}
            value={t('progress.xpGain', { xp })}
            color="accent"
          />
        ))}
      </View>
      <View style={[styles.actions, isLoss && styles.reversedActions]}>
        {order.side === 'sell' && (
          <Button
            label={t('feedback.reviewTrade')}
            variant={isLoss ? 'primary' : 'secondary'}
            onPress={() => openFeedback([trade.id])}
            style={styles.feedbackAction}
          />
        )}
        <Button
          label={t('common.done')}
          variant={isLoss ? 'secondary' : 'primary'}
          onPress={onClose}
          style={styles.doneAction}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  // The main action is on the right.
  reversedActions: { flexDirection: 'row-reverse' },
  feedbackAction: { flexGrow: 1, flexShrink: 1 },
  doneAction: { flexGrow: 1 },
});
