import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { ChartRange } from '../../api/generated';
import { INDICATOR_NAMES, type IndicatorName } from '../../domain/chart/indicators';

export const chartSettingsSchema = z.object({
  mode: z.enum(['line', 'candles']),
  range: z.enum(['1D', '7D', '1M', '3M', '1Y']).default('1D'),
  indicators: z.record(z.enum(INDICATOR_NAMES), z.boolean()),
});

export type ChartSettings = z.infer<typeof chartSettingsSchema>;

const initialState: ChartSettings = {
  mode: 'line',
  range: '1D',
  indicators: { movingAverages: true, bollingerBands: false, rsi: false },
};

export const chartSettingsSlice = createSlice({
  name: 'chartSettings',
  initialState,
  reducers: {
    chartModeChanged(state, { payload }: PayloadAction<ChartSettings['mode']>) {
      state.mode = payload;
    },
    chartRangeChanged(state, { payload }: PayloadAction<ChartRange>) {
      state.range = payload;
    },
    indicatorToggled(state, { payload }: PayloadAction<{ name: IndicatorName; isEnabled: boolean }>) {
      state.indicators[payload.name] = payload.isEnabled;
      // Indicators are drawn on candles only.
      if (payload.isEnabled) state.mode = 'candles';
    },
  },
});

export const { chartModeChanged, chartRangeChanged, indicatorToggled } = chartSettingsSlice.actions;
