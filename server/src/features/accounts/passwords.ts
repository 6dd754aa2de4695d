import argon2 from 'argon2';

// The OWASP Password Storage Cheat Sheet's parameters for argon2id.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

// Keyboards encode an accented letter as one code point or as two; normalization makes both match.
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password.normalize('NFKC'));
  // Equal work without a hash keeps the response time from revealing which emails have an account.
  await hashPassword(password);
  return false;
}
