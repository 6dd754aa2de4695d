import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { INDICATOR_NAMES, type IndicatorName } from '../../domain/chart/indicators';

export const chartSettingsSchema = z.object({
  mode: z.enum(['line', 'candles']),
  indicators: z.record(z.enum(INDICATOR_NAMES), z.boolean()),
});

export type ChartSettings = z.infer<typeof chartSettingsSchema>;

const initialState: ChartSettings = {
  mode: 'line',
  indicators: { movingAverages: true, bollingerBands: false, rsi: false },
};

export const chartSettingsSlice = createSlice({
  name: 'chartSettings',
  initialState,
  reducers: {
    chartModeChanged(state, { payload }: PayloadAction<ChartSettings['mode']>) {
      state.mode = payload;
    },
    indicatorToggled(state, { payload }: PayloadAction<{ name: IndicatorName; isEnabled: boolean }>) {
      state.indicators[payload.name] = payload.isEnabled;
      // Indicators are drawn on candles only.
      if (payload.isEnabled) state.mode = 'candles';
    },
  },
});

export const { chartModeChanged, indicatorToggled } = chartSettingsSlice.actions;
