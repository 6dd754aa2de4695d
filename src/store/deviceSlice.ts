import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header is truncated to whole seconds, so smaller changes of the offset are noise.
const OFFSET_TOLERANCE_MS = 2_000;

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Server time minus device time. */
  serverTimeOffsetMs: number;
  /** A deep link that the navigator has yet to open. */
  pendingUrl: string | null;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  serverTimeOffsetMs: 0,
  pendingUrl: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    serverTimeReceived(state, { payload }: PayloadAction<{ serverTimeMs: number; deviceTimeMs: number }>) {
      const offsetMs = payload.serverTimeMs - payload.deviceTimeMs;
      if (Math.abs(offsetMs - state.serverTimeOffsetMs) > OFFSET_TOLERANCE_MS)
        state.serverTimeOffsetMs = offsetMs;
    },
    pendingUrlChanged(state, { payload }: PayloadAction<string | null>) {
      state.pendingUrl = payload;
    },
  },
});

export const { connectivityChanged, foregroundChanged, serverTimeReceived, pendingUrlChanged } =
  deviceSlice.actions;
