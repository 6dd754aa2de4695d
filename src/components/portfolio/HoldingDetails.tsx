import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZERO } from '../../domain/portfolio/holdings';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { AppText, Card, getChangeColor, Sheet, ValueRow } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

export function HoldingDetails({ holding }: { holding: ValuedHolding }) {
  const { t } = useTranslation();
  const { formatCurrencyPrice } = useFormatters();
  const { formatQuantity, formatSignedCurrencyAmount, formatCurrencyAmount } = usePrivateFormatters();
  const coin = useCoin(holding.coinId);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { quantity, price, rewards, averageCost, costBasis, change24h, realizedPnl } = holding;

  return (
    <Card variant="list">
      <ValueRow
        hasDivider
        label={t('portfolio.quantity')}
        value={formatQuantity(quantity, coin?.symbol)}
        testID="holding-quantity"
      />
      <ValueRow hasDivider label={t('portfolio.holding.price')} value={formatCurrencyPrice(price)} />
      <ValueRow
        hasDivider
        label={t('portfolio.holding.averageCost')}
        value={formatCurrencyPrice(averageCost)}
        onExplain={() => setIsExplanationOpen(true)}
        testID="average-cost"
      />
      <ValueRow hasDivider label={t('portfolio.costBasis')} value={formatCurrencyAmount(costBasis)} />
      <ValueRow
        hasDivider
        label={t('portfolio.sort.change24h')}
        value={formatSignedCurrencyAmount(change24h)}
        color={getChangeColor(change24h)}
      />
      {rewards.gt(ZERO) && (
        <ValueRow hasDivider label={t('portfolio.rewards')} value={formatCurrencyAmount(rewards)} />
      )}
      <ValueRow
        label={t('portfolio.holding.realizedPnl')}
        value={formatSignedCurrencyAmount(realizedPnl)}
        color={getChangeColor(realizedPnl)}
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
