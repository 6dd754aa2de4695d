import { z } from 'zod';
import {
  coinIdSchema,
  createPageLimitSchema,
  decimalSchema,
  positiveDecimalInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { xpLineSchema } from '../progress/schemas.js';
import { MAX_NOTE_LENGTH } from './limits.js';
import { EXIT_REASONS, ORDER_SIDES, ORDER_TYPES, SETUP_TAGS, TRADE_STATUSES } from './tables.js';

export const setupTagSchema = z.enum(SETUP_TAGS).meta({ id: 'SetupTag' });
export const exitReasonSchema = z.enum(EXIT_REASONS).meta({ id: 'ExitReason' });
export const tradeNoteSchema = z.string().max(MAX_NOTE_LENGTH).meta({ id: 'TradeNote' });

const planFields = {
  stopPriceUsd: decimalSchema.nullable(),
  targetPriceUsd: decimalSchema.nullable(),
  setupTag: setupTagSchema.nullable(),
  entryNote: z.string().nullable(),
};

const excursionSchema = z
  .object({
    pnlUsdt: decimalSchema,
    returnPct: z.number().meta({ description: 'Relative to the cost at that time' }),
    priceUsd: decimalSchema,
    time: timestampSchema,
  })
  .meta({ id: 'Excursion' });

export const mockTradeSchema = z
  .object({
    id: z.uuid(),
    coinId: z.string(),
    side: z.literal('long'),
    status: z.enum(TRADE_STATUSES),
    quantity: decimalSchema,
    costUsdt: decimalSchema,
    entryPrice: decimalSchema.meta({ description: 'The weighted price of the buys' }),
    entryAt: timestampSchema,
    exitPrice: decimalSchema.nullable(),
    exitAt: timestampSchema.nullable(),
    pnlUsdt: decimalSchema
      .nullable()
      .meta({ description: 'Null while open, and when a reset closed the trade' }),
    maxFavorableExcursion: excursionSchema,
    maxAdverseExcursion: excursionSchema,
    exitReason: exitReasonSchema.nullable(),
    ...planFields,
    exitNote: z.string().nullable(),
    firstStopPriceUsd: decimalSchema.nullable(),
    wasStopLowered: z.boolean(),
    wasStopRemoved: z.boolean(),
    isPlanFollowed: z.boolean().meta({ description: 'It had a stop that was never lowered or removed' }),
    plannedRiskUsdt: decimalSchema
      .nullable()
      .meta({ description: 'The loss at the first stop; null without a stop below the entry price' }),
    rMultiple: z.number().nullable().meta({ description: '`pnlUsdt` ÷ `plannedRiskUsdt`, to 2 decimals' }),
  })
  .meta({ id: 'MockTrade' });

const mockOrderSchema = z
  .object({
    id: z.uuid(),
    side: z.enum(ORDER_SIDES),
    type: z.enum(ORDER_TYPES),
    triggerPriceUsd: decimalSchema
      .nullable()
      .meta({ description: 'The limit, stop or target; null for a market order' }),
    quantity: decimalSchema,
    priceUsd: decimalSchema,
    amountUsdt: decimalSchema,
    filledAt: timestampSchema,
    isAtLastQuote: z.boolean(),
    equityUsdt: decimalSchema,
    change24hPct: z.number().nullable(),
    coinRank: z.int().nullable(),
    fearGreedValue: z.int().nullable(),
  })
  .meta({ id: 'MockOrder' });

const limitOrderSchema = z
  .object({
    id: z.uuid(),
    coinId: z.string(),
    limitPriceUsd: decimalSchema,
    amountUsdt: decimalSchema,
    ...planFields,
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'LimitOrder' });

export const mockAccountSchema = z
  .object({
    cashUsdt: decimalSchema,
    availableUsdt: decimalSchema.meta({
      description: '`cashUsdt` without the amounts that limit orders reserve',
    }),
    initialCashUsdt: decimalSchema,
    minBuyUsdt: decimalSchema,
    positions: z.array(mockTradeSchema),
    limitOrders: z.array(limitOrderSchema).meta({ description: 'The waiting ones, oldest first' }),
    orderCount: z.int().meta({ description: 'Filled orders since the last reset' }),
    resetCount: z.int(),
    resetIntervalHours: z.int(),
    resetAt: timestampSchema.nullable(),
    nextResetAt: timestampSchema.nullable().meta({ description: 'Null before the first reset' }),
    concentrationLimitPct: z
      .number()
      .meta({ description: 'A buy that takes a position above this share of equity gets a caution' }),
    postLossCaution: z
      .object({ minAmountUsdt: z.number(), expiresAt: timestampSchema })
      .nullable()
      .meta({ description: 'Set after a recent loss: a buy of at least this amount gets a caution' }),
  })
  .meta({ id: 'MockAccount' });

const requestIdSchema = z.uuid().toLowerCase();

export const requestIdParamsSchema = z.object({ id: requestIdSchema });

const planRequestFields = {
  stopPriceUsd: positiveDecimalInputSchema.nullish(),
  targetPriceUsd: positiveDecimalInputSchema.nullish(),
  setupTag: setupTagSchema.nullish(),
  entryNote: tradeNoteSchema.nullish(),
};

const orderFields = {
  id: requestIdSchema,
  coinId: coinIdSchema,
  quotedAt: z.iso.datetime({ offset: true }).meta({ description: 'The time of the quote that the user saw' }),
  expectedPriceUsd: positiveDecimalInputSchema.optional(),
};

const buyFields = { ...orderFields, ...planRequestFields, side: z.literal('buy') };

// Strict, so that a buy with two sizes or a sell with a size is refused instead of having a field ignored.
export const orderRequestSchema = z
  .union([
    z.strictObject({ ...buyFields, quantity: positiveDecimalInputSchema }),
    z.strictObject({ ...buyFields, amountUsdt: positiveDecimalInputSchema }),
    z.strictObject({ ...orderFields, side: z.literal('sell') }),
  ])
  .meta({ id: 'MockOrderRequest' });

export const orderReceiptSchema = z
  .object({
    order: mockOrderSchema,
    trade: mockTradeSchema,
    cashUsdt: decimalSchema,
    xpLines: z.array(xpLineSchema),
  })
  .meta({ id: 'MockOrderReceipt' });

export const exitPlanRequestSchema = z
  .object({
    stopPriceUsd: positiveDecimalInputSchema.nullish(),
    targetPriceUsd: positiveDecimalInputSchema.nullish(),
  })
  .meta({ id: 'ExitPlanRequest' });

export const limitOrderRequestSchema = z
  .object({
    coinId: coinIdSchema,
    limitPriceUsd: positiveDecimalInputSchema,
    amountUsdt: positiveDecimalInputSchema,
    ...planRequestFields,
    previous: limitOrderSchema.optional().meta({
      description: 'The order that the edit started from; the edit is refused if it has changed since',
    }),
  })
  .meta({ id: 'LimitOrderRequest' });

export const resetRequestSchema = z.object({ id: requestIdSchema.optional() });

export const requestSettlementSchema = z
  .object({ isExecuted: z.boolean(), receipt: orderReceiptSchema.nullable() })
  .meta({ id: 'MockRequestSettlement' });

export const tradePageQuerySchema = z.object({
  archived: z
    .enum(['true', 'false'])
    .default('false')
    .meta({ description: 'Trades from before the last reset' }),
  cursor: z.string().optional(),
  limit: createPageLimitSchema(50, 100),
});

export const tradePageSchema = z
  .object({ items: z.array(mockTradeSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'MockTradePage' });

export const tradeDetailSchema = z
  .object({
    trade: mockTradeSchema,
    orders: z.array(mockOrderSchema).meta({ description: 'The first 100, oldest first' }),
    feedbackId: z.uuid().nullable().meta({ description: 'The latest feedback on this trade alone' }),
  })
  .meta({ id: 'MockTradeDetail' });

export const equityCurveSchema = z
  .object({
    points: z.array(z.object({ time: timestampSchema, equityUsdt: decimalSchema })),
    bitcoinStartPriceUsd: decimalSchema
      .nullable()
      .meta({ description: 'At the first order since the last reset' }),
  })
  .meta({ id: 'EquityCurve' });

export type MockTrade = z.infer<typeof mockTradeSchema>;
export type MockOrder = z.infer<typeof mockOrderSchema>;
export type MockAccount = z.infer<typeof mockAccountSchema>;
export type OrderRequest = z.infer<typeof orderRequestSchema>;
export type OrderReceipt = z.infer<typeof orderReceiptSchema>;
export type LimitOrder = z.infer<typeof limitOrderSchema>;
export type LimitOrderRequest = z.infer<typeof limitOrderRequestSchema>;
export type RequestSettlement = z.infer<typeof requestSettlementSchema>;
export type TradePageQuery = z.infer<typeof tradePageQuerySchema>;
export type EquityCurve = z.infer<typeof equityCurveSchema>;
