import { useSyncExternalStore } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';

const MINUTE_MS = 60_000;

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The time until `endsAt` by the server's clock, such as `9 h`; null once it has passed. */
export function useRemainingTime(endsAt: string): string | null {
  const { formatDuration } = useFormatters();
  const getServerTimeMs = useServerClock();
  const remainingMinutes = useSyncExternalStore(subscribeToMinutes, () =>
    Math.ceil((Date.parse(endsAt) - getServerTimeMs()) / MINUTE_MS),
  );
  return remainingMinutes > 0 ? formatDuration(remainingMinutes * MINUTE_MS, 1) : null;
}
