import { useTranslation } from 'react-i18next';
import { getTimeDomain, type ChartPoint } from '../../../domain/chart/lineGeometry';
import { snapLevel, type ExitLevel, type ExitPlan } from '../../../domain/trading/tradePlan';
import { useFormatters } from '../../../i18n/useFormatters';
import { LineChart } from '../../chart/LineChart';
import type { Scrub } from '../../chart/useScrub';
import { createPlanZones, usePlanLines } from './usePlanLines';

export const PLAN_CHART_HEIGHT = 220;
/** The width of the zones, relative to that of the price line. */
const FUTURE_RATIO = 0.5;

type PlanChartProps = {
  /** At least one. */
  points: readonly ChartPoint[];
  plan: ExitPlan;
  /** The price that the stop stays below and the target above. */
  priceUsd: string;
  /** Where the loss zone meets the gain zone. */
  entryPrice: string;
  onLevelChange: (level: ExitLevel, levelUsd: string) => void;
  /** With it, the chart shows no readout of its own. */
  scrub?: Scrub;
};

/** A price line with a draggable stop and target. */
export function PlanChart({ points, plan, priceUsd, entryPrice, onLevelChange, scrub }: PlanChartProps) {
  const { t } = useTranslation();
  const { formatPlainPrice } = useFormatters();
  const lines = usePlanLines(plan, (level, value) => onLevelChange(level, snapLevel(level, value, priceUsd)));
  const [startMs, endMs] = getTimeDomain(points);
  return (
    <LineChart
      points={points}
      color="textSecondary"
      height={PLAN_CHART_HEIGHT}
      hasArea={false}
      formatValue={formatPlainPrice}
      endTimeMs={endMs + FUTURE_RATIO * (endMs - startMs)}
      referenceLines={lines}
      fitsReferenceLines
      zones={createPlanZones(lines, entryPrice, endMs)}
      accessibilityLabel={[
        t('trading.plan.chart', { price: formatPlainPrice(priceUsd) }),
        ...lines.map(({ label }) => label),
      ].join(', ')}
      scrub={scrub}
      testID="plan-chart"
    />
  );
}
