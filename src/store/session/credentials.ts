import { z } from 'zod';
import type { SessionTokens } from '../../api/generated';
import type { PlatformServices } from '../../services/PlatformServices';

export const CURRENT_USER_KEY = 'currentUser';

// A storage format, declared apart from the generated SessionTokens schema so that an API change cannot end a session.
const credentialsSchema = z.object({
  userId: z.string(),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }),
});

/** After a failed write, the session lasts until the process ends. */
export async function writeCredentials(
  services: PlatformServices,
  userId: string,
  tokens: SessionTokens,
): Promise<void> {
  try {
    await services.keychain.writeSecret(JSON.stringify({ userId, tokens }));
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}

/**
 * Returns the tokens of `userId`, the user in key-value storage. The iOS keychain outlives a reinstall and
 * key-value storage does not, so tokens without a stored user are removed.
 */
export async function readTokens(
  services: PlatformServices,
  userId: string | undefined,
): Promise<SessionTokens | null> {
  try {
    const secret = await services.keychain.readSecret();
    if (secret === null) return null;
    const credentials = credentialsSchema.parse(JSON.parse(secret));
    if (credentials.userId === userId) return credentials.tokens;
    // A missing userId can also come from a failed read of key-value storage, which must not end the session.
    if ((await services.storage.getItem(CURRENT_USER_KEY)) === null) await services.keychain.removeSecret();
  } catch {
    // A parser's message could quote the secret, so the cause is not reported.
    services.crashReporter.reportError(new Error('Failed to read the credentials from the keychain'));
  }
  return null;
}
