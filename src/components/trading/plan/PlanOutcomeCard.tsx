import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOutcome } from '../../../domain/trading/tradePlan';
import { MISSING_VALUE } from '../../../i18n/numberFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { Card, getChangeColor, StatCell, StatGroup } from '../../common';

type PlanOutcomeCardProps = { outcome: PlanOutcome; children?: ReactNode };

export function PlanOutcomeCard({
  outcome: { stopPnlUsdt, targetPnlUsdt, rewardToRisk },
  children,
}: PlanOutcomeCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  return (
    <Card>
      <StatGroup>
        <StatCell
          label={t('trading.plan.atStop')}
          value={formatSignedNumber(stopPnlUsdt)}
          color={getChangeColor(stopPnlUsdt)}
          testID="plan-stop-pnl"
        />
        <StatCell
          label={t('trading.plan.atTarget')}
          value={formatSignedNumber(targetPnlUsdt)}
          color={getChangeColor(targetPnlUsdt)}
          testID="plan-target-pnl"
        />
        <StatCell
          label={t('trading.plan.rewardToRisk')}
          value={
            rewardToRisk === null
              ? MISSING_VALUE
              : t('trading.plan.ratio', { ratio: formatNumber(rewardToRisk, 1) })
          }
        />
      </StatGroup>
      {children}
    </Card>
  );
}
