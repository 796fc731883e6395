import type { KeyValueStorage } from '@/services/storage';

export function createFakeKeyValueStorage() {
  const entries = new Map<string, string>();
  let readable = true;

  const storage: KeyValueStorage = {
    async get(key) {
      if (!readable) throw new Error('Failed to read storage file.');
      return entries.get(key) ?? null;
    },
    async set(key, value) {
      entries.set(key, value);
    },
    async remove(key) {
      entries.delete(key);
    },
  };

  return {
    ...storage,
    entries,
    setReadable(next: boolean) {
      readable = next;
    },
  };
}
