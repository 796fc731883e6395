// Where each page is on the drive. It is confirmed there while its check_order is set.
import type { PageLocation } from '@/backup/format/records';
import type { Sql, SqlValue } from '@/services/sql';
import { JSON_LIST } from '../select';

export interface Upload extends PageLocation {
  id: string;
  documentId: string;
  bytes: number;
  fileName: string;
  sha256: string;
  /** Both are null unless an upload is under way. */
  uploadFileId: string | null;
  sessionUrl: string | null;
  uploadedBytes: number;
}

export interface ObsoleteFile {
  fileId: string;
  documentId: string;
}

const UPLOAD_COLUMNS = `id, document_id AS documentId, bytes, file_name AS fileName, sha256,
  remote_file_id AS remoteFileId, resends, upload_file_id AS uploadFileId,
  upload_session_url AS sessionUrl, uploaded_bytes AS uploadedBytes`;

// It counts up as pages are confirmed. A time would go wrong with the clock.
const NEXT_CHECK_ORDER =
  '(SELECT coalesce(max(check_order), 0) + 1 FROM pages WHERE check_order IS NOT NULL)';
const NO_UPLOAD = 'upload_file_id = NULL, upload_session_url = NULL, uploaded_bytes = 0';

/**
 * Largest first, but each document's pages together, so that documents finish one after another.
 * A page whose image is missing from this phone has nothing to send, and is left out.
 */
export function listUnconfirmedPages(sql: Sql, documentIds: string[]): Promise<Upload[]> {
  return sql.all(
    `SELECT ${UPLOAD_COLUMNS} FROM pages
     WHERE document_id IN ${JSON_LIST} AND file_name IS NOT NULL AND check_order IS NULL
     ORDER BY max(bytes) OVER (PARTITION BY document_id) DESC, document_id, bytes DESC`,
    [JSON.stringify(documentIds)],
  );
}

export function listCheckedLongestAgo(sql: Sql, count: number) {
  return sql.all<Upload & { remoteFileId: string }>(
    `SELECT ${UPLOAD_COLUMNS} FROM pages WHERE check_order IS NOT NULL ORDER BY check_order LIMIT ?`,
    [count],
  );
}

export async function addObsoleteFiles(sql: Sql, files: ObsoleteFile[]): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO obsolete_files
     SELECT value ->> 'fileId', value ->> 'documentId' FROM json_each(?)`,
    [JSON.stringify(files)],
  );
}

export function listObsoleteFiles(sql: Sql): Promise<ObsoleteFile[]> {
  return sql.all('SELECT file_id AS fileId, document_id AS documentId FROM obsolete_files');
}

export async function deleteObsoleteFile(sql: Sql, fileId: string): Promise<void> {
  await sql.run('DELETE FROM obsolete_files WHERE file_id = ?', [fileId]);
}

/**
 * Gives up the drive's copies of these pages, whole or in part. A page that is still wanted is then
 * sent to a new place. One with no image keeps its location, since that may hold its only copy.
 */
async function discardCopies(sql: Sql, condition: string, values: SqlValue[]): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO obsolete_files
     SELECT coalesce(remote_file_id, upload_file_id) AS file_id, document_id FROM pages
     WHERE ${condition} AND file_id IS NOT NULL`,
    values,
  );
  await sql.run(
    `UPDATE pages SET remote_file_id = NULL, resends = resends + (remote_file_id IS NOT NULL),
       check_order = NULL, is_lost = 0, ${NO_UPLOAD}
     WHERE ${condition} AND file_name IS NOT NULL`,
    values,
  );
}

export function discardPagesOf(sql: Sql, documentIds: string[], keptPageIds: string[] = []) {
  return discardCopies(sql, `document_id IN ${JSON_LIST} AND id NOT IN ${JSON_LIST}`, [
    JSON.stringify(documentIds),
    JSON.stringify(keptPageIds),
  ]);
}

export const discardPage = (sql: Sql, pageId: string) => discardCopies(sql, 'id = ?', [pageId]);

