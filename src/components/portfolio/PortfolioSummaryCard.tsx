import { useTranslation } from 'react-i18next';
import type { PortfolioSummary } from '../../domain/portfolio/valuation';
import { AppText, getChangeColor, StatCell, StatGroup } from '../common';
import { PnlCaption } from './PnlCaption';
import { TotalCard } from './TotalCard';
import { usePrivateFormatters } from './usePrivateFormatters';
import { ValueHistoryChart } from './ValueHistoryChart';

export function PortfolioSummaryCard({ summary }: { summary: PortfolioSummary }) {
  const { t } = useTranslation();
  const { formatSignedUsdAmount, formatUsdAmount } = usePrivateFormatters();
  const { valueUsd, pnlUsd, pnlPct, costBasisUsd, realizedPnlUsd, change24hUsd, unquotedCount } = summary;

  return (
    <TotalCard
      label={t('portfolio.totalValue')}
      value={formatUsdAmount(valueUsd)}
      caption={<PnlCaption pnlUsd={pnlUsd} pnlPct={pnlPct} />}
    >
      {unquotedCount > 0 && (
        <AppText variant="bodySmall" color="accent">
          {t('portfolio.unquoted', { count: unquotedCount })}
        </AppText>
      )}
      <ValueHistoryChart />
      <StatGroup>
        <StatCell
          label={t('portfolio.costBasis')}
          value={formatUsdAmount(costBasisUsd)}
          testID="cost-basis"
        />
        <StatCell
          label={t('portfolio.realized')}
          value={formatSignedUsdAmount(realizedPnlUsd)}
          color={getChangeColor(realizedPnlUsd)}
        />
        <StatCell
          label={t('portfolio.change24h')}
          value={formatSignedUsdAmount(change24hUsd)}
          color={getChangeColor(change24hUsd)}
        />
      </StatGroup>
    </TotalCard>
  );
}
