import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, GuestState, ScreenContainer, StackHeader, StickyFooter } from '../../components/common';
import type { RootScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/hooks';
import { AlertsContent } from './AlertsContent';

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScreenContainer>
      <StackHeader title={t('alerts.title')} />
      {user ? (
        <>
          <AlertsContent />
          <StickyFooter>
            <Button
              icon={Plus}
              label={t('alerts.form.newTitle')}
              onPress={() => navigation.navigate('AlertForm')}
            />
          </StickyFooter>
        </>
      ) : (
        <GuestState
          icon={BellRing}
          title={t('alerts.guest.title')}
          message={t('alerts.guest.message')}
          onSignIn={() => navigation.navigate('SignIn', { reason: t('alerts.guest.reason') })}
        />
      )}
    </ScreenContainer>
  );
}
