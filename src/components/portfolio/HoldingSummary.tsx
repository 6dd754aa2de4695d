import { useTranslation } from 'react-i18next';
import { ZERO } from '../../domain/portfolio/holdings';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { AppText, getChangeColor } from '../common';
import { HoldingDetails } from './HoldingDetails';
import { PnlCaption } from './PnlCaption';
import { TotalCard } from './TotalCard';
import { usePrivateFormatters } from './usePrivateFormatters';

/** The value and details of a holding, or the realized P/L of one that is sold out. */
export function HoldingSummary({ holding }: { holding: ValuedHolding }) {
  const { t } = useTranslation();
  const { formatSignedUsdAmount, formatUsdAmount } = usePrivateFormatters();

  if (holding.quantity.eq(ZERO)) {
    return (
      <TotalCard
        label={t('portfolio.holding.realizedPnl')}
        value={formatSignedUsdAmount(holding.realizedPnlUsd)}
        valueColor={getChangeColor(holding.realizedPnlUsd)}
        caption={<AppText color="textTertiary">{t('portfolio.row.sold')}</AppText>}
      />
    );
  }
  return (
    <>
      <TotalCard
        label={t('portfolio.yourHolding')}
        value={formatUsdAmount(holding.valueUsd)}
        caption={<PnlCaption pnlUsd={holding.pnlUsd} pnlPct={holding.pnlPct} />}
      />
      <HoldingDetails holding={holding} />
    </>
  );
}
