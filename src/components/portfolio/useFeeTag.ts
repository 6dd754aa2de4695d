import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { useCoin } from '../../store/market';
import { usePrivateFormatters } from './usePrivateFormatters';

/** The `PortfolioRow` tag of a transaction's fee, or false without a fee. */
export function useFeeTag({ fee, feeCoinId, currency }: Pick<Transaction, 'fee' | 'feeCoinId' | 'currency'>) {
  const { t } = useTranslation();
  const { formatCurrencyAmount, formatQuantity } = usePrivateFormatters();
  const feeSymbol = useCoin(feeCoinId ?? undefined)?.symbol ?? feeCoinId;
  const feeText = feeSymbol ? formatQuantity(fee, feeSymbol) : formatCurrencyAmount(fee, currency);
  return fee !== '0' && { label: t('portfolio.row.fee', { fee: feeText }) };
}
