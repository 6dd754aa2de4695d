import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';

interface MarketRefreshState {
  /** Identifies the latest refresh; the responses of earlier ones are dropped. */
  refreshId: number;
  /** By the device's clock. */
  startedAtMs: number;
  isPending: boolean;
  error: ApiError | null;
  /** Coins outside the list that mounted components show, once for each subscriber. */
  unlistedCoinIds: string[];
}

const initialState: MarketRefreshState = {
  refreshId: 0,
  startedAtMs: 0,
  isPending: false,
  error: null,
  unlistedCoinIds: [],
};

export const marketRefreshSlice = createSlice({
  name: 'marketRefresh',
  initialState,
  reducers: {
    refreshStarted(state, { payload: startedAtMs }: PayloadAction<number>) {
      state.refreshId += 1;
      state.startedAtMs = startedAtMs;
      state.isPending = true;
    },
    refreshSettled(state, { payload: error }: PayloadAction<ApiError | null>) {
      state.isPending = false;
      state.error = error;
    },
    unlistedCoinsSubscribed(state, { payload: coinIds }: PayloadAction<string[]>) {
      state.unlistedCoinIds.push(...coinIds);
    },
    unlistedCoinsUnsubscribed(state, { payload: coinIds }: PayloadAction<string[]>) {
      for (const coinId of coinIds) {
        const index = state.unlistedCoinIds.indexOf(coinId);
        if (index !== -1) state.unlistedCoinIds.splice(index, 1);
      }
    },
  },
});

export const { refreshStarted, refreshSettled, unlistedCoinsSubscribed, unlistedCoinsUnsubscribed } =
  marketRefreshSlice.actions;