/** For a copy that a full read has shown to be gone or damaged. */
export async function markLost(sql: Sql, pageId: string, remoteFileId: string | null) {
  const atLocation = 'id = ? AND remote_file_id IS ?';
  const values = [pageId, remoteFileId];
  await sql.run(
    `UPDATE pages SET is_lost = 1, check_order = NULL WHERE ${atLocation} AND file_name IS NULL`,
    values,
  );
  await discardCopies(sql, `${atLocation} AND file_name IS NOT NULL`, values);
}

/** Lost pages of which this phone has an image again. */
export function resendFoundPages(sql: Sql, documentId: string): Promise<void> {
  return discardCopies(sql, 'document_id = ? AND is_lost AND file_name IS NOT NULL', [documentId]);
}

export async function confirmPage(sql: Sql, pageId: string, remoteFileId: string | null) {
  await sql.run(
    `UPDATE pages SET check_order = ${NEXT_CHECK_ORDER}, is_lost = 0 WHERE id = ? AND remote_file_id = ?`,
    [pageId, remoteFileId],
  );
}

/** The next sync asks the drive for each of them before it calls the document backed up. */
export async function unconfirmPagesOf(sql: Sql, documentIds: string[]): Promise<void> {
  await sql.run(`UPDATE pages SET check_order = NULL WHERE document_id IN ${JSON_LIST}`, [
    JSON.stringify(documentIds),
  ]);
}

/** Whole copies stay until the deletion is sent, so an Undo before then costs nothing. */
export async function stopUploadsOf(sql: Sql, documentIds: string[]): Promise<void> {
  await discardCopies(sql, `document_id IN ${JSON_LIST} AND upload_file_id IS NOT NULL`, [
    JSON.stringify(documentIds),
  ]);
  await unconfirmPagesOf(sql, documentIds);
}

/** Takes the location that the drive's record gives, in place of this phone's. */
export async function relocatePage(sql: Sql, page: PageLocation & { id: string }): Promise<void> {
  await discardCopies(sql, 'id = ? AND coalesce(remote_file_id, upload_file_id) <> ?', [
    page.id,
    page.remoteFileId,
  ]);
  await sql.run(
    'UPDATE pages SET remote_file_id = ?, resends = ?, check_order = NULL, is_lost = 0 WHERE id = ?',
    [page.remoteFileId, page.resends, page.id],
  );
}

/** False when the page has been removed or deleted since it was listed. */
export async function recordUploadStart(
  sql: Sql,
  page: Upload,
  fileId: string,
  sessionUrl: string,
) {
  const { changes } = await sql.run(
    `UPDATE pages SET upload_file_id = ?, upload_session_url = ?
     WHERE id = ? AND remote_file_id IS NULL
       AND (SELECT deleted_at FROM documents WHERE id = document_id) IS NULL`,
    [fileId, sessionUrl, page.id],
  );
  if (changes === 0) await addObsoleteFiles(sql, [{ fileId, documentId: page.documentId }]);
  return changes > 0;
}

/** False when the upload is no longer wanted. */
export async function recordUploadedBytes(sql: Sql, pageId: string, fileId: string, bytes: number) {
  const query = 'UPDATE pages SET uploaded_bytes = ? WHERE id = ? AND upload_file_id = ?';
  return (await sql.run(query, [bytes, pageId, fileId])).changes > 0;
}

export async function recordUploadEnd(
  sql: Sql,
  pageId: string,
  fileId: string,
  remoteFileId: string,
) {
  await sql.run(
    `UPDATE pages SET remote_file_id = ?, check_order = ${NEXT_CHECK_ORDER}, ${NO_UPLOAD}
     WHERE id = ? AND upload_file_id = ?`,
    [remoteFileId, pageId, fileId],
  );
}

/** Unfinished uploads stay, so that a drive that has only moved is asked what it holds of them. */
export function clearLocations(sql: Sql): Promise<void> {
  return sql.exec(
    'UPDATE pages SET remote_file_id = NULL, resends = 0, check_order = NULL, is_lost = 0',
  );
}
