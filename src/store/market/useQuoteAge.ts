import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { getQuotedAt, MAX_QUOTE_AGE_MS } from '../../domain/markets/marketData';
import { useAppSelector, useServerClock } from '../hooks';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(timer);
}

/** The quote time of `coinId`, or of the whole list without one. Null until it is loaded. */
export function useQuotedAt(coinId?: string): string | null {
  return useAppSelector(({ marketData }) =>
    coinId === undefined ? marketData.quotedAt : getQuotedAt(marketData, coinId),
  );
}

/** Re-renders when the result of `select` changes. It receives the age by server time, rounded down to seconds. */
function useQuoteAgeSelector<Value>(
  coinId: string | undefined,
  select: (ageMs: number | null) => Value,
): Value {
  const quotedAt = useQuotedAt(coinId);
  const getServerTimeMs = useServerClock();
  return useSyncExternalStore(subscribeToSeconds, () => {
    if (quotedAt === null) return select(null);
    return select(
      Math.max(
        0,
        Math.floor((getServerTimeMs() - Date.parse(quotedAt)) / millisecondsInSecond) * millisecondsInSecond,
      ),
    );
  });
}

/** Re-renders every second, so call it in a small component. */
export function useQuoteAgeMs(coinId?: string): number | null {
  return useQuoteAgeSelector(coinId, (ageMs) => ageMs);
}

/** True once the quote is over 60 s old; false while there is none. */
export function useIsQuoteStale(coinId?: string): boolean {
  return useQuoteAgeSelector(coinId, (ageMs) => ageMs !== null && ageMs > MAX_QUOTE_AGE_MS);
}
