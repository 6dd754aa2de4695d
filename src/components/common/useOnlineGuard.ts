import { useIsOnline } from '../../store/hooks';
import { showToast } from './Toast';

/** The returned function tells whether the phone is online, and shows `offlineMessage` in a toast if it is not. */
export function useOnlineGuard(): (offlineMessage: string) => boolean {
  const isOnline = useIsOnline();
  return (offlineMessage) => {
    if (!isOnline) showToast({ message: offlineMessage });
    return isOnline;
  };
}
