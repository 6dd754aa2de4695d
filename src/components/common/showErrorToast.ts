import type { TFunction } from 'i18next';
import { translateError, isUnreachableError } from '../../api/apiError';
import { showToast } from './Toast';

/** Offers `retry` when the server was unreachable or timed out. */
export function showErrorToast(error: unknown, t: TFunction, retry?: () => void): void {
  const action =
    retry && isUnreachableError(error) ? { label: t('common.retry'), onPress: retry } : undefined;
  showToast({ tone: 'error', message: translateError(error, t), action });
}
