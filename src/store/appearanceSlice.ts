import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const appearanceSchema = z.object({ theme: z.enum(THEME_PREFERENCES) });

const initialState: z.infer<typeof appearanceSchema> = { theme: 'dark' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
});

export const { themeChanged } = appearanceSlice.actions;
