import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Coin, CoinList, QuoteList } from '../../api/generated';
import type { ChangePeriod } from '../../domain/markets/changePeriods';
import {
  applyCoinList,
  applyQuotes,
  applyUnlistedCoins,
  INITIAL_MARKET_DATA,
  type MarketData,
} from '../../domain/markets/marketData';

export const coinListReceived = createAction<CoinList>('marketData/coinListReceived');
export const quotesReceived = createAction<{ quoteList: QuoteList; period: ChangePeriod }>(
  'marketData/quotesReceived',
);
export const unlistedCoinsReceived = createAction<Coin[]>('marketData/unlistedCoinsReceived');

/** Not a createSlice reducer, because Immer would traverse and freeze 1,000 coins on every refresh. */
export function marketDataReducer(
  state: MarketData = INITIAL_MARKET_DATA,
  action: UnknownAction,
): MarketData {
  if (coinListReceived.match(action)) return applyCoinList(state, action.payload);
  if (quotesReceived.match(action))
    return applyQuotes(state, action.payload.quoteList, action.payload.period);
  if (unlistedCoinsReceived.match(action)) return applyUnlistedCoins(state, action.payload);
  return state;
}
