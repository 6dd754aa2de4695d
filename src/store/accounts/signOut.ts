import type { AppThunk } from '../createStore';
import { endSession } from '../session/sessionThunks';

/** Clears the phone first, so that sign-out is immediate and works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sendRequest }) => {
    const { tokens } = getState().session;
    if (!tokens) return;
    await dispatch(endSession('signedOut'));
    // Ending the session on the server also unregisters the device. If this fails, no copy of its tokens remains.
    void sendRequest({
      url: '/v1/auth/sign-out',
      method: 'POST',
      data: { refreshToken: tokens.refreshToken },
    });
  };
}
