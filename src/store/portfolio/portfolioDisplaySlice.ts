import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { HOLDING_SORT_KEYS, type HoldingSortKey } from '../../domain/portfolio/sortHoldings';

export const portfolioDisplaySchema = z.object({
  areAmountsHidden: z.boolean(),
  sortKey: z.enum(HOLDING_SORT_KEYS),
});

const initialState: z.infer<typeof portfolioDisplaySchema> = { areAmountsHidden: false, sortKey: 'value' };

export const portfolioDisplaySlice = createSlice({
  name: 'portfolioDisplay',
  initialState,
  reducers: {
    amountVisibilityToggled(state) {
      state.areAmountsHidden = !state.areAmountsHidden;
    },
    sortKeyChanged(state, { payload }: PayloadAction<HoldingSortKey>) {
      state.sortKey = payload;
    },
  },
});

export const { amountVisibilityToggled, sortKeyChanged } = portfolioDisplaySlice.actions;
