import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';

/** The form that a guest is offered first, and the label of a button that opens it. */
export function useAuthEntry() {
  const { t } = useTranslation();
  const isNewInstall = useAppSelector((state) => state.firstUse.isNewInstall);
  return isNewInstall
    ? ({ routeName: 'SignUp', label: t('auth.signIn.createAccount') } as const)
    : ({ routeName: 'SignIn', label: t('common.signIn') } as const);
}
