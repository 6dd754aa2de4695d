import { useTranslation } from 'react-i18next';
import type { MockAccount, TradeStatistics } from '../../api/generated';
import { compareReturns } from '../../domain/trading/compareReturns';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin, useQuotedAt } from '../../store/market';
import { MultiLineChart } from '../chart/MultiLineChart';
import { AppText, Card } from '../common';
import { useAccountValuation } from '../trading/useAccountValuation';

const CHART_HEIGHT = 124;

type EquityComparisonCardProps = { account: MockAccount; points: TradeStatistics['equityPoints'] };

/** Both lines end at the current quotes, so the account's return equals the one on the balance card. */
export function EquityComparisonCard({ account, points }: EquityComparisonCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatSignedPercent } = useFormatters();
  const valuation = useAccountValuation(account);
  const bitcoin = useCoin('bitcoin');
  const quotedAt = useQuotedAt('bitcoin');
  const lastTime = points.at(-1)?.time;
  const livePoints =
    valuation && bitcoin && quotedAt && lastTime && quotedAt > lastTime
      ? [{ time: quotedAt, equityUsdt: valuation.equityUsdt, bitcoinPriceUsd: bitcoin.priceUsd }]
      : [];
  const { accountReturns, bitcoinReturns } = compareReturns([...points, ...livePoints]);
  const [firstPoint] = accountReturns;
  if (!firstPoint) return null;

  const formatReturn = (returnPct: number | undefined) => formatSignedPercent(returnPct, 1);
  return (
    <Card>
      <MultiLineChart
        series={[
          { label: t('statistics.equity.you'), color: 'accent' as const, points: accountReturns },
          { label: t('statistics.equity.bitcoin'), color: 'blue' as const, points: bitcoinReturns },
        ].filter((series) => series.points.length > 0)}
        formatValue={formatReturn}
        baselineValue={0}
        height={CHART_HEIGHT}
        accessibilityLabel={t('statistics.equity.summary', {
          account: formatReturn(accountReturns.at(-1)?.value),
          bitcoin: formatReturn(bitcoinReturns.at(-1)?.value),
        })}
        testID="equity-chart"
      />
      <AppText variant="bodySmall" color="textTertiary">
        {t('statistics.equity.explanation', { date: formatDate(firstPoint.timeMs) })}
      </AppText>
    </Card>
  );
}
