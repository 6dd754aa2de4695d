import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Transaction } from '../../../api/generated';
import { zTransactionInput } from '../../../api/generated/zod.gen';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useServerClock } from '../../../store/hooks';
import { AMOUNT_ERROR_KEYS, createAmountSchema, type ParseInput } from './amountSchema';

const inputShape = zTransactionInput.shape;

export const MAX_NOTE_LENGTH = inputShape.note.unwrap().maxLength ?? undefined;

function createFormSchema(parseInput: ParseInput) {
  const amountSchema = createAmountSchema(parseInput);
  return z.object({
    side: inputShape.side,
    coinId: inputShape.coinId,
    quantity: amountSchema.refine(
      (quantity) => inputShape.quantity.safeParse(quantity).success,
      AMOUNT_ERROR_KEYS.zero,
    ),
    priceUsd: amountSchema,
    /** True while priceUsd follows the market price of coinId and date. */
    isPricePrefilled: z.boolean(),
    date: inputShape.date,
    note: z.string().trim(),
  });
}

export type TransactionFormValues = z.input<ReturnType<typeof createFormSchema>>;

export function useTransactionForm(draft: Transaction | undefined, initialCoinId = '') {
  const decimalInput = useDecimalInput();
  const getServerTimeMs = useServerClock();
  const [today] = useState(() => lightFormat(getServerTimeMs(), 'yyyy-MM-dd'));

  const form = useForm({
    resolver: zodResolver(createFormSchema(decimalInput.parseInput)),
    defaultValues: {
      side: draft?.side ?? 'buy',
      coinId: draft?.coinId ?? initialCoinId,
      quantity: draft ? decimalInput.formatInput(draft.quantity) : '',
      priceUsd: draft ? decimalInput.formatInput(draft.priceUsd) : '',
      isPricePrefilled: !draft,
      date: draft?.date ?? today,
      note: draft?.note ?? '',
    },
  });

  // A refusal describes the values that were submitted, so the user's next change removes it.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name !== 'priceUsd' || !values.isPricePrefilled) form.clearErrors('root');
        },
      }),
    [form],
  );

  // On a new transaction, a chosen coin and its prefilled price are not worth a question before leaving.
  const { isDirty, dirtyFields } = form.formState;
  const hasTypedInput = Boolean(dirtyFields.quantity || dirtyFields.isPricePrefilled || dirtyFields.note);
  return { form, today, hasChanges: draft ? isDirty : hasTypedInput };
}
