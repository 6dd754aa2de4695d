import type { TFunction } from 'i18next';
import { translateError } from '../../api/apiError';
import type { TransactionOutcome } from '../../store/portfolio/submitTransactionWrite';

/** Returns why the write was not taken, or undefined when it is accepted or waiting. */
export function getOutcomeError(outcome: TransactionOutcome, t: TFunction): string | undefined {
  if (outcome.status === 'accepted' || outcome.status === 'waiting') return undefined;
  return outcome.status === 'refused'
    ? translateError(outcome.error, t)
    : t(`queue.errors.${outcome.status}`);
}
