import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { calculateReturnPct, getHoldMs, valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { AppText, Card, SignedText, ValueRow } from '../common';
import { PnlRow } from './PnlRow';

export function TradeResultCard({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const getServerTimeMs = useServerClock();
  const coin = useCoin(trade.coinId);
  const valuation = coin && valuePosition(trade, coin.priceUsd);
  const isOpen = trade.status === 'open';
  const pnlUsdt = isOpen ? valuation?.pnlUsdt : trade.pnlUsdt;

  return (
    <Card variant="gold" style={styles.card}>
      <View accessible>
        <AppText variant="bodySmall" color="textSecondary">
          {isOpen ? t('trading.trade.unrealizedPnl') : t('trading.trade.realizedPnl')}
        </AppText>
        {pnlUsdt === null ? (
          <AppText variant="title">{t('trading.trade.closedByReset')}</AppText>
        ) : (
          <>
            <SignedText variant="display" weight="bold" value={pnlUsdt} testID="trade-pnl">
              {format.formatSignedNumber(pnlUsdt)}
              <AppText color="textSecondary">{' USDT'}</AppText>
            </SignedText>
            <SignedText value={pnlUsdt}>
              {format.formatSignedPercent(pnlUsdt && calculateReturnPct(pnlUsdt, trade.costUsdt))}
            </SignedText>
          </>
        )}
      </View>
      <View>
        <ValueRow
          label={t('trading.trade.quantity')}
          value={format.formatQuantity(shortenQuantity(trade.quantity, FORM_DIGIT_COUNT), coin?.symbol)}
          hasDivider
        />
        <ValueRow
          label={t('trading.trade.cost')}
          value={format.formatUsdtAmount(trade.costUsdt)}
          hasDivider
        />
        <ValueRow
          label={t('trading.trade.entryPrice')}
          value={format.formatUsdtPrice(trade.entryPrice)}
          hasDivider
        />
        {trade.exitPrice !== null && (
          <ValueRow
            label={t('trading.trade.exitPrice')}
            value={format.formatUsdtPrice(trade.exitPrice)}
            hasDivider
          />
        )}
        <ValueRow
          label={t('trading.trade.holdingTime')}
          value={format.formatDuration(getHoldMs(trade, getServerTimeMs()))}
          hasDivider
        />
        {isOpen ? (
          <ValueRow label={t('trading.trade.value')} value={format.formatUsdtAmount(valuation?.valueUsdt)} />
        ) : (
          <PnlRow label={t('trading.trade.ifHeld')} pnlUsdt={valuation?.pnlUsdt} costUsdt={trade.costUsdt} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
