import type { PageFiles, TemporaryFiles } from '@/services/storage';
import type { Clock } from '@/services/system';

export type FakeDisk = ReturnType<typeof createFakeDisk>;

const PAGES = 'file:///pages/';

/** The phone's storage in memory: the app's private pages, and the system's cache. */
export function createFakeDisk(clock: Clock) {
  const pages = new Map<string, Uint8Array>();
  const cache = new Map<string, { bytes: Uint8Array; madeAt: number }>();
  let copiesMade = 0;
  let freeBytes = 8e9;

  function readUri(uri: string): Uint8Array {
    const bytes = cache.get(uri)?.bytes ?? pages.get(uri.replace(PAGES, ''));
    if (!bytes) throw new Error(`ENOENT (No such file or directory): ${uri}`);
    return bytes;
  }

  const files: PageFiles = {
    uri: (name) => PAGES + name,
    read: async (name) => readUri(PAGES + name),
    list: async () => [...pages.keys()],
    freeBytes: async () => freeBytes,
    async write(name, bytes) {
      if (bytes.length > freeBytes)
        throw new Error('write failed: ENOSPC (No space left on device)');
      freeBytes -= bytes.length;
      pages.set(name, bytes);
    },
    async moveIn(uri, name) {
      pages.set(name, readUri(uri));
      cache.delete(uri);
    },
    async delete(name) {
      freeBytes += pages.get(name)?.length ?? 0;
      pages.delete(name);
    },
  };

  /** Leaves a copy in the cache, as the camera and the gallery do, and returns its address. */
  function putInCache(bytes: Uint8Array): string {
    copiesMade += 1;
    const uri = `file:///cache/${copiesMade}`;
    cache.set(uri, { bytes, madeAt: clock.now() });
    return uri;
  }

  const temporaryFiles: TemporaryFiles = {
    writeJpeg: async (bytes: Uint8Array) => putInCache(bytes),
    async discard(uri) {
      cache.delete(uri);
    },
    async sweep({ madeBefore }) {
      for (const [uri, { madeAt }] of cache) {
        if (madeAt < madeBefore) cache.delete(uri);
      }
    },
    clear: async () => cache.clear(),
  };

  return {
    files,
    temporaryFiles,
    readUri,
    listCache: () => [...cache.keys()],
    putInCache,
    setFreeBytes(bytes: number) {
      freeBytes = bytes;
    },
  };
}
