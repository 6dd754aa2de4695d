import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Watchlist, TransactionSaveResult } from '../../api/generated';
import type { ApiError } from '../../api/apiError';
import type { QueuedWrite, TransactionOperation } from './queuedWrite';

interface WriteQueueState {
  /** False until the user's stored writes are read; nothing is sent before that. */
  isLoaded: boolean;
  writes: QueuedWrite[];
  /** True while the watchlist and the transactions are due to be fetched, which happens once no write waits. */
  isRefreshDue: boolean;
  /** The consecutive attempts that ended without an answer from the server, and the last one's error. */
  failureCount: number;
  error: ApiError | null;
}

const initialState: WriteQueueState = {
  isLoaded: false,
  writes: [],
  isRefreshDue: true,
  failureCount: 0,
  error: null,
};

function removeWrite(state: WriteQueueState, writeId: string) {
  state.writes = state.writes.filter(({ id }) => id !== writeId);
}

/** The watchlist and portfolio slices also handle the two `…Accepted` actions, so one state update replaces a write with its result. */
export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writesLoaded(state, { payload }: PayloadAction<QueuedWrite[]>) {
      const storedWrites = payload.filter((stored) => !state.writes.some(({ id }) => id === stored.id));
      state.writes = [...storedWrites, ...state.writes].sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      );
      state.isLoaded = true;
    },
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes.push(payload);
    },
    watchlistWriteAccepted(state, { payload }: PayloadAction<{ writeId: string; watchlist: Watchlist }>) {
      removeWrite(state, payload.writeId);
    },
    transactionWriteAccepted(
      state,
      {
        payload,
      }: PayloadAction<{ writeId: string; operation: TransactionOperation; result: TransactionSaveResult }>,
    ) {
      removeWrite(state, payload.writeId);
    },
    writeRefused(state, { payload }: PayloadAction<QueuedWrite>) {
      state.writes = state.writes.map((write) => (write.id === payload.id ? payload : write));
      // A refusal usually means that another device has changed the data.
      state.isRefreshDue = true;
    },
    writeSuperseded(state, { payload }: PayloadAction<{ writeId: string; successor: QueuedWrite }>) {
      removeWrite(state, payload.writeId);
      state.writes = state.writes.map((write) =>
        write.id === payload.successor.id ? payload.successor : write,
      );
    },
    writeDiscarded(state, { payload }: PayloadAction<string>) {
      removeWrite(state, payload);
    },
    refreshRequested(state) {
      state.isRefreshDue = true;
    },
    refreshStarted(state) {
      state.isRefreshDue = false;
    },
    syncSucceeded(state) {
      state.failureCount = 0;
      state.error = null;
    },
    syncFailed(state, { payload }: PayloadAction<ApiError>) {
      state.failureCount += 1;
      state.error = payload;
      state.isRefreshDue = true;
    },
  },
});

export const {
  writesLoaded,
  writeQueued,
  watchlistWriteAccepted,
  transactionWriteAccepted,
  writeRefused,
  writeSuperseded,
  writeDiscarded,
  refreshRequested,
  refreshStarted,
  syncSucceeded,
  syncFailed,
} = writeQueueSlice.actions;
