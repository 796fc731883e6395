import { parentOf, type RemoteFolder } from '@/api/webdav/remote-folder';
import { DriveError, type DriveErrorCode } from '@/domain/errors/drive-error';
import type { DriveLink } from '@/services/accounts';
import { makeUpPassword } from '../support/logins';

export type FakeDrive = ReturnType<typeof createFakeDrive>;

// A drive with no room can still be read, and files can still be deleted from it.
const REFUSES_ONLY_WRITES: DriveErrorCode[] = ['full', 'refused', 'read_only'];

/** One drive, in memory. Any number of phones reach it, each through its own `createFakeDrives`. */
export function createFakeDrive(address = 'https://drive.example.com/dav/') {
  const link: DriveLink = { address, username: 'asha', password: makeUpPassword() };
  /** What each folder holds, by name. Null stands for a folder inside it. */
  const folders = new Map<string, Map<string, Uint8Array | null>>();
  const traffic = { received: 0, sent: 0 };
  let refusal: DriveErrorCode | null = null;
  let drop: { atByte: number; onDrop?: () => void } | null = null;
  let largestFile = Infinity;
  let namesGiven = 0;

  const nameOf = (path: string) => path.slice(parentOf(path).length).replace('/', '');

  /** Every file's bytes by its path, for the paths that start with the prefix. */
  function files(prefix = '') {
    const found = new Map<string, Uint8Array>();
    for (const [folder, entries] of folders) {
      for (const [name, bytes] of entries) {
        if (bytes && (folder + name).startsWith(prefix)) found.set(folder + name, bytes);
      }
    }
    return found;
  }

  function remove(path: string) {
    folders.get(parentOf(path))?.delete(nameOf(path));
    const asFolder = path && `${parentOf(path)}${nameOf(path)}/`;
    for (const name of folders.get(asFolder)?.keys() ?? []) remove(asFolder + name);
    folders.delete(asFolder);
  }

  function makeFolder(folder: string) {
    if (folders.has(folder)) return;
    folders.set(folder, new Map());
    if (folder === '') return;
    makeFolder(parentOf(folder));
    folders.get(parentOf(folder))?.set(nameOf(folder), null);
  }

  /** Delivers the bytes, or as many as get through before the connection drops. */
  function carry(
    bytes: Uint8Array,
    way: keyof typeof traffic,
    deliver: (bytes: Uint8Array) => void,
  ) {
    const room = drop ? drop.atByte - traffic.received - traffic.sent : Infinity;
    const carried = new Uint8Array(bytes.subarray(0, room));
    traffic[way] += carried.length;
    deliver(carried);
    if (carried.length === bytes.length) return;

    const onDrop = drop?.onDrop;
    drop = null;
    onDrop?.();
    throw new DriveError('offline');
  }

  const folder: RemoteFolder = {
    async list(path) {
      const entries = folders.get(path);
      if (!entries) return null;
      return [...entries].map(([name, bytes]) => ({ name, size: bytes && bytes.length }));
    },
    makeFolder: async (path) => makeFolder(path),
    async write(path, bytes) {
      if (refusal) throw new DriveError(refusal);
      // As Nextcloud and ownCloud do.
      if (path.endsWith('.part')) throw new DriveError('unexpected');
      if (bytes.length > largestFile) throw new DriveError('file_too_large');
      const entries = folders.get(parentOf(path));
      if (!entries) throw new DriveError('missing');
      // Like the least forgiving real servers, it keeps what arrived of a cut upload.
      carry(bytes, 'received', (carried) => entries.set(nameOf(path), carried));
    },
    async read(path, { size, from, onBytes }) {
      const bytes = folders.get(parentOf(path))?.get(nameOf(path));
      if (!bytes) throw new DriveError('missing');
      if (bytes.length !== size) throw new DriveError('unexpected');
      carry(bytes.subarray(from), 'sent', onBytes);
    },
    remove: async (path) => remove(path),
  };

  return {
    link,
    files,
    /** Takes a page's or a manifest's file id, or any other path. The empty path takes everything. */
    remove,
    /** Changes a byte in each file of a page or a manifest, and keeps their sizes. */
    damage(fileId: string) {
      for (const bytes of files(fileId).values()) bytes[0] = ~(bytes[0] ?? 0);
    },
    /** Refuses with `full`, `revoked`, `expired` or any other reason, until it is given null. */
    refuse(reason: DriveErrorCode | null) {
      refusal = reason;
    },
    /** Answers `file_too_large` to any longer file. */
    limitFileSize(bytes: number) {
      largestFile = bytes;
    },
    /** Drops one connection after this many more bytes of files, in either direction. */
    dropAfter(bytes: number, onDrop?: () => void) {
      drop = { atByte: traffic.received + traffic.sent + bytes, onDrop };
    },
    /** Bytes of files that phones uploaded, cut uploads included. */
    bytesReceived: () => traffic.received,
    bytesSent: () => traffic.sent,

    /** The side that `createFakeDrives` talks to. */
    server: {
      folder,
      refusalOfEveryCall: () =>
        refusal && !REFUSES_ONLY_WRITES.includes(refusal) ? refusal : null,
      /** Stands in for time and chance in file names, so that a stopped clock repeats no name. */
      nextNumber: () => ++namesGiven,
    },
  };
}
