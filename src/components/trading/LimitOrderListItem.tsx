import { useTranslation } from 'react-i18next';
import type { LimitOrder } from '../../api/generated';
import { calculateDistancePct } from '../../domain/trading/tradePlan';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { ListRow } from '../common';
import { CoinIcon } from '../markets/CoinIcon';

export function LimitOrderListItem({ order, onPress }: { order: LimitOrder; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatPlainPrice } = useFormatters();
  const coin = useCoin(order.coinId);
  const distancePct = coin && Math.max(0, -calculateDistancePct(order.limitPriceUsd, coin.priceUsd));
  return (
    <ListRow
      leading={<CoinIcon coinId={order.coinId} />}
      title={coin?.symbol ?? order.coinId}
      subtitle={t('trading.limit.row', { price: formatPlainPrice(order.limitPriceUsd) })}
      value={formatNumber(order.amountUsdt, 2)}
      detail={t('trading.limit.away', { distance: formatPercent(distancePct, 1) })}
      onPress={onPress}
      testID={`waiting-order-${order.coinId}`}
    />
  );
}
