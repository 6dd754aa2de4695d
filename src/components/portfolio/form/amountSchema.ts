import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';
import { z } from 'zod';
import { zTransactionInput } from '../../../api/generated/zod.gen';
import type { useDecimalInput } from '../../../i18n/useDecimalInput';

// An issue's message is a translation key, so that a shown error follows the language.
export const AMOUNT_ERROR_KEYS = {
  required: 'common.amount.required',
  tooManyDigits: 'portfolio.form.tooManyDigits',
  feeTooLarge: 'portfolio.form.feeTooLarge',
  zero: 'portfolio.form.quantityZero',
} as const;

/** `AmountField` explains unreadable and ambiguous text itself, in place of this. */
export function getAmountError(error: FieldError | undefined, t: TFunction): string | undefined {
  const key = Object.values(AMOUNT_ERROR_KEYS).find((errorKey) => errorKey === error?.message);
  return key && t(key);
}

export type ParseInput = ReturnType<typeof useDecimalInput>['parseInput'];

/** Reads the text of an `AmountField` as a decimal that the server accepts. */
export function createAmountSchema(parseInput: ParseInput) {
  return z.string().transform((text, context) => {
    const input = parseInput(text);
    if (input.status === 'valid' && zTransactionInput.shape.priceUsd.safeParse(input.value).success)
      return input.value;
    context.addIssue(input.status === 'valid' ? AMOUNT_ERROR_KEYS.tooManyDigits : AMOUNT_ERROR_KEYS.required);
    return z.NEVER;
  });
}
