import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { MockTradeDetail } from '../../api/generated';
import { LIST_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { useFormatters } from '../../i18n/useFormatters';
import { Card, getChangeColor, IconTile, ListRow, useIsNarrowLayout } from '../common';
import { GapNotice } from './GapNotice';

const MIN_EXCURSION_USDT = 0.005;

/** A trade's orders in time order, with its best and worst moment unless that P/L rounds to 0. */
export function TradeTimeline({ detail: { trade, orders } }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPlainPrice, formatQuantity, formatSignedNumber, formatSignedPercent } =
    useFormatters();
  const isNarrow = useIsNarrowLayout();

  const latestOrder = orders.at(-1);

  const excursions = [
    { icon: TrendingUp, title: t('trading.trade.best'), ...trade.maxFavorableExcursion },
    { icon: TrendingDown, title: t('trading.trade.worst'), ...trade.maxAdverseExcursion },
  ]
    .filter(({ pnlUsdt }) => Math.abs(Number(pnlUsdt)) >= MIN_EXCURSION_USDT)
    .map(({ pnlUsdt, returnPct, ...event }) => ({
      ...event,
      color: getChangeColor(pnlUsdt),
      detail: isNarrow
        ? formatSignedNumber(pnlUsdt)
        : `${formatSignedNumber(pnlUsdt)} (${formatSignedPercent(returnPct)})`,
    }));
  const fills = orders.map((order) => ({
    icon: order.side === 'buy' ? LogIn : LogOut,
    title: t(`trading.filled.${order.side}`, {
      quantity: formatQuantity(shortenQuantity(order.quantity, LIST_DIGIT_COUNT)),
    }),
    time: order.filledAt,
    priceUsd: order.priceUsd,
    color: 'textSecondary' as const,
    detail: order.isAtLastQuote
      ? t('trading.trade.lastKnownPrice')
      : order.type === 'market'
        ? undefined
        : t(`trading.filledBy.${order.type}`),
  }));
  // The sort is stable, so an excursion at the time of the entry stays after the first buy.
  const events = [...fills.slice(0, 1), ...excursions, ...fills.slice(1)].sort(
    (first, second) => Date.parse(first.time) - Date.parse(second.time),
  );

  return (
    <>
      <Card variant="list">
        {events.map(({ icon, title, time, priceUsd, color, detail }, index) => (
          <ListRow
            key={index}
            leading={!isNarrow && <IconTile icon={icon} color={color} size={32} />}
            title={title}
            subtitle={formatDateTime(time)}
            value={formatPlainPrice(priceUsd)}
            detail={detail}
            detailColor={color}
            hasDivider={index < events.length - 1}
          />
        ))}
      </Card>
      {latestOrder && <GapNotice order={latestOrder} />}
    </>
  );
}
