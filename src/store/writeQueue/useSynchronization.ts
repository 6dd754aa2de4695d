import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsForeground, useIsOnline } from '../hooks';
import { synchronizeWrites, synchronizeUserData } from './synchronize';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Runs the write queue at start-up, sign-in, reconnection and return to the foreground, and retries with backoff. Mount it once. */
export function useSynchronization(): void {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const failureCount = useAppSelector((state) => state.writeQueue.failureCount);

  useEffect(() => {
    if (isForeground) void dispatch(synchronizeUserData());
  }, [dispatch, userId, isOnline, isForeground]);

  useEffect(() => {
    if (failureCount === 0 || !isForeground) return;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => void dispatch(synchronizeWrites()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, failureCount, isForeground]);
}
