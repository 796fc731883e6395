import { createHmac } from 'node:crypto';

type Purpose = 'signing key' | 'stored token' | 'next token' | 'reset code' | 'attempt';

export type KeyedHash = (purpose: Purpose, value: string) => string;

/**
 * Hashes that take the server's secret to work out. From a copy of the database alone, not even a
 * six-digit code can be found by trying them all.
 */
export function createKeyedHash(secret: string): KeyedHash {
  return (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
