import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deletionAcknowledged } from '../store/session/sessionSlice';

/** Reports the account's deletion, whichever device requested it. */
export function useDeletionNotice(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAccountDeleted = useAppSelector((state) => state.session.isAccountDeleted);

  useEffect(() => {
    if (!isAccountDeleted) return;
    dispatch(deletionAcknowledged());
    showToast({ tone: 'success', message: t('settings.delete.done') });
  }, [isAccountDeleted, dispatch, t]);
}
