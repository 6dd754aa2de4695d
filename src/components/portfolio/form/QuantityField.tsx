import type Big from 'big.js';
import { useMemo } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateSellableQuantity } from '../../../domain/portfolio/sellableQuantity';
import { FIELDS_BY_TYPE, getNextEntryNumber } from '../../../domain/portfolio/transactions';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useAppSelector } from '../../../store/hooks';
import { useCoin } from '../../../store/market';
import { selectTransactionsByCoinId } from '../../../store/portfolio/selectors';
import { spacing } from '../../../theme';
import { AmountField, AppText, TextButton } from '../../common';
import { usePrivateFormatters } from '../usePrivateFormatters';
import { getAmountError } from './amountSchema';
import type { TransactionFormValues } from './transactionFormSchema';

export function QuantityField({ transactionId }: { transactionId: string }) {
  const { t } = useTranslation();
  const { formatInput, parseInput } = useDecimalInput();
  const { formatQuantity } = usePrivateFormatters();
  const { control, getValues } = useFormContext<TransactionFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'quantity' });
  const { errors } = useFormState({ control });
  const [type, coinId, date, time] = useWatch({ control, name: ['type', 'coinId', 'date', 'time'] });
  const symbol = useCoin(coinId || undefined)?.symbol ?? '';
  const transactions = useAppSelector((state) => selectTransactionsByCoinId(state).get(coinId));

  const sellableQuantity = useMemo(() => {
    if (FIELDS_BY_TYPE[type].side !== 'sell' || !coinId) return undefined;
    const otherTransactions = transactions?.filter(({ id }) => id !== transactionId) ?? [];
    const entryNumber =
      transactions?.find(({ id }) => id === transactionId)?.entryNumber ??
      getNextEntryNumber(otherTransactions);
    return calculateSellableQuantity(coinId, otherTransactions, {
      id: transactionId,
      date,
      time,
      entryNumber,
    });
  }, [type, coinId, transactions, transactionId, date, time]);

  // A fee in the same coin leaves on top of the quantity.
  function fillMaximum(maxQuantity: Big) {
    const fee = parseInput(getValues('fee'));
    const coinFee = getValues('feeCoinId') === coinId && fee.status === 'valid' ? fee.value : '0';
    onChange(formatInput(maxQuantity.gt(coinFee) ? maxQuantity.minus(coinFee) : '0'));
  }

  return (
    <View style={styles.field}>
      <AmountField
        label={t('portfolio.quantity')}
        unit={symbol}
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={getAmountError(fieldState.error, t) ?? errors.root?.quantity?.message}
        trailing={
          sellableQuantity && (
            <TextButton
              label={t('portfolio.form.max')}
              onPress={() => fillMaximum(sellableQuantity)}
              style={styles.maxButton}
            />
          )
        }
        testID="quantity-field"
      />
      {sellableQuantity && (
        <AppText variant="bodySmall" color="textTertiary">
          {t('portfolio.form.available', { quantity: formatQuantity(sellableQuantity, symbol) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  maxButton: { justifyContent: 'flex-end' },
});
