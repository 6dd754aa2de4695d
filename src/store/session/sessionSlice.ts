import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionTokens, User } from '../../api/generated';
import type { CurrentUser } from './currentUser';

/** `expired` means that the server refused the tokens. */
export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  user: CurrentUser | null;
  tokens: SessionTokens | null;
  /** The count of sessions that have ended in this process. */
  generation: number;
  /** The user's email from an expiry until the app has opened Sign in; otherwise null. */
  expiredEmail: string | null;
  /** True from the account's deletion until the app has reported it. */
  isAccountDeleted: boolean;
}

const initialState: SessionState = {
  user: null,
  tokens: null,
  generation: 0,
  expiredEmail: null,
  isAccountDeleted: false,
};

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
      expiredEmail: payload.reason === 'expired' && state.user ? state.user.email : null,
      isAccountDeleted: payload.reason === 'deleted',
    }),
    deletionAcknowledged(state) {
      state.isAccountDeleted = false;
    },
    expiryAcknowledged(state) {
      state.expiredEmail = null;
    },
  },
});

export const {
  sessionStarted,
  tokensRefreshed,
  userUpdated,
  sessionEnded,
  expiryAcknowledged,
  deletionAcknowledged,
} = sessionSlice.actions;
