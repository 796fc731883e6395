import { deleteEveryRow, shrinkFiles } from '@/db/upkeep';
import { isStorageFull } from '@/domain/errors/user-error';
import type { LibraryDependencies } from './dependencies';

/** Leaves no row, file or trace of deleted text. It records no deletion, so the drive is untouched. */
export async function wipeLibrary({
  db,
  files,
  temporaryFiles,
}: LibraryDependencies): Promise<void> {
  const deleteRows = () => db.write('library', deleteEveryRow);
  async function deleteFiles() {
    for (const name of await files.list()) await files.delete(name);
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
