import type { JoinedFolder } from '@/domain/backup-folders';
import { deletionOf, type FolderEntry, type FolderVersion, isDeletion } from '@/domain/manifest';
import { mergeVersions, newerThan } from '@/domain/manifest-merge';
import { caseless } from '@/domain/text';
import type { Sql } from '@/services/sql';
import { liveFolderId } from '../folders';
import { refreshSearchText } from '../search-text';
import { selectValues } from '../select';
import { selectWinners } from './manifest-records';

type FolderRow = Omit<FolderEntry, 'name'> & { name: string | null };

/** This phone's folders against the drive's. In `winners`, those that the phone shows come first. */
export async function readFolderStandings(sql: Sql) {
  const columns = 'id, name, created_at AS createdAt, updated_at AS updatedAt';
  const rows = await sql.all<FolderRow>(
    `SELECT ${columns} FROM folders UNION ALL SELECT ${columns} FROM joined_folders`,
  );
  const local = rows.map(({ name, ...row }) =>
    name === null ? deletionOf(row) : { ...row, name },
  );
  const onDrive = await selectWinners(sql, 'folders');
  return {
    winners: mergeVersions([...local, ...onDrive]),
    newerOnPhone: newerThan(local, onDrive),
    newerOnDrive: newerThan(onDrive, local),
  };
}

/** Unlike a user's move, it leaves the documents' times alone. */
async function refile(sql: Sql, fromId: string, toId: string | null): Promise<void> {
  await sql.run('UPDATE documents SET folder_id = ? WHERE folder_id = ?', [toId, fromId]);
}

async function writeFolder(sql: Sql, folder: FolderVersion): Promise<void> {
  const { id, updatedAt } = folder;
  await sql.run(
    `INSERT INTO folders (id, name, caseless_name, created_at, updated_at, deleted_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, caseless_name = excluded.caseless_name,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at`,
    isDeletion(folder)
      ? [id, null, null, updatedAt, updatedAt, updatedAt]
      : [id, folder.name, caseless(folder.name), folder.createdAt, updatedAt, null],
  );
  if (isDeletion(folder)) await refile(sql, id, null);
}

/** Takes every folder that there is to be, and stores each with the time that it came with. */
export async function writeAllFolders(
  sql: Sql,
  { kept, joined }: { kept: FolderVersion[]; joined: JoinedFolder[] },
): Promise<void> {
  // Names are unique, and two folders may be about to swap theirs.
  await sql.exec('DELETE FROM joined_folders; UPDATE folders SET caseless_name = NULL');
  for (const folder of kept) await writeFolder(sql, folder);

  for (const { id, intoId, name, createdAt, updatedAt } of joined) {
    await refile(sql, id, intoId);
    await sql.run('DELETE FROM folders WHERE id = ?', [id]);
    await sql.run(
      'INSERT INTO joined_folders (id, into_id, name, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
      [id, intoId, name, createdAt, updatedAt],
    );
  }
}

/** Where this phone files a document that a manifest puts in the given folder. */
export async function localFolderId(sql: Sql, id: string | null): Promise<string | null> {
  const query = 'SELECT into_id AS value FROM joined_folders WHERE id = ?';
  const [intoId] = await selectValues(sql, query, [id]);
  return liveFolderId(sql, intoId ?? id);
}

/**
 * Puts each backed up document where a restore would. They can differ once another phone has
 * brought a deleted folder back, or renamed one that this phone had joined to its own.
 */
export async function refileAsRecorded(sql: Sql): Promise<void> {
  const rows = await sql.all<{ id: string; filedIn: string | null; recorded: string | null }>(
    `SELECT id, folder_id AS filedIn, min(body) ->> 'folderId' AS recorded
     FROM manifest_records JOIN documents USING (id)
     WHERE kind = 'documents' AND wins AND backup_state = 'backed_up' AND deleted_at IS NULL
     GROUP BY id HAVING recorded IS NOT filedIn`,
  );
  for (const { id, filedIn, recorded } of rows) {
    const folderId = await localFolderId(sql, recorded);
    if (folderId === filedIn) continue;
    await sql.run('UPDATE documents SET folder_id = ? WHERE id = ?', [folderId, id]);
    await refreshSearchText(sql, [id]);
  }
}
