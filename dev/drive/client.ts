import { createHash, randomUUID } from 'node:crypto';
import { createWebDavDrives } from '@/api/webdav/drives';
import type { Fetch } from '@/api/webdav/http';

/** The app's own WebDAV client, running on Node. */
export function createNodeDrives(options: { fetch?: Fetch; allowHttp?: boolean } = {}) {
  return createWebDavDrives({
    fetch,
    clock: Date,
    crypto: {
      randomId: randomUUID,
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    allowHttp: true,
    ...options,
  });
}
