import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useIsForeground, useIsOnline } from '../hooks';
import { sendReplayResults } from './replayThunks';

/** Sends finished replays at once, and again on reconnect and on return to the foreground. */
export function useReplayResultUpload(): void {
  const dispatch = useAppDispatch();
  const newestUnsentId = useAppSelector((state) => state.replay.unsentResults.at(-1)?.id);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (newestUnsentId && isOnline && isForeground) void dispatch(sendReplayResults());
  }, [dispatch, newestUnsentId, isOnline, isForeground]);
}
