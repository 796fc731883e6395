import type { Services } from '@/services';
import type { LockStore } from './lock-store';

/** The same services, with each call that opens a window of the system's put behind the lock's cover. */
export function coverSystemWindows(services: Services, lock: LockStore): Services {
  const { gallery, contacts, sharing, archives } = services;
  return {
    ...services,
    gallery: { ...gallery, pick: (limit) => lock.behindCover(() => gallery.pick(limit)) },
    contacts: { ...contacts, pick: () => lock.behindCover(() => contacts.pick()) },
    sharing: {
      ...sharing,
      share: (file) => lock.behindCover(() => sharing.share(file)),
      shareArchive: (uri) => lock.behindCover(() => sharing.shareArchive(uri)),
    },
    archives: {
      ...archives,
      pickFile: () => lock.behindCover(() => archives.pickFile()),
      pickFolder: () => lock.behindCover(() => archives.pickFolder()),
    },
  };
}
