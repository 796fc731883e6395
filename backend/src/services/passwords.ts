import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is Argon2id unless told otherwise. Memory is in KiB.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards encode the same accented or Indic letter in different ways.
const normalise = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password), COST);
}

/** With no hash to check it does the same work, so that timing gives no account away. */
export async function passwordMatches(password: string, storedHash: string | undefined) {
  if (storedHash) return verify(storedHash, normalise(password));
  await hashPassword(password);
  return false;
}
