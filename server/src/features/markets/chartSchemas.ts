import { z } from 'zod';
import { decimalSchema, timestampSchema } from '../../http/schemas.js';
import { candleSchema, isHistoryPendingSchema } from './schemas.js';

export const chartRangeSchema = z.enum(['1D', '7D', '1M', '3M', '1Y']).meta({ id: 'ChartRange' });

export const candleIntervalSchema = z.enum(['30m', '4h', '1d', '1w']).meta({ id: 'CandleInterval' });

const volumeCandleSchema = candleSchema
  .extend({
    volumeUsd: decimalSchema
      .nullable()
      .meta({ description: 'Of the finished UTC days in a daily or weekly candle; otherwise null' }),
  })
  .meta({ id: 'VolumeCandle' });

export const candleListSchema = z
  .object({
    candles: z.array(volumeCandleSchema).meta({ description: 'Oldest first' }),
    intervalMs: z.int(),
    isHistoryPending: isHistoryPendingSchema,
  })
  .meta({ id: 'CandleList' });

export const marketMoveSchema = z
  .object({
    quotedAt: timestampSchema,
    changePct: z.number().nullable().meta({
      description: "Of the listed coins' market cap; null when the change of under 80% of it is known",
    }),
    coinCount: z.int().meta({ description: 'Includes the coins whose change is unknown' }),
    risingCount: z.int(),
    fallingCount: z.int(),
  })
  .meta({ id: 'MarketMove' });

export type ChartRange = z.infer<typeof chartRangeSchema>;
export type CandleInterval = z.infer<typeof candleIntervalSchema>;
export type CandleList = z.infer<typeof candleListSchema>;
export type MarketMove = z.infer<typeof marketMoveSchema>;
