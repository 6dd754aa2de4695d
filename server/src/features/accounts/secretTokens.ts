import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 bits of entropy, so an unsalted fast hash is sufficient. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Deterministic, so that a retried refresh receives the same successor although only its hash is stored. */
export function deriveNextRefreshToken(refreshToken: string, secret: string): string {
  return createHmac('sha256', secret).update(`refresh-token:${refreshToken}`).digest('base64url');
}
