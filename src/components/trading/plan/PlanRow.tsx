import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { calculatePlanOutcome, type ExitPlan } from '../../../domain/trading/tradePlan';
import type { TradeSize } from '../../../domain/trading/valuation';
import { toNonBreaking } from '../../../i18n/text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useColors } from '../../../theme';
import { Card, IconTile, ListRow } from '../../common';
import { usePlanLines } from './usePlanLines';

type PlanRowProps = {
  plan: ExitPlan;
  priceUsd: string;
  /** The position that the plan would close, if its size is known. */
  size: TradeSize | undefined;
  equityUsdt: string | undefined;
  /** Replaces the summary's second line. */
  error?: string;
  onPress: () => void;
};

/** The summary of a plan in an order form, or the offer to make one. */
export function PlanRow({ plan, priceUsd, size, equityUsdt, error, onPress }: PlanRowProps) {
  const { t } = useTranslation();
  const { formatPercent, formatUsdtAmount } = useFormatters();
  const colors = useColors();
  const levels = usePlanLines(plan).map(({ label }) => toNonBreaking(label));
  const riskUsdt = -Number(calculatePlanOutcome(plan, priceUsd, size).stopPnlUsdt);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  function getSubtitle() {
    if (levels.length === 0) return t('trading.plan.offer');
    if (plan.stopPriceUsd === null) return t('trading.plan.noStop');
    if (riskUsdt <= 0 || !equityUsdt) return t('trading.plan.automatic');
    return t('trading.plan.riskSummary', {
      amount: formatUsdtAmount(riskUsdt),
      share: formatPercent((100 * riskUsdt) / Number(equityUsdt), 1),
    });
  }

  return (
    <Card variant="list" style={error !== undefined && { borderColor: colors.negativeText }}>
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title={levels.join(' · ') || t('trading.plan.title')}
        subtitle={error ?? getSubtitle()}
        subtitleColor={error === undefined ? undefined : 'negative'}
        hasChevron
        hasDivider={false}
        onPress={onPress}
        testID="plan-row"
      />
    </Card>
  );
}
