import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { ZERO } from '../../domain/portfolio/holdings';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { AppText, getChangeColor } from '../common';
import { OldRateNote } from '../currency/OldRateNote';
import { GainCaption } from './GainCaption';
import { HoldingChart } from './HoldingChart';
import { HoldingDetails } from './HoldingDetails';
import { TotalHeadline } from './TotalHeadline';
import { usePrivateFormatters } from './usePrivateFormatters';

type HoldingSummaryProps = { holding: ValuedHolding; transactions: Transaction[] };

/** The value, chart and details of a holding. One that is sold out shows its realized P/L instead of a value. */
export function HoldingSummary({ holding, transactions }: HoldingSummaryProps) {
  const { t } = useTranslation();
  const { formatSignedCurrencyAmount, formatCurrencyAmount } = usePrivateFormatters();
  const isSoldOut = holding.quantity.eq(ZERO);

  return (
    <>
      {isSoldOut ? (
        <TotalHeadline
          label={t('portfolio.holding.realizedPnl')}
          value={formatSignedCurrencyAmount(holding.realizedPnl)}
          valueColor={getChangeColor(holding.realizedPnl)}
        >
          <AppText color="textSecondary">{t('portfolio.row.sold')}</AppText>
        </TotalHeadline>
      ) : (
        <TotalHeadline label={t('portfolio.yourHolding')} value={formatCurrencyAmount(holding.value)}>
          <GainCaption gain={holding.pnl} gainPct={holding.pnlPct} label={t('portfolio.totalPnl')} />
        </TotalHeadline>
      )}
      <OldRateNote />
      <HoldingChart holding={holding} transactions={transactions} />
      {(!isSoldOut || holding.rewards.gt(ZERO)) && <HoldingDetails holding={holding} />}
    </>
  );
}
