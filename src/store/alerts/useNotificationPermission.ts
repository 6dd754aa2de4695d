import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '../../services/PlatformServices';
import { useServices } from '../../services/useServices';

/** `permission` is read again on every return to the screen, including from the system's settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => void notifications.getPermission().then(setPermission);
      readPermission();
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [notifications]),
  );

  const requestPermissionOnce = useCallback(async () => {
    if ((await notifications.getPermission()) === 'undetermined')
      setPermission(await notifications.requestPermission());
  }, [notifications]);

  return { permission, requestPermissionOnce };
}
