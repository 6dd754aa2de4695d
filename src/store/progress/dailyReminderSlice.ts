import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const dailyReminderSchema = z.object({
  isEnabled: z.boolean(),
  timeOfDay: z.iso.time({ precision: -1 }),
});

type DailyReminder = z.infer<typeof dailyReminderSchema>;

const initialState: DailyReminder = { isEnabled: false, timeOfDay: '19:00' };

export const dailyReminderSlice = createSlice({
  name: 'dailyReminder',
  initialState,
  reducers: {
    dailyReminderChanged: (state, { payload }: PayloadAction<Partial<DailyReminder>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { dailyReminderChanged } = dailyReminderSlice.actions;
