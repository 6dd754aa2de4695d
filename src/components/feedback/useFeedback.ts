import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TradeFeedbackResponse } from '../../api/generated';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import type { RootRouteParams } from '../../routes/routes';
import { useGetFeedbackQuery } from '../../store/api/feedbackApi';
import { feedbackRequest } from '../../store/feedback/feedbackRequest';
import type { RequestOutcome } from '../../store/pendingRequests/requestKind';
import { usePendingRequest } from '../../store/pendingRequests/usePendingRequest';
import { useOnlineGuard } from '../common';

/** Loads the past feedback `feedbackId`. Without one it requests feedback on `tradeIds`, and prefers an existing one. */
export function useFeedback({ feedbackId, tradeIds }: RootRouteParams['TradeFeedback']) {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const checkOnline = useOnlineGuard();
  const isRequester = useIsFocused() && !feedbackId;
  const [outcome, setOutcome] = useState<RequestOutcome<TradeFeedbackResponse>>();
  // Null until this screen sends a request. An outcome before that belongs to an earlier visit or to another screen.
  const sentRequest = useRef<{ preferExisting: boolean }>(null);

  function receiveOutcome(received: RequestOutcome<TradeFeedbackResponse>) {
    if (sentRequest.current) setOutcome(received);
  }
  const { submit, isPending, isChecking } = usePendingRequest(
    feedbackRequest,
    isRequester ? receiveOutcome : undefined,
  );

  function sendRequest(request: { preferExisting: boolean }) {
    sentRequest.current = request;
    submit({ tradeIds, ...request });
  }
  const sendFirstRequest = useEffectEvent(() => sendRequest({ preferExisting: true }));
  useEffect(() => {
    if (isRequester && !isPending && !sentRequest.current) sendFirstRequest();
  }, [isRequester, isPending]);

  const response = outcome?.status === 'completed' ? outcome.result : undefined;
  // A new feedback is read back as well, which stores it for offline use.
  const storedId = feedbackId ?? response?.id;
  const storedQuery = useGetFeedbackQuery(storedId ? { feedbackId: storedId, language } : skipToken);

  function sendAnotherRequest(request: { preferExisting: boolean }) {
    if (!checkOnline(t('feedback.offline'))) return;
    setOutcome(undefined);
    sendRequest(request);
  }

  function getFailure(): { error: unknown } | undefined {
    if (outcome?.status === 'refused') return { error: outcome.error };
    if (outcome?.status === 'notExecuted') return { error: undefined };
    return storedQuery.error && !storedQuery.isFetching ? { error: storedQuery.error } : undefined;
  }

  return {
    feedback: storedQuery.currentData ?? response,
    failure: getFailure(),
    /** No trade is new, so the server returned the earlier feedback and used no slot. */
    isExisting: response?.isExisting ?? false,
    isChecking: isChecking && !feedbackId,
    storedQuery,
    requestNewFeedback: () => sendAnotherRequest({ preferExisting: false }),
    retryFeedback: () =>
      storedId
        ? void storedQuery.refetch()
        : sendAnotherRequest(sentRequest.current ?? { preferExisting: true }),
  };
}
