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
    `SELECT id AS value FROM folders
     WHERE id = coalesce((SELECT into_id FROM joined_folders WHERE id = ?1), ?1) AND deleted_at IS NULL`,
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

/** The user sees folders that a merge has joined as one, so renaming or deleting it does the same to each. */
async function copyToJoinedFolders(sql: Sql, id: string): Promise<void> {
  await sql.run(
    `UPDATE joined_folders SET name = folders.name, updated_at = max(folders.updated_at, joined_folders.updated_at + 1)
     FROM folders WHERE folders.id = ?1 AND into_id = ?1`,
    [id],
  );
}

/**
 * Shows a folder's documents in another. Their records go on naming the first, so this is no edit,
 * and cannot undo a move that another phone has made.
 */
export async function refile(sql: Sql, fromId: string, toId: string | null): Promise<void> {
  await sql.run(
    `UPDATE documents SET folder_id = ?,
       carried_fields = json_insert(coalesce(carried_fields, '{}'), '$.folderId', folder_id)
     WHERE folder_id = ?`,
    [toId, fromId],
  );
}

export async function updateFolderName(sql: Sql, { id, name }: Folder, now: number): Promise<void> {
  await sql.run(
    'UPDATE folders SET name = ?, caseless_name = ?, updated_at = max(?, updated_at + 1) WHERE id = ? AND deleted_at IS NULL',
    [name, caseless(name), now, id],
  );
  await copyToJoinedFolders(sql, id);
}

export async function markFolderDeleted(sql: Sql, id: string, now: number): Promise<void> {
  await refile(sql, id, null);
  await sql.run(
    `UPDATE folders SET name = NULL, caseless_name = NULL, deleted_at = ?, updated_at = max(?, updated_at + 1)
     WHERE id = ?`,
    [now, now, id],
  );
  await copyToJoinedFolders(sql, id);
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
