import { useCallback } from 'react';
import { useNotificationPermission } from '../../store/alerts/useNotificationPermission';
import { useAlertWrite } from './useAlertWrite';

/** `sendToggle` saves a switch, and then requests the notification permission if the switch is on. */
export function useNotificationToggle() {
  const writeAlert = useAlertWrite();
  const permissionState = useNotificationPermission();
  const { requestPermissionOnce } = permissionState;

  const sendToggle = useCallback(
    async (isEnabled: boolean, sendChange: () => Promise<{ error?: unknown }>) => {
      if ((await writeAlert(sendChange)) && isEnabled) await requestPermissionOnce();
    },
    [writeAlert, requestPermissionOnce],
  );

  return { permissionState, sendToggle };
}
