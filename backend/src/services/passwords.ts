import { randomUUID } from 'node:crypto';

import { hash, hashRaw, verify } from '@node-rs/argon2';

// The library's algorithm is Argon2id unless told otherwise. Memory is in KiB.
const HASH_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// A hash records its cost and a key does not, so changing this makes every drive link unreadable.
const LINK_KEY_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1, outputLen: 32 };

/** Keyboards encode the same accented or Indic letter in different ways. */
export const normalise = (password: string) => password.normalize('NFKC');

/** What an account stores when its password is set. Even the same password gets a new link key. */
export async function storedFormOf(password: string) {
  return { passwordHash: await hash(normalise(password), HASH_COST), linkSalt: randomUUID() };
}

/** With no hash to check it does the same work, so that timing gives no account away. */
export async function passwordMatches(password: string, storedHash: string | undefined) {
  if (storedHash) return verify(storedHash, normalise(password));
  await storedFormOf(password);
  return false;
}

/** In base64. Its salt is not the stored hash's, so that hash says nothing about it. */
export async function deriveLinkKey(password: string, linkSalt: string): Promise<string> {
  const key = await hashRaw(normalise(password), { ...LINK_KEY_COST, salt: Buffer.from(linkSalt) });
  return key.toString('base64');
}
