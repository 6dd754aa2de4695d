import type { AppThunk } from '../createStore';
import { removeStoredRequests } from '../pendingRequests/requestStorage';
import { endSession } from '../session/sessionThunks';
import { removeStoredWrites } from '../writeQueue/writeStorage';

/** Unlike a sign-out, this also removes the queued writes, which no later sign-in could send. */
export function removeDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const userId = getState().session.user?.id;
    if (!userId) return;
    await dispatch(endSession('deleted'));
    await removeStoredWrites(services.storage, userId);
    await removeStoredRequests(services.storage, userId);
  };
}
