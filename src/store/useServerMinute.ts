import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useServerClock } from './hooks';

const CHECK_INTERVAL_MS = 15_000;

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The server's time in milliseconds, rounded down to the minute. */
export function useServerMinute(): number {
  const getServerTimeMs = useServerClock();
  return useSyncExternalStore(
    subscribeToTimer,
    () => Math.floor(getServerTimeMs() / millisecondsInMinute) * millisecondsInMinute,
  );
}
