import { deleteEveryRow, shrinkFiles } from '@/db/upkeep';
import { isStorageFull } from '@/domain/errors/user-error';
import { inSlices } from '@/domain/slices';
import type { LibraryDependencies } from './dependencies';

// A phone deletes each file on the JavaScript thread.
const FILES_PER_SLICE = 50;

/** Leaves no row, file or trace of deleted text. It records no deletion, so the drive is untouched. */
export async function wipeLibrary({
  db,
  files,
  temporaryFiles,
}: LibraryDependencies): Promise<void> {
  const deleteRows = () => db.write('library', deleteEveryRow);
  async function deleteFiles() {
    await inSlices(await files.list(), FILES_PER_SLICE, async (names) => {
      for (const name of names) await files.delete(name);
    });
  }

  await temporaryFiles.clear();
  try {
    await deleteRows();
    await deleteFiles();
  } catch (error) {
    // Even deleting rows needs some room, and on a full disk only the files can make it.
    if (!isStorageFull(error)) throw error;
    await deleteFiles();
    await deleteRows();
  }
  await db.read(shrinkFiles);
}
