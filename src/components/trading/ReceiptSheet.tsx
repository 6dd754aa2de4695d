import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockOrderReceipt } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { AppText, Button, Sheet, ValueRow } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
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
          // Every digit of the fill price, which the price formatters would round.
          value={formatQuantity(order.priceUsd, 'USDT')}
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
        <ValueRow
          label={t('trading.balance.cash')}
          value={formatUsdtAmount(cashUsdt)}
          hasDivider={xpLines.length > 0}
        />
        {xpLines.map(({ taskType, xp }) => (
          <ValueRow
            key={taskType}
            label={taskType ? t(`progress.taskName.${taskType}`) : t('trading.receipt.tradeXp')}
            value={t('trading.receipt.xp', { xp: formatNumber(xp) })}
            color="accent"
          />
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.sm },
});
