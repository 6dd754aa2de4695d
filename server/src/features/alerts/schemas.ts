import { z } from 'zod';
import {
  coinIdSchema,
  decimalSchema,
  positiveDecimalInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { currencySchema } from '../markets/exchangeRates/currencies.js';
import { ALERT_DIRECTIONS } from './tables.js';

const directionSchema = z.enum(ALERT_DIRECTIONS).meta({ id: 'AlertDirection' });

const alertConditionSchema = z
  .object({
    coinId: coinIdSchema,
    direction: directionSchema,
    target: positiveDecimalInputSchema,
    currency: currencySchema.optional(),
  })
  .meta({ id: 'AlertCondition' });

export const alertInputSchema = alertConditionSchema
  .extend({ active: z.boolean() })
  .meta({ id: 'PriceAlertInput' });

export const alertUpdateSchema = z
  .object({
    active: z.boolean(),
    condition: alertConditionSchema,
    expectedCondition: alertConditionSchema.describe(
      'What `condition` replaces; 409 `alert_changed` if the stored condition is neither',
    ),
  })
  .partial()
  .meta({ id: 'PriceAlertUpdate' });

export const alertSchema = z
  .object({
    id: z.uuid(),
    coinId: z.string(),
    direction: directionSchema,
    target: decimalSchema,
    currency: currencySchema,
    active: z.boolean(),
    firedAt: timestampSchema.nullable(),
    firedPriceUsd: decimalSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PriceAlert' });

export const alertListSchema = z
  .object({ items: z.array(alertSchema), maxActiveCount: z.int() })
  .meta({ id: 'PriceAlertList' });

export type AlertCondition = z.infer<typeof alertConditionSchema>;
export type PriceAlertUpdate = z.infer<typeof alertUpdateSchema>;
export type PriceAlertInput = z.infer<typeof alertInputSchema>;
export type PriceAlert = z.infer<typeof alertSchema>;
