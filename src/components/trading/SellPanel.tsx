import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockOrderReceipt, MockTrade } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Banner, EmptyNotice, ValueRow } from '../common';
import { OrderSubmitButton } from './OrderSubmitButton';
import { PnlRow } from './PnlRow';
import { useOrderPlacement } from './useOrderPlacement';

type SellPanelProps = {
  position: MockTrade | undefined;
  coin: MarketCoin;
  onFilled: (receipt: MockOrderReceipt) => void;
};

export function SellPanel({ position, coin, onFilled }: SellPanelProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatUsdtAmount, formatUsdtPrice } = useFormatters();
  const { placeOrder, isPlacing, errorMessage } = useOrderPlacement(coin.id, onFilled);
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
      {errorMessage && (
        <Banner icon={CircleAlert} color="negative" message={errorMessage} style={styles.error} />
      )}
      <OrderSubmitButton
        coin={coin}
        side="sell"
        isLoading={isPlacing}
        onPress={() => void placeOrder({ side: 'sell' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.sm },
});
