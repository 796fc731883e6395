import { deleteEveryRow, shrinkFiles } from '@/db/upkeep';
import type { LibraryDependencies } from './dependencies';

/** Leaves no row, file or trace of deleted text. It records no deletion, so the drive is untouched. */
export async function wipeLibrary({
  db,
  files,
  temporaryFiles,
}: LibraryDependencies): Promise<void> {
  await temporaryFiles.clear();
  await db.write('library', deleteEveryRow);
  for (const name of await files.list()) await files.delete(name);
  await db.read(shrinkFiles);
}
