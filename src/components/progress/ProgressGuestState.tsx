import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../auth/useRequireAccount';
import { GuestState } from '../common';

export function ProgressGuestState() {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  return (
    <GuestState
      icon={Trophy}
      title={t('progress.guest.title')}
      message={t('progress.guest.message')}
      benefits={[
        { icon: ListChecks, title: t('progress.guest.tasks') },
        { icon: Trophy, title: t('progress.guest.leagues') },
        { icon: Award, title: t('progress.guest.achievements') },
      ]}
      onSignIn={() => requireAccount(t('progress.guest.reason'))}
    />
  );
}
