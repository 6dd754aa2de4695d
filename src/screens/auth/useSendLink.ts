import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequestLinkMutation } from '../../store/api/accountsApi';
import type { LinkRequest } from '../../api/generated';
import { showErrorToast } from '../../components/common';

/** `sendLink` requests the email, then shows "Check your email". It resolves to whether the request succeeded. */
export function useSendLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestLink, { isLoading }] = useRequestLinkMutation();

  async function sendLink(request: LinkRequest): Promise<boolean> {
    const { error } = await requestLink(request);
    if (error) showErrorToast(error, t, () => void sendLink(request));
    else if (navigation.isFocused()) navigation.navigate('LinkSent', { request, sentAtMs: Date.now() });
    return !error;
  }

  return { sendLink, isSending: isLoading };
}
