import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFeedbackQuery, useRequestFeedbackMutation } from '../../store/api/feedbackApi';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import type { RootRouteParams } from '../../routes/routes';
import { useOnlineGuard } from '../common';

/** Loads the past review `feedbackId`, or without one requests a new review of `tradeIds`. */
export function useFeedback({ feedbackId, tradeIds }: RootRouteParams['TradeFeedback']) {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const checkOnline = useOnlineGuard();
  const [requestFeedback, request] = useRequestFeedbackMutation();
  // A new review is read back as well, which stores it for offline use.
  const storedId = feedbackId ?? request.data?.id;
  const storedQuery = useGetFeedbackQuery(storedId ? { feedbackId: storedId, language } : skipToken);
  // Each request uses one of the day's slots, so an effect that runs twice must not send two.
  const hasRequested = useRef(false);

  useEffect(() => {
    if (feedbackId || hasRequested.current) return;
    hasRequested.current = true;
    void requestFeedback({ tradeIds });
  }, [feedbackId, tradeIds, requestFeedback]);

  function retryFeedback() {
    if (storedId) void storedQuery.refetch();
    else if (checkOnline(t('feedback.offline'))) void requestFeedback({ tradeIds });
  }

  return {
    feedback: storedQuery.currentData ?? request.data,
    error: request.error ?? (storedQuery.isFetching ? undefined : storedQuery.error),
    storedQuery,
    retryFeedback,
  };
}
