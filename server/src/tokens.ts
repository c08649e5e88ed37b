import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits, safe for a URL. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
