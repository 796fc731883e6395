import type { SharedFile, Sharing } from '@/services/sharing';
import type { FakeDisk } from './fake-disk';

export function createFakeSharing(disk: FakeDisk) {
  const shared: SharedFile[] = [];
  const sharedArchives: string[] = [];
  const sharing: Sharing = {
    async share(file) {
      disk.putInCache(file.bytes);
      shared.push(file);
    },
    shareArchive: async (uri) => void sharedArchives.push(uri),
    // This sheet closes at once, so there is never a file on offer.
    withdraw: () => undefined,
  };
  return { ...sharing, shared, sharedArchives };
}
