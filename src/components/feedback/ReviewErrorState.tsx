import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, parseApiError } from '../../api/apiError';
import { EmptyState } from '../common';

type ReviewErrorStateProps = { error: unknown; onRetry: () => void; onBack: () => void };

export function ReviewErrorState({ error, onRetry, onBack }: ReviewErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error, t);
  const code = parseApiError(error)?.code;

  if (code === 'feedback_limit_reached') {
    return <EmptyState icon={CalendarClock} title={t('feedback.limitReached')} message={message} />;
  }
  if (code === 'feedback_needs_closed_trade') {
    return (
      <EmptyState
        icon={Sparkles}
        title={t('feedback.nothingToReview')}
        message={message}
        action={{ label: t('feedback.backToTrading'), onPress: onBack }}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      color="negative"
      title={t('feedback.failed')}
      message={code === 'feedback_failed' ? t('feedback.notCounted') : message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
