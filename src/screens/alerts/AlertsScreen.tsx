import BellRing from 'lucide-react-native/icons/bell-ring';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { GuestState, ScreenContainer, StackHeader } from '../../components/common';
import { useCurrentUser } from '../../store/hooks';
import { AlertsContent } from './AlertsContent';

export function AlertsScreen() {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const user = useCurrentUser();
  return (
    <ScreenContainer>
      <StackHeader title={t('alerts.title')} />
      {user ? (
        <AlertsContent />
      ) : (
        <GuestState
          icon={BellRing}
          title={t('alerts.guest.title')}
          message={t('alerts.guest.message')}
          benefits={[
            { icon: Target, title: t('alerts.price.title'), subtitle: t('alerts.price.emptyMessage') },
            { icon: Zap, title: t('alerts.news.title'), subtitle: t('alerts.news.limit') },
          ]}
          onSignIn={() => requireAccount(t('alerts.guest.reason'))}
        />
      )}
    </ScreenContainer>
  );
}
