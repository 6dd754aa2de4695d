import { createClientError } from '../../api/apiError';
import { SyncError } from '../api/syncClient';
import type { AppThunk, ThunkDependencies } from '../createStore';
import type { RootState } from '../rootReducer';
import { loadWrites, refreshUserData, sendWrite } from './syncSteps';
import { refreshRequested, syncFailed, syncSucceeded } from './writeQueueSlice';

/** Keyed by a store's thunk dependencies, of which each store has its own. */
const runsByStore = new WeakMap<ThunkDependencies, Promise<void>>();

function getNextStep({
  session: { user },
  device,
  writeQueue,
}: RootState): AppThunk<Promise<void>> | undefined {
  if (!user) return undefined;
  if (!writeQueue.isLoaded) return loadWrites(user.id);
  if (!device.isOnline) return undefined;
  const write = writeQueue.writes.find(({ refusal }) => !refusal);
  if (write) return sendWrite(user.id, write);
  return writeQueue.isRefreshDue ? refreshUserData() : undefined;
}

function runSteps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    for (let step = getNextStep(getState()); step; step = getNextStep(getState())) {
      const { generation } = getState().session;
      try {
        await dispatch(step);
        dispatch(syncSucceeded());
      } catch (error) {
        // The failure belongs to a session that has ended; the next user's steps can proceed.
        if (getState().session.generation !== generation) continue;
        if (!(error instanceof SyncError)) dependencies.services.crashReporter.reportError(error);
        dispatch(
          syncFailed(error instanceof SyncError ? error.apiError : createClientError('invalid_response')),
        );
        break;
      }
    }
    runsByStore.delete(dependencies);
  };
}

/**
 * Sends the waiting writes in order, then fetches what is due, until nothing is left or a request fails. One request
 * is in flight at a time, so an older response never overwrites a newer one. A call during a run joins it.
 */
export function synchronizeWrites(): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) => {
    // The run starts in a microtask, so that it is registered before it can end.
    const run = runsByStore.get(dependencies) ?? Promise.resolve().then(() => dispatch(runSteps()));
    runsByStore.set(dependencies, run);
    return run;
  };
}

export function synchronizeUserData(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(refreshRequested());
    return dispatch(synchronizeWrites());
  };
}
