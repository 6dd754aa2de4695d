import BellRing from 'lucide-react-native/icons/bell-ring';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useAuthEntry } from '../../components/auth/useAuthEntry';
import { GuestState, ScreenContainer, StackHeader } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrentUser } from '../../store/hooks';
import { AlertsContent } from './AlertsContent';

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const authEntry = useAuthEntry();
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
          onSignIn={() => navigation.navigate(authEntry.routeName, { reason: t('alerts.guest.reason') })}
        />
      )}
    </ScreenContainer>
  );
}
