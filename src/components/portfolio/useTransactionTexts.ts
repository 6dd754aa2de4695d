import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { usePrivateFormatters } from './usePrivateFormatters';

/** The `PortfolioRow` texts that a recorded transaction and a row of an import share. */
export function useTransactionTexts(
  {
    side,
    quantity,
    priceUsd,
    date,
    isPriceEstimated,
  }: Pick<Transaction, 'side' | 'quantity' | 'priceUsd' | 'date' | 'isPriceEstimated'>,
  symbol: string,
) {
  const { t } = useTranslation();
  const { formatDate, formatUsdPrice } = useFormatters();
  const { formatQuantity, formatUsdAmount } = usePrivateFormatters();
  return {
    title: `${t(`portfolio.side.${side}`)} · ${symbol}`,
    subtitle: `${formatDate(date)} · ${formatUsdPrice(priceUsd)}`,
    value: `${side === 'buy' ? '+' : '−'}${formatQuantity(quantity)}`,
    valueColor: side === 'buy' ? 'positive' : 'negative',
    detail: formatUsdAmount(new Big(quantity).times(priceUsd)),
    estimateTag: isPriceEstimated && ({ label: t('portfolio.estimatedPrice'), color: 'blue' } as const),
  } as const;
}
