import { createHash } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id. Keyboards differ in how they compose accented letters, so the text is normalised first. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Does the same work when there is no hash, so that timing does not tell who has an account or a password. */
export async function matchesSecret(stored: string | null | undefined, typed: string): Promise<boolean> {
  if (stored) return verify(stored, typed.normalize('NFKC'));
  await hashSecret(typed);
  return false;
}

/** What rate limits count an address under: short, and not the address itself. */
export function rateKey(email: string): string {
  return createHash('sha256').update(email).digest('base64url');
}
