import { type Folder, UNFILED } from '@/domain/folder';
import { sortByName } from '@/domain/search-text';
import { caseless, looksAlike } from '@/domain/text';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectValues } from './select';

export interface CountedFolder extends Folder {
  count: number;
}

export async function listFolders(sql: Sql): Promise<Folder[]> {
  return sortByName(await sql.all<Folder>('SELECT id, name FROM folders WHERE deleted_at IS NULL'));
}

/** By name, with Unfiled last. */
export async function listCountedFolders(sql: Sql): Promise<CountedFolder[]> {
  const rows = await sql.all<{ id: string | null; count: number }>(
    'SELECT folder_id AS id, count(*) - count(deleted_at) AS count FROM documents GROUP BY folder_id',
  );
  const counts = new Map(rows.map(({ id, count }) => [id ?? UNFILED.id, count]));
  const folders = [...(await listFolders(sql)), UNFILED];
  return folders.map((folder) => ({ ...folder, count: counts.get(folder.id) ?? 0 }));
}

export async function findFolderNamed(sql: Sql, name: string): Promise<Folder | null> {
  return (await listFolders(sql)).find((folder) => looksAlike(folder.name, name)) ?? null;
}

/** The id to file a document under: null for Unfiled, and for a folder that has since been deleted. */
export async function liveFolderId(sql: Sql, id: string | null): Promise<string | null> {
  const [liveId] = await selectValues(
    sql,
    'SELECT id AS value FROM folders WHERE id = ? AND deleted_at IS NULL',
    [id],
  );
  return liveId ?? null;
}

export async function insertFolder(sql: Sql, { id, name }: Folder, now: number): Promise<void> {
  await sql.run(
    'INSERT INTO folders (id, name, caseless_name, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
    [id, name, caseless(name), now, now],
  );
}

export async function updateFolderName(sql: Sql, { id, name }: Folder, now: number): Promise<void> {
  await sql.run(
    'UPDATE folders SET name = ?, caseless_name = ?, updated_at = max(?, updated_at + 1) WHERE id = ? AND deleted_at IS NULL',
    [name, caseless(name), now, id],
  );
}

/** Documents in Recently deleted leave the folder quietly: the time of their deletion must stand. */
export async function markFolderDeleted(sql: Sql, id: string, now: number): Promise<void> {
  await sql.run(
    'UPDATE documents SET folder_id = NULL WHERE folder_id = ? AND deleted_at IS NOT NULL',
    [id],
  );
  await sql.run(
    `UPDATE folders SET name = NULL, caseless_name = NULL, deleted_at = ?, updated_at = max(?, updated_at + 1)
     WHERE id = ?`,
    [now, now, id],
  );
}

export function listDocumentsIn(sql: Sql, folderId: string): Promise<string[]> {
  return selectValues(
    sql,
    'SELECT id AS value FROM documents WHERE folder_id = ? AND deleted_at IS NULL',
    [folderId],
  );
}

/** Which of the documents are in which folder. */
export async function groupByFolder(sql: Sql, documentIds: string[]) {
  const rows = await sql.all<{ folderId: string | null; ids: string }>(
    `SELECT folder_id AS folderId, json_group_array(id) AS ids FROM documents
     WHERE id IN ${JSON_LIST} GROUP BY folder_id`,
    [JSON.stringify(documentIds)],
  );
  return rows.map(({ folderId, ids }) => ({ folderId, ids: JSON.parse(ids) as string[] }));
}
