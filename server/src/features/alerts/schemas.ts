import { z } from 'zod';
import {
  coinIdSchema,
  decimalSchema,
  positiveDecimalInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { ALERT_DIRECTIONS } from './tables.js';

const directionSchema = z.enum(ALERT_DIRECTIONS).meta({ id: 'AlertDirection' });

export const alertInputSchema = z
  .object({
    coinId: coinIdSchema,
    direction: directionSchema,
    target: positiveDecimalInputSchema,
    active: z.boolean(),
  })
  .meta({ id: 'PriceAlertInput' });

export const alertSchema = z
  .object({
    id: z.uuid(),
    coinId: z.string(),
    direction: directionSchema,
    target: decimalSchema,
    active: z.boolean(),
    firedAt: timestampSchema.nullable(),
    firedPriceUsd: decimalSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PriceAlert' });

export const alertListSchema = z
  .object({ items: z.array(alertSchema), maxActiveCount: z.int() })
  .meta({ id: 'PriceAlertList' });

export type PriceAlertInput = z.infer<typeof alertInputSchema>;
export type PriceAlert = z.infer<typeof alertSchema>;
