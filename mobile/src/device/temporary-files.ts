import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { TemporaryFiles } from '@/services/storage';
import { deleteIfPresent, fileIn, SHARED_FOLDER, writeWhole } from './file-access';

/** Folders of the system's cache. Expo's modules choose all of these names but the last. */
const COPY_FOLDERS: string[] = [
  'Camera' as const,
  'ImagePicker',
  'ImageManipulator',
  'Contacts' as const,
  SHARED_FOLDER,
];

function listCopies(): (File | Directory)[] {
  return COPY_FOLDERS.map((name) => new Directory(Paths.cache, name))
    .filter((folder) => folder.exists)
    .flatMap((folder) => folder.list());
}

export function createTemporaryFiles(): TemporaryFiles {
  return {
    async writeJpeg(bytes) {
      const folder = new Directory(Paths.cache, SHARED_FOLDER);
      folder.create({ idempotent: true });
      const file = fileIn(folder, `${randomUUID()}.jpg`);
      writeWhole(file, bytes);
      return file.uri;
    },

    async discard(uri) {
      try {
        const photo = new File(uri);
        if (COPY_FOLDERS.includes(photo.parentDirectory.name)) deleteIfPresent(photo);
      } catch {
        // The next sweep takes it.
      }
    },

    async sweep({ madeBefore }) {
      listCopies()
        .filter((copy) => (copy.info().modificationTime ?? 0) < madeBefore)
        .forEach(deleteIfPresent);
      await Image.clearDiskCache();
    },

    async clear() {
      listCopies().forEach(deleteIfPresent);
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
