import { Directory, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { inSlices } from '@/domain/slices';
import type { Quarantine } from '@/services/quarantine';
import { deleteIfPresent, fileIn, writeWhole } from './file-access';
import { openPagesFolder } from './page-files';
import { DATABASE_NAME } from './sql-connection';

const FILES_PER_SLICE = 50;

const databaseFolder = () => new Directory(Paths.document, 'SQLite' as const);
// Inside a folder that iCloud skips and no sweep reaches.
const quarantineFolder = () => new Directory(databaseFolder(), 'quarantine');

function openQuarantine(): Directory {
  const folder = quarantineFolder();
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

/** Uses the legacy calls where the newer ones would block JavaScript over thousands of files. */
export function createQuarantine(): Quarantine {
  return {
    async addDatabase() {
      const folder = openQuarantine();
      const keptName = `${Date.now()}-${DATABASE_NAME}`;
      const live = (suffix = '') => fileIn(databaseFolder(), DATABASE_NAME + suffix);
      const kept = (suffix = '') => fileIn(folder, keptName + suffix);
      const sidecars = ['-wal', '-shm'].filter((suffix) => live(suffix).exists);

      // Copied first, so that wherever a kill leaves the database, its log is beside it.
      for (const suffix of sidecars) writeWhole(kept(suffix), await live(suffix).bytes());
      if (live().exists) live().moveSync(kept());
      for (const suffix of sidecars) deleteIfPresent(live(suffix));
    },

    async addPages() {
      const pages = openPagesFolder();
      await inSlices(await readDirectoryAsync(pages.uri), FILES_PER_SLICE, async (names) => {
        const folder = openQuarantine();
        // A name always holds the same bytes, so overwriting loses nothing.
        for (const name of names)
          fileIn(pages, name).moveSync(fileIn(folder, name), { overwrite: true });
      });
    },

    async size() {
      const info = await getInfoAsync(quarantineFolder().uri);
      return info.exists ? info.size : 0;
    },

    clear: async () => deleteAsync(quarantineFolder().uri, { idempotent: true }),
  };
}
