import { useFormatters } from '../../i18n/useFormatters';
import { useServerMinute } from '../../store/useServerMinute';

/** The time until `endsAt` by the server's clock, such as `9 h`; null once it has passed. */
export function useRemainingTime(endsAt: string): string | null {
  const { formatRemainingTime } = useFormatters();
  const remainingMs = Date.parse(endsAt) - useServerMinute();
  return remainingMs > 0 ? formatRemainingTime(remainingMs) : null;
}
