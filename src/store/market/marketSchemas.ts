import { z } from 'zod';
import { zCoin, zCoinList, zQuoteList, zRedenomination } from '../../api/generated/zod.gen';
import type { MarketData } from '../../domain/markets/marketData';

// Each of these validates 1,000 rows at a time, which compiled schemas do several times faster on Hermes.
export const coinListSchema = z.compile(zCoinList);

export const quoteListSchema = z.compile(zQuoteList);

export const marketDataSchema: z.ZodType<MarketData> = z.compile(
  z.object({
    coinsById: z.record(z.string(), zCoin.omit({ updatedAt: true })),
    rankedIds: z.array(z.string()),
    quotedAt: z.string().nullable(),
    quotedAtOverrides: z.record(z.string(), z.string()),
    listQuotedAt: z.string().nullable(),
    priceSourceName: z.string().nullable(),
    redenominations: z.array(zRedenomination),
  }),
);
