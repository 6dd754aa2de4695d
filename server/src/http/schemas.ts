import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z
      .array(z.string())
      .optional()
      .meta({ description: 'The invalid inputs of an `invalid_request`' }),
  })
  .meta({ id: 'ErrorResponse' });

/** `Date.prototype.toISOString()` output. */
export const timestampSchema = z.iso.datetime();

/** A decimal in a response: a string without exponent, as from `Big.toFixed()` or a `numeric` column. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

/** A non-negative decimal in a request. The digit limits bound the cost of arithmetic on it. */
export const decimalInputSchema = z.string().regex(/^\d{1,20}(\.\d{1,20})?$/);

// One pattern, because the app's schema generator cannot combine two.
export const positiveDecimalInputSchema = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,20}(\.\d{1,20})?$/)
  .meta({ id: 'PositiveDecimalInput' });

export const coinIdSchema = z.string().min(1).max(200);

export const idParamsSchema = z.object({ id: z.uuid() });

export const createPageLimitSchema = (defaultLimit: number, maxLimit: number) =>
  z.coerce.number().int().min(1).max(maxLimit).default(defaultLimit);
