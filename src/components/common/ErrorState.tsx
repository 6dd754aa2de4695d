import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { message: string; onRetry: () => unknown; isCompact?: boolean };

export function ErrorState({ message, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      color="negative"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      isCompact={isCompact}
    />
  );
}
