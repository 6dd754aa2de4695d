import { useProfileSync } from '../store/accounts/useProfileSync';
import { useNotificationDelivery } from '../store/alerts/useNotificationDelivery';
import { useSynchronization } from '../store/writeQueue/useSynchronization';

/** Calls the hooks that run on every screen while a user is signed in. */
export function SignedInEffects() {
  useProfileSync();
  useNotificationDelivery();
  useSynchronization();
  return null;
}
