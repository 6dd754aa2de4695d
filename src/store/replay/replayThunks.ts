import uuid from 'react-native-uuid';
import { LAST_DAY, rescaleCandles } from '../../domain/replay/candles';
import { summarizeReplay } from '../../domain/replay/summarizeReplay';
import { replayApi } from '../api/replayApi';
import type { AppThunk } from '../createStore';
import { resultQueued } from '../learning/unsentResultsSlice';
import { REPLAY_SCENARIO_IDS, replayDayAdvanced, replayStarted } from './replaySlice';

export type ReplayKind = 'random' | 'named';

/** Resolves to the request's error, or to undefined once the replay has started. */
export function startReplay(kind: ReplayKind): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const { playedScenarioIds } = getState().replay;
    const unplayedIds = REPLAY_SCENARIO_IDS.filter((id) => !playedScenarioIds.includes(id));
    const namedId = unplayedIds[Math.floor(Math.random() * unplayedIds.length)] ?? null;
    const scenarioId = kind === 'named' ? namedId : null;
    const { data, error } = await dispatch(
      replayApi.endpoints.loadReplayScenario.initiate(scenarioId, { track: false }),
    );
    if (data) {
      const candles = rescaleCandles(data.candles);
      dispatch(replayStarted({ id: uuid.v4(), scenarioId, seed: Math.random(), candles }));
    }
    return error;
  };
}

/** Plays the next day. After the last one it queues the result for the server. */
export function advanceReplay(): AppThunk {
  return (dispatch, getState) => {
    const { replay, session } = getState();
    if (!replay.active || replay.active.day === LAST_DAY) return;
    dispatch(replayDayAdvanced());
    const { id, scenarioId, candles, decisions, seed, day, expiredUserId } = replay.active;
    if (day + 1 < LAST_DAY) return;
    const summary = summarizeReplay(candles, decisions, seed);
    const result = {
      scenarioId,
      startDate: summary.startDate,
      returnPct: summary.returnPct,
      holdingReturnPct: summary.holdingReturnPct,
      tradeCount: summary.trades.length,
      randomBaselinePercentile: summary.randomBaseline?.percentile ?? null,
    };
    dispatch(resultQueued({ type: 'replay', id, userId: session.user?.id ?? expiredUserId ?? null, result }));
  };
}
