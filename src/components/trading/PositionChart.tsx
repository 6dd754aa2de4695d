import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MockOrder, MockTrade } from '../../api/generated';
import { getSinceEntryPeriod } from '../../domain/trading/positionRange';
import { valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import type { MarketCoin } from '../../store/market';
import { LineChart } from '../chart/LineChart';
import { ChartPlaceholder } from '../coin/ChartPlaceholder';
import { getChangeColor, SegmentedControl } from '../common';
import { createPlanZones, usePlanLines } from './plan/usePlanLines';
import { usePriceHistory } from './usePriceHistory';

export const POSITION_CHART_HEIGHT = 224;
const RANGES = ['1D', '7D', '1M'] as const;

type PositionChartProps = {
  position: MockTrade;
  coin: MarketCoin;
  /** Undefined while they are not loaded. */
  orders: MockOrder[] | undefined;
};

/** The price with the position's buys, entry price, stop and target. */
export function PositionChart({ position, coin, orders }: PositionChartProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPlainPrice } = useFormatters();
  const [period, setPeriod] = useState<'entry' | (typeof RANGES)[number]>('entry');
  const entryMs = Date.parse(position.entryAt);
  const sinceEntry = getSinceEntryPeriod(entryMs, useServerClock()());
  const { chart, points: rangePoints } = usePriceHistory(
    coin,
    period === 'entry' ? sinceEntry.range : period,
  );
  const planLines = usePlanLines(position);

  const points = rangePoints?.filter(
    ({ timeMs }, index) =>
      period !== 'entry' || timeMs >= sinceEntry.startMs || index >= rangePoints.length - 2,
  );
  const startMs = points?.[0]?.timeMs ?? 0;
  const endMs = points?.at(-1)?.timeMs ?? 0;
  // A buy can be newer than the last quote.
  const clampTime = (timeMs: number) => Math.min(timeMs, endMs);
  const buys = orders ?? [{ filledAt: position.entryAt, priceUsd: position.entryPrice }];
  const markers = buys
    .filter(({ filledAt }) => Date.parse(filledAt) >= startMs)
    .map(({ filledAt, priceUsd }) => ({
      timeMs: clampTime(Date.parse(filledAt)),
      value: Number(priceUsd),
      label: t('trading.position.buyMarker'),
      color: 'blue' as const,
      accessibilityLabel: t('trading.position.boughtAt', {
        price: formatPlainPrice(priceUsd),
        time: formatDateTime(filledAt),
      }),
    }));
  // The label omits the price, so that it ends before the first buy's marker.
  const entryLine = {
    value: Number(position.entryPrice),
    label: t('trading.position.entry'),
    color: 'blue' as const,
  };
  const summary = [
    t('trading.plan.chart', { price: formatPlainPrice(coin.priceUsd) }),
    t('trading.position.entryLine', { price: formatPlainPrice(position.entryPrice) }),
    ...planLines.map(({ label }) => label),
  ];

  return (
    <>
      {points ? (
        <LineChart
          points={points}
          color={getChangeColor(valuePosition(position, coin.priceUsd).pnlUsdt)}
          height={POSITION_CHART_HEIGHT}
          hasArea={false}
          formatValue={formatPlainPrice}
          maxGapMs={chart.series?.maxPointGapMs}
          highlight={{ fromMs: clampTime(entryMs) }}
          zones={createPlanZones(planLines, position.entryPrice, clampTime(entryMs))}
          markers={markers}
          referenceLines={[entryLine, ...planLines]}
          fitsReferenceLines
          transitionKey={period}
          accessibilityLabel={summary.join(', ')}
          testID="position-chart"
        />
      ) : (
        <ChartPlaceholder chart={chart} height={POSITION_CHART_HEIGHT} />
      )}
      <SegmentedControl
        options={[
          { value: 'entry', label: t('trading.position.sinceEntry'), isWide: true },
          ...RANGES.map((range) => ({
            value: range,
            label: t(`chart.rangeShort.${range}`),
            accessibilityLabel: t(`chart.range.${range}`),
          })),
        ]}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
}
