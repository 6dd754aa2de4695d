/** Calls the hooks that run on every screen while a user is signed in. */
export function SignedInEffects() {
  return null;
}
