import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MockTrade } from '../../api/generated';
import { LIST_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { calculateReturnPct, getHoldMs, valuePosition } from '../../domain/trading/valuation';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { getChangeColor, ListRow, useIsNarrowLayout } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
import { usePnlFormatter } from './usePnlFormatter';

// A longer whole part would wrap inside the number in a narrow row.
const MIN_COMPACT_QUANTITY = 1e6;

type TradeListItemProps = { trade: MockTrade; onPress: (tradeId: string) => void; hasDivider?: boolean };

/** An open position with its live P/L, or a closed trade with its result. */
export const TradeListItem = memo(function TradeListItem({ trade, onPress, hasDivider }: TradeListItemProps) {
  const { t } = useTranslation();
  const format = useFormatters();
  const formatPnl = usePnlFormatter();
  const getServerTimeMs = useServerClock();
  const coin = useCoin(trade.coinId);
  const isNarrow = useIsNarrowLayout();
  const duration = format.formatDuration(getHoldMs(trade, getServerTimeMs()), 1);
  const rowProps = {
    leading: <CoinIcon coinId={trade.coinId} />,
    title: coin?.symbol ?? trade.coinId,
    onPress: () => onPress(trade.id),
    hasDivider,
    testID: `${trade.status}-trade-${trade.coinId}`,
  };

  if (trade.exitAt === null) {
    const valuation = coin && valuePosition(trade, coin.priceUsd);
    const quantity =
      isNarrow && Number(trade.quantity) >= MIN_COMPACT_QUANTITY
        ? format.formatCompactNumber(trade.quantity)
        : format.formatQuantity(shortenQuantity(trade.quantity, LIST_DIGIT_COUNT));
    const price = format.formatPlainPrice(trade.entryPrice);
    return (
      <ListRow
        {...rowProps}
        subtitle={
          isNarrow ? `${quantity} · ${duration}` : t('trading.list.position', { quantity, price, duration })
        }
        value={format.formatNumber(valuation?.valueUsdt, 2)}
        detail={
          isNarrow
            ? format.formatSignedNumber(valuation?.pnlUsdt)
            : formatPnl(valuation?.pnlUsdt, trade.costUsdt)
        }
        detailColor={getChangeColor(valuation?.pnlUsdt)}
      />
    );
  }

  const { pnlUsdt } = trade;
  const color = getChangeColor(pnlUsdt);
  return (
    <ListRow
      {...rowProps}
      subtitle={`${format.formatDateTime(trade.exitAt)} · ${duration}`}
      value={pnlUsdt === null ? MISSING_VALUE : format.formatSignedNumber(pnlUsdt)}
      valueColor={color}
      detail={
        pnlUsdt === null
          ? t('trading.trade.closedByReset')
          : format.formatSignedPercent(calculateReturnPct(pnlUsdt, trade.costUsdt))
      }
      detailColor={color}
    />
  );
});
