import type { Quarantine } from '@/services/quarantine';
import type { PageFiles } from '@/services/storage';

const DATABASE_BYTES = 200_000;

export function createFakeQuarantine(files: PageFiles) {
  const pages = new Map<string, Uint8Array>();
  let databases = 0;
  let tookDatabase = false;

  const quarantine: Quarantine = {
    async addDatabase() {
      databases += 1;
      tookDatabase = true;
    },
    async addPages() {
      for (const name of await files.list()) {
        pages.set(name, await files.read(name));
        await files.delete(name);
      }
    },
    size: async () =>
      [...pages.values()].reduce((sum, page) => sum + page.length, databases * DATABASE_BYTES),
    async clear() {
      pages.clear();
      databases = 0;
    },
  };

  return {
    ...quarantine,
    pageNames: () => [...pages.keys()],
    /** Stands for a damaged database: it fails until that is taken away, and then calls `openNew`. */
    damagedUntilTaken:
      <Connection>(openNew: () => Promise<Connection>) =>
      () =>
        tookDatabase ? openNew() : Promise.reject(new Error('file is not a database')),
  };
}
