import type { Page } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectValues } from './select';

/** A subquery for a statement over `documents`. A patch leaves out the keys that are null. */
export const PAGES_AS_JSON = `(
  SELECT json_group_array(json_patch(json_object('id', id, 'fileName', file_name, 'width', width,
    'height', height, 'bytes', bytes, 'sha256', sha256),
    json_object('covers', json(covers))) ORDER BY position)
  FROM pages WHERE document_id = documents.id)`;

/** Tells backup that the documents' pages, other than those kept, should leave the drive. */
export async function recordRemovedPages(
  sql: Sql,
  documentIds: string[],
  keptPageIds: string[] = [],
): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO removed_pages (page_id, document_id)
     SELECT id, document_id FROM pages
     WHERE document_id IN ${JSON_LIST} AND id NOT IN ${JSON_LIST}
       AND coalesce(upload_session_url, remote_file_id) IS NOT NULL`,
    [JSON.stringify(documentIds), JSON.stringify(keptPageIds)],
  );
}

export async function writePages(sql: Sql, documentId: string, pages: Page[]): Promise<void> {
  const pageIds = pages.map((page) => page.id);
  await recordRemovedPages(sql, [documentId], pageIds);
  await sql.run(`DELETE FROM pages WHERE document_id = ? AND id NOT IN ${JSON_LIST}`, [
    documentId,
    JSON.stringify(pageIds),
  ]);
  // SQLite needs a WHERE between a SELECT and ON CONFLICT, to tell that ON from a join's.
  await sql.run(
    `INSERT INTO pages (id, document_id, position, file_name, width, height, bytes, sha256, covers)
     SELECT value ->> 'id', ?, key, value ->> 'fileName', value ->> 'width', value ->> 'height',
       value ->> 'bytes', value ->> 'sha256', value ->> 'covers'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       position = excluded.position, covers = excluded.covers,
       file_name = coalesce(excluded.file_name, file_name)`,
    [documentId, JSON.stringify(pages)],
  );
}

/**
 * Makes the documents' pages new ones, never sent to the drive. Their files stay as they are. A
 * missing page keeps its id, since the drive may hold the only copy of it under that.
 */
export async function renewPageIds(
  sql: Sql,
  documentIds: string[],
  randomId: () => string,
): Promise<void> {
  const oldIds = await selectValues(
    sql,
    `SELECT id AS value FROM pages WHERE document_id IN ${JSON_LIST} AND file_name IS NOT NULL`,
    [JSON.stringify(documentIds)],
  );
  await sql.run(
    `UPDATE pages SET id = renewed.value, remote_file_id = NULL, upload_session_url = NULL, uploaded_bytes = 0
     FROM json_each(?) AS renewed WHERE pages.id = renewed.key`,
    [JSON.stringify(Object.fromEntries(oldIds.map((id) => [id, randomId()])))],
  );
}

export function listPageFiles(sql: Sql, documentIds: string[]): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT file_name AS value FROM pages WHERE document_id IN ${JSON_LIST} AND file_name IS NOT NULL`,
    [JSON.stringify(documentIds)],
  );
}

/** Those that are neither a page nor the photo that a page was cut from. */
export function findFilesWithoutPage(sql: Sql, fileNames: string[]): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM pages WHERE file_name = value)
       AND NOT EXISTS (SELECT 1 FROM page_photos WHERE file_name = value AND page_id IS NOT NULL)`,
    [JSON.stringify(fileNames)],
  );
}
