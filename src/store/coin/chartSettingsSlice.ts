import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { CandleInterval, ChartRange } from '../../api/generated';
import type { IndicatorName } from '../../domain/chart/indicators';

export const CANDLE_INTERVALS = ['30m', '4h', '1d', '1w'] as const satisfies CandleInterval[];

/** An indicator without an entry is off. */
export const DEFAULT_INDICATORS: Partial<Record<string, boolean>> = { movingAverages: true, volume: true };

/** A record without an indicator or a field takes its default, and an unknown indicator is never read. */
export const chartSettingsSchema = z.object({
  mode: z.enum(['line', 'candles']).default('line'),
  range: z.enum(['1D', '7D', '1M', '3M', '1Y']).default('1D'),
  interval: z.enum(CANDLE_INTERVALS).default('1d'),
  indicators: z
    .record(z.string(), z.boolean())
    .prefault({})
    .transform((indicators): typeof DEFAULT_INDICATORS => ({ ...DEFAULT_INDICATORS, ...indicators })),
});

type ChartSettings = z.infer<typeof chartSettingsSchema>;

export const chartSettingsSlice = createSlice({
  name: 'chartSettings',
  initialState: chartSettingsSchema.parse({}),
  reducers: {
    chartModeChanged(state, { payload }: PayloadAction<ChartSettings['mode']>) {
      state.mode = payload;
    },
    chartRangeChanged(state, { payload }: PayloadAction<ChartRange>) {
      state.range = payload;
    },
    candleIntervalChanged(state, { payload }: PayloadAction<CandleInterval>) {
      state.interval = payload;
    },
    indicatorToggled(state, { payload }: PayloadAction<{ name: IndicatorName; isEnabled: boolean }>) {
      state.indicators[payload.name] = payload.isEnabled;
    },
  },
});

export const { chartModeChanged, chartRangeChanged, candleIntervalChanged, indicatorToggled } =
  chartSettingsSlice.actions;
