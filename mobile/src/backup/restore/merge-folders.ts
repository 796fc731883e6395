import { readFolderStandings, writeAllFolders } from '@/db/backup/folder-versions';
import { listDocumentsIn } from '@/db/folders';
import { refreshSearchText } from '@/db/search-text';
import { joinNamesakes } from '@/domain/backup-folders';
import type { Sql } from '@/services/sql';

/** Takes each folder that is newer on the drive, and makes one of those that share a name. */
export async function mergeFolders(sql: Sql): Promise<void> {
  const { winners, newerOnDrive } = await readFolderStandings(sql);
  if (newerOnDrive.length === 0) return;

  const affected: string[][] = [];
  for (const { id } of newerOnDrive) affected.push(await listDocumentsIn(sql, id));
  await writeAllFolders(sql, joinNamesakes([...winners.values()]));
  await refreshSearchText(sql, affected.flat());
}
