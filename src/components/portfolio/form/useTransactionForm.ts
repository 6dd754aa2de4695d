import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Transaction } from '../../../api/generated';
import { zTransactionInput } from '../../../api/generated/zod.gen';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useServerClock } from '../../../store/hooks';

const inputShape = zTransactionInput.shape;

export const MAX_NOTE_LENGTH = inputShape.note.unwrap().maxLength ?? undefined;

function createFormSchema(t: TFunction, { parseInput, getInputError }: ReturnType<typeof useDecimalInput>) {
  const amountSchema = z.string().transform((text, context) => {
    const input = parseInput(text);
    if (input.status === 'valid' && inputShape.priceUsd.safeParse(input.value).success) return input.value;
    context.addIssue(getInputError(input) ?? t('portfolio.form.tooManyDigits'));
    return z.NEVER;
  });
  return z.object({
    side: inputShape.side,
    coinId: z.string().min(1, t('portfolio.form.coinRequired')),
    quantity: amountSchema.refine(
      (quantity) => inputShape.quantity.safeParse(quantity).success,
      t('portfolio.form.quantityZero'),
    ),
    priceUsd: amountSchema,
    date: inputShape.date,
    note: z.string().trim(),
  });
}

export type TransactionFormValues = z.input<ReturnType<typeof createFormSchema>>;

export function useTransactionForm(draft: Transaction | undefined, initialCoinId = '') {
  const { t } = useTranslation();
  const decimalInput = useDecimalInput();
  const getServerTimeMs = useServerClock();
  const [today] = useState(() => lightFormat(getServerTimeMs(), 'yyyy-MM-dd'));

  const form = useForm({
    resolver: zodResolver(createFormSchema(t, decimalInput)),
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
