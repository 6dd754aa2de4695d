import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionTokens, User } from '../../api/generated';
import type { CurrentUser } from './currentUser';

/** `expired` means that the server refused the tokens; `signedOut` also covers a deleted account. */
export type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  user: CurrentUser | null;
  tokens: SessionTokens | null;
  /** The count of sessions that have ended in this process. */
  generation: number;
  /** True from an expiry until the app has opened Sign in. */
  hasExpired: boolean;
}

const initialState: SessionState = { user: null, tokens: null, generation: 0, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<{ user: User; tokens: SessionTokens }>) {
      state.user = payload.user;
      state.tokens = payload.tokens;
    },
    tokensRefreshed(state, { payload }: PayloadAction<SessionTokens>) {
      state.tokens = payload;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    sessionEnded: (state, { payload }: PayloadAction<{ userId: string; reason: SessionEndReason }>) => ({
      ...initialState,
      generation: state.generation + 1,
      hasExpired: payload.reason === 'expired',
    }),
    expiryAcknowledged(state) {
      state.hasExpired = false;
    },
  },
});

export const { sessionStarted, tokensRefreshed, userUpdated, sessionEnded, expiryAcknowledged } =
  sessionSlice.actions;
