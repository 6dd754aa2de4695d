import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { getTransactionType } from '../../domain/portfolio/transactions';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppStore } from '../../store/hooks';
import { usePrivateFormatters } from './usePrivateFormatters';

/** Returns a function that writes a transaction on one line: `Sell 3 ETH at $2,000.00, 10 Mar 2024, “Note”`. */
export function useTransactionSummary() {
  const { t } = useTranslation();
  const { formatDate, formatCurrencyPrice } = useFormatters();
  const { formatQuantity } = usePrivateFormatters();
  const store = useAppStore();

  return function summarizeTransaction(transaction: Transaction): string {
    const { coinId, quantity, price, currency, date, note } = transaction;
    const summary = t('portfolio.summary.withoutNote', {
      type: t(`portfolio.type.${getTransactionType(transaction)}`),
      quantity: formatQuantity(quantity, store.getState().marketData.coinsById[coinId]?.symbol ?? coinId),
      price: formatCurrencyPrice(price, currency),
      date: formatDate(date),
    });
    return note ? t('portfolio.summary.withNote', { summary, note }) : summary;
  };
}
