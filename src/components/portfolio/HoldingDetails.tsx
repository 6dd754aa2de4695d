import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { AppText, Card, getChangeColor, Sheet, ValueRow } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

export function HoldingDetails({ holding }: { holding: ValuedHolding }) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const { formatQuantity, formatSignedUsdAmount, formatUsdAmount } = usePrivateFormatters();
  const coin = useCoin(holding.coinId);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { quantity, averageCostUsd, costBasisUsd, change24hUsd, realizedPnlUsd } = holding;

  return (
    <Card variant="list">
      <ValueRow
        hasDivider
        label={t('portfolio.quantity')}
        value={formatQuantity(quantity, coin?.symbol)}
        testID="holding-quantity"
      />
      <ValueRow hasDivider label={t('portfolio.holding.price')} value={formatUsdPrice(coin?.priceUsd)} />
      <ValueRow
        hasDivider
        label={t('portfolio.holding.averageCost')}
        value={formatUsdPrice(averageCostUsd)}
        onExplain={() => setIsExplanationOpen(true)}
        testID="average-cost"
      />
      <ValueRow hasDivider label={t('portfolio.costBasis')} value={formatUsdAmount(costBasisUsd)} />
      <ValueRow
        hasDivider
        label={t('portfolio.sort.change24h')}
        value={formatSignedUsdAmount(change24hUsd)}
        color={getChangeColor(change24hUsd)}
      />
      <ValueRow
        label={t('portfolio.holding.realizedPnl')}
        value={formatSignedUsdAmount(realizedPnlUsd)}
        color={getChangeColor(realizedPnlUsd)}
      />
      <Sheet
        isOpen={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
        title={t('portfolio.holding.averageCost')}
      >
        <AppText color="textSecondary">{t('portfolio.holding.averageCostExplanation')}</AppText>
        <AppText color="textSecondary">{t('portfolio.holding.pnlExplanation')}</AppText>
      </Sheet>
    </Card>
  );
}
