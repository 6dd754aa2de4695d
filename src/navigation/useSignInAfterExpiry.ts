import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { expiryAcknowledged } from '../store/session/sessionSlice';

export function useSignInAfterExpiry(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.session.expiredEmail);

  useEffect(() => {
    if (email === null) return;
    dispatch(expiryAcknowledged());
    navigation.navigate('SignIn', { reason: t('app.sessionExpired'), email });
  }, [email, dispatch, navigation, t]);
}
