import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionEnded } from '../session/sessionSlice';

// Only unacknowledged messages are sent again, and one response holds 50 at most.
const MAX_DISPLAYED_ID_COUNT = 100;

export const notificationDeliverySchema = z.object({
  /** Identifies this installation across sessions. It is not a secret. */
  deviceToken: z.string().nullable(),
  displayedIds: z.array(z.number()),
});

const initialState: z.infer<typeof notificationDeliverySchema> = { deviceToken: null, displayedIds: [] };

export const notificationDeliverySlice = createSlice({
  name: 'notificationDelivery',
  initialState,
  reducers: {
    deviceTokenCreated(state, { payload }: PayloadAction<string>) {
      state.deviceToken = payload;
    },
    notificationDisplayed(state, { payload }: PayloadAction<number>) {
      state.displayedIds = [...state.displayedIds, payload].slice(-MAX_DISPLAYED_ID_COUNT);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, (state) => ({ ...state, displayedIds: [] })),
});

export const { deviceTokenCreated, notificationDisplayed } = notificationDeliverySlice.actions;
