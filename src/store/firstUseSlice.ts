import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionStarted } from './session/sessionSlice';

const HINTS = ['starterCard', 'usdt', 'profitAndLoss'] as const;

export type Hint = (typeof HINTS)[number];

export const firstUseSchema = z.object({
  /** True from onboarding until the first sign-in on this phone. */
  isNewInstall: z.boolean(),
  /** Not dismissed yet. */
  pendingHints: z.array(z.enum(HINTS)),
});

/** The initial state is also that of a phone that was onboarded by a release without hints. */
const initialState: z.infer<typeof firstUseSchema> = { isNewInstall: false, pendingHints: [] };

export const firstUseSlice = createSlice({
  name: 'firstUse',
  initialState,
  reducers: {
    firstUseStarted: () => ({ isNewInstall: true, pendingHints: [...HINTS] }),
    hintDismissed(state, { payload }: PayloadAction<Hint>) {
      state.pendingHints = state.pendingHints.filter((hint) => hint !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionStarted, (state) => ({ ...state, isNewInstall: false })),
});

export const { firstUseStarted, hintDismissed } = firstUseSlice.actions;
