import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Transaction } from '../../../api/generated';
import { getTransactionType } from '../../../domain/portfolio/transactions';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useCurrencyConverter } from '../../../store/currency/useCurrencyConverter';
import { useServerClock } from '../../../store/hooks';
import {
  createFormSchema,
  needsPrice,
  type TransactionFormResult,
  type TransactionFormValues,
} from './transactionFormSchema';

export const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function useTransactionForm(draft: Transaction | undefined, initialCoinId = '') {
  const { parseInput, formatInput } = useDecimalInput();
  const { currency } = useCurrencyConverter();
  const getServerTimeMs = useServerClock();
  const [today] = useState(() => lightFormat(getServerTimeMs(), 'yyyy-MM-dd'));

  const form = useForm<TransactionFormValues, unknown, TransactionFormResult>({
    resolver: (values, context, options) =>
      zodResolver(createFormSchema(parseInput, needsPrice(values)))(values, context, options),
    defaultValues: {
      type: draft ? getTransactionType(draft) : 'buy',
      isExternal: draft?.isExternal ?? false,
      coinId: draft?.coinId ?? initialCoinId,
      quantity: draft ? formatInput(draft.quantity) : '',
      price: draft ? formatInput(draft.price) : '',
      currency: draft?.currency ?? currency,
      isPricePrefilled: !draft,
      fee: draft && draft.fee !== '0' ? formatInput(draft.fee) : '',
      feeCoinId: draft?.feeCoinId ?? null,
      date: draft?.date ?? today,
      time: draft?.time ?? null,
      note: draft?.note ?? '',
    },
  });

  // A refusal describes the values that were submitted, so the user's next change removes it.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name !== 'price' || !values.isPricePrefilled) form.clearErrors('root');
        },
      }),
    [form],
  );

  // On a new transaction, a chosen coin and its prefilled price do not count as unsaved input.
  const { isDirty, dirtyFields } = form.formState;
  const hasTypedInput = Boolean(
    dirtyFields.quantity || dirtyFields.isPricePrefilled || dirtyFields.fee || dirtyFields.note,
  );
  return { form, today, hasChanges: draft ? isDirty : hasTypedInput };
}
