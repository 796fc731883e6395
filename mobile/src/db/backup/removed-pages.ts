import { pagesOf } from '@/domain/manifest';
import type { Sql } from '@/services/sql';
import { readStandings } from './standings';

interface RemovedPage {
  documentId: string;
  pageId: string;
}

export async function forgetRemovedPage(sql: Sql, pageId: string): Promise<void> {
  await sql.run('DELETE FROM removed_pages WHERE page_id = ?', [pageId]);
}

/** Removed pages whose removal is in a manifest, and that no winning record names. */
export async function listPagesToDelete(sql: Sql): Promise<RemovedPage[]> {
  const removed = await sql.all<RemovedPage>(
    'SELECT document_id AS documentId, page_id AS pageId FROM removed_pages',
  );
  if (removed.length === 0) return [];

  const standings = await readStandings(sql, [...new Set(removed.map((page) => page.documentId))]);
  const recorded = standings.filter(({ newer }) => newer !== 'phone');
  const recordedIds = new Set(recorded.map(({ id }) => id));
  const named = new Set(recorded.flatMap(({ onDrive }) => pagesOf(onDrive).map(({ id }) => id)));
  return removed.filter((page) => recordedIds.has(page.documentId) && !named.has(page.pageId));
}

/** Of pages found on the drive, treats those of deleted documents as removed. */
export async function notePagesOfDeleted(sql: Sql, pages: RemovedPage[]): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO removed_pages (page_id, document_id)
     SELECT value ->> 'pageId', value ->> 'documentId' FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM manifest_records
       WHERE kind = 'documents' AND manifest_records.id = value ->> 'documentId' AND wins AND is_deletion)`,
    [JSON.stringify(pages)],
  );
}
