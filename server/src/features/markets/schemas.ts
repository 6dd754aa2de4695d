import { z } from 'zod';
import { coinIdSchema, decimalSchema, timestampSchema } from '../../http/schemas.js';
import { CATEGORY_IDS } from './categories/categoryIds.js';

const MAX_REQUESTED_COIN_COUNT = 100;

const optionalDecimalSchema = decimalSchema.nullable();
const truncatedDecimalSchema = optionalDecimalSchema.meta({
  description: 'Truncated to 4 significant digits',
});
const optionalPercentSchema = z.number().nullable();
const priceSourceNameSchema = z
  .string()
  .nullable()
  .meta({ description: 'The attribution to show, if the operator set one' });

export const coinParamsSchema = z.object({ coinId: coinIdSchema });

export const coinIdsQuerySchema = z.object({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(coinIdSchema).max(MAX_REQUESTED_COIN_COUNT))
    .optional()
    .meta({
      description: `Up to ${MAX_REQUESTED_COIN_COUNT} comma-separated coin ids to return instead of the list`,
    }),
});

const changePeriodSchema = z.enum(['1h', '24h', '7d', '30d']).meta({ id: 'ChangePeriod' });

export const quotesQuerySchema = coinIdsQuerySchema.extend({ period: changePeriodSchema.optional() });

const redenominationsSchema = z
  .array(
    z
      .object({
        coinId: z.string(),
        time: timestampSchema,
        oldUnitCount: decimalSchema,
        newUnitCount: decimalSchema,
      })
      .meta({ id: 'Redenomination' }),
  )
  .optional()
  .meta({ description: 'The unit changes of the last 30 days, oldest first; absent when there are none' });

