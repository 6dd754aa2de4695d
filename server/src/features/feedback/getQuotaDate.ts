import { type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { refreshProgress } from '../progress/progressService.js';

/** The date whose limit a feedback request counts toward. It is that of the daily tasks, which a change of time zone never restarts. */
export async function getQuotaDate(
  dependencies: UserTransactionDependencies,
  userId: string,
  now: Date,
): Promise<string> {
  return (await refreshProgress(dependencies, userId, now)).day.date;
}
