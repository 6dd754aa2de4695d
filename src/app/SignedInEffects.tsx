import { useProfileSync } from '../store/accounts/useProfileSync';
import { useSynchronization } from '../store/writeQueue/useSynchronization';

/** Calls the hooks that run on every screen while a user is signed in. */
export function SignedInEffects() {
  useProfileSync();
  useSynchronization();
  return null;
}
