import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type FieldError } from 'react-hook-form';
import { z } from 'zod';
import type { Transaction } from '../../../api/generated';
import { zTransactionInput } from '../../../api/generated/zod.gen';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useServerClock } from '../../../store/hooks';

const inputShape = zTransactionInput.shape;

export const MAX_NOTE_LENGTH = inputShape.note.unwrap().maxLength ?? undefined;

// An issue's message is a translation key, so that a shown error follows the language.
const AMOUNT_ERROR_KEYS = {
  required: 'common.amount.required',
  tooManyDigits: 'portfolio.form.tooManyDigits',
  zero: 'portfolio.form.quantityZero',
} as const;

/** `AmountField` explains unreadable and ambiguous text itself, in place of this. */
export function getAmountError(error: FieldError | undefined, t: TFunction): string | undefined {
  const key = Object.values(AMOUNT_ERROR_KEYS).find((errorKey) => errorKey === error?.message);
  return key && t(key);
}

function createFormSchema(parseInput: ReturnType<typeof useDecimalInput>['parseInput']) {
  const amountSchema = z.string().transform((text, context) => {
    const input = parseInput(text);
    if (input.status === 'valid' && inputShape.priceUsd.safeParse(input.value).success) return input.value;
    context.addIssue(input.status === 'valid' ? AMOUNT_ERROR_KEYS.tooManyDigits : AMOUNT_ERROR_KEYS.required);
    return z.NEVER;
  });
  return z.object({
    side: inputShape.side,
    coinId: inputShape.coinId,
    quantity: amountSchema.refine(
      (quantity) => inputShape.quantity.safeParse(quantity).success,
      AMOUNT_ERROR_KEYS.zero,
    ),
    priceUsd: amountSchema,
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
      date: draft?.date ?? today,
      note: draft?.note ?? '',
    },
  });

  // On a new transaction, a chosen coin and its prefilled price are not worth a question before leaving.
  const { isDirty, dirtyFields } = form.formState;
  return { form, today, hasChanges: draft ? isDirty : Boolean(dirtyFields.quantity || dirtyFields.note) };
}
