import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { getTransactionType } from '../../domain/portfolio/transactions';
import { joinDetails } from '../../i18n/text';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { usePrivateFormatters } from './usePrivateFormatters';

type DescribedFields = Pick<
  Transaction,
  | 'side'
  | 'kind'
  | 'isExternal'
  | 'quantity'
  | 'price'
  | 'currency'
  | 'priceUsd'
  | 'isPriceEstimated'
  | 'date'
  | 'time'
>;

/** The `PortfolioRow` texts that a recorded transaction and a row of an import share. */
export function useTransactionTexts(transaction: DescribedFields, symbol: string) {
  const { side, isExternal, quantity, price, currency, priceUsd, isPriceEstimated, date, time } = transaction;
  const { t } = useTranslation();
  const { formatDate, formatCurrencyPrice } = useFormatters();
  const { formatQuantity, formatCurrencyAmount } = usePrivateFormatters();
  const converter = useCurrencyConverter();
  const type = getTransactionType(transaction);
  const title = `${t(`portfolio.type.${type}`)} · ${symbol}`;
  const dateText = time ? `${formatDate(date)}, ${time.slice(0, 'HH:mm'.length)}` : formatDate(date);

  // The holding keeps these coins, so the row has no sign and no price.
  if (type === 'withdrawal' && !isExternal) {
    return {
      title,
      subtitle: dateText,
      value: formatQuantity(quantity),
      detail: t('portfolio.row.ownWallet'),
      estimateTag: false,
    } as const;
  }
  const displayPrice =
    currency === converter.currency ? new Big(price) : converter.convertUsd(priceUsd, date);
  return {
    title,
    subtitle: joinDetails([dateText, formatCurrencyPrice(price, currency)]),
    value: `${side === 'buy' ? '+' : '−'}${formatQuantity(quantity)}`,
    valueColor: side === 'buy' ? 'positive' : 'negative',
    detail: formatCurrencyAmount(displayPrice.times(quantity)),
    estimateTag: isPriceEstimated && ({ label: t('portfolio.estimatedPrice'), color: 'blue' } as const),
  } as const;
}
