import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { TradeFeedbackResponse } from '../../api/generated';
import { navigationRef } from '../../routes/routes';
import { feedbackRequest } from '../../store/feedback/feedbackRequest';
import type { RequestOutcome } from '../../store/pendingRequests/requestKind';
import { usePendingRequest } from '../../store/pendingRequests/usePendingRequest';
import { showErrorToast, showToast } from '../common';

const subscribeToNavigation = (onChange: () => void) => navigationRef.addListener('state', onChange);

const isFeedbackScreenOpen = () =>
  navigationRef.isReady() &&
  Boolean(navigationRef.getRootState()?.routes.some(({ name }) => name === 'TradeFeedback'));

/** Reports a feedback request that settles after its screen has closed, as after a restart. */
export function useFeedbackOutcomeToast(): void {
  const { t } = useTranslation();
  const isScreenOpen = useSyncExternalStore(subscribeToNavigation, isFeedbackScreenOpen);

  function showOutcome(outcome: RequestOutcome<TradeFeedbackResponse>) {
    if (outcome.status === 'refused') return showErrorToast(outcome.error, t);
    if (outcome.status === 'notExecuted') return showToast({ message: t('feedback.notCounted') });
    const onPress = () => navigationRef.navigate('TradeFeedback', { feedbackId: outcome.result.id });
    showToast({ message: t('feedback.ready'), action: { label: t('feedback.open'), onPress } });
  }

  usePendingRequest(feedbackRequest, isScreenOpen ? undefined : showOutcome);
}
