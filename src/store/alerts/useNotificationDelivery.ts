import { useEffect } from 'react';
import { useAppDispatch, useIsForeground, useIsOnline } from '../hooks';
import { collectNotifications } from './collectNotifications';

const LONG_POLL_SECONDS = 25;
const MIN_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 30_000;

/** Long-polls for notifications while the app is in the foreground and online, with exponential backoff on failure. */
export function useNotificationDelivery(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    async function runPoll(previousDelayMs: number) {
      const hasSucceeded = await dispatch(collectNotifications(LONG_POLL_SECONDS, controller.signal));
      if (controller.signal.aborted) return;
      const delayMs = hasSucceeded ? MIN_POLL_DELAY_MS : Math.min(previousDelayMs * 4, MAX_POLL_DELAY_MS);
      timer = setTimeout(() => void runPoll(delayMs), delayMs);
    }

    void runPoll(MIN_POLL_DELAY_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [isForeground, isOnline, dispatch]);
}
