import Big from 'big.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { Card, ValueRow } from '../../common';
import type { TransactionFormValues } from './transactionFormSchema';

/** The cost of a buy or the proceeds of a sell, with a fee paid in money. For any other type, the coins' value. */
export function TotalRow() {
  const { t } = useTranslation();
  const { formatCurrencyAmount } = useFormatters();
  const { parseInput } = useDecimalInput();
  const { control } = useFormContext<TransactionFormValues>();
  const [type, currency, feeCoinId, ...texts] = useWatch({
    control,
    name: ['type', 'currency', 'feeCoinId', 'quantity', 'price', 'fee'],
  });
  const [quantity, price, fee] = texts
    .map(parseInput)
    .map((input) => (input.status === 'valid' ? new Big(input.value) : null));
  const moneyFee = (type === 'buy' || type === 'sell') && feeCoinId === null && fee?.gt('0') ? fee : null;
  const total = quantity && price?.times(quantity).plus(moneyFee?.times(type === 'buy' ? '1' : '-1') ?? '0');

  return (
    <Card variant="list">
      <ValueRow
        label={t(moneyFee ? 'portfolio.form.totalWithFee' : 'portfolio.form.total')}
        value={formatCurrencyAmount(total, currency)}
        testID="transaction-total"
      />
    </Card>
  );
}
