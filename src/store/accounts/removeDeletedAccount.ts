import type { AppThunk } from '../createStore';
import { removeStoredRequests } from '../pendingRequests/requestStorage';
import { endSession } from '../session/sessionThunks';
import { removeStoredWrites } from '../writeQueue/writeStorage';

/** Unlike a sign-out, this also removes the queued writes, which no later sign-in could send. */
export function removeDeletedAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(endSession('signedOut'));
    await removeStoredWrites(services.storage, userId);
    await removeStoredRequests(services.storage, userId);
  };
}
