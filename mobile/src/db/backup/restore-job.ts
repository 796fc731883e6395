import type { IncompleteDocument, RestoreProgress } from '@/domain/backup-status';
import type { DocumentVersion } from '@/domain/manifest';
import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from '../select';
import { WANTED_DOCUMENTS } from './restore-preview';

export interface RestoreOutcome {
  wasRestored: boolean;
  /** Whether what this phone held went to Recently deleted. */
  wasSetAside: boolean;
}

export async function readRestoreJob(sql: Sql): Promise<'none' | 'paused' | 'running'> {
  const [isPaused] = await selectValues<number>(sql, 'SELECT is_paused AS value FROM restore_job');
  if (isPaused === undefined) return 'none';
  return isPaused ? 'paused' : 'running';
}

export function beginOrResumeRestore(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM restore_job; INSERT INTO restore_job (is_paused) VALUES (0)');
}

export function pauseRestore(sql: Sql): Promise<void> {
  return sql.exec('UPDATE restore_job SET is_paused = 1');
}

export function endRestore(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM restore_job; DELETE FROM restore_queue');
}

/** A document that this restore has dealt with is queued again only if it has changed since. */
export function queueWantedDocuments(sql: Sql): Promise<void> {
  return sql.exec(
    `INSERT INTO restore_queue (id, created_at, bytes) ${WANTED_DOCUMENTS}
     ON CONFLICT (id) DO UPDATE SET is_done = 0, bytes = excluded.bytes
     WHERE (SELECT backup_state FROM documents WHERE id = excluded.id) IS NOT 'backed_up'`,
  );
}

export interface QueuedDocument {
  id: string;
  bytes: number;
  incompleteVersion: number | null;
}

/** Newest first. */
export function listDocumentsToRestore(sql: Sql): Promise<QueuedDocument[]> {
  return sql.all(
    `SELECT id, bytes, incomplete_version AS incompleteVersion FROM restore_queue
     WHERE is_done = 0 ORDER BY created_at DESC LIMIT 200`,
  );
}

export async function markIncomplete(sql: Sql, { id, updatedAt }: DocumentVersion): Promise<void> {
  await sql.run('UPDATE restore_queue SET incomplete_version = ? WHERE id = ?', [updatedAt, id]);
}

export async function markRestored(sql: Sql, id: string, outcome: RestoreOutcome): Promise<void> {
  await sql.run(
    `UPDATE restore_queue SET is_done = 1, was_restored = was_restored OR ?, was_set_aside = was_set_aside OR ?
     WHERE id = ?`,
    [Number(outcome.wasRestored), Number(outcome.wasSetAside), id],
  );
}

const totalOf = (sql: Sql, term: string) =>
  selectNumber(sql, `SELECT total(${term}) AS value FROM restore_queue`);

export async function readRestoreProgress(sql: Sql): Promise<RestoreProgress> {
  return {
    documentsDone: await totalOf(sql, 'is_done'),
    documentsTotal: await totalOf(sql, '1'),
    bytesDone: await totalOf(sql, 'bytes * is_done'),
    bytesTotal: await totalOf(sql, 'bytes'),
  };
}

async function listIncomplete(sql: Sql): Promise<IncompleteDocument[]> {
  const rows = await sql.all<{ id: string; name: string; numbers: string }>(
    `SELECT documents.id, name, json_group_array(position + 1 ORDER BY position) AS numbers
     FROM pages CROSS JOIN documents ON documents.id = document_id
     WHERE file_name IS NULL AND deleted_at IS NULL GROUP BY documents.id ORDER BY created_at DESC`,
  );
  return rows.map(({ numbers, ...row }) => ({
    ...row,
    missingPages: JSON.parse(numbers) as number[],
  }));
}

export async function readRestoreTally(sql: Sql) {
  return {
    restored: await totalOf(sql, 'was_restored'),
    movedToRecentlyDeleted: await totalOf(sql, 'was_set_aside'),
    incomplete: await listIncomplete(sql),
  };
}
