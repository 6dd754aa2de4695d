import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { useLiveQuotes } from '../../store/market';
import { synchronizeUserData } from '../../store/writeQueue/synchronize';
import { showErrorToast } from '../common';

/** Keeps the screen's prices live and fetches other devices' changes on focus. Returns the pull-to-refresh handler. */
export function useUserDataRefresh(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refreshQuotes = useLiveQuotes();
  useFocusEffect(useCallback(() => void dispatch(synchronizeUserData()), [dispatch]));

  return useCallback(async () => {
    const [error] = await Promise.all([refreshQuotes(), dispatch(synchronizeUserData())]);
    if (error) showErrorToast(error, t);
  }, [dispatch, refreshQuotes, t]);
}
