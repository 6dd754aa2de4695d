import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { toRequestDecimal } from '../../domain/trading/orderSize';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuotedAt, type MarketCoin } from '../../store/market';
import { spacing } from '../../theme';
import { EmptyNotice, ValueRow } from '../common';
import { OrderSubmitButton } from './OrderSubmitButton';
import { PnlRow } from './PnlRow';
import type { OrderPlacement } from './useOrderPlacement';

type SellPanelProps = {
  position: MockTrade | undefined;
  coin: MarketCoin;
  placement: OrderPlacement;
};

export function SellPanel({ position, coin, placement }: SellPanelProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatUsdtAmount, formatUsdtPrice } = useFormatters();
  const quotedAt = useQuotedAt(coin.id);
  if (!position) {
    return (
      <EmptyNotice
        icon={PackageOpen}
        title={t('trading.order.nothingToSell')}
        message={t('trading.order.nothingToSellHint')}
        isCompact
      />
    );
  }

  const { valueUsdt, pnlUsdt } = valuePosition(position, coin.priceUsd);
  return (
    <View style={styles.panel}>
      <View>
        <ValueRow
          label={t('trading.order.wholePosition')}
          value={formatQuantity(shortenQuantity(position.quantity, FORM_DIGIT_COUNT), coin.symbol)}
          hasDivider
        />
        <ValueRow
          label={t('trading.trade.entryPrice')}
          value={formatUsdtPrice(position.entryPrice)}
          hasDivider
        />
        <ValueRow label={t('trading.order.youGet')} value={formatUsdtAmount(valueUsdt)} hasDivider />
        <PnlRow
          label={t('trading.trade.pnl')}
          pnlUsdt={pnlUsdt}
          costUsdt={position.costUsdt}
          testID="sell-pnl"
        />
      </View>
      <OrderSubmitButton
        coin={coin}
        side="sell"
        label={t('trading.order.submit.sell', { symbol: coin.symbol })}
        placement={placement}
        onPress={() =>
          quotedAt &&
          placement.placeOrder({
            side: 'sell',
            coinId: coin.id,
            quotedAt,
            expectedPriceUsd: toRequestDecimal(coin.priceUsd),
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
