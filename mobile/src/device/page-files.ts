import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { PageFiles } from '@/services/storage';
import { deleteIfPresent, fileIn, uriIn, writeWhole } from './file-access';

/** app.json keeps this folder out of iCloud. The mark is on the folder, so it is never deleted. */
const FOLDER_NAME = 'pages';

export function openPagesFolder(): Directory {
  const folder = new Directory(Paths.document, FOLDER_NAME);
  folder.create({ idempotent: true });
  return folder;
}

export function createPageFiles(): PageFiles {
  let opened: Directory | undefined;
  const folder = () => (opened ??= openPagesFolder());

  return {
    uri: (name) => uriIn(folder(), name),

    async write(name, bytes) {
      const page = fileIn(folder(), name);
      // Overwriting deletes first, which would put a good page at risk.
      if (page.exists && page.size === bytes.length) return;
      // With no await between these steps, a sweep for strays never meets the unfinished file.
      const unfinished = fileIn(folder(), `${name}.part`);
      writeWhole(unfinished, bytes);
      unfinished.moveSync(page, { overwrite: true });
    },

    moveIn: async (uri, name) => new File(uri).move(fileIn(folder(), name)),

    read: async (name) => fileIn(folder(), name).bytes(),

    delete: async (name) => deleteIfPresent(fileIn(folder(), name)),

    // The newer calls block JavaScript while they wrap or measure each of thousands of files.
    list: async () => readDirectoryAsync(folder().uri),

    freeBytes: async () => Paths.availableDiskSpace,
  };
}
