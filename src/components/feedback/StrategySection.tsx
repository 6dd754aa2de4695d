import { useTranslation } from 'react-i18next';
import type { TradeFeedback, TradeGroupResult } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, Card, getChangeColor, ListRow, SectionHeader } from '../common';

function ComparisonCard({ groups }: { groups: (TradeGroupResult & { title: string })[] }) {
  const { t } = useTranslation();
  const { formatSignedNumber, formatSignedPercent } = useFormatters();
  return (
    <Card variant="list">
      {groups.map(({ title, tradeCount, netPnlUsdt, returnPct }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={t('statistics.tradeCount', { count: tradeCount, value: tradeCount })}
          value={formatSignedPercent(returnPct)}
          valueColor={getChangeColor(returnPct)}
          detail={formatSignedNumber(netPnlUsdt)}
          hasDivider={index < groups.length - 1}
        />
      ))}
    </Card>
  );
}

/** Planned against unplanned trades, and the setup tags against one another. Renders nothing without either. */
export function StrategySection({
  feedback: { planComparison, setupComparison },
}: {
  feedback: TradeFeedback;
}) {
  const { t } = useTranslation();
  if (!planComparison && setupComparison.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('feedback.strategy.title')} caption={t('feedback.strategy.return')} />
      {planComparison && (
        <ComparisonCard
          groups={[
            { title: t('feedback.strategy.planned'), ...planComparison.planned },
            { title: t('feedback.strategy.unplanned'), ...planComparison.unplanned },
          ]}
        />
      )}
      {setupComparison.length > 0 && (
        <ComparisonCard
          groups={setupComparison.map((group) => ({
            title: t(`journal.setupTag.${group.setupTag}`),
            ...group,
          }))}
        />
      )}
      <AppText variant="bodySmall" color="textTertiary">
        {t('feedback.strategy.caution')}
      </AppText>
    </>
  );
}
