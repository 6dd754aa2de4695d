import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ChartRange } from '../../api/generated';

const MIN_LEAD_IN_MS = 3 * millisecondsInHour;

/** The period of a position's chart, which starts about as long before the entry as the position has been held. */
export function getSinceEntryPeriod(entryMs: number, nowMs: number): { startMs: number; range: ChartRange } {
  const holdMs = nowMs - entryMs;
  const dayCount = holdMs / millisecondsInDay;
  const startMs = entryMs - Math.max(MIN_LEAD_IN_MS, 0.75 * holdMs);
  if (dayCount <= 0.75) return { startMs, range: '1D' };
  if (dayCount <= 5) return { startMs, range: '7D' };
  return { startMs, range: dayCount <= 25 ? '1M' : '1Y' };
}
