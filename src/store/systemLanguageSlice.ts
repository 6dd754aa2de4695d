import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES, resolveLanguage, type Language } from '../i18n/languages';
import type { AppThunk } from './createStore';
import { languageChanged } from './preferencesSlice';

/** The language that the system last asked for, through the phone's setting or its per-app setting. */
export const systemLanguageSchema = z.object({ language: z.enum(LANGUAGES).nullable() });

const initialState: z.infer<typeof systemLanguageSchema> = { language: null };

export const systemLanguageSlice = createSlice({
  name: 'systemLanguage',
  initialState,
  reducers: {
    systemLanguageRead(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});

/** The latest choice applies: a change in the system's settings replaces the language chosen in the app. */
export function applySystemLanguage(): AppThunk {
  return (dispatch, getState, { services }) => {
    const language = resolveLanguage(services.locale.getLanguageTags());
    const previousLanguage = getState().systemLanguage.language;
    if (language === previousLanguage) return;
    if (previousLanguage !== null) dispatch(languageChanged(language));
    dispatch(systemLanguageSlice.actions.systemLanguageRead(language));
  };
}
