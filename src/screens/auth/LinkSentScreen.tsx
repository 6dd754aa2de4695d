import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '../../components/auth/ResendButton';
import {
  AppText,
  Button,
  EmptyNotice,
  ScreenContainer,
  ScreenScroll,
  showToast,
  StackHeader,
} from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrentUser } from '../../store/hooks';
import { useSendLink } from './useSendLink';

export function LinkSentScreen({ navigation, route }: RootScreenProps<'LinkSent'>) {
  const { request, sentAtMs } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { sendLink, isSending } = useSendLink();
  const isAccountUncertain = request.purpose === 'reset_password' && !user;

  async function resendLink() {
    if (await sendLink(request)) showToast({ tone: 'success', message: t('auth.linkSent.resent') });
  }

  return (
    <ScreenContainer>
      <StackHeader />
      <ScreenScroll>
        <EmptyNotice
          icon={MailCheck}
          title={t('auth.linkSent.title')}
          message={t(isAccountUncertain ? 'auth.linkSent.resetMessage' : 'auth.linkSent.message', {
            email: request.email,
          })}
        />
        <ResendButton sentAtMs={sentAtMs} isLoading={isSending} onPress={() => void resendLink()} />
        {!user && (
          <Button variant="plain" label={t('auth.linkSent.changeEmail')} onPress={navigation.goBack} />
        )}
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {t('auth.linkSent.spamHint')}
        </AppText>
      </ScreenScroll>
    </ScreenContainer>
  );
}
