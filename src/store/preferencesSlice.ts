import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../i18n/languages';

export const preferencesSchema = z.object({ language: z.enum(LANGUAGES), isOnboardingComplete: z.boolean() });

const initialState: z.infer<typeof preferencesSchema> = { language: 'en', isOnboardingComplete: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChanged(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    onboardingCompleted(state) {
      state.isOnboardingComplete = true;
    },
  },
});

export const { languageChanged, onboardingCompleted } = preferencesSlice.actions;
