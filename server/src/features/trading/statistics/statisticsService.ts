import { runInTransaction } from '../../../db/runInTransaction.js';
import type { Dependencies } from '../../../dependencies.js';
import { DAY_MS } from '../../../durations.js';
import { addCalendarDays, getStartOfDate } from '../../../localDate.js';
import { calculateMaxDrawdownPct } from '../../../maxDrawdown.js';
import type { AuthenticatedUser } from '../../accounts/authenticateRequest.js';
import { getAccount } from '../accountRepository.js';
import { loadEquityPoints } from '../equityCurve.js';
import type { DailyResults, StatisticsPeriod, TradeStatistics } from './schemas.js';
import {
  findEquitiesUsdt,
  findExtremeTrade,
  findResultGroups,
  findResultsByDay,
  hasTradeSoldBefore,
} from './statisticsRepository.js';
import { summarizeResults } from './summarizeResults.js';

const PERIOD_DURATIONS_MS = { '7D': 7 * DAY_MS, '1M': 30 * DAY_MS };
const MAX_MONTH_DAY_COUNT = 31;

export function getTradeStatistics(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  userId: string,
  period: StatisticsPeriod,
): Promise<TradeStatistics> {
  const now = clock.now();
  const from = new Date(period === 'ALL' ? 0 : now.getTime() - PERIOD_DURATIONS_MS[period]);
  // One database snapshot, so that a concurrent sell counts in every figure or in none.
  return runInTransaction(
    pool,
    async (transaction) => {
      const account = await getAccount(transaction, userId);
      const equityPoints = await loadEquityPoints(transaction, account, now, from);
      const equitiesUsdt = await findEquitiesUsdt(transaction, account, from, equityPoints);
      return {
        ...summarizeResults(await findResultGroups(transaction, account, from)),
        bestTrade: await findExtremeTrade(transaction, account, from, 'win'),
        worstTrade: await findExtremeTrade(transaction, account, from, 'loss'),
        maxDrawdownPct: equitiesUsdt.length > 0 ? Math.abs(calculateMaxDrawdownPct(equitiesUsdt)) : null,
        equityPoints,
      };
    },
    { isolationLevel: 'repeatable read' },
  );
}

/** The days are those of the requesting device's time zone, in which the app shows each trade's date. */
export async function getDailyResults(
  { database }: Pick<Dependencies, 'database'>,
  { id: userId, deviceTimeZone }: AuthenticatedUser,
  month: string,
): Promise<DailyResults> {
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: MAX_MONTH_DAY_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index),
  ).filter((date) => date.startsWith(month));
  const from = getStartOfDate(firstDate, deviceTimeZone);
  const to = getStartOfDate(addCalendarDays(firstDate, dates.length), deviceTimeZone);
  const dayStarts = dates.map((date) => getStartOfDate(date, deviceTimeZone));

  const account = await getAccount(database, userId);
  const results = await findResultsByDay(database, account, { from, to, dayStarts });
  return {
    days: results.map(({ dayIndex, ...result }) => ({
      date: addCalendarDays(firstDate, dayIndex),
      ...result,
    })),
    hasEarlierTrades: await hasTradeSoldBefore(database, account, from),
  };
}