const coinSchema = z
  .object({
    id: z.string(),
    symbol: z.string(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    rank: z.int().nullable().meta({ description: 'Null outside the list' }),
    priceUsd: decimalSchema,
    marketCapUsd: truncatedDecimalSchema,
    volume24hUsd: truncatedDecimalSchema,
    change1hPct: optionalPercentSchema,
    change24hPct: optionalPercentSchema,
    change7dPct: optionalPercentSchema,
    change30dPct: optionalPercentSchema,
    updatedAt: timestampSchema.meta({
      description: 'The quote time; the coin is stale when it is over 60 s old',
    }),
    sparkline: z
      .array(z.number())
      .nullable()
      .meta({ description: 'The last 24 hours, scaled from 0 (low) to 15 (high)' }),
    sparklineRangePct: z
      .number()
      .optional()
      .meta({ description: "How far the sparkline's high is above its low; absent for a constant line" }),
  })
  .meta({ id: 'Coin' });

export const coinListSchema = z
  .object({
    quotedAt: timestampSchema,
    priceSourceName: priceSourceNameSchema,
    coins: z.array(coinSchema),
    redenominations: redenominationsSchema,
  })
  .meta({ id: 'CoinList' });

export const quoteListSchema = z
  .object({
    quotedAt: timestampSchema,
    quotes: z
      .array(
        z.tuple([
          z.string(),
          decimalSchema,
          optionalPercentSchema,
          optionalDecimalSchema,
          optionalDecimalSchema,
        ]),
      )
      .meta({ description: '[id, priceUsd, change24hPct, marketCapUsd, volume24hUsd], in rank order' }),
    staleQuotedAt: z
      .record(z.string(), timestampSchema)
      .meta({ description: 'The quote time of each coin whose quote is older than `quotedAt`' }),
    periodChangesPct: z
      .array(optionalPercentSchema)
      .optional()
      .meta({ description: 'For a `period` other than 24h: the change over it, in the order of `quotes`' }),
    redenominations: redenominationsSchema,
  })
  .meta({ id: 'QuoteList' });

export const categoryIdSchema = z.enum(CATEGORY_IDS).meta({ id: 'CategoryId' });

const categorySchema = z
  .object({
    id: categoryIdSchema,
    marketCapUsd: decimalSchema,
    change24hPct: optionalPercentSchema.meta({ description: 'Weighted by market cap' }),
    coinIds: z.array(z.string()).meta({ description: 'Its listed coins, in rank order' }),
  })
  .meta({ id: 'Category' });

export const categoryListSchema = z.object({ items: z.array(categorySchema) }).meta({ id: 'CategoryList' });

const priceRecordSchema = z
  .object({ priceUsd: decimalSchema, time: timestampSchema.nullable(), distancePct: z.number() })
  .meta({ id: 'PriceRecord' });

const coinStatisticsSchema = z
  .object({
    change1hPct: optionalPercentSchema,
    change7dPct: optionalPercentSchema,
    change30dPct: optionalPercentSchema,
    change1yPct: optionalPercentSchema,
    low24hUsd: optionalDecimalSchema,
    high24hUsd: optionalDecimalSchema,
    fullyDilutedValueUsd: optionalDecimalSchema,
    volumeToMarketCapPct: optionalPercentSchema,
    dominancePct: optionalPercentSchema,
    circulatingSupply: optionalDecimalSchema,
    totalSupply: optionalDecimalSchema,
    maxSupply: optionalDecimalSchema,
    circulatingSharePct: optionalPercentSchema.meta({
      description: 'Of the maximum supply, or of the total supply without one',
    }),
    allTimeHigh: priceRecordSchema.nullable(),
    allTimeLow: priceRecordSchema.nullable(),
    volatility30dPct: optionalPercentSchema.meta({ description: 'Annualised; null with too little history' }),
    volatilityLevel: z.enum(['low', 'medium', 'high']).nullable(),
    maxDrawdown1yPct: optionalPercentSchema.meta({
      description: 'Zero or negative; null with too little history',
    }),
    bitcoinCorrelation30d: z
      .number()
      .nullable()
      .meta({ description: 'From -1 to 1; null with too little history' }),
  })
  .meta({ id: 'CoinStatistics' });

export const isHistoryPendingSchema = z
  .boolean()
  .meta({ description: 'The price feed has yet to deliver history; ask again shortly' });

export const coinDetailSchema = coinSchema
  .extend({
    priceSourceName: priceSourceNameSchema,
    feedUpdatedAt: timestampSchema,
    statistics: coinStatisticsSchema,
    isHistoryPending: isHistoryPendingSchema,
  })
  .meta({ id: 'CoinDetail' });

export const candleSchema = z
  .object({
    time: timestampSchema,
    open: decimalSchema,
    high: decimalSchema,
    low: decimalSchema,
    close: decimalSchema,
  })
  .meta({ id: 'Candle' });

export const chartSchema = z
  .object({
    points: z.array(z.object({ time: timestampSchema, priceUsd: decimalSchema }).meta({ id: 'ChartPoint' })),
    candles: z.array(candleSchema),
    warmupCandles: z
      .array(candleSchema)
      .meta({ description: 'The unbroken run of candles before the range, for indicators' }),
    candleIntervalMs: z.int(),
    maxPointGapMs: z.int().meta({ description: 'A longer distance between two points is a gap in the data' }),
    isHistoryPending: isHistoryPendingSchema,
  })
  .meta({ id: 'CoinChart' });

export const priceDateQuerySchema = z.object({ date: z.iso.date() });

export const datedPriceSchema = z
  .object({ date: z.iso.date(), priceUsd: optionalDecimalSchema })
  .meta({ id: 'DatedPrice' });

export type Coin = z.infer<typeof coinSchema>;
export type Category = z.infer<typeof categorySchema>;
export type ChangePeriod = z.infer<typeof changePeriodSchema>;
export type CoinList = z.infer<typeof coinListSchema>;
export type QuoteList = z.infer<typeof quoteListSchema>;
export type CoinDetail = z.infer<typeof coinDetailSchema>;
export type CoinChart = z.infer<typeof chartSchema>;
