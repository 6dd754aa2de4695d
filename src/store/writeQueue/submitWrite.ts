import uuid from 'react-native-uuid';
import type { ApiError } from '../../api/apiError';
import type { AppThunk } from '../createStore';
import type { QueuedWrite, WriteOperation } from './queuedWrite';
import { selectWrites } from './selectors';
import { synchronizeWrites } from './synchronize';
import { writeDiscarded, writeQueued } from './writeQueueSlice';
import { removeStoredWrite, storeWrite } from './writeStorage';

const MAX_QUEUED_WRITE_COUNT = 1_000;

export type WriteOutcome =
  | { status: 'accepted' | 'queueFull' | 'notStored' }
  | { status: 'waiting'; writeId: string }
  | { status: 'refused'; error: ApiError };

export function discardWrite(writeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(writeDiscarded(writeId));
    await removeStoredWrite(services.storage, user.id, writeId).catch((error: unknown) =>
      services.crashReporter.reportError(error),
    );
  };
}

/**
 * Shows `operation` at once, stores it, and tries to send it. A refusal during this attempt is the caller's to show,
 * and leaves the queue; a later one stays in it.
 */
export function submitWrite(operation: WriteOperation): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState, { services }) => {
    const { user, generation } = getState().session;
    const writes = selectWrites(getState());
    if (!user) return { status: 'notStored' };
    if (writes.length >= MAX_QUEUED_WRITE_COUNT) return { status: 'queueFull' };

    // The time orders this write after stored ones that are not loaded yet; the increment survives a clock change.
    const sequenceNumber = Math.max(Date.now(), ...writes.map((write) => write.sequenceNumber + 1));
    const quotedAt = getState().marketData.quotedAt ?? undefined;
    const write: QueuedWrite = { id: uuid.v4(), sequenceNumber, operation, quotedAt, refusal: null };
    dispatch(writeQueued(write));
    try {
      await storeWrite(services.storage, user.id, write);
    } catch (error) {
      services.crashReporter.reportError(error);
      dispatch(writeDiscarded(write.id));
      return { status: 'notStored' };
    }

    await dispatch(synchronizeWrites());
    const queuedWrite = selectWrites(getState()).find(({ id }) => id === write.id);
    if (!queuedWrite && getState().session.generation === generation) return { status: 'accepted' };
    if (!queuedWrite?.refusal) return { status: 'waiting', writeId: write.id };
    await dispatch(discardWrite(write.id));
    return { status: 'refused', error: queuedWrite.refusal };
  };
}
