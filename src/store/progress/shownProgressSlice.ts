import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const shownProgressSchema = z.object({
  celebrationId: z.number(),
  resultGroupId: z.string().nullable(),
});

const initialState: z.infer<typeof shownProgressSchema> = { celebrationId: 0, resultGroupId: null };

/** The last celebration and league result shown here, so that neither repeats while its acknowledgement is unsent. */
export const shownProgressSlice = createSlice({
  name: 'shownProgress',
  initialState,
  reducers: {
    celebrationShown(state, { payload }: PayloadAction<number>) {
      state.celebrationId = payload;
    },
    leagueResultShown(state, { payload }: PayloadAction<string>) {
      state.resultGroupId = payload;
    },
  },
});

export const { celebrationShown, leagueResultShown } = shownProgressSlice.actions;
