import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from './EmptyNotice';

type ErrorStateProps = { message: string; onRetry: () => unknown; isCompact?: boolean };

export function ErrorState({ message, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyNotice
      icon={CloudAlert}
      color="negative"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
      isCompact={isCompact}
    />
  );
}
