import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { NewsItem } from '../../api/generated';
import { getReadKey } from '../../domain/news/clusters';
import { LANGUAGES, type Language } from '../../i18n/languages';

const MAX_READ_CLUSTER_COUNT = 500;

export const newsStateSchema = z.object({
  /** Newest first. */
  readKeys: z.array(z.string()),
  /** A signed-in user's choice is on the server, which needs it for pushes. */
  guestLanguages: z.array(z.enum(LANGUAGES)).nullable(),
});

const initialState: z.infer<typeof newsStateSchema> = { readKeys: [], guestLanguages: null };

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    clusterRead(state, { payload: cluster }: PayloadAction<NewsItem>) {
      state.readKeys = [...new Set([getReadKey(cluster), ...state.readKeys])].slice(
        0,
        MAX_READ_CLUSTER_COUNT,
      );
    },
    guestLanguagesChanged(state, { payload: languages }: PayloadAction<Language[] | null>) {
      state.guestLanguages = languages;
    },
  },
});

export const { clusterRead, guestLanguagesChanged } = newsSlice.actions;
