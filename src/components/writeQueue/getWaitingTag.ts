import type { TFunction } from 'i18next';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

/** The props of the `Tag` that marks a row with a waiting write. */
export const getWaitingTag = (t: TFunction) =>
  ({ label: t('queue.waiting'), color: 'accent', icon: CloudUpload }) as const;
