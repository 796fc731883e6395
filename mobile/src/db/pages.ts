import type { Page } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { discardPagesOf } from './backup/uploads';
import { JSON_LIST, selectValues } from './select';

/** A subquery for a statement over `documents`. A patch leaves out the keys that are null. */
export const PAGES_AS_JSON = `(
  SELECT json_group_array(json_patch(json_object('id', id, 'fileName', file_name, 'width', width,
    'height', height, 'bytes', bytes, 'sha256', sha256),
    json_object('covers', json(covers), 'cutFrom', json(cut_from))) ORDER BY position)
  FROM pages WHERE document_id = documents.id)`;

export async function writePages(sql: Sql, documentId: string, pages: Page[]): Promise<void> {
  const pageIds = pages.map((page) => page.id);
  await discardPagesOf(sql, [documentId], pageIds);
  await sql.run(`DELETE FROM pages WHERE document_id = ? AND id NOT IN ${JSON_LIST}`, [
    documentId,
    JSON.stringify(pageIds),
  ]);
  // SQLite needs a WHERE between a SELECT and ON CONFLICT, to tell that ON from a join's.
  await sql.run(
    `INSERT INTO pages (id, document_id, position, file_name, width, height, bytes, sha256, covers, cut_from)
     SELECT value ->> 'id', ?, key, value ->> 'fileName', value ->> 'width', value ->> 'height',
       value ->> 'bytes', value ->> 'sha256', value ->> 'covers', value ->> 'cutFrom'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       position = excluded.position, covers = excluded.covers,
       file_name = coalesce(excluded.file_name, file_name)`,
    [documentId, JSON.stringify(pages)],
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
