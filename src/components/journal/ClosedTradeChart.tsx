import { useTranslation } from 'react-i18next';
import type { MockTradeDetail } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetTradeChartQuery } from '../../store/api/journalApi';
import { LineChart } from '../chart/LineChart';
import { getChangeColor, QueryPlaceholder, Skeleton } from '../common';
import { usePlanLines } from '../trading/plan/usePlanLines';

const CHART_HEIGHT = 190;
const MARKER_COLORS = { buy: 'blue', sell: 'accent' } as const;

export function ClosedTradeChart({ detail: { trade, orders } }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPlainPrice } = useFormatters();
  const planLines = usePlanLines(trade);
  const query = useGetTradeChartQuery(trade.id);
  const chart = query.currentData;
  if (!chart) return <QueryPlaceholder query={query} skeleton={<Skeleton height={CHART_HEIGHT} />} />;

  const { entryAt, exitAt, entryPrice, exitPrice, firstStopPriceUsd } = trade;
  const firstStopLine = {
    value: Number(firstStopPriceUsd),
    color: 'orange' as const,
    label: t('closedTrade.firstStop', { price: formatPlainPrice(firstStopPriceUsd) }),
  };
  const isStopLoosened = firstStopPriceUsd !== null && !trade.isPlanFollowed;
  // The sell is marked from the trade, because `orders` omits it after 100 buys.
  const fills = [
    ...orders.filter(({ side }) => side === 'buy'),
    ...(exitAt && exitPrice ? [{ side: 'sell' as const, filledAt: exitAt, priceUsd: exitPrice }] : []),
  ];

  return (
    <LineChart
      points={chart.points.map(({ time, priceUsd }) => ({
        timeMs: Date.parse(time),
        value: Number(priceUsd),
      }))}
      color={getChangeColor(trade.pnlUsdt)}
      height={CHART_HEIGHT}
      hasArea={false}
      formatValue={formatPlainPrice}
      highlight={{ fromMs: Date.parse(entryAt), toMs: exitAt ? Date.parse(exitAt) : undefined }}
      markers={fills.map(({ side, filledAt, priceUsd }) => ({
        timeMs: Date.parse(filledAt),
        value: Number(priceUsd),
        label: side === 'buy' ? t('trading.position.buyMarker') : t('closedTrade.sellMarker'),
        color: MARKER_COLORS[side],
        accessibilityLabel: `${t(`common.${side}`)}, ${formatPlainPrice(priceUsd)}, ${formatDateTime(filledAt)}`,
      }))}
      referenceLines={isStopLoosened ? [...planLines, firstStopLine] : planLines}
      fitsReferenceLines
      accessibilityLabel={t('closedTrade.chartSummary', {
        entry: formatPlainPrice(entryPrice),
        exit: formatPlainPrice(exitPrice),
      })}
      testID="closed-trade-chart"
    />
  );
}
