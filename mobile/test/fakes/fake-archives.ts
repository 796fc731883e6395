import { concatBytes } from '@noble/hashes/utils';
import { UserError } from '@/domain/errors/user-error';
import type { Archives, CachedFile } from '@/services/archives';

/** Large files in memory, with the system's pickers and a folder that the user can pick. */
export function createFakeArchives() {
  const cache = new Map<string, { name: string; pieces: Uint8Array[] }>();
  /** What the picked folder holds, by name. */
  const folder = new Map<string, Uint8Array>();
  let nextPick: Uint8Array | null = null;
  let filesMade = 0;

  function bytesAt(uri: string): Uint8Array {
    const { pieces } = cache.get(uri) ?? {};
    if (!pieces) throw new Error(`ENOENT (No such file or directory): ${uri}`);
    if (pieces.length !== 1) pieces.splice(0, Infinity, concatBytes(...pieces));
    return pieces[0] ?? new Uint8Array();
  }

  function create(name: string): CachedFile {
    const uri = `file:///cache/${(filesMade += 1)}/${name}`;
    const pieces: Uint8Array[] = [];
    cache.set(uri, { name, pieces });
    return {
      uri,
      size: () => (cache.has(uri) ? bytesAt(uri).length : 0),
      append: (bytes) => void pieces.push(bytes),
      read: (offset, length) => new Uint8Array(bytesAt(uri).subarray(offset, offset + length)),
      delete: () => void cache.delete(uri),
    };
  }

  const archives: Archives = {
    create,
    async pickFile() {
      if (!nextPick) return null;
      const copy = create('picked.zip');
      copy.append(nextPick);
      nextPick = null;
      return copy;
    },
    pickFolder: async () => ({
      async takeCopyOf({ uri }) {
        const name = cache.get(uri)?.name ?? '';
        if (folder.has(name)) throw new UserError('folder_refused');
        folder.set(name, bytesAt(uri));
      },
    }),
  };

  return {
    ...archives,
    folder,
    bytesAt,
    clearCache: () => cache.clear(),
    listCache: () => [...cache.keys()],
    /** Otherwise the user cancels the picker. */
    willPick(bytes: Uint8Array) {
      nextPick = bytes;
    },
  };
}
