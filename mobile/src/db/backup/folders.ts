import { compareValues } from '@/backup/format/fields';
import { isNewerFolder, mergeFolders } from '@/backup/format/merge';
import {
  deletionOf,
  type FolderEntry,
  type FolderVersion,
  isDeletion,
} from '@/backup/format/records';
import { caseless } from '@/domain/text';
import type { Sql } from '@/services/sql';
import { listDocumentsIn, liveFolderId, refile } from '../folders';
import { refreshSearchText } from '../search-text';

export async function readLocalFolders(sql: Sql): Promise<FolderVersion[]> {
  const columns = 'id, name, created_at AS createdAt, updated_at AS updatedAt';
  const rows = await sql.all<{
    id: string;
    name: string | null;
    createdAt: number;
    updatedAt: number;
  }>(`SELECT ${columns} FROM folders UNION ALL SELECT ${columns} FROM joined_folders`);
  return rows.map(({ name, ...row }) => (name === null ? deletionOf(row) : { ...row, name }));
}

async function writeFolder(sql: Sql, folder: FolderVersion): Promise<void> {
  const { id, updatedAt } = folder;
  await sql.run(
    `INSERT INTO folders (id, name, caseless_name, created_at, updated_at, deleted_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, caseless_name = excluded.caseless_name,
       created_at = excluded.created_at, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at`,
    isDeletion(folder)
      ? [id, null, null, updatedAt, updatedAt, updatedAt]
      : [id, folder.name, caseless(folder.name), folder.createdAt, updatedAt, null],
  );
  if (isDeletion(folder)) await refile(sql, id, null);
}

async function joinFolder(sql: Sql, folder: FolderEntry, intoId: string): Promise<void> {
  const { id, name, createdAt, updatedAt } = folder;
  await refile(sql, id, intoId);
  await sql.run('DELETE FROM folders WHERE id = ?', [id]);
  await sql.run(
    'INSERT INTO joined_folders (id, into_id, name, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
    [id, intoId, name, createdAt, updatedAt],
  );
}

/** Returns the documents whose record names a folder that is deleted, joined to another, or was. */
async function refileAsRecorded(sql: Sql): Promise<string[]> {
  const groups = await sql.all<{ recorded: string; ids: string }>(
    `SELECT carried_fields ->> 'folderId' AS recorded, json_group_array(id) AS ids
     FROM documents WHERE recorded IS NOT NULL GROUP BY recorded`,
  );
  for (const { recorded, ids } of groups) {
    await sql.run(
      'UPDATE documents SET folder_id = ? WHERE id IN (SELECT value FROM json_each(?))',
      [await liveFolderId(sql, recorded), ids],
    );
  }
  return groups.flatMap(({ ids }) => JSON.parse(ids) as string[]);
}

/**
 * Takes each folder that is newer than this phone's, and tells whether there was any. Folders that
 * share a name show as one: the oldest, so that every phone shows the same.
 */
export async function takeFolders(sql: Sql, incoming: FolderVersion[]): Promise<boolean> {
  const local = mergeFolders(await readLocalFolders(sql));
  const newer = incoming.filter((folder) => isNewerFolder(folder, local.get(folder.id)));
  if (newer.length === 0) return false;

  const folders = [...mergeFolders([...local.values(), ...newer]).values()];
  const oldestFirst = folders
    .flatMap((folder) => (isDeletion(folder) ? [] : [folder]))
    .sort((a, b) => a.createdAt - b.createdAt || compareValues(a.id, b.id));

  // Names are unique, and two folders may be about to swap theirs.
  await sql.exec('DELETE FROM joined_folders; UPDATE folders SET caseless_name = NULL');
  for (const folder of folders.filter(isDeletion)) await writeFolder(sql, folder);
  const idByName = new Map<string, string>();
  for (const folder of oldestFirst) {
    const namesake = idByName.get(caseless(folder.name));
    await (namesake ? joinFolder(sql, folder, namesake) : writeFolder(sql, folder));
    idByName.set(caseless(folder.name), namesake ?? folder.id);
  }

  const affected = [await refileAsRecorded(sql)];
  for (const { id } of newer) affected.push(await listDocumentsIn(sql, id));
  await refreshSearchText(sql, affected.flat());
  return true;
}
