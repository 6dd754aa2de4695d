import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LAST_DAY } from '../../domain/replay/candles';
import type { ReplayDecision } from '../../domain/replay/simulateReplay';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';

export const REPLAY_SCENARIO_IDS = [
  'peak_2017',
  'capitulation_2018',
  'recovery_2019',
  'covid_crash_2020',
  'breakout_2020',
  'may_crash_2021',
  'ftx_collapse_2022',
  'sideways_summer_2025',
] as const;

export const scenarioIdSchema = z.enum(REPLAY_SCENARIO_IDS);
const day = z.int().min(0).max(LAST_DAY);

const activeReplaySchema = z.object({
  id: z.string(),
  /** Null for a random period. */
  scenarioId: scenarioIdSchema.nullable(),
  /** From 0 to 1; it seeds the random traders. */
  seed: z.number(),
  /** Rescaled. */
  candles: z.array(
    z.object({
      date: z.string(),
      open: z.number(),
      high: z.number(),
      low: z.number(),
      close: z.number(),
      volume: z.number(),
    }),
  ),
  decisions: z.array(
    z.discriminatedUnion('type', [
      z.object({ day, type: z.literal('buy'), amountUsdt: z.number() }),
      z.object({ day, type: z.literal('sell') }),
      z.object({
        day,
        type: z.literal('plan'),
        stopPrice: z.number().nullable(),
        targetPrice: z.number().nullable(),
      }),
    ]),
  ),
  day,
  /** The user whose sign-in expired during the replay, and to whom its result still belongs. */
  expiredUserId: z.string().optional(),
});

export const replaySchema = z.object({
  active: activeReplaySchema.nullable(),
  /** The named periods that have been started since all of them last were. */
  playedScenarioIds: z.array(scenarioIdSchema),
});

export type ActiveReplay = z.infer<typeof activeReplaySchema>;

const initialState: z.infer<typeof replaySchema> = { active: null, playedScenarioIds: [] };

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    replayStarted(state, { payload }: PayloadAction<Omit<ActiveReplay, 'decisions' | 'day'>>) {
      state.active = { ...payload, decisions: [], day: 0 };
      if (payload.scenarioId) state.playedScenarioIds.push(payload.scenarioId);
      if (state.playedScenarioIds.length >= REPLAY_SCENARIO_IDS.length) state.playedScenarioIds = [];
    },
    replayDecisionMade({ active }, { payload }: PayloadAction<ReplayDecision>) {
      if (payload.day === active?.day) active.decisions.push(payload);
    },
    replayDayAdvanced({ active }) {
      if (active && active.day < LAST_DAY) active.day += 1;
    },
    replayClosed(state) {
      state.active = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state, { payload: { userId, reason } }) => {
        if (reason !== 'expired') return initialState;
        return { ...state, active: state.active && { ...state.active, expiredUserId: userId } };
      })
      .addCase(sessionStarted, (state, { payload: { user } }) => {
        const expiredUserId = state.active?.expiredUserId;
        return expiredUserId === undefined || expiredUserId === user.id ? state : initialState;
      }),
});

export const { replayStarted, replayDecisionMade, replayDayAdvanced, replayClosed } = replaySlice.actions;
