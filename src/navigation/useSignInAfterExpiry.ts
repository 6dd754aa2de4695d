import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { expiryAcknowledged } from '../store/session/sessionSlice';

export function useSignInAfterExpiry(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);

  useEffect(() => {
    if (!hasExpired) return;
    dispatch(expiryAcknowledged());
    navigation.navigate('SignIn', { reason: t('app.sessionExpired') });
  }, [hasExpired, dispatch, navigation, t]);
}
