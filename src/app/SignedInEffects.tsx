import { useProfileSync } from '../store/accounts/useProfileSync';

/** Calls the hooks that run on every screen while a user is signed in. */
export function SignedInEffects() {
  useProfileSync();
  return null;
}
