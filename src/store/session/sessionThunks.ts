import { api } from '../api/api';
import type { Session, SessionTokens } from '../../api/generated';
import type { AppThunk } from '../createStore';
import { removeCacheItems } from '../persistence/cacheItems';
import { writeCredentials } from './credentials';
import { sessionEnded, sessionStarted, tokensRefreshed, type SessionEndReason } from './sessionSlice';

/** Ends the session of any other user first. */
export function startSession({ user, accessToken, refreshToken }: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().session.user?.id !== user.id) await dispatch(endSession('signedOut'));
    const tokens = { accessToken, refreshToken };
    await writeCredentials(services, user.id, tokens);
    dispatch(sessionStarted({ user, tokens }));
  };
}

export function saveTokens(tokens: SessionTokens): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(tokensRefreshed(tokens));
    await writeCredentials(services, user.id, tokens);
  };
}

/** Removes the user's tokens, state, cache and notifications from the device. It sends no request. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(sessionEnded({ userId: user.id, reason }));
    dispatch(api.util.resetApiState());
    await Promise.all([
      services.keychain.removeSecret(),
      services.notifications.cancelAll(),
      removeCacheItems(services.storage),
    ]).catch((error: unknown) => services.crashReporter.reportError(error));
  };
}
