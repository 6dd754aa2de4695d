import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_RECENT_COIN_COUNT = 6;

export const recentCoinsSchema = z.array(z.string());

const initialState: string[] = [];

/** The ids of the coins last chosen from a search, newest first. */
export const recentCoinsSlice = createSlice({
  name: 'recentCoins',
  initialState,
  reducers: {
    coinChosen: (coinIds, { payload: chosenId }: PayloadAction<string>) =>
      [chosenId, ...coinIds.filter((coinId) => coinId !== chosenId)].slice(0, MAX_RECENT_COIN_COUNT),
    recentCoinsCleared: () => initialState,
  },
});

export const { coinChosen, recentCoinsCleared } = recentCoinsSlice.actions;
