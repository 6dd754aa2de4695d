import { z } from 'zod';
import { coinIdSchema, timestampSchema } from '../../http/schemas.js';

export const MAX_WATCH_ITEM_COUNT = 200;

export const watchItemParamsSchema = z.object({ coinId: coinIdSchema });

export const watchlistOrderSchema = z.object({ coinIds: z.array(coinIdSchema).max(MAX_WATCH_ITEM_COUNT) });

export const watchlistSchema = z
  .object({
    items: z.array(
      z
        .object({ coinId: z.string(), position: z.int32(), addedAt: timestampSchema })
        .meta({ id: 'WatchItem' }),
    ),
  })
  .meta({ id: 'Watchlist' });
