import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Coin, CoinList, QuoteList } from '../../api/generated';
import { zCoin } from '../../api/generated/zod.gen';
import {
  applyCoinList,
  applyQuotes,
  applyUnlistedCoins,
  EMPTY_MARKET_DATA,
  type MarketData,
} from '../../domain/markets/marketData';

export const coinListReceived = createAction<CoinList>('marketData/coinListReceived');
export const quotesReceived = createAction<QuoteList>('marketData/quotesReceived');
export const unlistedCoinsReceived = createAction<Coin[]>('marketData/unlistedCoinsReceived');

export const marketDataSchema: z.ZodType<MarketData> = z.object({
  coinsById: z.record(z.string(), zCoin.omit({ updatedAt: true })),
  rankedIds: z.array(z.string()),
  quotedAt: z.string().nullable(),
  quotedAtOverrides: z.record(z.string(), z.string()),
  listQuotedAt: z.string().nullable(),
  priceSourceName: z.string().nullable(),
});

/** Not a createSlice reducer, because Immer would traverse and freeze 1,000 coins on every refresh. */
export function marketDataReducer(state: MarketData = EMPTY_MARKET_DATA, action: UnknownAction): MarketData {
  if (coinListReceived.match(action)) return applyCoinList(state, action.payload);
  if (quotesReceived.match(action)) return applyQuotes(state, action.payload);
  if (unlistedCoinsReceived.match(action)) return applyUnlistedCoins(state, action.payload);
  return state;
}
