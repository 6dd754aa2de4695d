import { useTranslation } from 'react-i18next';
import type { ExitPlan } from '../../../domain/trading/tradePlan';
import { useFormatters } from '../../../i18n/useFormatters';
import { ValueRow } from '../../common';
import { EXIT_LEVELS } from './usePlanLines';

/** A row for each level that `plan` has. */
export function PlanValueRows({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation();
  const { formatUsdtPrice } = useFormatters();
  return EXIT_LEVELS.filter(({ level }) => plan[level] !== null).map(({ level, name }) => (
    <ValueRow key={level} label={t(`trading.plan.${name}`)} value={formatUsdtPrice(plan[level])} hasDivider />
  ));
}
