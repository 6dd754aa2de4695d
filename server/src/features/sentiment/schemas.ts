import { z } from 'zod';
import { decimalSchema, timestampSchema } from '../../http/schemas.js';

const bandSchema = z
  .enum(['extreme_fear', 'fear', 'neutral', 'greed', 'extreme_greed'])
  .meta({ id: 'SentimentBand' });

const readingSchema = z
  .object({ time: timestampSchema, value: z.int(), band: bandSchema })
  .meta({ id: 'SentimentReading' });

const componentSchema = z
  .object({
    score: z.int().meta({ description: 'From 0 to 100' }),
    inputPct: z.number().meta({ description: 'The measurement behind the score' }),
  })
  .meta({ id: 'SentimentComponent' });

const marketOverviewSchema = z
  .object({
    totalMarketCapUsd: decimalSchema,
    totalMarketCapChange24hPct: z.number().nullable(),
    totalVolume24hUsd: decimalSchema,
    bitcoinDominancePct: z.number().nullable(),
    risingCount: z.int(),
    fallingCount: z.int(),
    unchangedCount: z.int(),
    bitcoinComparison30d: z.object({ outperformerCount: z.int(), comparedCount: z.int() }).nullable(),
  })
  .meta({ id: 'MarketOverview' });

export const sentimentSchema = z
  .object({
    value: z.int().nullable().meta({ description: 'Null until the first reading' }),
    band: bandSchema.nullable(),
    computedAt: timestampSchema.nullable(),
    components: z
      .object({ momentum: componentSchema, breadth: componentSchema, volatility: componentSchema })
      .nullable(),
    yesterday: readingSchema.nullable(),
    lastWeek: readingSchema.nullable(),
    lastMonth: readingSchema.nullable(),
    history: z
      .array(readingSchema)
      .meta({ description: 'One reading a day for 30 days, oldest first, ending with the current one' }),
    market: marketOverviewSchema,
  })
  .meta({ id: 'Sentiment' });

export type SentimentBand = z.infer<typeof bandSchema>;
export type Sentiment = z.infer<typeof sentimentSchema>;
