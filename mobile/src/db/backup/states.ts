// Every change of a document's backup_state is made here.
import { OTHERS } from '@/backup/format/fields';
import type { BackupState } from '@/domain/document';
import type { ErrorCode } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import { JSON_LIST } from '../select';

/** A condition on `documents`, worded so that SQLite reads only the queue's own index. */
export function inQueueAs(...states: BackupState[]): string {
  return `queued_at IS NOT NULL AND backup_state IN ('${states.join("', '")}')`;
}

/**
 * Records that the user has changed these fields. Their time is later than any that the document
 * has seen, so a slow clock cannot make an edit lose to an older one.
 */
export async function markChanged(sql: Sql, ids: string[], keys: string[], now: number) {
  const list = JSON.stringify(ids);
  const withoutKeys = JSON.stringify(Object.fromEntries(keys.map((key) => [key, null])));
  await sql.run(
    `UPDATE documents SET backup_state = 'local', backup_failure = NULL,
       updated_at = max(?1, updated_at + 1),
       field_times = json_patch(coalesce(field_times, json_object('${OTHERS}', updated_at)),
         (SELECT json_group_object(key, max(CAST(?1 AS INTEGER), updated_at + 1)) FROM json_each(?2))),
       carried_fields = json_patch(carried_fields, ?2)
     WHERE id IN ${JSON_LIST}`,
    [now, withoutKeys, list],
  );
  await sql.run(`DELETE FROM allowed_on_mobile_data WHERE id IN ${JSON_LIST}`, [list]);
}

/** Queues every changed document, but for those that another phone has since deleted. */
export async function queueChanges(sql: Sql, now: number): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'queued', queued_at = coalesce(queued_at, ?)
     WHERE backup_state = 'local' AND id NOT IN (SELECT id FROM incoming_documents WHERE is_deletion)`,
    [now],
  );
}

export async function markUploading(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'uploading', backup_failure = NULL
     WHERE id IN ${JSON_LIST} AND backup_state = 'queued'`,
    [JSON.stringify(ids)],
  );
}

/** A `failed` document waits for Retry. One that stays `uploading` is tried again by the next sync. */
export async function markFailure(
  sql: Sql,
  id: string,
  state: 'failed' | 'uploading',
  code: ErrorCode,
): Promise<void> {
  await sql.run(
    "UPDATE documents SET backup_state = ?, backup_failure = ? WHERE id = ? AND backup_state = 'uploading'",
    [state, code, id],
  );
}

export async function requeue(sql: Sql, state: 'uploading' | 'failed'): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'queued',
       backup_failure = iif(backup_state = 'failed', NULL, backup_failure)
     WHERE ${inQueueAs(state)}`,
  );
}

const LEAVE_QUEUE = 'queued_at = NULL, backup_failure = NULL';

export async function emptyQueue(sql: Sql): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'local', ${LEAVE_QUEUE} WHERE queued_at IS NOT NULL`,
  );
}

/** A condition on `documents`: the drive is known to hold every image of it that this phone has. */
export const PAGES_CONFIRMED = `NOT EXISTS (
  SELECT 1 FROM pages WHERE document_id = documents.id AND file_name IS NOT NULL AND check_order IS NULL)`;

/** Of `ids`, a document is backed up exactly when it is `recorded` and its pages are confirmed. */
export async function markBackedUp(sql: Sql, ids: string[], recorded: string[]): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'local', copied_version = NULL, ${LEAVE_QUEUE} WHERE id IN ${JSON_LIST}
       AND (backup_state = 'backed_up' OR (SELECT is_deletion FROM incoming_documents WHERE id = documents.id))`,
    [JSON.stringify(ids)],
  );
  await sql.run(
    `UPDATE documents SET backup_state = 'backed_up', ${LEAVE_QUEUE},
       copied_version = iif(deleted_at IS NULL, updated_at, NULL)
     WHERE id IN ${JSON_LIST} AND (deleted_at IS NOT NULL OR ${PAGES_CONFIRMED})`,
    [JSON.stringify(recorded)],
  );
  await sql.run(
    `UPDATE erased_documents SET is_sent = id IN ${JSON_LIST} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(recorded), JSON.stringify(ids)],
  );
}

export function markNothingBackedUp(sql: Sql): Promise<void> {
  return sql.exec(`
    UPDATE documents SET backup_state = 'local', ${LEAVE_QUEUE} WHERE backup_state <> 'local';
    UPDATE erased_documents SET is_sent = 0`);
}
