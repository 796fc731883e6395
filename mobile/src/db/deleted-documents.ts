import { DELETED } from '@/backup/format/fields';
import type { DocumentSummary } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { reconcile } from './backup/comparison';
import { discardPagesOf, stopUploadsOf } from './backup/uploads';
import { editDocuments } from './document-edits';
import { ROWS_PER_FETCH, SUMMARY_COLUMNS } from './search';
import { refreshSearchText } from './search-text';
import { JSON_LIST, selectNumber, selectValues } from './select';
import { deleteUnusedTags } from './tags';

export interface DeletedSummary extends DocumentSummary {
  deletedAt: number;
}

export async function markDeleted(sql: Sql, ids: string[], now: number): Promise<void> {
  await editDocuments(sql, ids, now, { deletedAt: now });
  await stopUploadsOf(sql, ids);
  await refreshSearchText(sql, ids);
}

export async function markRecovered(sql: Sql, ids: string[], now: number): Promise<void> {
  await editDocuments(sql, ids, now, { deletedAt: null });
  await refreshSearchText(sql, ids);
}

/** Leaves only each document's id and the time of its deletion. */
export async function eraseDocuments(sql: Sql, ids: string[]): Promise<void> {
  const list = [JSON.stringify(ids)];
  await sql.run(
    `INSERT OR REPLACE INTO erased_documents (id, updated_at)
     SELECT id, coalesce(field_times ->> '${DELETED}', updated_at) FROM documents WHERE id IN ${JSON_LIST}`,
    list,
  );
  await discardPagesOf(sql, ids);
  await sql.run(`DELETE FROM documents WHERE id IN ${JSON_LIST}`, list);
  await deleteUnusedTags(sql);
  await reconcile(sql, ids);
}

/** Those of `ids` that are in Recently deleted. */
export function findDeleted(sql: Sql, ids: string[]): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT id AS value FROM documents WHERE deleted_at IS NOT NULL AND id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
}

export function listDeletedBy(sql: Sql, time: number): Promise<string[]> {
  return selectValues(sql, 'SELECT id AS value FROM documents WHERE deleted_at <= ?', [time]);
}

/** Gives a new time of deletion to documents whose own lies outside the believable span. */
export async function correctDeletionTimes(
  sql: Sql,
  believable: { from: number; to: number },
  time: number,
): Promise<void> {
  await sql.run(
    'UPDATE documents SET deleted_at = ? WHERE deleted_at IS NOT NULL AND deleted_at NOT BETWEEN ? AND ?',
    [time, believable.from, believable.to],
  );
}

export function countDeleted(sql: Sql): Promise<number> {
  return selectNumber(sql, 'SELECT count(*) AS value FROM documents WHERE deleted_at IS NOT NULL');
}

/** The next rows after the last one seen, the latest deletion first. */
export function listDeleted(
  sql: Sql,
  after: DeletedSummary | null = null,
): Promise<DeletedSummary[]> {
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS}, deleted_at AS deletedAt FROM documents
     WHERE deleted_at IS NOT NULL AND (deleted_at, id) < (?, ?)
     ORDER BY deleted_at DESC, id DESC LIMIT ${ROWS_PER_FETCH}`,
    [after?.deletedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? ''],
  );
}
