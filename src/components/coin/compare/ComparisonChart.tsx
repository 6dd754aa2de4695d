import { useTranslation } from 'react-i18next';
import type { ChartRange } from '../../../api/generated';
import { createPercentSeries } from '../../../domain/coin/percentSeries';
import { useFormatters } from '../../../i18n/useFormatters';
import { MultiLineChart } from '../../chart/MultiLineChart';
import { usePointTimeFormatter } from '../../chart/usePointTimeFormatter';
import { AppText } from '../../common';
import { ChartPlaceholder } from '../ChartPlaceholder';
import type { ComparedCoin } from './useComparedCoin';

const CHART_HEIGHT = 220;
const LEGEND_HEIGHT = 24;

type ComparisonChartProps = { comparedCoins: ComparedCoin[]; range: ChartRange };

/** The change in percent of each coin that has a history, and a note for each that has none. */
export function ComparisonChart({ comparedCoins, range }: ComparisonChartProps) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const histories = comparedCoins.flatMap(({ coin, color, history: { points, opening, chart } }) =>
    coin && opening && points.length > 1 ? { label: coin.symbol, color, points, opening, chart } : [],
  );
  const formatPointTime = usePointTimeFormatter(histories[0]?.points ?? []);
  const { series: percentSeries, sinceMs } = createPercentSeries(histories);
  const series = histories
    .map(({ label, color }, index) => ({ label, color, points: percentSeries[index] ?? [] }))
    .filter(({ points }) => points.length > 0);
  const missingCoins = comparedCoins.filter(({ color }) => !series.some((line) => line.color === color));

  const [firstMissingCoin] = missingCoins;
  if (firstMissingCoin && series.length === 0)
    return <ChartPlaceholder chart={firstMissingCoin.history.chart} height={CHART_HEIGHT + LEGEND_HEIGHT} />;

  const period =
    sinceMs === undefined
      ? t(`chart.range.${range}`)
      : t('coin.chart.since', { time: formatPointTime(sinceMs) });
  const changes = series.map(({ label, points }) => `${label} ${formatSignedPercent(points.at(-1)?.value)}`);
  const notes = missingCoins.flatMap(({ coin, history: { chart } }) =>
    coin && !chart.isFetching ? t('coin.compare.noChart', { symbol: coin.symbol }) : [],
  );

  return (
    <>
      <MultiLineChart
        series={series}
        height={CHART_HEIGHT}
        formatValue={(value) => formatSignedPercent(value)}
        baselineValue={0}
        maxGapMs={histories[0]?.chart.series?.maxPointGapMs}
        hasTimeAxis
        accessibilityLabel={t('coin.compare.summary', { period, changes: changes.join(', ') })}
        transitionKey={range}
        testID="comparison-chart"
      />
      {[...(sinceMs === undefined ? [] : [period]), ...notes].map((note) => (
        <AppText key={note} variant="bodySmall" color="textTertiary">
          {note}
        </AppText>
      ))}
    </>
  );
}
