import { useEffect } from 'react';
import { lessonsApi } from '../api/lessonsApi';
import { useAppDispatch, useAppSelector, useIsForeground, useIsOnline } from '../hooks';
import { selectUnsentCompletions } from './selectors';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the signed-in user's unsent completions in order, each with its id as the mutation's cache key. Mount it once. */
export function useLessonUpload(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const completion = useAppSelector((state) => selectUnsentCompletions(state)[0]);

  useEffect(() => {
    if (!completion || !isOnline || !isForeground) return;
    const sendCompletion = () =>
      void dispatch(
        lessonsApi.endpoints.saveLessonCompletion.initiate(completion, { fixedCacheKey: completion.id }),
      );
    sendCompletion();
    const timer = setInterval(sendCompletion, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, completion, isOnline, isForeground]);
}
