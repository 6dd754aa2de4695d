import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { useResendConfirmationLinkMutation } from '../../store/api/accountsApi';
import { Banner, showErrorToast, showToast } from '../../components/common';

export function UnconfirmedEmailBanner() {
  const { t } = useTranslation();
  const [resendConfirmationLink, { isLoading }] = useResendConfirmationLinkMutation();

  async function resendLink() {
    if (isLoading) return;
    const { error } = await resendConfirmationLink();
    if (error) showErrorToast(error, t);
    else showToast({ tone: 'success', message: t('auth.linkSent.resent') });
  }

  return (
    <Banner
      icon={MailWarning}
      title={t('settings.unconfirmed.title')}
      message={t('settings.unconfirmed.message')}
      action={{ label: t('settings.unconfirmed.resend'), onPress: () => void resendLink() }}
    />
  );
}
