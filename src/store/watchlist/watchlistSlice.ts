import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { Watchlist } from '../../api/generated';
import { watchlistWriteAccepted } from '../writeQueue/writeQueueSlice';

/** The server's last known watchlist, without waiting writes. `coinIds` is null until the first download. */
export const watchlistStateSchema = z.object({ coinIds: z.array(z.string()).nullable() });

type WatchlistState = z.infer<typeof watchlistStateSchema>;

const initialState: WatchlistState = { coinIds: null };

function replaceCoinIds(state: WatchlistState, { items }: Watchlist) {
  const coinIds = items.map(({ coinId }) => coinId);
  if (!shallowEqual(state.coinIds, coinIds)) state.coinIds = coinIds;
}

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    watchlistDownloaded: (state, { payload }: PayloadAction<Watchlist>) => replaceCoinIds(state, payload),
  },
  extraReducers(builder) {
    builder.addCase(watchlistWriteAccepted, (state, { payload }) => replaceCoinIds(state, payload.watchlist));
  },
});

export const { watchlistDownloaded } = watchlistSlice.actions;
