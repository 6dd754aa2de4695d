import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRedeemLinkMutation } from '../../store/api/accountsApi';
import { parseApiError } from '../../api/apiError';
import type { LinkRedemption } from '../../api/generated';
import { showToast } from '../../components/common';
import { useDeviceLocale } from '../../store/accounts/useDeviceLocale';
import { useAppDispatch } from '../../store/hooks';
import { userUpdated } from '../../store/session/sessionSlice';
import { startSession } from '../../store/session/sessionThunks';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

/** Redeems `code` on mount and leaves the flow on success. `failure` is undefined while the code is being checked. */
export function useLinkRedemption(code: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deviceLocale = useDeviceLocale();
  const leaveAuthFlow = useLeaveAuthFlow();
  const [redeemLink] = useRedeemLinkMutation();
  const [failure, setFailure] = useState<unknown>();

  async function completeRedemption({ user, tokens, passwordPrompt }: LinkRedemption) {
    if (tokens) await dispatch(startSession({ ...tokens, user }));
    else dispatch(userUpdated(user));
    if (passwordPrompt) return leaveAuthFlow({ prompt: passwordPrompt });
    const message = tokens
      ? t('auth.link.signedIn', { name: user.displayName })
      : t('auth.link.emailConfirmed');
    showToast({ tone: 'success', message });
    leaveAuthFlow();
  }

  async function redeemCode(displayName?: string): Promise<{ error?: unknown }> {
    const { data: redemption, error } = await redeemLink({ code, displayName, ...deviceLocale });
    if (redemption) await completeRedemption(redemption);
    return { error };
  }

  function checkCode() {
    void redeemCode().then(({ error }) => setFailure(error));
  }

  function retryCheck() {
    setFailure(undefined);
    checkCode();
  }

  /** The display name form reports the returned error, unless the link expired while the form was open. */
  async function redeemWithDisplayName(displayName: string): Promise<{ error?: unknown }> {
    const { error } = await redeemCode(displayName);
    if (parseApiError(error)?.code !== 'link_expired') return { error };
    setFailure(error);
    return {};
  }

  const checkCodeOnMount = useEffectEvent(checkCode);
  useEffect(() => checkCodeOnMount(), []);

  return { failure, retryCheck, redeemWithDisplayName };
}
