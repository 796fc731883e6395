import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { isStorageFull, UserError } from '@/domain/errors/user-error';
import type { Archives, CachedFile } from '@/services/archives';
import { deleteIfPresent, fileIn, SHARED_FOLDER } from './file-access';

/** In a folder of its own, so that it can have any name. A sweep takes it if the app is killed. */
function newCacheFile(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return fileIn(folder, name);
}

function asCachedFile(file: File): CachedFile {
  function withHandle<Result>(mode: FileMode, work: (handle: FileHandle) => Result): Result {
    const handle = file.open(mode);
    try {
      return work(handle);
    } finally {
      handle.close();
    }
  }

  return {
    uri: file.uri,
    size: () => file.size ?? 0,
    append: (bytes) => withHandle(FileMode.Append, (handle) => handle.writeBytes(bytes)),
    read: (offset, length) =>
      withHandle(FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    delete: () => deleteIfPresent(file.parentDirectory),
  };
}

async function copyInto(folder: Directory, file: File): Promise<void> {
  // Android writes what fits and reports no error, and need not name a file in its address.
  const countOfThatSize = () =>
    folder.list().filter((entry) => entry instanceof File && entry.size === file.size).length;
  const before = countOfThatSize();
  const isWhole = await file.copy(folder).then(
    () => countOfThatSize() > before,
    () => false,
  );
  if (!isWhole) throw new UserError('folder_refused');
}

export function createArchives(): Archives {
  return {
    create(name) {
      const file = newCacheFile(name);
      file.create();
      return asCachedFile(file);
    },

    async pickFile() {
      // Any type, since apps that pass a ZIP file on give it many.
      const { result: picked } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      if (!picked) return null;
      const copy = newCacheFile('picked.zip');
      try {
        // iOS hands over a copy. Android hands over the user's own file, which may be a stream.
        await (Platform.OS === 'ios' ? picked.move(copy) : picked.copy(copy));
        // On a nearly full disk, Android writes what fits and reports no error.
        if ((copy.size ?? 0) < (picked.size ?? 0)) throw new UserError('storage_full');
        return asCachedFile(copy);
      } catch (error) {
        deleteIfPresent(copy.parentDirectory);
        throw isStorageFull(error) ? error : new UserError('file_unreadable');
      }
    },

    async pickFolder() {
      // It rejects when the user cancels.
      const folder = await Directory.pickDirectoryAsync().catch(() => null);
      return folder && { takeCopyOf: ({ uri }) => copyInto(folder, new File(uri)) };
    },
  };
}
