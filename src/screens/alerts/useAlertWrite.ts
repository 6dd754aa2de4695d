import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/common';
import { useAppStore } from '../../store/hooks';

/** The returned function sends a change unless offline, explains an unreported failure in a toast, and resolves to its success. */
export function useAlertWrite() {
  const { t } = useTranslation();
  const store = useAppStore();
  return useCallback(
    async (sendChange: () => Promise<{ error?: unknown; isReported?: boolean }>): Promise<boolean> => {
      // Read at call time, since a toast's Undo calls this after the screen has closed.
      if (!store.getState().device.isOnline) {
        showToast({ message: t('alerts.offline') });
        return false;
      }
      const { error, isReported } = await sendChange();
      if (error && !isReported) showErrorToast(error, t);
      return !error;
    },
    [store, t],
  );
}
