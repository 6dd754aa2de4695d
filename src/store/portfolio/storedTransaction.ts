import { z } from 'zod';
import { upgradeFirstReleaseTransaction } from '../../domain/portfolio/transactions';
import { CURRENCIES } from '../../i18n/currencies';

const firstReleaseTransactionSchema = z.object({
  id: z.string(),
  coinId: z.string(),
  side: z.enum(['buy', 'sell']),
  quantity: z.string(),
  priceUsd: z.string(),
  isPriceEstimated: z.boolean(),
  date: z.string(),
  note: z.string(),
});

/** A transaction as any release has stored it, in a queued write or in the phone's copy. */
export const storedTransactionSchema = z.union([
  firstReleaseTransactionSchema.extend({
    kind: z.enum(['trade', 'reward', 'transfer']),
    isExternal: z.boolean(),
    price: z.string(),
    currency: z.enum(CURRENCIES),
    fee: z.string(),
    feeCoinId: z.string().nullable(),
    feeUsd: z.string(),
    time: z.string().nullable(),
    entryNumber: z.number(),
  }),
  firstReleaseTransactionSchema.strict().transform(upgradeFirstReleaseTransaction),
]);
