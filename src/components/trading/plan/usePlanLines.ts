import { useTranslation } from 'react-i18next';
import type { ReferenceLine } from '../../../domain/chart/referenceLines';
import type { ExitLevel, ExitPlan } from '../../../domain/trading/tradePlan';
import { useFormatters } from '../../../i18n/useFormatters';

export const EXIT_LEVELS = [
  { level: 'stopPriceUsd', name: 'stop', color: 'negative' },
  { level: 'targetPriceUsd', name: 'target', color: 'positive' },
] as const;

/** The chart lines of `plan`'s stop and target. With `onDrag` they have drag handles. */
export function usePlanLines(
  plan: ExitPlan,
  onDrag?: (level: ExitLevel, value: number) => void,
): ReferenceLine[] {
  const { t } = useTranslation();
  const { formatPlainPrice } = useFormatters();
  return EXIT_LEVELS.flatMap(({ level, name, color }) => {
    const levelUsd = plan[level];
    if (levelUsd === null) return [];
    const label = t(`trading.plan.line.${name}`, { price: formatPlainPrice(levelUsd) });
    return {
      value: Number(levelUsd),
      label,
      color,
      onDrag: onDrag && ((value: number) => onDrag(level, value)),
    };
  });
}

/** The areas between `entryPrice` and each line, from `fromMs` on. */
export const createPlanZones = (lines: ReferenceLine[], entryPrice: string, fromMs: number) =>
  lines.map(({ value }) => ({
    fromMs,
    values: [Number(entryPrice), value] as const,
    color: value < Number(entryPrice) ? ('negative' as const) : ('positive' as const),
  }));
