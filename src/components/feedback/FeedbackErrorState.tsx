import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { translateError, parseApiError } from '../../api/apiError';
import { EmptyNotice } from '../common';

type FeedbackErrorStateProps = {
  /** Undefined for a request that was lost before it took effect. */
  error: unknown;
  onRetry: () => void;
  onBack: () => void;
  onOpenFeedbackHistory: () => void;
};

export function FeedbackErrorState({
  error,
  onRetry,
  onBack,
  onOpenFeedbackHistory,
}: FeedbackErrorStateProps) {
  const { t } = useTranslation();
  const message = translateError(error, t);
  const code = parseApiError(error)?.code;

  if (code === 'feedback_limit_reached') {
    return (
      <EmptyNotice
        icon={CalendarClock}
        title={t('feedback.limitReached')}
        message={message}
        action={{ label: t('feedback.past.title'), onPress: onOpenFeedbackHistory }}
      />
    );
  }
  if (code === 'feedback_needs_closed_trade') {
    return (
      <EmptyNotice
        icon={Sparkles}
        title={t('feedback.nothingToReview')}
        message={message}
        action={{ label: t('feedback.backToTrading'), onPress: onBack }}
      />
    );
  }
  return (
    <EmptyNotice
      icon={CloudAlert}
      color="negative"
      title={t('feedback.failed')}
      message={error === undefined || code === 'feedback_failed' ? t('feedback.notCounted') : message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
