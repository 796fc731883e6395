import { pageFileId, sessionUrlOf } from '@/domain/drive-layout';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectNumber } from '../select';

interface PageOnDrive {
  id: string;
  documentId: string;
  bytes: number;
}

export interface Upload extends PageOnDrive {
  fileName: string;
  sha256: string;
  /** Null until the page has been started. */
  sessionUrl: string | null;
  uploadedBytes: number;
  isDamagedOnDrive: 0 | 1;
}

const UPLOAD_COLUMNS = `pages.id, document_id AS documentId, bytes, file_name AS fileName, sha256,
  upload_session_url AS sessionUrl, uploaded_bytes AS uploadedBytes,
  is_damaged_on_drive AS isDamagedOnDrive`;

/**
 * Largest first, but each document's pages together, so that documents finish one after another.
 * A page whose image is missing from this phone has nothing to send, and is left out.
 */
export function listUploads(sql: Sql, documentIds: string[]): Promise<Upload[]> {
  return sql.all(
    `SELECT ${UPLOAD_COLUMNS} FROM pages WHERE document_id IN ${JSON_LIST} AND file_name IS NOT NULL
     ORDER BY max(bytes) OVER (PARTITION BY document_id) DESC, document_id, bytes DESC`,
    [JSON.stringify(documentIds)],
  );
}

/**
 * Stores how much of a page the drive holds. A document that has an image which the drive lacks is
 * no longer backed up. False when the user has since removed the page.
 */
export async function noteConfirmedBytes(
  sql: Sql,
  page: PageOnDrive,
  confirmed: number,
): Promise<boolean> {
  const fileId = pageFileId(page.documentId, page.id);
  const { changes } = await sql.run(
    `UPDATE pages SET upload_session_url = ?1, uploaded_bytes = ?2,
       remote_file_id = iif(?2 = bytes, ?3, NULL),
       check_order = iif(?2 = bytes,
         (SELECT coalesce(max(check_order), 0) + 1 FROM pages WHERE check_order IS NOT NULL), NULL)
     WHERE id = ?4 AND (SELECT deleted_at FROM documents WHERE id = document_id) IS NULL`,
    [sessionUrlOf(fileId, page.bytes), confirmed, fileId, page.id],
  );
  if (confirmed !== page.bytes) {
    await sql.run(
      `UPDATE documents SET backup_state = 'local' WHERE backup_state = 'backed_up'
       AND id = (SELECT document_id FROM pages WHERE id = ? AND file_name IS NOT NULL)`,
      [page.id],
    );
  }
  return changes > 0;
}

export async function setDamagedOnDrive(
  sql: Sql,
  pageId: string,
  isDamaged: boolean,
): Promise<void> {
  await sql.run('UPDATE pages SET is_damaged_on_drive = ? WHERE id = ?', [
    Number(isDamaged),
    pageId,
  ]);
}

// The document has lost to another phone's version, and that version has this page too.
const SHARED_WITH_WINNER = `losing_version = documents.updated_at AND EXISTS (
  SELECT 1 FROM manifest_records AS winner, json_each(body, '$.pages') AS named
  WHERE kind = 'documents' AND winner.id = document_id AND wins AND named.value ->> 'id' = pages.id)`;

/** Pages that the drive lacks, that this phone holds, and that another phone's record needs. */
export function listSharedUploads(sql: Sql): Promise<Upload[]> {
  return sql.all(
    `SELECT ${UPLOAD_COLUMNS} FROM documents CROSS JOIN pages ON document_id = documents.id
     WHERE losing_version IS NOT NULL AND deleted_at IS NULL
       AND remote_file_id IS NULL AND file_name IS NOT NULL AND ${SHARED_WITH_WINNER}`,
  );
}

const BACKED_UP_PAGES = `pages CROSS JOIN documents ON documents.id = document_id
  WHERE check_order IS NOT NULL AND file_name IS NOT NULL AND deleted_at IS NULL
    AND (backup_state = 'backed_up' OR ${SHARED_WITH_WINNER})`;

export function listCheckedLongestAgo(sql: Sql, count: number): Promise<Upload[]> {
  return sql.all(
    `SELECT ${UPLOAD_COLUMNS} FROM ${BACKED_UP_PAGES}
     ORDER BY check_order LIMIT ?`,
    [count],
  );
}

export function countBackedUpPages(sql: Sql): Promise<number> {
  return selectNumber(sql, `SELECT count(*) AS value FROM ${BACKED_UP_PAGES}`);
}

/** Pages that a sync has finished with, and that are not on the drive. */
export function countMissingPages(sql: Sql): Promise<number> {
  return selectNumber(
    sql,
    `SELECT count(*) AS value FROM pages JOIN documents ON documents.id = document_id
     WHERE remote_file_id IS NULL AND backup_state IN ('backed_up', 'failed') AND deleted_at IS NULL`,
  );
}

export function countSent(sql: Sql, pageIds: string[]): Promise<number> {
  return selectNumber(
    sql,
    `SELECT count(remote_file_id) AS value FROM pages WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(pageIds)],
  );
}
