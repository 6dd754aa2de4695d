import { useTranslation } from 'react-i18next';
import type { MockTradeDetail } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetTradeChartQuery } from '../../store/api/journalApi';
import { LineChart } from '../chart/LineChart';
import { getChangeColor, QueryPlaceholder, Skeleton } from '../common';

const CHART_HEIGHT = 190;
const MARKER_COLORS = { buy: 'blue', sell: 'accent' } as const;

export function ClosedTradeChart({ detail: { trade, orders } }: { detail: MockTradeDetail }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPlainPrice } = useFormatters();
  const query = useGetTradeChartQuery(trade.id);
  const chart = query.currentData;
  if (!chart) return <QueryPlaceholder query={query} skeleton={<Skeleton height={CHART_HEIGHT} />} />;

  const { entryAt, exitAt, entryPrice, exitPrice, stopPriceUsd, firstStopPriceUsd, targetPriceUsd } = trade;
  const levels = [
    { name: 'stop', priceUsd: stopPriceUsd, color: 'negative' },
    { name: 'firstStop', priceUsd: trade.isPlanFollowed ? null : firstStopPriceUsd, color: 'orange' },
    { name: 'target', priceUsd: targetPriceUsd, color: 'positive' },
  ] as const;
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
        label: t(`closedTrade.marker.${side}`),
        color: MARKER_COLORS[side],
        accessibilityLabel: `${t(`common.${side}`)}, ${formatPlainPrice(priceUsd)}, ${formatDateTime(filledAt)}`,
      }))}
      referenceLines={levels.flatMap(({ name, priceUsd, color }) =>
        priceUsd === null
          ? []
          : [
              {
                value: Number(priceUsd),
                color,
                label: t(`closedTrade.level.${name}`, { price: formatPlainPrice(priceUsd) }),
              },
            ],
      )}
      fitsReferenceLines
      accessibilityLabel={t('closedTrade.chartSummary', {
        entry: formatPlainPrice(entryPrice),
        exit: formatPlainPrice(exitPrice),
      })}
      testID="closed-trade-chart"
    />
  );
}
