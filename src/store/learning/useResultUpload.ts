import { useEffect } from 'react';
import { isRefusalError } from '../../api/apiError';
import { lessonsApi } from '../api/lessonsApi';
import { replayApi } from '../api/replayApi';
import type { AppThunk } from '../createStore';
import { useAppDispatch, useAppSelector, useIsForeground, useIsOnline } from '../hooks';
import { selectUnsentResults } from './selectors';
import { resultSettled, type UnsentResult } from './unsentResultsSlice';

const RETRY_INTERVAL_MS = 30_000;

/** A result stays queued until the server has stored or refused it. A lesson's id is its mutation's cache key. */
function sendResult(unsent: UnsentResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The session can change before the effect that scheduled this call is cleaned up.
    if (unsent.userId !== getState().session.user?.id) return;
    const { error } = await (unsent.type === 'lesson'
      ? dispatch(lessonsApi.endpoints.saveLessonCompletion.initiate(unsent, { fixedCacheKey: unsent.id }))
      : dispatch(replayApi.endpoints.saveReplayResult.initiate(unsent, { track: false })));
    if (!error || isRefusalError(error)) dispatch(resultSettled(unsent.id));
  };
}

/** Sends the signed-in user's finished lessons and replays in order. Mount it once. */
export function useResultUpload(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const unsent = useAppSelector((state) => selectUnsentResults(state)[0]);

  useEffect(() => {
    if (!unsent || !isOnline || !isForeground) return;
    void dispatch(sendResult(unsent));
    const timer = setInterval(() => void dispatch(sendResult(unsent)), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, unsent, isOnline, isForeground]);
}
