import Big from 'big.js';
import { z } from 'zod';
import { zCurrency, zTransactionInput } from '../../../api/generated/zod.gen';
import {
  FIELDS_BY_TYPE,
  TRANSACTION_TYPES,
  type TransactionType,
} from '../../../domain/portfolio/transactions';
import { AMOUNT_ERROR_KEYS, createAmountSchema, type ParseInput } from './amountSchema';

const inputShape = zTransactionInput.shape;

export const MAX_NOTE_LENGTH = inputShape.note.unwrap().maxLength ?? undefined;

/** Coins that move to the user's own wallet stay in the holding, so no figure depends on their price. */
export const needsPrice = ({ type, isExternal }: { type: TransactionType; isExternal: boolean }) =>
  type !== 'withdrawal' || isExternal;

export function createFormSchema(parseInput: ParseInput, isPriceRequired: boolean) {
  const amountSchema = createAmountSchema(parseInput);
  const optionalAmountSchema = z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(amountSchema);
  return z
    .object({
      type: z.enum(TRANSACTION_TYPES),
      isExternal: z.boolean(),
      coinId: inputShape.coinId,
      quantity: amountSchema.refine(
        (quantity) => inputShape.quantity.safeParse(quantity).success,
        AMOUNT_ERROR_KEYS.zero,
      ),
      price: isPriceRequired ? amountSchema : optionalAmountSchema.catch('0'),
      currency: zCurrency,
      /** True while `price` follows the market price of `coinId` and `date`. */
      isPricePrefilled: z.boolean(),
      fee: optionalAmountSchema,
      feeCoinId: z.string().nullable(),
      date: inputShape.date,
      time: z.string().nullable(),
      note: z.string().trim(),
    })
    .refine(
      ({ type, coinId, feeCoinId, fee, quantity }) =>
        FIELDS_BY_TYPE[type].side === 'sell' || feeCoinId !== coinId || new Big(fee).lt(quantity),
      { path: ['fee'], message: AMOUNT_ERROR_KEYS.feeTooLarge, when: ({ issues }) => issues.length === 0 },
    );
}

export type TransactionFormValues = z.input<ReturnType<typeof createFormSchema>>;
export type TransactionFormResult = z.output<ReturnType<typeof createFormSchema>>;
